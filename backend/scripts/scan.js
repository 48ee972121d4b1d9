// The scan engine on a folder of photos. Prints one JSON object: the result, or { error } with exit 1.
import { deriveCanopy } from '@leafwall/core/canopy/canopy.js';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toPly } from '../services/canopy/cloudFiles.js';
import { measureWalk } from '../services/canopy/measureWalk.js';
import { placePhotos } from '../services/reconstruction/placePhotos.js';
import { withWorkers } from '../services/reconstruction/workers.js';
import { photosIn } from './walks/folders.js';
import { inEnglish } from './walks/inEnglish.js';
import { readScanCommand } from './walks/scanCommand.js';

/** When the cameras are the result, only a true duplicate is left out. */
const DUPLICATE_PARALLAX_PX = 0.3;

async function camerasOf(paths, { focal35mm }) {
  const { photos, cameras } = await withWorkers((workers) =>
    placePhotos({ paths, focal35mm, minParallaxPx: DUPLICATE_PARALLAX_PX, workers }),
  );
  return {
    cameras: cameras.map(({ centre }, index) => ({
      file: path.basename(photos[index].path),
      centre,
    })),
  };
}

async function canopyOf(photos, { crop, rowSpacingM, markerSideMm, focal35mm, plyFile }) {
  const walk = await measureWalk({ photos, crop, markerSideMm, focal35mm });
  if (plyFile) await writeFile(plyFile, toPly(walk.cloud));
  const { points, gapShare, stretchM, photosSkipped } = walk;
  return { ...deriveCanopy(walk, rowSpacingM), points, gapShare, stretchM, photosSkipped };
}

try {
  const command = readScanCommand(process.argv.slice(2));
  const resultOf = command.camerasOnly ? camerasOf : canopyOf;
  console.log(JSON.stringify(await resultOf(await photosIn(command.folder), command)));
} catch (failure) {
  console.log(JSON.stringify({ error: await inEnglish(failure) }));
  process.exitCode = 1;
}
