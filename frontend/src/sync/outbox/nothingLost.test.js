import * as fc from 'fast-check';
import {
  anyDay,
  describeWork,
  liveThrough,
  PHOTOS,
} from '../../../../tests/support/simulation/randomDay';

// Two people's random edits, lost replies, refusals and crashes. Each test looks at every outcome.
const days = [];

beforeAll(async () => {
  for (const steps of fc.sample(anyDay, { seed: 3, numRuns: 300 })) {
    days.push(await liveThrough(steps));
  }
});

const applied = (server, ...kinds) => server.applied.filter(({ kind }) => kinds.includes(kind));
const sentWork = (server) => applied(server, 'create', 'update', 'remove').map(describeWork);
const eachPerson = (check) =>
  days.forEach(({ server, people }) => people.forEach((person) => check({ server, ...person })));

test('with a good signal, nothing is left waiting', () => {
  eachPerson(({ phone }) => {
    const { writes, uploads } = phone.state();
    expect([...writes, ...uploads].filter(({ failure }) => !failure)).toEqual([]);
  });
});

test('each thing saved took effect once, or is kept with its refusal', () => {
  for (const { server, people } of days) {
    const refused = people.flatMap(({ phone }) => phone.state().writes).map(describeWork);
    const saved = people.flatMap((person) => person.saved).map(describeWork);
    expect([...sentWork(server), ...refused].sort()).toEqual(saved.sort());
  }
});

test('each person’s work took effect in the order in which it was saved', () => {
  eachPerson(({ server, saved }) => {
    const order = saved.map(describeWork);
    const sent = sentWork(server).filter((work) => order.includes(work));
    expect(sent).toEqual([...sent].sort((a, b) => order.lastIndexOf(a) - order.lastIndexOf(b)));
  });
});

test('of two records saved together, the server has both or neither', () => {
  for (const { server } of days) {
    const pairsWith = (ending) =>
      server.list('operations').flatMap(({ id }) => (id.endsWith(ending) ? id.slice(0, -1) : []));
    expect(pairsWith('a')).toEqual(pairsWith('b'));
  }
});

test('a done spray holds the product that the last person to confirm it had on screen', () => {
  for (const { server, people } of days) {
    const saved = people.flatMap((person) => person.saved);
    for (const spray of server.list('operations').filter(({ status }) => status === 'done')) {
      const lastWrite = saved.find(({ fields }) => fields?.notes === spray.notes);
      expect(spray.products[0].name).toBe(lastWrite.confirms);
    }
  }
});

test('a scan is started only with all its photos', () => {
  for (const { server } of days) {
    for (const { id } of applied(server, 'start')) {
      const photos = applied(server, 'put').filter(({ key }) => key.includes(`/${id}/`));
      expect(photos).toHaveLength(PHOTOS);
    }
  }
});

test('a scan that is neither started nor deleted still has all its photos on the phone', () => {
  eachPerson(({ server, phone, saved }) => {
    const ended = applied(server, 'start', 'remove').map(({ id }) => id);
    const scans = saved.filter(({ kind, fields }) => kind === 'create' && !fields);
    for (const { id } of scans.filter((scan) => !ended.includes(scan.id))) {
      const photos = [...phone.services.files.paths].filter((path) => path.includes(`/${id}/`));
      expect(photos).toHaveLength(PHOTOS);
    }
  });
});

test('both phones end up showing what the server holds', () => {
  const outline = (side) => side.list('operations').map(({ id, notes }) => `${id} ${notes}`);
  eachPerson(({ server, phone }) => expect(outline(phone).sort()).toEqual(outline(server).sort()));
});
