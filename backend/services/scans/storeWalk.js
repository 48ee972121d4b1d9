import { deriveCanopy } from '@leafwall/core/canopy/canopy.js';
import { recordPrefix } from '@leafwall/core/records/mediaKeys.js';
import { toPhoneCloud, toPly } from '../canopy/cloudFiles.js';

const BINARY = { contentType: 'application/octet-stream' };

/** Stores the cloud of a measured walk, and returns the fields that its scan gains. */
export async function storeWalk(walk, scan, { rowSpacingM }, media) {
  const modelKey = `${recordPrefix('scans', scan)}cloud.bin`;
  const plyKey = `${recordPrefix('scans', scan)}cloud.ply`;
  await Promise.all([
    media.put(modelKey, toPhoneCloud(walk.cloud), BINARY),
    media.put(plyKey, toPly(walk.cloud), BINARY),
  ]);
  return {
    ...deriveCanopy(walk, rowSpacingM),
    rowSpacingM,
    leafAreaM2PerM: walk.leafAreaM2PerM,
    gapShare: walk.gapShare,
    foliageBaseM: walk.foliageBaseM,
    stretchM: walk.stretchM,
    points: walk.points,
    photosSkipped: walk.photosSkipped,
    modelKey,
    plyKey,
  };
}
