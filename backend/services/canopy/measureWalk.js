import { ENGINE_VERSION } from '@leafwall/core/cloud/engineVersion.js';
import { MARKER_SIDE_MM } from '@leafwall/core/records/limits.js';
import { readFile } from 'node:fs/promises';
import { applyCalibration, CALIBRATION_FILE } from './calibration.js';
import { surveyWalk } from './surveyWalk.js';

/**
 * Measures a row from the paths of its `photos`, in the order taken. `focal35mm` is the EXIF focal
 * length, if known. `onStage` hears 'matching', 'placing', 'depth' and 'measuring' as each begins.
 *
 * Returns { heightM, thicknessM, foliageBaseM, leafAreaM2PerM, gapShare, stretchM, points,
 * photosUsed, photosSkipped, cloud }, none of which depends on the row spacing. Throws a Refusal,
 * worded in walk.json, for a walk that cannot be trusted.
 */
export async function measureWalk({
  photos,
  crop,
  form = 'hedge',
  plantSpacingM = 1,
  markerSideMm = MARKER_SIDE_MM.printed,
  focal35mm,
  onStage,
}) {
  const { crops } = JSON.parse(await readFile(CALIBRATION_FILE, 'utf8'));
  const walk = applyCalibration(
    await surveyWalk({ photos, markerSideMm, focal35mm, onStage }),
    crops[crop],
  );
  const { thicknessM, leafAreaM2PerM, gapShare, stretchM } = walk;
  const byForm = {
    hedge: { thicknessM, leafAreaM2PerM },
    trees: { thicknessM: thicknessM * (1 - gapShare), leafAreaM2PerM },
  };
  return {
    ...walk,
    ...byForm[form],
    byForm,
    assumedPlantSpacingM: null,
    crownWidthM: null,
    walkedM: stretchM,
    plants: Math.round(stretchM / plantSpacingM),
    engineVersion: ENGINE_VERSION,
    fit: { photosGiven: photos.length, photosPlaced: walk.photosUsed, reprojectionPx: null },
  };
}
