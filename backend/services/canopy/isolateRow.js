import { sum } from '../reconstruction/maths/statistics.js';
import { CELL_M } from './densityGrid.js';
import { profilesOf } from './profiles.js';

/** Below this height are the soil and the grass. */
export const FIRST_LEVEL = Math.round(0.16 / CELL_M);
/** Above this height there are no weeds. */
export const WEED_FREE_M = 0.6;
const WEED_FREE_LEVEL = Math.round(WEED_FREE_M / CELL_M);
/** Foliage has ended where it has thinned to this share of its densest. */
const EMPTY_SHARE = 0.015;
/** Once it has thinned to this share, a doubling is something else: weeds, or the next row. */
const VALLEY_SHARE = 0.25;
/** The row is the nearest thing with this share of the greatest density, and so is a tier of it. */
const ROW_SHARE = 0.15;

const smooth = (profile) =>
  profile.map((_, index) => sum(profile.slice(Math.max(0, index - 1), index + 2)));

/** Walks a profile from `start` by `step`, to the last index that belongs to the same mass of foliage. */
function edgeOfMass(profile, start, step) {
  let peak = profile[start];
  let thinnest = start;
  for (let index = start; index >= 0 && index < profile.length; index += step) {
    if (profile[thinnest] < VALLEY_SHARE * peak && profile[index] > 2 * profile[thinnest]) break;
    if (profile[index] > peak || profile[index] <= profile[thinnest]) thinnest = index;
    peak = Math.max(peak, profile[index]);
    if (profile[index] < EMPTY_SHARE * peak) break;
  }
  return thinnest;
}

/** The level at which the lowest tier of foliage ends. Weeds are no tier: they reach the ground. */
function baseOfTiers(byLevel) {
  const peak = Math.max(...byLevel.slice(WEED_FREE_LEVEL));
  let base = edgeOfMass(byLevel, byLevel.lastIndexOf(peak), -1);
  for (let level = base - 1; level >= WEED_FREE_LEVEL; level--) {
    if (level >= base || byLevel[level] < ROW_SHARE * peak) continue;
    const baseOfTier = edgeOfMass(byLevel, level, -1);
    if (baseOfTier <= FIRST_LEVEL) break;
    base = baseOfTier;
  }
  return Math.max(FIRST_LEVEL, base);
}

/** One of the grid's `values`, summed for each layer over all that is above the weeds. */
export const layersAboveWeeds = (grid, values) =>
  profilesOf(grid, values, {
    columns: [0, grid.columns],
    levels: [WEED_FREE_LEVEL, grid.levels],
    layers: [0, grid.layers],
  }).byLayer;

/** The box of cells that holds the scanned row's foliage, without the weeds below or the rows behind. */
export function isolateRow(grid) {
  const columns = [0, grid.columns];
  const byLayer = smooth(layersAboveWeeds(grid, grid.solid));
  const rowDensity = ROW_SHARE * Math.max(...byLayer);
  const nearestOfRow = byLayer.findIndex((density) => density >= rowDensity);
  const layers = [0, edgeOfMass(byLayer, nearestOfRow, 1) + 1];

  const byLevel = smooth(
    profilesOf(grid, grid.leaf, { columns, levels: [0, grid.levels], layers }).byLevel,
  );
  return { columns, layers, levels: [baseOfTiers(byLevel), grid.levels] };
}
