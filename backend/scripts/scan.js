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

async function camerasOf(paths, { focal35mm }) {
  const { scene } = await withWorkers((workers) => placePhotos({ paths, focal35mm, workers }));
  return {
    cameras: scene.cameras.map(({ centre }, index) => ({
      file: path.basename(scene.photos[index].path),
      centre,
    })),
  };
}

async function canopyOf(photos, { rowSpacingM, plyFile, ...options }) {
  const { cloud, ...walk } = await measureWalk({ photos, ...options });
  if (plyFile) await writeFile(plyFile, toPly(cloud));
  return { ...deriveCanopy(walk, rowSpacingM), ...walk };
}

try {
  const command = readScanCommand(process.argv.slice(2));
  const resultOf = command.camerasOnly ? camerasOf : canopyOf;
  console.log(JSON.stringify(await resultOf(await photosIn(command.folder), command)));
} catch (failure) {
  console.log(JSON.stringify({ error: await inEnglish(failure) }));
  process.exitCode = 1;
}
