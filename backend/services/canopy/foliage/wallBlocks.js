import { max, mean, range } from 'd3-array';
import { histogramQuantile } from '../../reconstruction/maths/statistics.js';
import { PRIOR_SHARE, VOXEL_M, xOfColumn, zOfLevel } from './densityGrid.js';
import { sumByLayer } from './profiles.js';

const BLOCK_COLUMNS = 5;
const BLOCK_LEVELS = 4;
/** Blocks overlap, so that it matters little where a trunk falls among them. */
const STEP_COLUMNS = 2;
const MIN_OPTICAL_DEPTH = 0.05;
/** A block's foliage spans these quantiles of its density across the row. */
const NEAR_AND_FAR = [0.05, 0.96];

function readBlock(grid, { endLayer, leafShares, wall }, firstColumn, firstLevel) {
  const columnRange = [firstColumn, firstColumn + BLOCK_COLUMNS];
  const levelRange = [firstLevel, firstLevel + BLOCK_LEVELS];
  const meanOf = (valueAt) =>
    mean(range(...columnRange), (column) =>
      mean(range(...levelRange), (level) => valueAt(column, level)),
    );
  const opticalDepth = meanOf((column, level) => wall[column][level]);
  if (opticalDepth < MIN_OPTICAL_DEPTH) return [];

  const [density, reached] = [grid.density, grid.reached].map((values) =>
    sumByLayer(grid, values, columnRange, levelRange).slice(0, endLayer),
  );
  const [near, far] = NEAR_AND_FAR.map((share) => histogramQuantile(density, share));
  const raysBehind = mean(reached.slice(Math.floor(far)));
  return {
    x: xOfColumn(grid, firstColumn + (BLOCK_COLUMNS - 1) / 2),
    y: grid.nearY + ((near + far) / 2) * VOXEL_M,
    z: zOfLevel(firstLevel + (BLOCK_LEVELS - 1) / 2),
    depthM: (far - near) * VOXEL_M,
    opticalDepth,
    leafShare:
      meanOf((column, level) => wall[column][level] * leafShares[column][level]) / opticalDepth,
    seenThrough: Math.max(0, raysBehind / max(reached) - PRIOR_SHARE),
  };
}

/**
 * Cuts the wall above the weeds into blocks, and gives for each that is not empty its middle x, y, z,
 * its `depthM` across the row, and the share of the rays that are `seenThrough` or past it.
 */
export function blocksOf(grid, foliage) {
  const { floors, seenColumns } = foliage;
  return range(seenColumns[0], seenColumns.at(-1) - BLOCK_COLUMNS, STEP_COLUMNS).flatMap((column) =>
    range(
      max(floors.slice(column, column + BLOCK_COLUMNS)),
      grid.levels - BLOCK_LEVELS,
      BLOCK_LEVELS,
    ).flatMap((level) => readBlock(grid, foliage, column, level)),
  );
}
