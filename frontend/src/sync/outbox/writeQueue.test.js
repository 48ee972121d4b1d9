import { openSimulatedPhone, settle } from '../../../../tests/support/simulation/simulatedPhone';
import { createSimulatedServer } from '../../../../tests/support/simulation/simulatedServer';
import { MOST_SERVER_ERRORS } from './queue';
import { TemporaryFailure, UNEXPECTED } from '../../services/TemporaryFailure';

let server, phone;

beforeEach(async () => {
  server = createSimulatedServer();
  server.addPlot();
  phone = await openSimulatedPhone(server);
});

const notesOnPhone = () => phone.list('operations').map(({ notes }) => notes);

test('a write made offline shows at once, marked as unsent', async () => {
  server.set({ online: false });
  await phone.create('operations', { notes: 'Copper' });
  expect(phone.list('operations')).toMatchObject([{ notes: 'Copper', unsent: true }]);
});

test('a write made offline is sent when the server is back', async () => {
  server.set({ online: false });
  await phone.create('operations', { notes: 'Copper' });
  server.set({ online: true });
  await settle();
  expect(server.list('operations')).toMatchObject([{ notes: 'Copper' }]);
});

test('a sent write stays on screen while its snapshot is still on the way', async () => {
  server.set({ snapshotsHeld: true, outcomes: ['unreachable'] });
  await phone.create('operations', { notes: 'Copper' });
  const seen = new Set();
  phone.data().store.subscribe(() => seen.add(notesOnPhone().join()));
  await phone.passTime();
  expect(phone.state().writes).toEqual([]);
  expect([...seen]).toEqual(['Copper']);
});

test('the wait doubles after each failure, up to a minute', async () => {
  server.set({ online: false });
  await phone.create('operations', {});
  const waitsS = [];
  while (waitsS.length < 8) {
    waitsS.push(phone.waitsMs()[0] / 1000);
    await phone.passTime();
  }
  expect(waitsS).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a write is never given up on for want of a signal', async () => {
  server.set({ online: false });
  await phone.create('operations', {});
  for (let tries = 0; tries < 100; tries += 1) await phone.passTime();
  expect(phone.state().writes).toMatchObject([{ failure: null }]);
});

test('a write that keeps making the server fail is set aside, and the next one goes', async () => {
  phone.services.records.update = () => Promise.reject(new TemporaryFailure(UNEXPECTED));
  await phone.update('plots', 'plot', { name: 'Hill' });
  await phone.create('operations', {});
  for (let tries = 0; tries < MOST_SERVER_ERRORS; tries += 1) await phone.passTime();
  expect(phone.state().writes).toMatchObject([{ kind: 'update', failure: { reason: UNEXPECTED } }]);
});

test('an edit sends only the fields that it changed', async () => {
  await phone.update('plots', 'plot', { name: 'Hill', crop: 'vine' });
  expect(server.applied.at(-1).fields).toEqual({ name: 'Hill' });
});

test('a write that the phone cannot store fails and is not shown as saved', async () => {
  phone.services.storage.multiSet = () => Promise.reject(new Error('The disk is full.'));
  await expect(phone.create('operations', {})).rejects.toMatchObject({ reason: 'sync.cannotSave' });
  expect(phone.list('operations')).toEqual([]);
});

test('a colleague’s change leaves the waiting writes on screen', async () => {
  phone.services.callables.call = () => Promise.reject(new TemporaryFailure());
  await phone.create('operations', { notes: 'Copper' });
  server.put('operations', { id: 'office', notes: 'Lime' });
  await settle();
  expect(notesOnPhone()).toEqual(['Lime', 'Copper']);
});

test('a fault in the app’s own code leaves its stack in the error log', async () => {
  const fault = new TypeError('No such field');
  phone.services.callables.call = () => Promise.reject(fault);
  await phone.create('operations', {});
  expect(await phone.services.errorLog.read()).toMatchObject([{ trace: fault.stack }]);
});

test('an edit made on top of a waiting one is refused with it', async () => {
  server.set({ online: false });
  await phone.update('plots', 'plot', { crop: 'fruit' });
  await phone.update('plots', 'plot', { variety: 'Gala' });
  server.set({ online: true, outcomes: ['refused'] });
  await settle();
  expect(server.list('plots')).toMatchObject([{ crop: 'vine', variety: null }]);
});

describe('a refused edit', () => {
  beforeEach(async () => {
    const id = await phone.create('operations', { notes: 'Copper' });
    server.set({ outcomes: ['refused'] });
    await phone.update('operations', id, { notes: 'Sulphur' });
  });

  test('rolls back', () => {
    expect(notesOnPhone()).toEqual(['Copper']);
  });

  test('keeps its reason and what was typed through a restart', async () => {
    await phone.restart();
    expect(phone.state().writes).toMatchObject([
      { fields: { notes: 'Sulphur' }, failure: { reason: 'access.viewOnly' } },
    ]);
  });

  test('does not hold up later writes', async () => {
    await phone.create('operations', { notes: 'Lime' });
    expect(server.list('operations')).toHaveLength(2);
  });

  test('can be sent again', async () => {
    await phone.data().writes.retry(phone.state().writes);
    await settle();
    expect(server.list('operations')).toMatchObject([{ notes: 'Sulphur' }]);
  });
});
