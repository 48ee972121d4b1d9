import { TemporaryFailure } from '../TemporaryFailure';
import { createSignedUrlStore } from './createSignedUrlStore';

const KEY = 'workspaces/home/photo.jpg';
const PHOTO = { uri: 'camera', contentType: 'image/jpeg' };
let call, upload, store;

beforeEach(() => {
  call = jest.fn(async () => ({ url: `address ${call.mock.calls.length}` }));
  upload = jest.fn(async () => ({ status: 200 }));
  store = createSignedUrlStore({ callables: { call }, files: { upload, sizeOf: async () => 1 } });
});

const addressesUsed = () => upload.mock.calls.map(([, url]) => url);

test('a prepared address serves one try, and the next try gets a new one', async () => {
  store.prepare(KEY, PHOTO);
  await store.put(KEY, PHOTO);
  await store.put(KEY, PHOTO);
  expect(addressesUsed()).toEqual(['address 1', 'address 2']);
});

test('a file that could not be prepared is signed when it is sent', async () => {
  call.mockRejectedValueOnce(new TemporaryFailure());
  store.prepare(KEY, PHOTO);
  await store.put(KEY, PHOTO);
  expect(addressesUsed()).toEqual(['address 2']);
});
