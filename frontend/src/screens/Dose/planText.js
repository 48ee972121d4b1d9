import { MISSING } from '@leafwall/core/units/createFormat.js';
import { productFigures } from '@leafwall/core/units/product.js';
import { weakMapMemoize } from 'reselect';
import { plotNames } from '../Operations/plotNames';

/** The lowest and the highest of `values`, or a dash if any is unknown. */
function rangeText(values, figuresOf) {
  if (values.length === 0 || !values.every(Number.isFinite)) return MISSING;
  const [low, high] = figuresOf([Math.min(...values), Math.max(...values)]);
  return `${[...new Set([low.figure, high.figure])].join('–')} ${high.unit}`;
}

export const measureRange = (format, quantity, values) =>
  rangeText(values, (ends) =>
    ends.map((value) => ({ figure: format.figure(quantity, value), unit: format.unit(quantity) })),
  );

export const doseRange = (format, unit, values) =>
  rangeText(values, (ends) => productFigures(format, ends, unit, 'perArea'));

/** A line's product on each plot that gets it, with that plot's `areaHa` and `waterLHa`. */
export const productsOfLine = weakMapMemoize((plan, { key, plotIds }) =>
  plan.plots
    .filter(({ plot }) => !plotIds || plotIds.has(plot.id))
    .map(({ plot, waterLHa, products }) => {
      const product = products.find((one) => one.key === key);
      // A dose that is not chosen yet, or breaks the label, is no figure to mix from.
      const perHa = product && !product.fault ? product.entry.dosePerHa : null;
      return { ...product, areaHa: plot.areaHa, waterLHa, perHa };
    }),
);

/** The faults of a label are worded with the products, where the editor of a spray finds them too. */
export function problemText(t, { fault, plots }) {
  if (fault === 'noSharedWater') return t('dose.refusal.noSharedWater');
  return t([`products.fault.${fault}`, `dose.problem.${fault}`], { plots: plotNames(plots, t) });
}
