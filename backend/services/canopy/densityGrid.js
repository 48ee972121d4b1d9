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
const PRIOR_RAYS = 1;
/** Half the size of the box around the marker's centre that holds its sheet and board. */
const MARKER_REACH_M = [0.18, 0.06, 0.22];

/**
 * Excess green (Woebbecke's index), which warm or cool light leaves about the same.
 * The limit on red keeps out straw and yellow canes.
 */
const isLeafColour = (red, green, blue) =>
  2 * green - red - blue > 0.15 * green && green > 0.92 * red;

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

/** Counts a ray as reaching each cell on its way. Returns the cell where it ends, or -1 if it leaves the grid. */
function followRay(grid, origin, endX, endY, endZ) {
  const { reached, columns, levels, layers } = grid;
  const xPerY = (endX - origin[0]) / (endY - origin[1]);
  const zPerY = (endZ - origin[2]) / (endY - origin[1]);
  const slant = Math.sqrt(1 + xPerY * xPerY + zPerY * zPerY);
  const toFirstLayerM = grid.nearY + CELL_M / 2 - origin[1];
  const lastLayer = Math.floor((endY - grid.nearY) / CELL_M);
  const columnStep = (xPerY * CELL_M) / grid.columnM;
  let column = (origin[0] + xPerY * toFirstLayerM - grid.fromX) / grid.columnM;
  let level = (origin[2] + zPerY * toFirstLayerM) / CELL_M;
  for (let layer = 0; layer < layers && layer <= lastLayer; layer++) {
    if (column < 0 || column >= columns || level < 0 || level >= levels) break;
    const cell = (Math.floor(column) * levels + Math.floor(level)) * layers + layer;
    reached[cell] += layer === lastLayer ? slant / 2 : slant;
    if (layer === lastLayer) return cell;
    column += columnStep;
    level += zPerY;
  }
  return -1;
}

function traceFan(grid, { origin, ends, colors, confirmed }, markerCentre) {
  const isNearMarker = (at, axis) =>
    Math.abs(ends[at + axis] - markerCentre[axis]) < MARKER_REACH_M[axis];
  for (let ray = 0, at = 0; at < ends.length; ray++, at += 3) {
    if (isNearMarker(at, 0) && isNearMarker(at, 1) && isNearMarker(at, 2)) continue;
    const cell = followRay(grid, origin, ends[at], ends[at + 1], ends[at + 2]);
    if (cell < 0) continue;
    grid.hits[cell] += confirmed[ray];
    if (!isLeafColour(colors[at], colors[at + 1], colors[at + 2])) continue;
    grid.leafHits[cell] += confirmed[ray];
    grid.likelyLeafHits[cell] += 1;
  }
}

/**
 * Traces each stereo pair's fan of rays through a row. For each cell: the rays that `reached` it, the
 * confirmed `hits` and `leafHits`, and two contact frequencies of leaves. `leaf` counts confirmed
 * rays only, and so has a clean outline; `likelyLeaf` counts all, and so sees deeper in.
 */
export function densityGrid(row, fans) {
  const shape = gridShape(row);
  const blank = () => new Float32Array(shape.columns * shape.levels * shape.layers);
  const counts = { reached: blank(), hits: blank(), leafHits: blank(), likelyLeafHits: blank() };
  const grid = { ...shape, ...counts, leaf: blank(), likelyLeaf: blank(), solid: blank() };
  for (const fan of fans) traceFan(grid, fan, row.markerCentre);
  for (let cell = 0; cell < grid.hits.length; cell++) {
    const rays = grid.reached[cell] + PRIOR_RAYS;
    grid.solid[cell] = grid.hits[cell] / rays;
    grid.leaf[cell] = grid.leafHits[cell] / rays;
    grid.likelyLeaf[cell] = grid.likelyLeafHits[cell] / rays;
  }
  return grid;
}
