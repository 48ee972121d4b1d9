// The grid's cells run in columns along the row (x), levels upwards (z) and layers away from the
// walker (y). Each holds the share of the rays reaching it that ended there: the contact frequency
// of lidar surveys. Unlike a count of points, it does not grow with the number of photos, and it
// allows for the leaves in front that shade a cell.

export const CELL_M = 0.04;
export const COLUMNS_PER_SLICE = 2;
const SLICE_M = 0.25;
/** The grid's extent, as shares of the distance from the walker to the foliage. */
const NEAR_SHARE = 0.8;
const FAR_SHARE = 2.3;
/** No photo sees higher than this, plus the distance to the foliage. */
const HEADROOM_M = 2.5;
/** Keeps a stray match, in a cell that hardly any ray reaches, from reading as dense foliage. */
const PRIOR_RAYS = +(process.env.PRIOR ?? 1);
const LP = +(process.env.LP ?? 0);
const WEIGHTS = (process.env.WT ?? '0,1,0,0,1').split(',').map(Number);
/** Half the size of the box around the marker's centre that holds its sheet and board. */
const MARKER_REACH_M = [0.18, 0.06, 0.22];

const isLeafColour = (red, green, blue) => green > red && green > blue;

function gridShape({ fromX, toX, faceY }) {
  const columns = Math.round((toX - fromX) / SLICE_M) * COLUMNS_PER_SLICE;
  return {
    fromX,
    toX,
    nearY: NEAR_SHARE * faceY,
    columnM: (toX - fromX) / columns,
    columns,
    levels: Math.ceil((HEADROOM_M + faceY) / CELL_M),
    layers: Math.ceil(((FAR_SHARE - NEAR_SHARE) * faceY) / CELL_M),
  };
}

export const xOfColumn = (grid, column) => grid.fromX + (column + 0.5) * grid.columnM;
export const zOfLevel = (level) => (level + 0.5) * CELL_M;

/** The index of the cell around a point, or -1 outside the grid. */
export function cellAt({ fromX, nearY, columnM, columns, levels, layers }, x, y, z) {
  const column = Math.floor((x - fromX) / columnM);
  const layer = Math.floor((y - nearY) / CELL_M);
  const level = Math.floor(z / CELL_M);
  const isInside =
    column >= 0 && column < columns && layer >= 0 && layer < layers && level >= 0 && level < levels;
  return isInside ? (column * levels + level) * layers + layer : -1;
}

/** The `values` of one column and level, layer by layer. */
export function across({ levels, layers }, values, column, level) {
  const start = (column * levels + level) * layers;
  return values.subarray(start, start + layers);
}

function traceRays(grid, { origin, ends, colors, kinds }, markerCentre) {
  const { reached, leafHits, hits, nearY } = grid;
  const [originX, originY, originZ] = origin;
  for (let at = 0; at < ends.length; at += 3) {
    const w = WEIGHTS[kinds[at / 3]];
    if (!w) continue;
    if (
      MARKER_REACH_M.every(
        (reachM, axis) => Math.abs(ends[at + axis] - markerCentre[axis]) < reachM,
      )
    )
      continue;
    const endY = ends[at + 1];
    const xPerY = (ends[at] - originX) / (endY - originY);
    const zPerY = (ends[at + 2] - originZ) / (endY - originY);
    const slant = w * Math.sqrt(1 + xPerY * xPerY + zPerY * zPerY);
    for (let y = nearY + CELL_M / 2; y - CELL_M / 2 <= endY; y += CELL_M) {
      const cell = cellAt(
        grid,
        originX + xPerY * (y - originY),
        y,
        originZ + zPerY * (y - originY),
      );
      if (cell < 0) break;
      const endsHere = endY < y + CELL_M / 2;
      reached[cell] += endsHere ? slant / 2 : slant;
      if (!endsHere) continue;
      hits[cell] += w;
      if (isLeafColour(colors[at], colors[at + 1], colors[at + 2])) leafHits[cell] += w;
    }
  }
}

/**
 * Traces each pair's fan of rays through a row. For each cell: the rays that `reached` it, the `hits`
 * among them, and the contact frequency of anything `solid` and of `leaf` colours alone.
 */
export function densityGrid(row, fans) {
  const shape = gridShape(row);
  const blank = () => new Float32Array(shape.columns * shape.levels * shape.layers);
  const grid = {
    ...shape,
    reached: blank(),
    hits: blank(),
    leafHits: blank(),
    solid: blank(),
    leaf: blank(),
  };
  for (const fan of fans) traceRays(grid, fan, row.markerCentre);
  for (let cell = 0; cell < grid.hits.length; cell++) {
    grid.solid[cell] = grid.hits[cell] / (grid.reached[cell] + PRIOR_RAYS);
    grid.leaf[cell] =
      grid.leafHits[cell] &&
      ((grid.leafHits[cell] / grid.hits[cell]) ** LP * grid.leafHits[cell]) /
        (grid.reached[cell] + PRIOR_RAYS);
  }
  return grid;
}
