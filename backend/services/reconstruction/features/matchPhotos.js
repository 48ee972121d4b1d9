import { leastSquares } from '../maths/linearSystems.js';
import { quantile } from '../maths/statistics.js';
import { findEpipolarGeometry } from './epipolar.js';
import { matchGroups } from './matchGroups.js';
import { packMatches } from './packedMatches.js';

const COARSE_TOLERANCE_PX = 2.5;
const FINE_TOLERANCE_PX = 1.5;
/** Photos of different places agree by chance on fewer matches than these. */
const MIN_COARSE_MATCHES = 20;
const MIN_MATCHES = 120;
const SHIFT_MARGIN_PX = 30;

function rangeOf(shifts) {
  return {
    min: quantile(shifts, 0.02) - SHIFT_MARGIN_PX,
    max: quantile(shifts, 0.98) + SHIFT_MARGIN_PX,
  };
}

/**
 * How much of the features' movement a turn of the phone cannot explain. A small turn moves them by
 * a shift, a roll and a keystone, whatever the lens (Longuet-Higgins and Prazdny); a step does not.
 */
function parallaxOf(matches) {
  const equations = matches.flatMap(({ from, to }) => {
    const x = (from.x + to.x) / 2;
    const y = (from.y + to.y) / 2;
    return [
      [1, 0, -y, x * x, x * y],
      [0, 1, x, x * y, y * y],
    ];
  });
  const shifts = matches.flatMap(({ from, to }) => [to.x - from.x, to.y - from.y]);
  const turn = leastSquares(equations, shifts);
  const misfits = equations.map((terms, row) =>
    Math.abs(terms.reduce((rest, term, column) => rest - term * turn[column], shifts[row])),
  );
  return quantile(misfits, 0.9);
}

/**
 * Links two photos by their features, or returns null if they do not overlap. The few coarse
 * features are compared all with all; the geometry that they give guides the search for the rest.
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
