import { max, maxIndex, min, range } from 'd3-array';
import { histogramQuantile } from '../../reconstruction/maths/statistics.js';
import { levelAt, voxelsIn } from './densityGrid.js';
import { addProfiles, around, smooth, sumByLayer } from './profiles.js';

/** Most of what stands above this level is the row, and not weeds. */
const CROP_LEVEL = levelAt(0.6);
/** Foliage has ended where it has thinned to this share of its densest. */
const EMPTY_SHARE = 0.02;
/** Once it has thinned to this share, a doubling is something else, such as the next row. */
const VALLEY_SHARE = 0.25;
/** The row is the nearest thing with this share of the greatest density. */
const ROW_SHARE = 0.15;
/** The ground and its weeds are about the same for this far along the row. */
const WEED_REACH = voxelsIn(0.6);
/** Uneven ground lies below the first level; grass and clods reach the second. */
const GROUND_LEVELS = levelAt(0.35);
const LOWEST_FLOOR = levelAt(0.15);
/** Trunks and a hose put up to this share of the foliage's density in a level that is clear. */
const CLEAR_SHARE = 0.05;

export const layersOfCrop = (grid) =>
  sumByLayer(grid, grid.density, [0, grid.columns], [CROP_LEVEL, grid.levels]);

/** The first layer behind the scanned row. */
export function endLayerOfRow(byLayer) {
  const profile = smooth(byLayer);
  const start = profile.findIndex((density) => density >= ROW_SHARE * max(profile));
  let peak = profile[start];
  let thinnest = start;
  for (let layer = start; layer < profile.length; layer++) {
    if (profile[thinnest] < VALLEY_SHARE * peak && profile[layer] > 2 * profile[thinnest]) break;
    if (profile[layer] > peak || profile[layer] <= profile[thinnest]) thinnest = layer;
    peak = Math.max(peak, profile[layer]);
    if (profile[layer] < EMPTY_SHARE * peak) break;
  }
  return thinnest + 1;
}

/**
 * For each column of the wall, the first level that is clear of the ground and its weeds: the lowest
 * that is about as empty as any between the ground and the middle of the row.
 */
export function floorsOf(wall) {
  const crop = smooth(addProfiles(wall)).slice(CROP_LEVEL);
  const middle = CROP_LEVEL + Math.floor(histogramQuantile(crop, 0.5));
  const floors = range(wall.length).map((column) => {
    const profile = smooth(addProfiles(around(wall, column, WEED_REACH)));
    const ground = maxIndex(profile.slice(0, GROUND_LEVELS));
    const between = profile.slice(ground, middle + 1);
    const clear = min(between) + CLEAR_SHARE * max(profile.slice(CROP_LEVEL));
    return ground + between.findIndex((density) => density <= clear);
  });
  return floors.map((floor) => Math.max(LOWEST_FLOOR, floor));
}
