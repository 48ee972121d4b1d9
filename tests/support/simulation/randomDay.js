import { asConfirmed, asCorrection } from '@leafwall/core/records/operationChange.js';
import * as fc from 'fast-check';
import { sampleFields } from '../sampleRecords.mjs';
import { openSimulatedPhone, settle } from './simulatedPhone';
import { createSimulatedServer } from './simulatedServer';

export const PHOTOS = 3;
const PEOPLE = ['ada', 'bruno'];
const OUTCOMES = ['ok', 'unreachable', 'replyLost', 'refused'];
const DONE = { doneOn: '2026-06-01', doneAt: '2026-06-01T07:00:00.000Z' };

const step = (name, fields) =>
  fc.record({ name: fc.constant(name), who: fc.constantFrom(...PEOPLE), ...fields });
// Mostly the first record, so that the two people often change the same one.
const choice = { choice: fc.constantFrom(0, 0, 0, 1, 2) };

export const anyDay = fc.array(
  fc.oneof(
    step('planTwo'),
    step('changeProduct', choice),
    step('addNote', choice),
    step('markDone', choice),
    step('scan'),
    step('removeScan', choice),
    step('answer', { outcomes: fc.array(fc.constantFrom(...OUTCOMES), { maxLength: 6 }) }),
    step('signal', { usersOffline: fc.subarray(PEOPLE), snapshotsHeld: fc.boolean() }),
    step('wait'),
    step('restart'),
    step('die', { writesLeft: fc.nat(8) }),
  ),
  { minLength: 10, maxLength: 30 },
);

/** One line for each thing entered, the same whether it is read from the server or the queue. */
export const describeWork = ({ kind, id, fields }) => `${kind} ${id} ${fields?.notes ?? ''}`;

const sprayOf = (name) => ({ products: [{ name }], notes: name });
const planOf = (id) => sampleFields('operations', { plotId: 'plot', ...sprayOf(id) });

/** Someone with a phone. `saved` lists what they saw being saved, in order. */
async function createPerson(server, userId) {
  const phone = await openSimulatedPhone(server, { uid: userId });
  const { storage } = phone.services;
  const saved = [];

  // A phone that dies stops between two writes to storage, until it is restarted.
  let writesLeft = Infinity;
  for (const name of ['multiSet', 'multiRemove']) {
    const write = storage[name];
    storage[name] = (rows) => (writesLeft-- > 0 ? write(rows) : new Promise(() => {}));
  }

  const enter = (saving, ...works) => void saving.then(() => saved.push(...works));
  const pick = (records, number) => records[number % records.length];

  function update({ id }, fields, confirms) {
    enter(phone.update('operations', id, fields), { kind: 'update', id, fields, confirms });
  }

  function edit(number, changes) {
    const seen = pick(phone.list('operations'), number);
    if (seen.status !== 'done') return update(seen, changes);
    const author = { userId, userName: userId, now: server.now() };
    update(seen, asCorrection(seen, changes, author), { ...seen, ...changes }.products[0].name);
  }

  const actions = {
    planTwo({ word }) {
      const plans = [`${word}a`, `${word}b`].map((id) => ({
        kind: 'create',
        collection: 'operations',
        id,
        fields: planOf(id),
      }));
      enter(phone.saveTogether(plans), ...plans);
    },
    changeProduct: ({ choice: number, word }) => edit(number, sprayOf(word)),
    addNote: ({ choice: number, word }) => edit(number, { notes: word }),
    markDone({ choice: number, word }) {
      const seen = pick(phone.list('operations'), number);
      if (seen.status === 'done') return;
      update(seen, asConfirmed(seen, { ...DONE, notes: word }), seen.products[0].name);
    },
    scan: ({ word: id }) => enter(phone.scan(id, PHOTOS), { kind: 'create', id }),
    removeScan({ choice: number }) {
      const own = phone.list('scans').filter(({ ownerId }) => ownerId === userId);
      const { id } = pick(own, number) ?? {};
      if (id) enter(phone.remove('scans', id), { kind: 'remove', id });
    },
    answer: ({ outcomes }) => server.set({ outcomes: [...outcomes] }),
    signal: ({ usersOffline, snapshotsHeld }) => server.set({ usersOffline, snapshotsHeld }),
    wait: phone.passTime,
    die: (death) => (writesLeft = Math.min(writesLeft, death.writesLeft)),
    restart() {
      writesLeft = Infinity;
      return phone.restart();
    },
  };
  return { phone, saved, actions };
}

/** Two people play the steps on one farm with one planned spray, and then get a good signal. */
export async function liveThrough(steps) {
  const server = createSimulatedServer();
  server.addPlot();
  server.put('operations', { ...planOf('first'), id: 'first', ownerId: 'ada' });
  const people = await Promise.all(PEOPLE.map((userId) => createPerson(server, userId)));

  for (const [index, { name, who, ...details }] of steps.entries()) {
    await people[PEOPLE.indexOf(who)].actions[name]({ ...details, word: `step-${index}` });
    await settle();
  }
  server.set({ usersOffline: [], snapshotsHeld: false, outcomes: [] });
  for (const { actions } of people) await actions.restart();
  return { server, people };
}
