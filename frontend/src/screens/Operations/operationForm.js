import { day, doseUnit, optional } from '@leafwall/core/records/schemas/fields.js';
import { operationSchema, productSchema } from '@leafwall/core/records/schemas/operation.js';
import { finishedAt, operationDay } from '@leafwall/core/spraying/intervals.js';
import { sprayDefaults } from '@leafwall/core/spraying/sprayRecord.js';
import { fittingDoseUnit, productUnitOf } from '@leafwall/core/units/product.js';
import { array } from 'yup';

export const SPRAY_FIELDS = [
  'target',
  'products',
  'waterLHa',
  'tankL',
  'treatedAreaHa',
  'startTime',
  'endTime',
  'bbchStage',
  'eppoCode',
  'operator',
];
const NO_SPRAY = operationSchema.pick(SPRAY_FIELDS).getDefault();

const typedProductSchema = productSchema.omit(['unit']).shape({
  doseUnit: doseUnit().when(['dosePerHa', 'labelDosePerHa'], (doses, unit) =>
    doses.some(Number.isFinite) ? unit : optional(unit),
  ),
});
export const BLANK_PRODUCT = { ...productSchema.omit(['unit']).getDefault(), doseUnit: null };

/** The form has one `day`: the real one once the work is done, and until then the planned one. */
export const operationFormSchema = (today, timeNow) =>
  operationSchema.pick(['type', 'status', 'notes', ...SPRAY_FIELDS]).shape({
    products: array(typedProductSchema),
    day: day().test(
      'notDoneAhead',
      { key: 'operations.doneAhead' },
      (value, { parent }) => parent.status !== 'done' || value <= today,
    ),
    startTime: operationSchema.fields.startTime.test({
      name: 'notBegunAhead',
      message: { key: 'operations.begunAhead' },
      skipAbsent: true,
      test: (value, { parent }) =>
        parent.status !== 'done' || parent.day !== today || value <= timeNow,
    }),
  });

export const blankOperationForm = (plot, today) => ({
  ...NO_SPRAY,
  ...sprayDefaults(plot),
  type: null,
  status: 'planned',
  day: today,
  notes: '',
});

export function toOperationForm(operation, plot, units) {
  const products = operation.products.map(({ unit, ...product }) => {
    const dose = product.labelDosePerHa ?? product.dosePerHa;
    return { ...product, doseUnit: unit && fittingDoseUnit(dose, unit, 'perArea', units) };
  });
  const defaults = operation.type === 'spray' ? {} : sprayDefaults(plot);
  return { ...operation, ...defaults, products, day: operationDay(operation) };
}

/** A start planned for another day, or for later today, is not when the work began. */
export function asJustDone(form, today, timeNow) {
  const couldHaveBegun = form.day === today && form.startTime <= timeNow;
  return { ...form, status: 'done', day: today, startTime: couldHaveBegun ? form.startTime : null };
}

function dates({ day: formDay, status, startTime, endTime }, { saved, timeZone, now }) {
  if (status !== 'done') return { plannedFor: formDay, doneOn: null, doneAt: null };
  const when = { doneOn: formDay, startTime, endTime };
  const unchanged = Object.entries(when).every(([field, value]) => saved?.[field] === value);
  return {
    plannedFor: saved?.plannedFor ?? formDay,
    doneOn: formDay,
    doneAt: unchanged ? saved.doneAt : finishedAt(when, timeZone, now),
  };
}

/** `context.saved` is the operation being edited, if any. */
export function toOperationFields({ day: formDay, ...values }, context) {
  const products = values.products
    .filter((product) => Object.values(product).some((value) => value !== null))
    .map(({ doseUnit: unit, ...product }) => ({ ...product, unit: unit && productUnitOf(unit) }));
  const fields = { ...values, products, ...(values.type === 'spray' ? {} : NO_SPRAY) };
  return { ...fields, ...dates({ ...fields, day: formDay }, context) };
}
