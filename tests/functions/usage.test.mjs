import { Usage } from '@leafwall/backend/models/Usage.js';
import { User } from '@leafwall/backend/models/User.js';
import { newAccount } from '../support/server/server.mjs';

const EIGHT = '2026-06-01T08:00:00.000Z';
const NINE = '2026-06-01T09:00:00.000Z';

test('calls that arrive together are all counted', async () => {
  const { uid } = await newAccount();
  await Promise.all(Array.from({ length: 20 }, () => Usage.count(uid, 'maps', EIGHT)));
  expect(await Usage.count(uid, 'maps', EIGHT)).toBe(21);
});

test('the counts of past hours are not kept', async () => {
  const { uid } = await newAccount();
  await Usage.count(uid, 'maps', EIGHT);
  await Usage.count(uid, 'maps', NINE);
  const usage = await User.ref(uid).collection('usage').doc('maps').get();
  expect(usage.data()).toEqual({ [NINE]: 1 });
});
