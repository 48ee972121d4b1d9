import { MEDIUM_ZONE, zoneIndexOf, zoneSplits } from '@leafwall/core/maps/rateZones.js';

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

/** `rates` holds the zones that have a rate, each with its `index`. One alone covers the plot. */
export function prescriptionZoning(ascending, rates) {
  const [least, greatest] = [ascending[0], ascending.at(-1)];
  const hasOneRate = rates.length === 1;
  const splits = hasOneRate ? [least, greatest] : zoneSplits(ascending);
  const limits = [least, ...splits, greatest];
  const zones = limits.slice(1).map((to, position) => ({
    ...rates.find(({ index }) => index === position),
    from: limits[position],
    to,
  }));
  return { zones, indexOf: hasOneRate ? () => MEDIUM_ZONE : (value) => zoneIndexOf(value, splits) };
}
