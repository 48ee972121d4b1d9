/** The chance that no draw was free of outliers, at which the search may stop. */
const ACCEPTED_RISK = 0.001;

/** Park and Miller's generator. The seed is fixed so that the same photos give the same measures. */
export function seededRandom(seed = 20_240_601) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/**
 * Random sample consensus, refitting each new best model to all its inliers.
 * `fit(items)` gives a model, or null if they define none; `agrees(model, item)` tests one item.
 */
export function ransac(items, { sampleSize, maxDraws, fit, agrees }) {
  const random = seededRandom();
  const drawItem = () => items[Math.floor(random() * items.length)];
  const tryFit = (sample) => {
    const model = fit(sample);
    return { model, inliers: model ? items.filter((item) => agrees(model, item)) : [] };
  };

  let best = { model: null, inliers: [] };
  if (items.length < sampleSize) return best;
  for (let draw = 0; draw < maxDraws; draw++) {
    const cleanDrawChance = (best.inliers.length / items.length) ** sampleSize;
    if ((1 - cleanDrawChance) ** draw < ACCEPTED_RISK) break;
    let candidate = tryFit(Array.from({ length: sampleSize }, drawItem));
    while (candidate.inliers.length > best.inliers.length) {
      best = candidate;
      candidate = tryFit(best.inliers);
    }
  }
  return best;
}
