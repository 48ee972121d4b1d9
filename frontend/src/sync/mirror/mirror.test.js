import { openSimulatedPhone, settle } from '../../../../tests/support/simulation/simulatedPhone';
import { createSimulatedServer } from '../../../../tests/support/simulation/simulatedServer';
import { OVERLAP_MS } from './cursor';
import { MOST_OLD_RECORDS } from './followChanges';

const NEIGHBOUR = { id: 'neighbour', name: 'Neighbour', role: 'editor' };
let server, phone;

beforeEach(async () => {
  server = createSimulatedServer();
  server.set({ workspaces: [...server.workspaces, NEIGHBOUR] });
  server.put('plots', { id: 'hill', name: 'Hill' });
  server.put('operations', { id: 'spray', plotId: 'hill', notes: 'Copper' });
  server.put('plots', { id: 'grove', name: 'Grove', workspaceId: NEIGHBOUR.id });
  server.wait(2 * OVERLAP_MS);
  server.put('plots', { id: 'river', name: 'River' });
  phone = await openSimulatedPhone(server);
});

const plotNames = (workspaceId) =>
  phone
    .list('plots', workspaceId)
    .map(({ name }) => name)
    .sort();

async function whileClosed(work) {
  phone.data().close();
  work();
  await phone.restart();
}

test('plots open after a cold start with no network', async () => {
  await whileClosed(() => server.set({ online: false }));
  expect(plotNames()).toEqual(['Hill', 'River']);
});

test('a workspace that was never opened is there with no network', async () => {
  await whileClosed(() => server.set({ online: false }));
  await phone.data().switchTo(NEIGHBOUR.id);
  await settle();
  expect(plotNames(NEIGHBOUR.id)).toEqual(['Grove']);
});

test('only the home screen’s collections are asked for until they have answered', async () => {
  const watch = jest.spyOn(phone.services.records, 'watchChanges');
  await whileClosed(() => server.set({ snapshotsHeld: true }));
  const asked = watch.mock.calls.map(([{ collection }]) => collection);
  expect(asked.sort()).toEqual(['deletions', 'plots', 'summaries']);
});

test('a restart does not fetch old records again', async () => {
  await whileClosed(() => server.set({ recordsRead: 0 }));
  // The newest plot and the newest operation mark where their collections stand.
  expect(server.recordsRead).toBe(2);
});

test('after a large first fetch the listener lets go of the old records', async () => {
  const watch = jest.spyOn(phone.services.records, 'watchChanges');
  await whileClosed(() => {
    for (let number = 0; number < 2 * MOST_OLD_RECORDS; number += 1) {
      server.wait(OVERLAP_MS);
      server.put('scans', { id: `scan-${number}`, plotId: 'hill' });
    }
  });
  const ranges = watch.mock.calls
    .map(([range]) => range)
    .filter(({ collection }) => collection === 'scans');
  expect(ranges).toMatchObject([{ since: null }, { since: expect.any(String) }]);
  expect(phone.list('scans')).toHaveLength(2 * MOST_OLD_RECORDS);
});

test('a write that was stamped before the newest one seen is still fetched', async () => {
  await whileClosed(() => {
    server.wait(-1000);
    server.put('plots', { id: 'late', name: 'Late' });
  });
  expect(plotNames()).toContain('Late');
});

test('records that could not be stored are fetched again', async () => {
  const { storage } = phone.services;
  const { multiSet } = storage;
  storage.multiSet = (pairs) =>
    pairs[0][0].includes('/pages/') ? Promise.reject(new Error('Full')) : multiSet(pairs);
  server.put('plots', { id: 'first', name: 'First' });
  server.wait(2 * OVERLAP_MS);
  server.put('plots', { id: 'second', name: 'Second' });
  await settle();
  await whileClosed(() => Object.assign(storage, { multiSet }));
  expect(plotNames()).toContain('First');
});

test('one plot’s change gives a new identity to that plot only', async () => {
  const before = phone.list('plots');
  server.put('plots', { id: 'hill', name: 'High hill' });
  await settle();
  expect(phone.list('plots').filter((plot) => !before.includes(plot))).toMatchObject([
    { id: 'hill' },
  ]);
});

test('an older version of a record does not replace a newer one', async () => {
  const [older] = server.list('plots');
  server.put('plots', { id: 'hill', name: 'High hill' });
  await phone.data().mirror.accept({ workspaceId: 'home', collection: 'plots' }, [older]);
  expect(plotNames()).toContain('High hill');
});

test('a plot deleted while the app was closed leaves the phone with its records', async () => {
  await whileClosed(() => server.remove('plots', { id: 'hill' }));
  expect(plotNames()).toEqual(['River']);
  expect(await phone.storedText()).not.toMatch(/Hill|Copper/);
});

test('a late answer does not bring back a deleted record', async () => {
  const [spray] = server.list('operations');
  server.remove('operations', spray);
  await settle();
  await phone.data().mirror.accept({ workspaceId: 'home', collection: 'operations' }, [spray]);
  expect(phone.list('operations')).toEqual([]);
});

test('a revoked member’s phone drops that workspace', async () => {
  server.set({ workspaces: server.workspaces.slice(0, 1) });
  await settle();
  expect(plotNames(NEIGHBOUR.id)).toEqual([]);
  expect(await phone.storedText()).not.toMatch(/Grove|neighbour/);
});

test('a member who is invited back gets the whole workspace again', async () => {
  const { workspaces } = server;
  server.set({ workspaces: workspaces.slice(0, 1) });
  await settle();
  server.set({ workspaces });
  await settle();
  expect(await phone.storedText()).toMatch('Grove');
});
