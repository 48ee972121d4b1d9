import { max, mean, median, sum } from 'd3-array';
import { histogramQuantile } from '../../reconstruction/maths/statistics.js';
import { addProfiles, around } from '../foliage/profiles.js';
import { BIN_M } from './leafColumns.js';

/** A slice is a column and this many on each side: a quarter of a metre. */
const SLICE_REACH = 2;
/** A slice with less than this share of the usual density is a gap in the row. */
const GAP_SHARE = 0.15;
/** Stray shoots are left out: 2% of the leaves on each side, which is this share of the near half. */
const STRAY_SHARE = 0.04;

/**
 * Gives each leaf column the `thicknessM` of its slice, which is 0 in a gap. The far half is mostly
 * hidden, so it is twice that of the near half, less the `extraM` that the cloud adds.
 */
export function withThickness(columns, extraM) {
  const slices = columns.map((_, index) => around(columns, index, SLICE_REACH));
  const densities = slices.map((slice) => mean(slice, ({ density }) => density));
  const densest = max(densities);
  const usual = median(densities.filter((density) => density > GAP_SHARE * densest));
  return columns.map((column, index) => {
    if (!(densities[index] >= GAP_SHARE * usual)) return { ...column, thicknessM: 0 };
    const outwards = addProfiles(slices[index].map((other) => other.outwards));
    const halfM = sum(outwards) > 0 ? BIN_M * histogramQuantile(outwards, 1 - STRAY_SHARE) : 0;
    return { ...column, thicknessM: Math.max(BIN_M, 2 * halfM - extraM) };
  });
}
