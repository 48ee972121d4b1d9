import { quantile } from 'd3-array';
import { findEpipolarGeometry } from './epipolar.js';
import { matchGroups } from './matchGroups.js';
import { packMatches } from './packedMatches.js';
import { parallaxOf } from './parallax.js';

const COARSE_TOLERANCE_PX = 2.5;
const FINE_TOLERANCE_PX = 2.5;
/** Photos of different places agree by chance on fewer matches than these. */
const MIN_COARSE_MATCHES = 12;
const MIN_MATCHES = 90;
const SHIFT_MARGIN_PX = 30;

function rangeOf(shifts) {
  return {
    min: quantile(shifts, 0.02) - SHIFT_MARGIN_PX,
    max: quantile(shifts, 0.98) + SHIFT_MARGIN_PX,
  };
}

/**
 * Links two photos by their features, or returns null if they do not overlap. The few coarse
 * features are compared widely; the geometry that they give guides the search for the rest.
 */
export function matchPhotos({ first, second }) {
  const coarseMatches = first.flatMap((group, index) =>
    group.isCoarsest ? matchGroups(group, second[index], null) : [],
  );
  const coarse = findEpipolarGeometry(coarseMatches, COARSE_TOLERANCE_PX);
  if (coarse.inliers.length < MIN_COARSE_MATCHES) return null;

  const guide = {
    fundamental: coarse.model,
    shiftX: rangeOf(coarse.inliers.map(({ from, to }) => to.x - from.x)),
    shiftY: rangeOf(coarse.inliers.map(({ from, to }) => to.y - from.y)),
  };
  const matches = first.flatMap((group, index) => matchGroups(group, second[index], guide));
  const { inliers } = findEpipolarGeometry(matches, FINE_TOLERANCE_PX);
  if (inliers.length < MIN_MATCHES) return null;
  return { matches: packMatches(inliers), parallaxPx: parallaxOf(coarse.inliers) };
}
