import { createS3Media } from '@leafwall/backend/services/media/s3Media.js';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pMap from 'p-map';
import { createLocalMedia } from '../../dev/stand-ins/localMedia.mjs';
import { startMediaServer } from '../../dev/stand-ins/mediaServer.mjs';
import { mediaStoreContract } from '../support/mediaStoreContract.js';

const { S3_ENDPOINT, S3_REGION, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = process.env;
const JPEG = { contentType: 'image/jpeg' };
const PHOTO = Buffer.from('a photo');

const folder = await mkdtemp(path.join(tmpdir(), 'leafwall-media-'));
const server = await startMediaServer({ folder, host: '127.0.0.1', port: 0 });

afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const openLocal = (options) => createLocalMedia({ url: server.url, ...options });
const openS3 = (options) =>
  createS3Media({
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    bucket: S3_BUCKET,
    accessKeyId: S3_ACCESS_KEY_ID,
    readSecretAccessKey: () => S3_SECRET_ACCESS_KEY,
    ...options,
  });

async function download(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

async function upload(url, { body = PHOTO, contentType = JPEG.contentType } = {}) {
  const headers = { 'content-type': contentType };
  return (await fetch(url, { method: 'PUT', body, headers })).status;
}

function serverStoreContract(open) {
  let store, prefix, key;
  const uploadUrl = (signer = store) => signer.getUploadUrl(key, { size: PHOTO.length, ...JPEG });

  beforeEach(() => {
    store = open();
    prefix = `contract/${randomUUID()}/`;
    key = `${prefix}scan/001.jpg`;
  });
  afterEach(() => store.remove(prefix));

  mediaStoreContract(() => ({
    store,
    keys: [key, `${key}.copy`],
    put: (someKey, bytes) => store.put(someKey, bytes, JPEG),
    download,
  }));

  test('reads what a phone sent to an upload URL', async () => {
    await upload(await uploadUrl());
    expect(await store.read(key)).toEqual(PHOTO);
  });

  test('fails to read a missing file', async () => {
    await expect(store.read(key)).rejects.toThrow();
  });

  test.each([
    ['a byte more', { body: 'a photo!' }],
    ['a byte less', { body: 'a phot' }],
    ['another content type', { contentType: 'text/html' }],
  ])('refuses an upload with %s than was signed', async (_, request) => {
    expect(await upload(await uploadUrl(), request)).toBe(403);
  });

  test('refuses an upload URL whose key was changed', async () => {
    expect(await upload((await uploadUrl()).replace('001.jpg', '002.jpg'))).toBe(403);
  });

  test('refuses an upload to a download URL', async () => {
    expect(await upload(await store.getUrl(key))).toBe(403);
  });

  test('refuses a URL without its signature', async () => {
    await store.put(key, PHOTO, JPEG);
    const [unsigned] = (await store.getUrl(key)).split('?');
    await expect(download(unsigned)).rejects.toThrow('403');
  });

  test('refuses an expired URL', async () => {
    const url = await uploadUrl(open({ urlLifetimeS: 1 }));
    await sleep(2000);
    expect(await upload(url)).toBe(403);
  });

  test('lists nothing under an unused prefix', async () => {
    expect(await store.list(prefix)).toEqual([]);
  });

  test('removes a prefix and spares one that only begins alike', async () => {
    await store.put(key, PHOTO, JPEG);
    await store.put(`${prefix}scan-2/001.jpg`, PHOTO, JPEG);
    await store.remove(`${prefix}scan/`);
    expect(await store.list(prefix)).toEqual([`${prefix}scan-2/001.jpg`]);
  });

  test('lists and removes more keys than one S3 reply holds', async () => {
    const keys = Array.from({ length: 1001 }, (_, index) => `${prefix}${1000 + index}.jpg`);
    await pMap(keys, (each) => store.put(each, PHOTO, JPEG), { concurrency: 16 });
    expect(await store.list(prefix)).toEqual(keys);
    await store.remove(prefix);
    expect(await store.list(prefix)).toEqual([]);
  });
}

describe('the development MediaStore', () => serverStoreContract(openLocal));
describe.runIf(S3_ENDPOINT)('the S3 MediaStore', () => serverStoreContract(openS3));
