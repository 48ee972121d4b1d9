import { Observation } from '@leafwall/backend/models/Observation.js';
import { observationPhotoKey } from '@leafwall/core/records/mediaKeys.js';
import { readFileSync } from 'node:fs';
import { LEAF_PHOTO } from '../../dev/samples/closeUpPaths.mjs';
import { addPlot, addRecord, joinAs, media, newAccount } from '../support/server/server.mjs';

const leaf = readFileSync(LEAF_PHOTO);
const vineLeaf = { crop: 'vine', organ: 'leaf', photoBase64: leaf.toString('base64') };
let owner;

beforeAll(async () => {
  owner = await newAccount();
});

async function observe({ photo = leaf, crop = 'vine', ...fields } = {}) {
  const plot = await addPlot(owner, { crop });
  const observation = await addRecord(owner, 'observations', { plotId: plot.id, ...fields });
  if (photo)
    await media.put(observationPhotoKey(observation), photo, { contentType: 'image/jpeg' });
  return observation;
}

async function diagnose({ workspaceId, id }, caller = owner) {
  await caller.call('diagnoseObservation', { observationId: id });
  return Observation.get(workspaceId, id);
}

test('a saved observation gets the answer that was shown before saving', async () => {
  const shown = await owner.call('identifyPhoto', vineLeaf);
  const observation = await observe();
  expect(shown.candidates).toHaveLength(3);
  expect(await diagnose(observation)).toMatchObject({
    ...shown,
    status: 'identified',
    photoKey: observationPhotoKey(observation),
  });
});

test('an olive observation gets three olive candidates', async () => {
  const { candidates } = await diagnose(await observe({ crop: 'olive' }));
  expect(candidates.filter(({ disease }) => disease.startsWith('olive__'))).toHaveLength(3);
});

test("identifying keeps the user's own diagnosis", async () => {
  const { ownDiagnosis } = await diagnose(await observe({ ownDiagnosis: 'Sunburn' }));
  expect(ownDiagnosis).toBe('Sunburn');
});

test('a repeated call leaves an answer as it was', async () => {
  const candidates = [{ disease: 'grape__esca', probability: 0.5 }];
  expect(await diagnose(await observe({ status: 'identified', candidates }))).toMatchObject({
    candidates,
  });
});

test('a damaged photo fails its observation with the cause', async () => {
  expect(await diagnose(await observe({ photo: leaf.subarray(0, 2000) }))).toMatchObject({
    status: 'failed',
    error: 'diagnosis.unreadable',
  });
});

test('an observation whose photo has not arrived is refused', async () => {
  await expect(diagnose(await observe({ photo: null }))).rejects.toMatchObject({
    reason: 'diagnosis.photoMissing',
  });
});

test('a viewer cannot have a photo identified', async () => {
  const viewer = await joinAs('viewer', owner);
  await expect(viewer.call('identifyPhoto', vineLeaf)).rejects.toMatchObject({
    reason: 'access.viewOnly',
  });
});

test('a viewer cannot have a saved observation diagnosed', async () => {
  const viewer = await joinAs('viewer', owner);
  await expect(diagnose(await observe(), viewer)).rejects.toMatchObject({
    reason: 'access.viewOnly',
  });
});
