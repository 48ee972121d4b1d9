import { Scan } from '@leafwall/backend/models/Scan.js';
import { Summary } from '@leafwall/backend/models/Summary.js';
import { User } from '@leafwall/backend/models/User.js';
import { ENGINE_VERSION } from '@leafwall/core/cloud/engineVersion.js';
import { recordPrefix, scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { readFileSync } from 'node:fs';
import { sampleWalkPaths } from '../../dev/samples/sampleWalkPaths.mjs';
import { eventually, outcomeOf } from '../support/server/outcomes.mjs';
import { addPlot, addUploadedScan, media, newAccount } from '../support/server/server.mjs';

const TRUE_HEIGHT_M = 1.139;

let owner, plotId;

const current = (scan) => Scan.get(scan.workspaceId, scan.id);
const finished = (scan) =>
  eventually(async () => {
    const stored = await current(scan);
    expect(stored.status).not.toBe('processing');
    return stored;
  });

beforeAll(async () => {
  owner = await newAccount();
  plotId = (await addPlot(owner, { rowSpacingM: 2.6 })).id;
});

describe('the sample walk, once started,', () => {
  const stages = new Set();
  let scan;

  beforeAll(async () => {
    const photos = sampleWalkPaths().map((file) => readFileSync(file));
    const uploaded = await addUploadedScan(owner, { plotId, photos });
    const stopWatching = Scan.ref(owner.workspaceId, uploaded.id).onSnapshot((snapshot) =>
      stages.add(snapshot.get('stage')),
    );
    await owner.call('startScan', { scanId: uploaded.id });
    scan = await finished(uploaded).finally(stopWatching);
  });

  test('becomes ready with the height of the rendered row, within 10%', () => {
    expect(scan).toMatchObject({ status: 'ready', error: null, stage: null });
    expect(Math.abs(scan.heightM / TRUE_HEIGHT_M - 1)).toBeLessThan(0.1);
  });

  test('shows its stages on the way', () => {
    expect([...stages]).toEqual(expect.arrayContaining(['matching', 'depth']));
  });

  test('has a cloud of at most 2 MB for the phone', async () => {
    expect((await media.read(scan.modelKey)).length).toBeLessThanOrEqual(2e6);
  });

  test('has its full cloud as PLY', async () => {
    const header = (await media.read(scan.plyKey)).toString('latin1', 0, 400);
    expect(header).toContain(`element vertex ${scan.points}\n`);
  });

  test("becomes its plot's latest scan", () =>
    eventually(async () => {
      const { latestScan } = await Summary.get(owner.workspaceId, plotId);
      expect(latestScan).toMatchObject({ id: scan.id, leafAreaM2PerM: scan.leafAreaM2PerM });
    }));

  test('is announced to whoever made it', () =>
    eventually(async () => {
      const { docs } = await User.ref(owner.uid).collection('alerts').get();
      expect(docs.map((alert) => alert.data())).toContainEqual(
        expect.objectContaining({ kind: 'scanReady', scanId: scan.id }),
      );
    }));

  test('says which engine measured it, from how many photos', () => {
    expect(scan).toMatchObject({
      engineVersion: ENGINE_VERSION,
      fit: { photosGiven: scan.photoCount },
    });
  });

  describe('with its marker corrected from 180 to 162 mm,', () => {
    let corrected;

    beforeAll(async () => {
      await owner.call('remeasureScan', { scanId: scan.id, markerSideMm: 162 });
      corrected = await finished(scan);
    });

    test('shrinks by a tenth', () => {
      expect(corrected.heightM / scan.heightM).toBeCloseTo(0.9, 1);
    });

    test('keeps only its photos and its new cloud', () =>
      eventually(async () => {
        const kept = [...scanPhotoKeys(scan), corrected.modelKey, corrected.plyKey];
        expect((await media.list(recordPrefix('scans', scan))).sort()).toEqual(kept);
      }));
  });
});

test("a walk of under 30 photos fails with the engine's reason", async () => {
  const scan = await addUploadedScan(owner, { plotId });
  await owner.call('startScan', { scanId: scan.id });
  expect(await finished(scan)).toMatchObject({ status: 'failed', error: 'walk.tooFewPhotos' });
});

test('startScan starts nothing while a photo is missing', async () => {
  const scan = await addUploadedScan(owner, { plotId });
  await media.remove(scanPhotoKeys(scan)[1]);
  expect(await outcomeOf(owner.call('startScan', { scanId: scan.id }))).toBe('scans.photosMissing');
  expect(await current(scan)).toEqual(scan);
});

test('retryScan processes a failed scan again', async () => {
  const scan = await addUploadedScan(owner, { plotId, status: 'failed', error: 'scans.stalled' });
  await owner.call('retryScan', { scanId: scan.id });
  expect((await finished(scan)).error).toBe('walk.tooFewPhotos');
});

describe('a ready scan whose photos cannot be measured again', () => {
  const addReadyScan = () => addUploadedScan(owner, { plotId, status: 'ready', heightM: 2 });

  test('keeps its figures, with the reason', async () => {
    const scan = await addReadyScan();
    await owner.call('remeasureScan', { scanId: scan.id });
    expect(await finished(scan)).toMatchObject({
      status: 'ready',
      heightM: 2,
      error: 'walk.tooFewPhotos',
    });
  });

  test('fails if its marker size was corrected, since its figures are wrong', async () => {
    const scan = await addReadyScan();
    await owner.call('remeasureScan', { scanId: scan.id, markerSideMm: 171 });
    expect(await finished(scan)).toMatchObject({ status: 'failed', markerSideMm: 171 });
  });

  test('gets its figures back when the correction is undone', async () => {
    const scan = await addReadyScan();
    await owner.call('remeasureScan', { scanId: scan.id, markerSideMm: 171 });
    await finished(scan);
    await owner.call('remeasureScan', { scanId: scan.id, markerSideMm: scan.markerSideMm });
    expect(await finished(scan)).toMatchObject({ status: 'ready', heightM: 2 });
  });
});

test.each([
  ['remeasureScan', 'uploading'],
  ['remeasureScan', 'processing'],
  ['startScan', 'processing'],
  ['startScan', 'ready'],
  ['startScan', 'failed'],
  ['retryScan', 'processing'],
  ['retryScan', 'ready'],
])('%s leaves a %s scan as it is', async (name, status) => {
  const scan = await addUploadedScan(owner, { plotId, status });
  await owner.call(name, { scanId: scan.id });
  expect(await current(scan)).toEqual(scan);
});

test.each(['startScan', 'retryScan'])('%s refuses a deleted scan', async (name) => {
  expect(await outcomeOf(owner.call(name, { scanId: 'deleted' }))).toBe('access.gone');
});
