import { formOf } from '@leafwall/core/canopy/plotForm.js';
import { scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pMap from 'p-map';
import { measureWalk } from '../canopy/measureWalk.js';
import { storeWalk } from './storeWalk.js';

const DOWNLOADS_AT_ONCE = 16;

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

/** Measures a scan from its photos in the MediaStore, stores its cloud and returns its results. */
export async function measureStoredScan(scan, plot, { media, onStage }) {
  const folder = await mkdtemp(path.join(tmpdir(), 'leafwall-scan-'));
  try {
    const { markerSideMm, focal35mm } = scan;
    const { crop, plantSpacingM } = plot;
    const photos = await downloadPhotos(scan, folder, media);
    const walk = await measureWalk({
      photos,
      crop,
      form: formOf(plot),
      plantSpacingM,
      markerSideMm,
      focal35mm,
      onStage,
    });
    return await storeWalk(walk, scan, plot, media);
  } finally {
    await rm(folder, { recursive: true });
  }
}
