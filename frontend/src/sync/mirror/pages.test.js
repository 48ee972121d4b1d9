import { createMemoryStorage } from '../../../../tests/support/phone/memoryStorage';
import { openPages, PAGE_CHARACTERS } from './pages';
import { userKeys } from '../userKeys';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const IDS = Array.from({ length: 50 }, (_, index) => `plot-${index}`);
let storage, pages;

const open = () => openPages(userKeys(storage, 'ada'));

async function saveAll(text) {
  IDS.forEach((id) => pages.put({ id, text }));
  await pages.save();
}

beforeEach(async () => {
  storage = createMemoryStorage();
  pages = await open();
  await saveAll('small');
});

test('records that grow never make a value too large for Android', async () => {
  await saveAll('葡'.repeat(PAGE_CHARACTERS / 3));
  const rows = await storage.multiGet(await storage.getAllKeys());
  expect(Math.max(...rows.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(
    ANDROID_ROW_BYTES,
  );
});

test('records that moved to other pages are read back once, as last saved', async () => {
  const text = 'x'.repeat(PAGE_CHARACTERS / 10);
  await saveAll(text);
  expect((await open()).byId()).toEqual(new Map(IDS.map((id) => [id, { id, text }])));
});

test('one change rewrites one page', async () => {
  await saveAll('x'.repeat(PAGE_CHARACTERS / 10));
  const write = jest.spyOn(storage, 'multiSet');
  pages.put({ id: IDS[20], text: 'changed' });
  await pages.save();
  expect(write.mock.calls.flat(2)).toHaveLength(1);
});
