import { MISSING } from './createFormat.js';
import { HA_PER_AC, L_PER_US_GAL } from './quantities.js';
import { roundDown, ROUNDING_SLACK } from './roundDown.js';

const KG_PER_LB = 0.45359237;

const liquid = (symbol, size) => ({ symbol, size, productUnit: 'L' });
const solid = (symbol, size) => ({ symbol, size, productUnit: 'kg' });

const AMOUNTS = {
  L: liquid('L', 1),
  mL: liquid('mL', 0.001),
  kg: solid('kg', 1),
  g: solid('g', 0.001),
  gal: liquid('US gal', L_PER_US_GAL),
  qt: liquid('qt', L_PER_US_GAL / 4),
  pt: liquid('pt', L_PER_US_GAL / 8),
  floz: liquid('fl oz', L_PER_US_GAL / 128),
  lb: solid('lb', KG_PER_LB),
  oz: solid('oz', KG_PER_LB / 16),
};

/** The units in which a dose can be typed. */
export const DOSE_UNITS = {
  metric: ['L', 'mL', 'kg', 'g'],
  us: ['gal', 'qt', 'pt', 'floz', 'lb', 'oz'],
};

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
const FIGURES_UNDER_ONE = 3;
/** With a third decimal, "1.333 g" could be weighed out as 1333 g. Nobody mistakes 1.333 kg so. */
const MOST_DECIMALS = { g: 2, mL: 2 };

export const productUnitOf = (doseUnit) => AMOUNTS[doseUnit].productUnit;

/** The symbol of a dose unit on a basis, and its size in stored units. */
function doseUnitOn(basis, doseUnit, units) {
  const { suffix, size } = BASES[basis][units];
  return { symbol: AMOUNTS[doseUnit].symbol + suffix, size: AMOUNTS[doseUnit].size / size };
}

/** The large unit from one of it upwards, otherwise the small one. */
export function fittingDoseUnit(value, productUnit, basis, units) {
  const [large, small] = SHOWN_UNITS[units][productUnit];
  return value * ROUNDING_SLACK >= doseUnitOn(basis, large, units).size ? large : small;
}

/** The unit of a field, once `doseUnit` is chosen. Labels give a strength in the small unit. */
export function typedDoseUnit(basis, doseUnit, units) {
  if (!doseUnit) return { symbol: '', size: 1 };
  const [, small] = SHOWN_UNITS[units][productUnitOf(doseUnit)];
  return doseUnitOn(basis, basis === 'perMix' ? small : doseUnit, units);
}

// Cutting the figure, never rounding it up, means that nothing shown exceeds the label.
function cutShort(value, mostDecimals = Infinity) {
  if (value <= 0) return 0;
  const wholeDigits = Math.floor(Math.log10(value)) + 1;
  // Each zero after the decimal mark counts as -1, so a tiny amount keeps its figures.
  if (wholeDigits <= 0) return roundDown(value, FIGURES_UNDER_ONE - wholeDigits);
  return roundDown(value, Math.max(0, Math.min(mostDecimals, SHOWN_FIGURES - wholeDigits)));
}

/** An amount of product, stored in `productUnit` (L or kg), as `{ figure, unit }`. */
export function productFigure(format, value, productUnit, basis = 'amount') {
  if (!Number.isFinite(value) || !productUnit) return { figure: MISSING, unit: '' };
  const doseUnit = fittingDoseUnit(value, productUnit, basis, format.units);
  const { symbol, size } = doseUnitOn(basis, doseUnit, format.units);
  return { figure: format.plain(cutShort(value / size, MOST_DECIMALS[doseUnit])), unit: symbol };
}

export function productText(format, value, productUnit, basis) {
  const { figure, unit } = productFigure(format, value, productUnit, basis);
  return `${figure} ${unit}`.trim();
}
