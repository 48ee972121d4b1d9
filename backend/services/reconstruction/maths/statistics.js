export const sum = (values) => values.reduce((total, value) => total + value, 0);
export const mean = (values) => sum(values) / values.length;
export const clamp = (value, lowest, highest) => Math.min(highest, Math.max(lowest, value));

/** 0, 1, ... count - 1. */
export const indices = (count) => Array.from({ length: count }, (_, index) => index);

/** The value below which `share` of the values lie, by nearest rank. */
export function quantile(values, share) {
  return Float64Array.from(values).sort()[Math.round(share * (values.length - 1))];
}

export const median = (values) => quantile(values, 0.5);

/** The item with the highest score; the first of them in a tie. */
export function bestBy(items, score) {
  let best;
  let bestScore = -Infinity;
  for (const item of items) {
    const itemScore = score(item);
    if (itemScore > bestScore) {
      best = item;
      bestScore = itemScore;
    }
  }
  return best;
}

/** Where `share` of a histogram's weight has been passed, in bins: 1.5 is the middle of bin 1. */
export function histogramQuantile(weights, share) {
  let remaining = share * sum(weights);
  for (let bin = 0; bin < weights.length; bin++) {
    if (weights[bin] > remaining) return bin + remaining / weights[bin];
    remaining -= weights[bin];
  }
  return weights.length;
}
