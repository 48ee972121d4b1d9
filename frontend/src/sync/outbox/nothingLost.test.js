import * as fc from 'fast-check';
import { openSimulatedPhone, settle } from '../../../../tests/support/simulation/simulatedPhone';
import { createSimulatedServer } from '../../../../tests/support/simulation/simulatedServer';

const PHOTOS = 3;
const OUTCOMES = ['ok', 'unreachable', 'replyLost', 'refused'];

const step = (name, fields) => fc.record({ name: fc.constant(name), ...fields });
const anyDay = fc.array(
  fc.oneof(
    step('create'),
    step('edit', { choice: fc.nat() }),
    step('remove', { choice: fc.nat() }),
    step('scan'),
    step('answer', { outcomes: fc.array(fc.constantFrom(...OUTCOMES), { maxLength: 6 }) }),
    step('signal', { online: fc.boolean(), snapshotsHeld: fc.boolean() }),
    step('wait'),
    step('restart'),
    step('die', { writesLeft: fc.nat(8) }),
  ),
  { minLength: 10, maxLength: 30 },
);

/** One line for each thing entered, the same whether it is read from the server or the queue. */
const describeWork = ({ kind, id, fields }) => `${kind} ${id} ${fields?.notes ?? ''}`;

/** Plays the steps, then gives the phone a good signal. Returns what the user saw being saved. */
async function live(steps, server, phone) {
  const saved = [];
  const { storage } = phone.services;

  // A phone that dies stops dead between two writes to storage, until it is restarted.
  let writesLeft = Infinity;
  for (const name of ['multiSet', 'multiRemove']) {
    const write = storage[name];
    storage[name] = (rows) => (writesLeft-- > 0 ? write(rows) : new Promise(() => {}));
  }

  const enter = (work, saving) => void saving.then(() => saved.push(describeWork(work)));
  function withOperation(choice, act) {
    const operations = phone.list('operations');
    if (operations.length > 0) act(operations[choice % operations.length].id);
  }

  const actions = {
    create: ({ word: id }) =>
      enter(
        { kind: 'create', id, fields: { notes: id } },
        phone.create('operations', { id, notes: id }),
      ),
    edit: ({ choice, word: notes }) =>
      withOperation(choice, (id) =>
        enter({ kind: 'update', id, fields: { notes } }, phone.update('operations', id, { notes })),
      ),
    remove: ({ choice }) =>
      withOperation(choice, (id) => enter({ kind: 'remove', id }, phone.remove('operations', id))),
    scan: ({ word: id }) => enter({ kind: 'create', id }, phone.scan(id, PHOTOS)),
    answer: ({ outcomes }) => server.set({ outcomes: [...outcomes] }),
    signal: ({ online, snapshotsHeld }) => server.set({ online, snapshotsHeld }),
    wait: phone.passTime,
    die: (death) => (writesLeft = Math.min(writesLeft, death.writesLeft)),
    restart() {
      writesLeft = Infinity;
      return phone.restart();
    },
  };

  for (const [index, { name, ...details }] of steps.entries()) {
    await actions[name]({ ...details, word: `step-${index}` });
    await settle();
  }
  server.set({ online: true, snapshotsHeld: false, outcomes: [] });
  await actions.restart();
  return saved;
}

test('random edits, lost replies, refusals and restarts lose nothing and double nothing', async () => {
  const property = fc.asyncProperty(anyDay, async (steps) => {
    const server = createSimulatedServer();
    server.addPlot();
    const phone = await openSimulatedPhone(server);
    const saved = await live(steps, server, phone);
    const { writes, uploads } = phone.state();
    const applied = (...kinds) => server.applied.filter(({ kind }) => kinds.includes(kind));

    // Each thing saved took effect once, in order, or can still be read with its refusal.
    expect([...writes, ...uploads].filter(({ failure }) => !failure)).toEqual([]);
    const refused = writes.map(describeWork);
    const sent = applied('create', 'update', 'remove').map(describeWork);
    expect([...sent, ...refused].sort()).toEqual([...saved].sort());
    expect(sent).toEqual([...sent].sort((a, b) => saved.lastIndexOf(a) - saved.lastIndexOf(b)));

    // Each scan started with all its photos, or the phone still has all of them.
    for (const { id } of applied('start')) {
      expect(applied('put').filter(({ key }) => key.includes(`/${id}/`))).toHaveLength(PHOTOS);
    }
    expect(applied('start').length + uploads.length).toBe(server.list('scans').length);
    const kept = [...phone.services.files.paths];
    for (const { id } of [...uploads, ...writes.filter(({ upload }) => upload)]) {
      expect(kept.filter((path) => path.includes(`/${id}/`))).toHaveLength(PHOTOS);
    }

    expect(new Set(phone.list('operations'))).toEqual(new Set(server.list('operations')));
  });
  await fc.assert(property, { seed: 3, numRuns: 1000 });
});
