// The grid's voxels run in columns along the row (x), levels upwards (z) and layers away from the
// walker (y). Each holds the share of the rays reaching it that ended there: the contact frequency
// of lidar surveys. Unlike a count of points, it does not grow with the number of photos, and it
// allows for the leaves in front that hide a voxel.

export const VOXEL_M = 0.05;
export const NO_VOXEL = -1;

/** The grid starts at this share of the distance from the walker to the foliage. */
const NEAR_SHARE = 0.75;
/** A plant that fits the photos is no taller or wider than this, plus that distance. */
const HEADROOM_M = 3;
/** Uneven ground dips this far below its plane. */
const LOWEST_Z = -0.4;
/**
 * Every voxel also counts as reached by this share of the rays that the best-seen one in line with it got.
 * That keeps a stray match in a hidden voxel from reading as dense foliage.
 */
export const PRIOR_SHARE = 0.013;
/** Half the size of the box around the marker's centre that holds its sheet and board. */
const MARKER_REACH_M = [0.18, 0.07, 0.22];

export const voxelsIn = (metres) => Math.round(metres / VOXEL_M);
export const levelAt = (z) => voxelsIn(z - LOWEST_Z);
export const xOfColumn = (grid, column) => grid.fromX + (column + 0.5) * VOXEL_M;
export const zOfLevel = (level) => LOWEST_Z + (level + 0.5) * VOXEL_M;

/** Counts a ray as reaching each voxel on its way. Returns the voxel where it ends, or NO_VOXEL. */
function followRay(grid, origin, endX, endY, endZ) {
  const { reached, columns, levels, layers } = grid;
  const xPerY = (endX - origin[0]) / (endY - origin[1]);
  const zPerY = (endZ - origin[2]) / (endY - origin[1]);
  const path = Math.sqrt(1 + xPerY * xPerY + zPerY * zPerY);
  const toFirstLayerM = grid.nearY + VOXEL_M / 2 - origin[1];
  const lastLayer = Math.floor((endY - grid.nearY) / VOXEL_M);
  let column = (origin[0] + xPerY * toFirstLayerM - grid.fromX) / VOXEL_M;
  let level = (origin[2] + zPerY * toFirstLayerM - LOWEST_Z) / VOXEL_M;
  for (let layer = 0; layer < layers && layer <= lastLayer; layer++) {
    if (column < 0 || column >= columns || level < 0 || level >= levels) break;
    const voxel = ((column | 0) * levels + (level | 0)) * layers + layer;
    reached[voxel] += layer === lastLayer ? path / 2 : path;
    if (layer === lastLayer) return voxel;
    column += xPerY;
    level += zPerY;
  }
  return NO_VOXEL;
}

/** Adds a fan to the grid's counts, and returns the voxel in which each of its rays ends. */
function traceFan(grid, { origin, ends, confirmed }, markerCentre) {
  const isNearMarker = (at, axis) =>
    Math.abs(ends[at + axis] - markerCentre[axis]) < MARKER_REACH_M[axis];
  const voxels = new Int32Array(confirmed.length).fill(NO_VOXEL);
  for (let ray = 0, at = 0; at < ends.length; ray++, at += 3) {
    if (markerCentre && isNearMarker(at, 0) && isNearMarker(at, 1) && isNearMarker(at, 2)) continue;
    const voxel = followRay(grid, origin, ends[at], ends[at + 1], ends[at + 2]);
    voxels[ray] = voxel;
    if (voxel !== NO_VOXEL) grid.density[voxel] += confirmed[ray];
  }
  return voxels;
}

function hitsToDensity({ density, reached, layers }) {
  for (let start = 0; start < density.length; start += layers) {
    let most = 0;
    for (let voxel = start; voxel < start + layers; voxel++) most = Math.max(most, reached[voxel]);
    if (most === 0) continue;
    for (let voxel = start; voxel < start + layers; voxel++) {
      reached[voxel] += PRIOR_SHARE * most;
      density[voxel] /= reached[voxel];
    }
  }
}

/**
 * Traces each stereo pair's fan of rays through a row. For each voxel it gives the rays that
 * `reached` it and the `density` of confirmed hits. Its `fans` gain the `voxels` where their rays end.
 */
export function densityGrid({ walkedM, faceY, markerCentre }, fans) {
  const reachM = HEADROOM_M + faceY;
  const shape = {
    fromX: -reachM / 2,
    nearY: NEAR_SHARE * faceY,
    columns: voxelsIn(walkedM + reachM),
    levels: voxelsIn(reachM),
    layers: voxelsIn(reachM),
  };
  const blank = () => new Float32Array(shape.columns * shape.levels * shape.layers);
  const grid = { ...shape, reached: blank(), density: blank() };
  const traced = fans.map((fan) => ({ ...fan, voxels: traceFan(grid, fan, markerCentre) }));
  hitsToDensity(grid);
  return { ...grid, fans: traced };
}
