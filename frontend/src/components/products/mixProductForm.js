import { optional } from '@leafwall/core/records/schemas/fields.js';
import { mixProductSchema } from '@leafwall/core/records/schemas/mixProduct.js';
import { labelUseSchema } from '@leafwall/core/records/schemas/product.js';
import { labelFaults } from '@leafwall/core/spraying/labelFaults.js';
import { labelAsChosen } from '@leafwall/core/spraying/planSpray.js';
import { isListedEarlier } from '@leafwall/core/spraying/sameProduct.js';
import { diluteWaterLHa, workOutMix } from '@leafwall/core/spraying/workOutMix.js';
import { LABEL_UNITS } from '@leafwall/core/units/labelUnits.js';
import { labelUnitOf } from '@leafwall/core/units/product.js';
import { array } from 'yup';

export const BLANK_MIX_PRODUCT = mixProductSchema.cast({});

export const toMixProductForm = (entry, units) => ({
  ...BLANK_MIX_PRODUCT,
  ...entry,
  labelUnit: labelUnitOf(entry, units),
  labelDose: entry.basis ? entry.labelDose : entry.labelDosePerHa,
});

function labelDosePerHaOf(entry, waterLHa) {
  if (entry.basis === 'leafWall') return entry.labelDosePerHa;
  if (entry.basis !== 'concentration') return entry.labelDose;
  if (!entry.labelDose || !waterLHa) return null;
  return (entry.labelDose * diluteWaterLHa(entry, waterLHa)) / 100;
}

const toStoredEntry = (entry, waterLHa) => ({
  ...entry,
  unit: LABEL_UNITS[entry.labelUnit]?.productUnit ?? null,
  labelDosePerHa: labelDosePerHaOf(entry, waterLHa),
});

const TYPED_FIELDS = ['name', 'authorisationNumber', 'target', 'labelDose', 'dosePerHa'];
const INTERVALS = ['reentryHours', 'preHarvestDays'];

const isBlankMixProduct = (entry) =>
  [...TYPED_FIELDS, ...INTERVALS].every((field) => (entry[field] ?? '') === '');

/** The form's entries as an operation stores them, less those left blank. */
export const toMixProducts = (entries, waterLHa) =>
  entries
    .filter((entry) => !isBlankMixProduct(entry))
    .map((entry) => toStoredEntry(entry, waterLHa));

function doseInWater(entry, waterLHa) {
  if (!entry.labelDose) return null;
  return workOutMix({ waterLHa, labels: [labelAsChosen(entry)] }).products[0].perHa;
}

/** An entry after the water went `from` one rate `to` another. A strength stays, unless its dose was typed. */
export function withOtherWater(entry, { from, to }) {
  const follows = entry.basis === 'concentration' && entry.dosePerHa === doseInWater(entry, from);
  return follows ? { ...entry, dosePerHa: doseInWater(entry, to) } : entry;
}

function keepsToLabel(entry, { from, path, options, createError }) {
  const { status, waterLHa, products } = from.at(-1).value;
  if (status !== 'planned') return true;
  const [fault] = isListedEarlier(products, options.index)
    ? ['listedTwice']
    : labelFaults(toStoredEntry(entry, waterLHa), waterLHa);
  const message = { key: `products.fault.${fault}` };
  return !fault || createError({ path: `${path}.dosePerHa`, message });
}

/** The `products` of a form with `status` and `waterLHa`. Only a plan is held to its labels. */
export const mixProductsField = array(
  mixProductSchema
    .shape({
      labelUnit: labelUseSchema.fields.labelUnit.when(['labelDose', 'dosePerHa'], (doses, unit) =>
        doses.some(Number.isFinite) ? unit : optional(unit),
      ),
    })
    .test('keepsToLabel', keepsToLabel),
);
