import { mixProductSchema } from '../records/schemas/mixProduct.js';

/** The places, in a product's `uses`, of those that its label allows on this plot. */
export const usesOn = (product, { crop, species }) =>
  product.uses.flatMap(({ crops }, index) =>
    crops.length === 0 || crops.includes(crop) || crops.includes(species) ? [index] : [],
  );

/** To a label, one plot of each crop and species stands for all the others. */
export const oneOfEachCrop = (plots) => [
  ...new Map(plots.map((plot) => [`${plot.crop} ${plot.species}`, plot])).values(),
];

const optionsOf = (product, useIndexes) =>
  useIndexes.flatMap((useIndex) => {
    const { targets } = product.uses[useIndex];
    return (targets.length > 0 ? targets : [null]).map((target) => ({ useIndex, target }));
  });

/** The target picks the dose, so between two uses there is no guessing. */
function firstOption(options, preferredTargets) {
  const naming = (target) => options.filter((option) => option.target === target);
  const named = preferredTargets.filter(Boolean).map(naming);
  const candidates = named.find((found) => found.length > 0) ?? options;
  const [first] = candidates;
  return candidates.every(({ useIndex }) => useIndex === first.useIndex) ? (first ?? null) : null;
}

/** A saved product and one of its uses, as an entry of a mix that has no amounts yet. */
export const toMixProduct = (product, useIndexes, { useIndex, target }) =>
  mixProductSchema.cast(
    {
      ...product,
      ...product.uses[useIndex],
      productId: product.id,
      target,
      targets: [...new Set(useIndexes.flatMap((index) => product.uses[index].targets))],
    },
    { stripUnknown: true },
  );

/**
 * A saved product in a spray, as one line for each set of plots on which the same uses apply. A
 * line has the `options` ({ useIndex, target }) that its label offers, the chosen `option`, and
 * that option's `entry`. Both are null until one is chosen. `choices` holds the user's, by key.
 * Without a choice it takes `target`, or else that of an `earlier` entry, on its own plots first.
 */
export function productLines(product, plots, { choices = {}, target, earlier = [] } = {}) {
  const groups = new Map();
  for (const plot of plots) {
    const useIndexes = usesOn(product, plot);
    const key = ['line', product.id, ...useIndexes].join('_');
    if (!groups.has(key)) groups.set(key, { useIndexes, plotIds: new Set() });
    groups.get(key).plotIds.add(plot.id);
  }

  return [...groups].map(([key, { useIndexes, plotIds }]) => {
    const options = optionsOf(product, useIndexes);
    const wanted = choices[key]?.option;
    const isWanted = (option) =>
      option.useIndex === wanted?.useIndex && option.target === wanted.target;
    const history = [...earlier.filter(({ plotId }) => plotIds.has(plotId)), ...earlier];
    const preferredTargets = [target, ...new Set(history.map((entry) => entry.target))];
    const option = options.find(isWanted) ?? firstOption(options, preferredTargets);
    const entry = option && toMixProduct(product, useIndexes, option);
    return { key, name: product.name, product, plotIds, options, option, entry, earlier: history };
  });
}
