import { targetText } from '@leafwall/core/spraying/targets.js';
import { labelDoseText, productText } from '@leafwall/core/units/product.js';
import { coordinatesText } from '../../utils/coordinatesText';
import { sprayerText } from '../Operations/sprayerText';

/** For each field that a user types or chooses, in the order shown: its label's key and its text. */
function shownFields(fields, { t, format }) {
  const measure = (quantity) => (value) => format.measure(quantity, value);
  const dose = (value) => productText(format, value, fields.unit ?? fields.productUnit, 'perArea');
  const labelled = (keyOf, texts) =>
    Object.entries(texts).map(([field, textOf]) => ({ field, labelKey: keyOf(field), textOf }));

  return [
    ...labelled((field) => `sync.field.${field}`, {
      name: String,
      displayName: String,
      crop: (value) => t(`terms.crop.${value}`),
      species: (value) => t(`terms.species.${value}`),
      variety: String,
      plantingYear: String,
      rowSpacingM: measure('length'),
      plantSpacingM: measure('length'),
      rowOrientation: (value) => t(`terms.rowOrientation.${value}`),
      growthStage: (value) => t(`terms.growthStage.${value}`),
      areaHa: measure('area'),
      type: (type) => t([`terms.operationType.${type}`, `terms.sprayer.${type}`]),
      status: (status) => t([`terms.operationStatus.${status}`, `terms.scanStatus.${status}`]),
      plannedFor: format.day,
      doneOn: format.day,
      organ: (value) => t(`terms.organ.${value}`),
      ownDiagnosis: String,
      location: coordinatesText,
      productName: String,
      disease: String,
      sprayerType: (value) => t(`terms.sprayer.${value}`),
      trvM3Ha: measure('trv'),
      year: String,
      kgHa: (amount) => productText(format, amount, 'kg', 'perArea'),
    }),
    ...labelled(() => 'diagnosis.check.confirmed', {
      confirmedDisease: (disease) => t(`diseases.${disease}.name`),
    }),
    ...labelled(() => 'plots.field.parcelRef', { parcelRef: String }),
    ...labelled(() => 'canopy.form.label', { form: (form) => t(`canopy.form.name.${form}`) }),
    ...labelled(() => 'terms.measure.heightM', { heightM: measure('length') }),
    ...labelled(() => 'canopy.tape.width', { widthM: measure('length') }),
    ...labelled(() => 'scans.label.field', { label: String }),
    ...labelled((field) => `products.field.${field}`, {
      activeSubstance: String,
      ...(fields.crops && { labelDose: () => labelDoseText(format, fields) }),
    }),
    ...labelled((field) => `operations.field.${field}`, {
      authorisationNumber: String,
      labelDosePerHa: dose,
      dosePerHa: dose,
      reentryHours: (count) => t('operations.hours', { count }),
      preHarvestDays: (count) => t('operations.days', { count }),
      target: (target) => targetText(t, target),
      waterLHa: measure('waterRate'),
      tankL: measure('water'),
      treatedAreaHa: measure('area'),
      startTime: format.timeOfDay,
      endTime: format.timeOfDay,
      bbchStage: String,
      eppoCode: String,
      operator: String,
      sprayer: (sprayer) => sprayerText(sprayer, t),
    }),
    ...labelled((field) => `sprayers.field.${field}`, {
      registration: String,
      rowsPerPass: format.plain,
      speedKmH: measure('speed'),
      nozzleCount: String,
      nozzleSeries: (series) => t(`sprayers.series.${series}`),
      nozzleFlowLMin: measure('flow'),
      nozzleAtBar: measure('pressure'),
    }),
    ...labelled((field) => `register.field.${field}`, { number: String, address: String }),
    ...labelled((field) => `traps.field.${field}`, {
      pest: (pest) => t(`infection.model.${pest}`),
      placedOn: format.day,
      ...(fields.trapId && { day: format.day, count: format.number }),
    }),
    ...labelled(() => 'today.gauge.day', fields.readAt ? { day: format.day } : {}),
    ...labelled(() => 'weather.reading.rainMm', { rainMm: measure('rain') }),
  ];
}

/** What a refused write held, as `{ name, value }` rows, so that it can be entered again. */
export function enteredFacts(fields, wording) {
  const own = shownFields(fields, wording)
    .filter(({ field }) => (fields[field] ?? null) !== null)
    .map(({ field, labelKey, textOf }) => ({
      name: wording.t(labelKey),
      value: textOf(fields[field]),
    }));
  const parts = [fields.tape ?? [], fields.products ?? [], fields.uses ?? []].flat();
  return [...own, ...parts.flatMap((part) => enteredFacts(part, wording))];
}
