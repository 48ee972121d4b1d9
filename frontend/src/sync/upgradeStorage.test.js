import { upgraded } from '@leafwall/core/records/upgrade.js';
import { format1For } from '../../../tests/support/format1.mjs';
import { createMemoryStorage } from '../../../tests/support/phone/memoryStorage';
import { openSimulatedPhone, settle } from '../../../tests/support/simulation/simulatedPhone';
import { createSimulatedServer } from '../../../tests/support/simulation/simulatedServer';

const { phoneStorage } = format1For({ uid: 'ada', workspaceId: 'home' });
const pageKey = (collection) => `leafwall/v1/users/ada/mirror/home/${collection}/pages/1`;
const mirrored = (collection) => JSON.parse(new Map(phoneStorage).get(pageKey(collection)));

let server, storage;

const openPhone = () => openSimulatedPhone(server, { storage });
const find = (side, collection, id) => side.list(collection).find((record) => record.id === id);

async function goOnline() {
  server.set({ online: true });
  await settle();
}

beforeEach(async () => {
  storage = createMemoryStorage();
  await storage.multiSet(phoneStorage);
  server = createSimulatedServer();
  for (const collection of ['plots', 'operations']) {
    const records = Object.values(mirrored(collection).records);
    records.forEach((record) => server.put(collection, upgraded(collection, record)));
  }
  server.set({ online: false });
});

test('format 1’s mirrored and unsent plots open with the fields added since', async () => {
  const phone = await openPhone();
  expect(phone.list('plots')).toMatchObject(Array(3).fill({ form: null, tape: null }));
});

test('format 1’s drafts stay', async () => {
  const phone = await openPhone();
  expect(await phone.data().drafts.subjectIds()).toHaveLength(2);
});

test('a spray marked done in format 1 keeps its product, although the plan has changed', async () => {
  await openPhone();
  server.put('operations', { id: 'planned', products: [{ name: 'Folpet' }] });
  await goOnline();
  expect(find(server, 'operations', 'planned')).toMatchObject({
    status: 'done',
    products: [{ name: 'Copper' }],
  });
});

test('an edit of a done spray becomes one correction, however often the app starts', async () => {
  const phone = await openPhone();
  await phone.restart();
  await goOnline();
  expect(find(server, 'operations', 'done').corrections).toMatchObject([{ userId: 'ada' }]);
});

test('an edit of a record that the phone has since seen change is refused and kept', async () => {
  const page = mirrored('operations');
  page.records.done.updatedAt = '2030-01-01T00:00:00.000Z';
  await storage.setItem(pageKey('operations'), JSON.stringify(page));
  const phone = await openPhone();
  await goOnline();
  expect(phone.state().writes).toMatchObject([
    { id: 'done', failure: { reason: 'sync.doneMeanwhile' } },
  ]);
});
