import { areaUnitOf, LABEL_UNITS, strengthUnitOf } from './labelUnits.js';
import { readTyped } from './parseTyped.js';

const itself = (labelUnit) => labelUnit;

/** Each amount of a label or of an entry of a mix, and how its unit follows from `labelUnit`. */
const UNIT_OF_AMOUNT = {
  labelDose: itself,
  minDose: itself,
  ownDose: itself,
  maxPerHa: areaUnitOf,
  maxPerHaPerYear: areaUnitOf,
  labelDosePerHa: areaUnitOf,
  dosePerHa: areaUnitOf,
  maxPer100L: strengthUnitOf,
};
const NO_UNIT = { symbol: '', size: 1, thousands: false };

export const unitOfAmount = (field, labelUnit) =>
  labelUnit ? LABEL_UNITS[UNIT_OF_AMOUNT[field](labelUnit)] : NO_UNIT;

/** Copper is stored in per cent. A liquid's label gives it in g/L, and its per cent is by weight. */
export const copperUnitOf = (labelUnit) =>
  LABEL_UNITS[labelUnit]?.productUnit === 'L'
    ? { symbol: 'g/L', size: 0.1 }
    : { symbol: '%', size: 1 };

function amountInUnit(label, field, labelUnit) {
  const from = unitOfAmount(field, label.labelUnit);
  const to = unitOfAmount(field, labelUnit);
  const text = label.typed?.[field];
  if (text !== undefined) return readTyped(text, to);
  return from.per === to.per && from.productUnit === to.productUnit ? label[field] : null;
}

/**
 * A label in a form, after the user has chosen another unit. A number that was just typed (its
 * text is in `label.typed`) is read again: 500 under "kg" becomes 500 g. A saved amount stays the
 * same amount: 1.5 kg becomes 1500 g. One that cannot be converted, as from kilograms to litres,
 * is cleared, and `amountsCleared` has the form say so.
 */
export function withLabelUnit(label, labelUnit) {
  const fields = Object.keys(UNIT_OF_AMOUNT).filter((field) => field in label);
  const amounts = fields.map((field) => [field, amountInUnit(label, field, labelUnit)]);
  const cleared = amounts.some(([field, amount]) => amount === null && label[field] !== null);
  return {
    ...label,
    ...Object.fromEntries(amounts),
    labelUnit,
    amountsCleared: cleared || Boolean(label.amountsCleared),
  };
}
