import { deriveCanopy } from '@leafwall/core/agronomy/canopy.js';
import { recordPrefix, scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pMap from 'p-map';
import { toPhoneCloud, toPly } from '../canopy/cloudFiles.js';
import { measureWalk } from '../canopy/measureWalk.js';

const DOWNLOADS_AT_ONCE = 16;
const BINARY = { contentType: 'application/octet-stream' };

function downloadPhotos(scan, folder, media) {
  async function download(key) {
    const file = path.join(folder, path.posix.basename(key));
    await writeFile(file, await media.read(key));
    return file;
  }
  // Every download ends before an error is raised, since the folder is removed next.
  return pMap(scanPhotoKeys(scan), download, {
    concurrency: DOWNLOADS_AT_ONCE,
    stopOnError: false,
  });
}

async function storeCloud(scan, cloud, media) {
  const modelKey = `${recordPrefix('scans', scan)}cloud.bin`;
  const plyKey = `${recordPrefix('scans', scan)}cloud.ply`;
  await Promise.all([
    media.put(modelKey, toPhoneCloud(cloud), BINARY),
    media.put(plyKey, toPly(cloud), BINARY),
  ]);
  return { modelKey, plyKey };
}

/** Measures a scan from its photos in the MediaStore, stores its cloud and returns its results. */
export async function measureStoredScan(scan, { crop, rowSpacingM }, { media, onStage }) {
  const folder = await mkdtemp(path.join(tmpdir(), 'leafwall-scan-'));
  try {
    const { markerSideMm, focal35mm } = scan;
    const photos = await downloadPhotos(scan, folder, media);
    const walk = await measureWalk({ photos, crop, rowSpacingM, markerSideMm, focal35mm, onStage });
    return {
      ...deriveCanopy(walk, rowSpacingM),
      rowSpacingM,
      leafAreaM2PerM: walk.leafAreaM2PerM,
      gapShare: walk.gapShare,
      foliageBaseM: walk.foliageBaseM,
      stretchM: walk.stretchM,
      points: walk.points,
      photosSkipped: walk.photosSkipped,
      ...(await storeCloud(scan, walk.cloud, media)),
    };
  } finally {
    await rm(folder, { recursive: true });
  }
}
