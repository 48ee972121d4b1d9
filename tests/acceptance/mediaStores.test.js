import { scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connectEmulators } from '../../dev/stand-ins/connectEmulators';
import { createFakeMediaStore } from '../../dev/stand-ins/fakeMediaStore';
import { createFirebaseServices } from '../../frontend/src/services/firebase/createFirebaseServices';
import { createSignedUrlStore } from '../../frontend/src/services/media/createSignedUrlStore';
import { mediaStoreContract } from '../support/mediaStoreContract';
import { createNodeFiles } from '../support/phone/nodeFiles';

const server = globalThis.serverSide;
const folder = mkdtempSync(path.join(tmpdir(), 'leafwall-media-'));
const files = createNodeFiles(folder);
const firebase = connectEmulators({ persistence: inMemoryPersistence });
const { account, callables } = createFirebaseServices(firebase);
const signedUrlStore = createSignedUrlStore({ callables, files });
let owner, plot;

beforeAll(async () => {
  owner = await server.newAccount();
  plot = await server.addPlot(owner);
  await account.signIn(owner);
});

afterAll(async () => {
  await deleteApp(firebase.app);
  rmSync(folder, { recursive: true });
});

describe.each([
  ['the phone’s MediaStore', signedUrlStore],
  ['its fake', createFakeMediaStore({ files, server: signedUrlStore, modeOf: () => 'normal' })],
])('%s', (_name, store) => {
  mediaStoreContract(async () => ({
    store,
    keys: scanPhotoKeys(await server.addRecord(owner, 'scans', { plotId: plot.id, photoCount: 2 })),
    put(key, bytes) {
      const uri = path.join(folder, 'photo.jpg');
      writeFileSync(uri, bytes);
      return store.put(key, { uri, contentType: 'image/jpeg' });
    },
    async download(url) {
      await files.download(url, 'download.jpg');
      return files.readBytes(await files.uriOf('download.jpg'));
    },
  }));
});
