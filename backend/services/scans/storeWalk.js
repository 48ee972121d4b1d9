import { deriveCanopy } from '@leafwall/core/canopy/canopy.js';
import { cloudKeyStart } from '@leafwall/core/records/mediaKeys.js';
import { randomUUID } from 'node:crypto';
import { toPhoneCloud, toPly } from '../canopy/cloudFiles.js';

const BINARY = { contentType: 'application/octet-stream' };

/** Stores the cloud of a measured walk, and returns the fields that its scan gains. */
export async function storeWalk(walk, scan, { rowSpacingM }, media) {
  // Phones keep a cloud under its key, so each measuring needs a key of its own.
  const name = `${cloudKeyStart(scan)}-${randomUUID()}`;
  const modelKey = `${name}.bin`;
  const plyKey = `${name}.ply`;
  await Promise.all([
    media.put(modelKey, toPhoneCloud(walk.cloud), BINARY),
    media.put(plyKey, toPly(walk.cloud), BINARY),
  ]);
  return {
    ...deriveCanopy(walk, rowSpacingM),
    rowSpacingM,
    leafAreaM2PerM: walk.leafAreaM2PerM,
    byForm: walk.byForm,
    assumedPlantSpacingM: walk.assumedPlantSpacingM,
    crownWidthM: walk.crownWidthM,
    gapShare: walk.gapShare,
    foliageBaseM: walk.foliageBaseM,
    stretchM: walk.stretchM,
    points: walk.points,
    photosSkipped: walk.photosSkipped,
    engineVersion: walk.engineVersion,
    fit: walk.fit,
    modelKey,
    plyKey,
  };
}
