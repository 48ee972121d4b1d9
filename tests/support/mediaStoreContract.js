const EVERY_BYTE = Array.from({ length: 256 }, (_, byte) => byte);

/**
 * What every MediaStore does, on the phone or the server. Call it inside a `describe`.
 * `open()` resolves to `{ store, keys, put, download }`: two unused keys that the store may write,
 * `put(key, buffer)`, which hands the bytes to the store's own `put`, and `download(url)`, which
 * resolves to the bytes and rejects if there are none.
 */
export function mediaStoreContract(open) {
  let store, keys, put, download;
  const save = (key, bytes) => put(key, Buffer.from(bytes));
  const bytesOf = async (key) => [...(await download(await store.getUrl(key)))];

  beforeEach(async () => {
    ({ store, keys, put, download } = await open());
  });

  test('gives back the bytes that were put', async () => {
    await save(keys[0], EVERY_BYTE);
    expect(await bytesOf(keys[0])).toEqual(EVERY_BYTE);
  });

  test('replaces a file that is put again', async () => {
    await save(keys[0], [1, 2, 3]);
    await save(keys[0], [4]);
    expect(await bytesOf(keys[0])).toEqual([4]);
  });

  test('has nothing under a key that was never put', async () => {
    await expect(bytesOf(keys[0])).rejects.toThrow();
  });

  test('has nothing under a removed key', async () => {
    await save(keys[0], [1]);
    await store.remove(keys[0]);
    await expect(bytesOf(keys[0])).rejects.toThrow();
  });

  test('keeps the other files when one is removed', async () => {
    await save(keys[0], [1]);
    await save(keys[1], [2]);
    await store.remove(keys[0]);
    expect(await bytesOf(keys[1])).toEqual([2]);
  });

  test('accepts the removal of a file that is not there', async () => {
    await expect(store.remove(keys[0])).resolves.toBeFalsy();
  });
}
