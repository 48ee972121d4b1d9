import { reprojectionPxOf } from '../scene.js';
import { adjustBundle } from './adjustBundle.js';

/** Photos that fit this well were not shifted. */
const STEADY_FIT_PX = 0.3;
/** They were if freeing their shifts for a few steps leaves less than this share of the misfit. */
const MAX_REMAINING_SHARE = 0.75;
const TRIAL_STEPS = 3;

/**
 * A stabiliser shifts each photo, which passes for a turn with a longer lens and makes the row too
 * thick. Free shifts leave the focal length less sure, so they are kept only if they fit clearly better.
 */
export function undoStabiliser(bundle, photos) {
  const misfitPx = reprojectionPxOf(bundle);
  if (misfitPx < STEADY_FIT_PX) return;
  const { lens, cameras } = bundle;
  const positions = bundle.points.map(({ position }) => position);

  const options = { photos, movesLens: true, movesShifts: true };
  adjustBundle(bundle, { ...options, maxSteps: TRIAL_STEPS });
  if (reprojectionPxOf(bundle) < MAX_REMAINING_SHARE * misfitPx) {
    adjustBundle(bundle, { ...options, maxSteps: 20 });
    return;
  }
  Object.assign(bundle, { lens, cameras });
  bundle.points.forEach((point, index) => {
    point.position = positions[index];
  });
}
