import { SCAN_PHOTOS } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { denseRays } from '../reconstruction/depth/denseRays.js';
import { scaleToMarker } from '../reconstruction/marker/scaleToMarker.js';
import { placePhotos } from '../reconstruction/placePhotos.js';
import { withWorkers } from '../reconstruction/workers.js';
import { measureRays } from './measureRays.js';
import { checkSameRow } from './rowChecks.js';
import { joinClouds } from './rowCloud.js';
import { toRowFrame } from './rowFrame.js';
import { combineSections, splitIntoSections } from './sections.js';

/** Keeps the PLY file of the longest walk under 45 MB. */
const MAX_POINTS = 3_000_000;

async function traceWalk({ photos, markerSideMm, focal35mm, onStage }, workers) {
  const scene = await placePhotos({ paths: photos, focal35mm, workers, onStage });
  const rows = splitIntoSections(scaleToMarker(scene, markerSideMm)).map(toRowFrame);
  checkSameRow(rows);
  await onStage?.('depth');
  const fansOfRows = await Promise.all(rows.map((row) => denseRays(row, workers)));
  return { rows, fansOfRows, photosUsed: scene.photos.length };
}

/** Everything that `measureWalk` returns, before the crop's calibration. */
export async function surveyWalk(walk) {
  const { photos, onStage } = walk;
  if (photos.length < SCAN_PHOTOS.min) {
    throw new Refusal('walk.tooFewPhotos', { photos: photos.length, min: SCAN_PHOTOS.min });
  }
  const { rows, fansOfRows, photosUsed } = await withWorkers((workers) => traceWalk(walk, workers));
  await onStage?.('measuring');
  const sections = rows.map((row, index) =>
    measureRays(row, fansOfRows[index], MAX_POINTS / rows.length),
  );
  const { cameras } = rows[0];
  const walksRight = cameras[0].centre[0] < cameras.at(-1).centre[0];
  const cloud = joinClouds(walksRight ? sections : sections.toReversed());
  const points = cloud.positions.length / 3;
  return {
    ...combineSections(sections),
    points,
    photosUsed,
    photosSkipped: photos.length - photosUsed,
    cloud,
  };
}
