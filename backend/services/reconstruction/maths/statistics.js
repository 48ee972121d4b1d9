import { sum } from 'd3-array';

export const clamp = (value, lowest, highest) => Math.min(highest, Math.max(lowest, value));

/** The mean of `valueOf` over the items, each counting as much as `weightOf` says. */
export const weightedMean = (items, valueOf, weightOf) =>
  sum(items, (item) => valueOf(item) * weightOf(item)) / sum(items, weightOf);

/** Where `share` of a histogram's weight has been passed, in bins: 1.5 is the middle of bin 1. */
export function histogramQuantile(weights, share) {
  let remaining = share * sum(weights);
  for (let bin = 0; bin < weights.length; bin++) {
    if (weights[bin] > remaining) return bin + remaining / weights[bin];
    remaining -= weights[bin];
  }
  return weights.length;
}
