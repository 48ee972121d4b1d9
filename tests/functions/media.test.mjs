import {
  observationPhotoKey,
  recordPrefix,
  scanPhotoKeys,
  workspacePrefix,
} from '@leafwall/core/records/mediaKeys.js';
import { outcomeOf } from '../support/server/outcomes.mjs';
import {
  addPlot,
  addRecord,
  addUploadedScan,
  joinAs,
  media,
  newAccount,
} from '../support/server/server.mjs';

let owner, editor, plotId, scan, key, foreignKey;

const uploadRequest = (fields) => ({ key, size: 5, contentType: 'image/jpeg', ...fields });

beforeAll(async () => {
  owner = await newAccount();
  editor = await joinAs('editor', owner);
  plotId = (await addPlot(owner)).id;
  const stranger = await newAccount();
  [foreignKey] = scanPhotoKeys(
    await addUploadedScan(stranger, { plotId: (await addPlot(stranger)).id }),
  );
});

beforeEach(async () => {
  scan = await addUploadedScan(editor, { plotId });
  [key] = scanPhotoKeys(scan);
});

describe('signUpload', () => {
  const sign = (fields) => outcomeOf(editor.call('signUpload', uploadRequest(fields)));

  test("gives a URL that takes a photo of the caller's scan", async () => {
    const { url } = await editor.call('signUpload', uploadRequest());
    await fetch(url, { method: 'PUT', body: 'fresh', headers: { 'content-type': 'image/jpeg' } });
    expect(String(await media.read(key))).toBe('fresh');
  });

  test("signs the photo of the caller's observation", async () => {
    const observation = await addRecord(editor, 'observations', { plotId });
    expect(await sign({ key: observationPhotoKey(observation) })).toBe('accepted');
  });

  test('refuses a photo over 5 MB', async () => {
    expect(await sign({ size: 5_000_001 })).toBe('access.photoTooLarge');
  });

  test('refuses any type but JPEG', async () => {
    expect(await sign({ contentType: 'text/html' })).toBe('access.invalid');
  });
});

describe.each(['signUpload', 'removeMedia'])('%s refuses', (name) => {
  const ask = (someKey, caller = editor) =>
    outcomeOf(caller.call(name, uploadRequest({ key: someKey })));

  test("a photo of another member's scan", async () => {
    expect(await ask(key, owner)).toBe('access.notYourFile');
  });

  test("another workspace's key", async () => {
    expect(await ask(foreignKey)).toBe('access.notYourFile');
  });

  test.each(['cloud.bin', '003.jpg'])('%s, which is not one of the two photos', async (file) => {
    expect(await ask(recordPrefix('scans', scan) + file)).toBe('access.notYourFile');
  });

  test('a photo of a scan that does not exist', async () => {
    expect(await ask(key.replace(scan.id, 'deleted'))).toBe('access.gone');
  });
});

test("removeMedia removes one photo of the caller's scan", async () => {
  await editor.call('removeMedia', { key });
  expect(await media.list(recordPrefix('scans', scan))).toEqual(scanPhotoKeys(scan).slice(1));
});

describe('signDownload', () => {
  const sign = (someKey) => outcomeOf(editor.call('signDownload', { key: someKey }));

  test("gives a viewer a URL for the workspace's file", async () => {
    const viewer = await joinAs('viewer', owner);
    const { url } = await viewer.call('signDownload', { key });
    expect(await (await fetch(url)).text()).toBe('a photo');
  });

  test("refuses another workspace's key, even if a record here holds it", async () => {
    await addRecord(editor, 'observations', { plotId, photoKey: foreignKey });
    expect(await sign(foreignKey)).toBe('access.notYourFile');
  });

  test('refuses a workspace whose id only begins alike', async () => {
    expect(await sign(`workspaces/${owner.workspaceId}2/photo.jpg`)).toBe('access.notYourFile');
  });

  test.each(['', '../another/photo.jpg', '%2e%2e/another/photo.jpg', '..\\another', '/photo.jpg'])(
    'refuses "%s" after its own prefix',
    async (rest) => {
      expect(await sign(workspacePrefix(owner.workspaceId) + rest)).toBe('access.invalid');
    },
  );
});
