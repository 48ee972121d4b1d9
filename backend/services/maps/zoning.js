import { zoneIndexOf, zoneRates, zoneSplits } from '@leafwall/core/maps/rateZones.js';

const VARIABILITY_CLASSES = 5;
const MIDDLE_CLASS = 2;

// A zoning is `{ zones, indexOf }`: each zone's range of values, and the zone that a value is in.

/** Equal steps from the least value to the greatest. A uniform plot is all in the middle one. */
export function variabilityZoning(ascending) {
  const least = ascending[0];
  const step = (ascending.at(-1) - least) / VARIABILITY_CLASSES;
  const zones = Array.from({ length: VARIABILITY_CLASSES }, (_, index) => ({
    from: least + index * step,
    to: least + (index + 1) * step,
  }));
  // Cells that the boundary only clips can lie beyond the range of those inside.
  const stepOf = (value) =>
    Math.max(0, Math.min(Math.floor((value - least) / step), VARIABILITY_CLASSES - 1));
  return { zones, indexOf: step > 0 ? stepOf : () => MIDDLE_CLASS };
}

export function prescriptionZoning(ascending, spray, trvM3Ha) {
  const splits = zoneSplits(ascending);
  const limits = [ascending[0], ...splits, ascending.at(-1)];
  const zones = zoneRates({ ...spray, trvM3Ha }).map((rates, index) => ({
    ...rates,
    from: limits[index],
    to: limits[index + 1],
  }));
  return { zones, indexOf: (value) => zoneIndexOf(value, splits) };
}
