import { waitFor } from '@testing-library/react-native';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { selectUnsentGroups } from '../../frontend/src/sync/selectors';
import { format1For } from '../support/format1.mjs';
import { createMemoryStorage } from '../support/phone/memoryStorage';
import { openApp, server } from '../support/phone/phone';
import { openPlot, tap } from '../support/phone/user';

const soonAfterItWasStored = { now: () => '2027-01-08T20:00:00.000Z' };
let phone;

beforeEach(async () => {
  const owner = await server.newFormat1Account();
  const { phoneStorage, phoneFiles } = format1For(owner);
  const storage = createMemoryStorage();
  await storage.multiSet(phoneStorage);
  phone = await openApp(owner, { storage, clock: soonAfterItWasStored }, { offline: true });
  for (const [name, bytes] of phoneFiles) {
    mkdirSync(path.dirname(path.join(phone.folder, name)), { recursive: true });
    writeFileSync(path.join(phone.folder, name), bytes);
  }
});

test('a phone updated from format 1 opens each of a plot’s tabs with no signal', async () => {
  await openPlot('Top field');
  for (const tab of ['Weather', 'Disease risk', 'Scans', 'Operations', 'Maps']) await tap(tab);
  expect(await phone.services.errorLog.read()).toEqual([]);
});

test('a phone updated from format 1 sends all its waiting writes and photos', async () => {
  await phone.faults.set({ offline: false });
  const { store } = phone.stores.session.getState().data;
  await waitFor(() => expect(selectUnsentGroups(store.getState())).toEqual([]));
});
