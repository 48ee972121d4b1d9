import { ENGINE_VERSION } from '@leafwall/core/cloud/engineVersion.js';
import { MARKER_SIDE_MM, SCAN_PHOTOS } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { denseRays } from '../reconstruction/depth/denseRays.js';
import { scaleToMarker } from '../reconstruction/marker/scaleToMarker.js';
import { placePhotos } from '../reconstruction/placePhotos.js';
import { reprojectionPxOf } from '../reconstruction/scene.js';
import { withWorkers } from '../reconstruction/workers.js';
import { calibrationOf } from './calibration.js';
import { straightenWalk } from './frame/straightenWalk.js';
import { measureRays } from './measureRays.js';

async function traceWalk(
  { photos, markerSideMm = MARKER_SIDE_MM.printed, focal35mm, onStage },
  workers,
) {
  const { scene, breakAtPhoto } = await placePhotos({ paths: photos, focal35mm, workers, onStage });
  const { scenes, row } = straightenWalk({ ...scaleToMarker(scene, markerSideMm), breakAtPhoto });
  await onStage?.('depth');
  const subject = { forward: [0, 1, 0], up: [0, 0, 1], distanceM: row.faceY };
  const fans = await Promise.all(scenes.map((section) => denseRays(section, subject, workers)));
  const fit = {
    photosGiven: photos.length,
    photosPlaced: scene.photos.length,
    reprojectionPx: reprojectionPxOf(scene),
  };
  return { row, fans: fans.flat(), fit };
}

/**
 * Measures a row from the paths of its `photos`, in the order taken. `focal35mm` is the EXIF focal
 * length, if known. `onStage` hears 'matching', 'placing', 'depth' and 'measuring' as each begins.
 *
 * docs/scan-method.md describes what it returns; none of it depends on the row spacing. Throws a
 * Refusal, worded in walk.json, for a walk that cannot be trusted.
 */
export async function measureWalk({
  crop,
  form,
  plantSpacingM,
  calibration = calibrationOf(crop),
  ...walk
}) {
  if (walk.photos.length < SCAN_PHOTOS.min) {
    throw new Refusal('walk.tooFewPhotos', { photos: walk.photos.length, min: SCAN_PHOTOS.min });
  }
  const { row, fans, fit } = await withWorkers((workers) => traceWalk(walk, workers));
  await walk.onStage?.('measuring');
  const measures = measureRays(row, fans, { plantSpacingM, calibration });
  return {
    ...measures,
    ...measures.byForm[form ?? 'hedge'],
    walkedM: row.walkedM,
    points: measures.cloud.positions.length / 3,
    photosSkipped: fit.photosGiven - fit.photosPlaced,
    fit,
    engineVersion: ENGINE_VERSION,
  };
}
