import { leastSquares } from '../reconstruction/maths/linearSystems.js';
import { histogramQuantile, median } from '../reconstruction/maths/statistics.js';
import { CELL_M, xOfColumn, zOfLevel } from './densityGrid.js';
import { profilesOf } from './profiles.js';

const BLOCK_COLUMNS = 4;
const BLOCK_LEVELS = 5;
const MIN_OPTICAL_DEPTH = 0.1;
/** How far one reading strays from the plane: metres for a trunk, a share of its depth for foliage. */
const TRUNK_SPREAD_M = 0.04;
const BLOCK_SPREAD = 0.2;
/** A walk drifts towards or away from the row by about this much for each metre. */
const YAW_SPREAD = 0.05;
/** On a cross slope the row leans against the ground's normal. Most land has less than this. */
const LEAN_SPREAD = 0.02;
/**
 * Leaves in front hide some of those behind, so a block's middle reads too near by about this share
 * of its depth for each unit of optical depth. Trunks and thin blocks let the fit refine the share.
 */
const HIDDEN_SHIFT = { usual: 0.035, spread: 0.01 };
const REWEIGHTINGS = 6;

/** The middle of the foliage in each block of the leaf wall, and its depth there. */
function foliageBlocks(grid, box) {
  const blocks = [];
  for (let column = 0; column + BLOCK_COLUMNS <= grid.columns; column += BLOCK_COLUMNS) {
    for (let level = box.levels[0]; level + BLOCK_LEVELS <= grid.levels; level += BLOCK_LEVELS) {
      const columns = [column, column + BLOCK_COLUMNS];
      const levels = [level, level + BLOCK_LEVELS];
      const { total, byLayer } = profilesOf(grid, grid.likelyLeaf, { ...box, columns, levels });
      const opticalDepth = total / (BLOCK_COLUMNS * BLOCK_LEVELS);
      if (opticalDepth < MIN_OPTICAL_DEPTH) continue;
      const [nearM, farM] = [0.1, 0.9].map((share) => histogramQuantile(byLayer, share) * CELL_M);
      const x = xOfColumn(grid, column + (BLOCK_COLUMNS - 1) / 2);
      const y = grid.nearY + (nearM + farM) / 2;
      const z = zOfLevel(level + (BLOCK_LEVELS - 1) / 2);
      const depthM = farM - nearM;
      blocks.push({ x, y, z, depthM, opticalDepth, hiddenM: opticalDepth * depthM });
    }
  }
  return blocks;
}

export const centreY = ({ y, yaw, lean }, x, z) => y + yaw * x + lean * z;

/** Weighted least squares. Readings far from the `previous` plane count less (a Cauchy weight). */
function fitPlane(readings, previous) {
  const equations = [
    [0, 1 / YAW_SPREAD, 0, 0],
    [0, 0, 1 / LEAN_SPREAD, 0],
    [0, 0, 0, 1 / HIDDEN_SHIFT.spread],
  ];
  const targets = [0, 0, HIDDEN_SHIFT.usual / HIDDEN_SHIFT.spread];
  for (const { x, y, z, hiddenM, spreadM } of readings) {
    const missM = previous ? y + previous.hiddenShift * hiddenM - centreY(previous, x, z) : 0;
    const weight = 1 / Math.hypot(spreadM, missM / 2);
    equations.push([weight, weight * x, weight * z, -weight * hiddenM]);
    targets.push(weight * y);
  }
  const terms = leastSquares(equations, targets);
  return { y: terms[0], yaw: terms[1], lean: terms[2], hiddenShift: terms[3] };
}

/**
 * The plane through the middle of the row, fitted to the foliage and the trunks together. It need not
 * be parallel to the walk nor square to the ground. Null if there is too little foliage to fit.
 * `opticalDepth` is how many leaves a ray across the row would usually meet.
 */
export function findCentrePlane(grid, box, trunks) {
  const blocks = foliageBlocks(grid, box);
  if (blocks.length === 0) return null;
  const spreadM = BLOCK_SPREAD * median(blocks.map(({ depthM }) => depthM));
  const foliage = blocks.map((block) => ({ ...block, spreadM }));
  const wood = trunks.flat().map(([x, y, z]) => ({ x, y, z, hiddenM: 0, spreadM: TRUNK_SPREAD_M }));
  let plane = fitPlane(foliage, null);
  for (let round = 0; round < REWEIGHTINGS; round++) plane = fitPlane([...foliage, ...wood], plane);
  return { ...plane, opticalDepth: median(blocks.map(({ opticalDepth }) => opticalDepth)) };
}
