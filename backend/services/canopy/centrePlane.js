import { leastSquares } from '../reconstruction/maths/linearSystems.js';
import { histogramQuantile, median } from '../reconstruction/maths/statistics.js';
import { CELL_M, xOfColumn, zOfLevel } from './densityGrid.js';
import { profilesOf } from './profiles.js';

const BLOCK_COLUMNS = 4;
const BLOCK_LEVELS = 5;
const MIN_OPTICAL_DEPTH = 0.1;
/** Leaves in front hide some of those behind, so a block's middle reads near by this share of its depth for each unit of optical depth. */
const HIDDEN_SHIFT = +(process.env.SHIFT ?? 0.035);
/** How far one reading strays from the centre plane: metres for a trunk, a share of the foliage's depth for a block. */
const TRUNK_SPREAD_M = +(process.env.TS ?? 0.04);
const BLOCK_SPREAD = 0.15;
/** On a cross slope the row leans against the ground's normal. Most land has less than this. */
const LEAN_SPREAD = +(process.env.LS ?? 0.02);
const REWEIGHTINGS = 6;

/** The middle of the foliage in each block of the leaf wall, and its depth there. */
function foliageBlocks(grid, box) {
  const blocks = [];
  for (let column = 0; column + BLOCK_COLUMNS <= grid.columns; column += BLOCK_COLUMNS) {
    for (let level = box.levels[0]; level + BLOCK_LEVELS <= grid.levels; level += BLOCK_LEVELS) {
      const block = {
        ...box,
        columns: [column, column + BLOCK_COLUMNS],
        levels: [level, level + BLOCK_LEVELS],
      };
      const { total, byLayer } = profilesOf(grid, grid.leaf, block);
      const opticalDepth = total / (BLOCK_COLUMNS * BLOCK_LEVELS);
      if (opticalDepth < MIN_OPTICAL_DEPTH) continue;
      const [nearM, farM] = [0.1, 0.9].map((share) => histogramQuantile(byLayer, share) * CELL_M);
      const y = grid.nearY + (nearM + farM) / 2 + HIDDEN_SHIFT * opticalDepth * (farM - nearM);
      const position = [
        xOfColumn(grid, column + (BLOCK_COLUMNS - 1) / 2),
        y,
        zOfLevel(level + (BLOCK_LEVELS - 1) / 2),
      ];
      blocks.push({ position, depthM: farM - nearM });
    }
  }
  return blocks;
}

export const centreY = ({ y, yaw, lean }, x, z) => y + yaw * x + lean * z;

/** Weighted least squares. Readings far from the `previous` plane count less (a Cauchy weight). */
function fitPlane(readings, previous) {
  const equations = [[0, 0, 1 / LEAN_SPREAD]];
  const targets = [0];
  for (const {
    position: [x, y, z],
    spreadM,
  } of readings) {
    const weight = 1 / Math.hypot(spreadM, previous ? (y - centreY(previous, x, z)) / 2 : 0);
    equations.push([weight, weight * x, weight * z]);
    targets.push(weight * y);
  }
  const terms = leastSquares(equations, targets);
  return terms && { y: terms[0], yaw: terms[1], lean: terms[2] };
}

/**
 * The plane through the middle of the row, fitted to the foliage and the trunks together. It need not
 * be parallel to the walk nor square to the ground. Null if there is too little foliage to fit.
 */
export function findCentrePlane(grid, box, trunks) {
  const blocks = foliageBlocks(grid, box);
  const blockSpreadM = BLOCK_SPREAD * median(blocks.map(({ depthM }) => depthM));
  const fromFoliage = blocks.map(({ position }) => ({ position, spreadM: blockSpreadM }));
  const fromTrunks = trunks.flat().map((position) => ({ position, spreadM: TRUNK_SPREAD_M }));
  let plane = fitPlane(fromFoliage, null);
  for (let round = 0; plane && round < REWEIGHTINGS; round++)
    plane = fitPlane([...fromFoliage, ...fromTrunks], plane);
  return plane;
}
