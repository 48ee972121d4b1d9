import { LABEL_DOSE_PER_HA, TRV_M3_HA } from '@leafwall/core/records/limits.js';
import { doseSchema } from '@leafwall/core/records/schemas/dose.js';
import {
  choiceOf,
  day,
  doseUnit,
  notAboveLabel,
  numberIn,
  optional,
  timeOfDay,
} from '@leafwall/core/records/schemas/fields.js';
import { calculateDose, doseWarnings } from '@leafwall/core/spraying/dose.js';
import { sprayDefaults } from '@leafwall/core/spraying/sprayRecord.js';
import { productUnitOf } from '@leafwall/core/units/product.js';
import { mixed } from 'yup';

const optionalDose = () => optional(numberIn(LABEL_DOSE_PER_HA));

export const doseFormSchema = doseSchema
  .pick(['sprayerType', 'disease', 'productName', 'labelDosePerHa', 'tankL'])
  .shape({
    trvSource: choiceOf(['scan', 'dayMean', 'typed']),
    typedTrvM3Ha: mixed()
      .nullable()
      .when('trvSource', { is: 'typed', then: () => numberIn(TRV_M3_HA) }),
    doseUnit: doseUnit(),
    labelMinPerHa: notAboveLabel(optionalDose()),
    labelMaxPer100L: optionalDose(),
    appliedPerHa: notAboveLabel(optionalDose()),
    plannedFor: day(),
    startTime: optional(timeOfDay()),
  });

/** The sprayer carries over from the last dose. The product never does: its label must be read. */
export const blankDoseForm = ({ sources, lastDose, params, today }) => ({
  trvSource: sources ? 'scan' : 'typed',
  typedTrvM3Ha: null,
  sprayerType: lastDose?.sprayerType ?? null,
  tankL: lastDose?.tankL ?? null,
  disease: params.target ?? '',
  productName: '',
  doseUnit: null,
  labelDosePerHa: null,
  labelMinPerHa: null,
  labelMaxPer100L: null,
  appliedPerHa: null,
  plannedFor: params.plannedFor ?? today,
  startTime: params.startTime ?? null,
});

function invalidFields(values) {
  try {
    doseFormSchema.validateSync(values, { abortEarly: false });
    return [];
  } catch (error) {
    return error.inner.map(({ path }) => path);
  }
}

function chosenTrv({ trvSource, typedTrvM3Ha }, sources) {
  const trvM3Ha = trvSource === 'typed' ? typedTrvM3Ha : sources?.[trvSource]?.trvM3Ha;
  return doseSchema.fields.trvM3Ha.isValidSync(trvM3Ha) ? trvM3Ha : null;
}

/** Every figure that the form so far supports. One that rests on a blank or bad field is null. */
export function workOutDose(values, sources) {
  const invalid = invalidFields(values);
  const form = { ...values, ...Object.fromEntries(invalid.map((name) => [name, null])) };
  const trvM3Ha = chosenTrv(form, sources);
  const known = { ...form, trvM3Ha, productUnit: form.doseUnit && productUnitOf(form.doseUnit) };
  const noProduct = { productPerHa: null, mixPerHa: null, warnings: [] };

  if (!trvM3Ha || !form.sprayerType) return { ...known, ...noProduct, waterLHa: null };
  const dose = { ...known, ...calculateDose(known) };
  if (!form.labelDosePerHa || !form.doseUnit) return { ...dose, ...noProduct };

  const mixPerHa = form.appliedPerHa ?? dose.productPerHa;
  return {
    ...dose,
    mixPerHa: invalid.includes('appliedPerHa') ? null : mixPerHa,
    warnings: doseWarnings({ ...dose, productPerHa: mixPerHa }, form),
  };
}

export const toDoseRecord = (dose, plot, sources) =>
  doseSchema.cast(
    { ...dose, plotId: plot.id, scanId: dose.trvSource === 'scan' ? sources.scan.id : null },
    { stripUnknown: true },
  );

export const toPlannedSpray = (dose, plot) => ({
  ...sprayDefaults(plot),
  plotId: plot.id,
  type: 'spray',
  status: 'planned',
  plannedFor: dose.plannedFor,
  startTime: dose.startTime,
  target: dose.disease,
  waterLHa: dose.waterLHa,
  tankL: dose.tankL,
  products: [
    {
      name: dose.productName,
      unit: dose.productUnit,
      labelDosePerHa: dose.labelDosePerHa,
      dosePerHa: dose.mixPerHa,
    },
  ],
});
