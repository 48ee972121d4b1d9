import { sum } from 'd3-array';

/** The grid's `values` at one column and level, layer by layer. */
export function across({ levels, layers }, values, column, level) {
  const start = (column * levels + level) * layers;
  return values.subarray(start, start + layers);
}

/** Sums the grid's `values` for each layer, over ranges given as [first, one past the last]. */
export function sumByLayer(grid, values, columnRange, levelRange) {
  const sums = new Float64Array(grid.layers);
  for (let column = columnRange[0]; column < columnRange[1]; column++) {
    for (let level = levelRange[0]; level < levelRange[1]; level++) {
      const start = (column * grid.levels + level) * grid.layers;
      for (let layer = 0; layer < sums.length; layer++) sums[layer] += values[start + layer];
    }
  }
  return sums;
}

/** Several profiles of one length, added up. */
export function addProfiles(profiles) {
  const sums = new Float64Array(profiles[0].length);
  for (const profile of profiles) {
    for (let index = 0; index < sums.length; index++) sums[index] += profile[index];
  }
  return sums;
}

/** The items within `reach` of an index. */
export const around = (items, index, reach) =>
  items.slice(Math.max(0, index - reach), index + reach + 1);

export const smooth = (profile) => profile.map((_, index) => sum(around(profile, index, 1)));
