import { MISSING } from './createFormat.js';
import { AMOUNTS, LABEL_UNITS } from './labelUnits.js';
import { HA_PER_AC, L_PER_US_GAL } from './quantities.js';
import { roundDown, ROUNDING_SLACK } from './roundDown.js';

/** The large and the small unit in which an amount is shown. */
const SHOWN_UNITS = {
  metric: { L: ['L', 'mL'], kg: ['kg', 'g'] },
  us: { L: ['gal', 'floz'], kg: ['lb', 'oz'] },
};

/** What an amount is spread over: nothing, a hectare of ground, or 100 L of mix. */
const BASES = {
  amount: { metric: { suffix: '', size: 1 }, us: { suffix: '', size: 1 } },
  perArea: { metric: { suffix: '/ha', size: 1 }, us: { suffix: '/ac', size: HA_PER_AC } },
  perMix: {
    metric: { suffix: '/100 L', size: 1 },
    us: { suffix: '/100 US gal', size: L_PER_US_GAL },
  },
};

const SHOWN_FIGURES = 4;
/** As fine as a farm scale or a measuring jug reads. */
const WEIGHED_FIGURES = 3;
const FIGURES_UNDER_ONE = 3;
/** With a third decimal, "1.333 g" could be weighed out as 1333 g. Nobody mistakes 1.333 kg so. */
const MOST_DECIMALS = { g: 2, mL: 2 };

/** The symbol of a dose unit on a basis, and its size in stored units. */
function doseUnitOn(basis, doseUnit, units) {
  const { suffix, size } = BASES[basis][units];
  return { symbol: AMOUNTS[doseUnit].symbol + suffix, size: AMOUNTS[doseUnit].size / size };
}

/** The large unit from one of it upwards, otherwise the small one. */
function fittingDoseUnit(value, productUnit, basis, units) {
  const [large, small] = SHOWN_UNITS[units][productUnit];
  return value * ROUNDING_SLACK >= doseUnitOn(basis, large, units).size ? large : small;
}

// Cutting the figure, never rounding it up, means that nothing shown exceeds the label.
function cutShort(value, figures, mostDecimals = Infinity) {
  if (value <= 0) return 0;
  const wholeDigits = Math.floor(Math.log10(value)) + 1;
  // Each zero after the decimal mark counts as -1, so a tiny amount keeps its figures.
  if (wholeDigits <= 0) return roundDown(value, FIGURES_UNDER_ONE - wholeDigits);
  return roundDown(value, Math.max(0, Math.min(mostDecimals, figures - wholeDigits)));
}

function figureOf(format, value, { productUnit, basis, figures, sizedBy = value }) {
  if (!Number.isFinite(value) || !productUnit) return { figure: MISSING, unit: '' };
  const doseUnit = fittingDoseUnit(sizedBy, productUnit, basis, format.units);
  const { symbol, size } = doseUnitOn(basis, doseUnit, format.units);
  const shown = cutShort(value / size, figures, MOST_DECIMALS[doseUnit]);
  return { figure: format.plain(shown), unit: symbol };
}

const joined = ({ figure, unit }) => `${figure} ${unit}`.trim();

/** An amount of product, stored in `productUnit` (L or kg), as `{ figure, unit }`. */
export const productFigure = (format, value, productUnit, basis = 'amount') =>
  figureOf(format, value, { productUnit, basis, figures: SHOWN_FIGURES });

export const productText = (format, value, productUnit, basis) =>
  joined(productFigure(format, value, productUnit, basis));

/** Amounts that are read side by side, all in the unit that fits the greatest. */
export function productFigures(format, values, productUnit, basis) {
  const options = { productUnit, basis, figures: SHOWN_FIGURES, sizedBy: Math.max(...values) };
  return values.map((value) => figureOf(format, value, options));
}

export const productTexts = (format, values, productUnit, basis) =>
  productFigures(format, values, productUnit, basis).map(joined);

/** An amount to weigh or measure into a tank. */
export const pouredText = (format, value, productUnit) =>
  joined(figureOf(format, value, { productUnit, basis: 'amount', figures: WEIGHED_FIGURES }));

/** A dose, or the range from `minDose` up to it, in the unit that its label prints. */
export function labelDoseText(format, { minDose, labelDose, labelUnit, labelDosePerHa, unit }) {
  if (!labelDose || !labelUnit) return productText(format, labelDosePerHa, unit, 'perArea');
  const { symbol, size } = LABEL_UNITS[labelUnit];
  const figures = [minDose, labelDose].filter(Boolean).map((dose) => format.plain(dose / size));
  return `${[...new Set(figures)].join('–')} ${symbol}`;
}

/** The unit of an entry of a mix. One that was saved without it gets the unit that fits its dose. */
export function labelUnitOf({ labelUnit, unit, labelDosePerHa, dosePerHa }, units) {
  if (labelUnit || !unit) return labelUnit ?? null;
  const amount = fittingDoseUnit(labelDosePerHa ?? dosePerHa, unit, 'perArea', units);
  return `${amount}/${units === 'us' ? 'ac' : 'ha'}`;
}
