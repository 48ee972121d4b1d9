import { countsGapsAsCanopy, engineVersionOf } from '@leafwall/core/canopy/canopy.js';
import { verdictOf } from '@leafwall/core/diagnosis/verdict.js';
import { missingFromRecord, totalAmount } from '@leafwall/core/spraying/sprayRecord.js';
import { roundDown } from '@leafwall/core/units/roundDown.js';
import { DateTime } from 'luxon';
import { DOSE_DIGITS } from '../exportedRates.js';

// A table is its headers in order, each with the function that reads it from a row.
// People's scripts rely on these names, so they are the same in every language and unit system.

/** About a centimetre. */
const DEGREE_DIGITS = 7;

const rounded = (value, digits) => (Number.isFinite(value) ? Number(value.toFixed(digits)) : null);
const dose = (value) => (Number.isFinite(value) ? roundDown(value, DOSE_DIGITS) : null);
const latitudeOf = (point) => rounded(point.coordinates[1], DEGREE_DIGITS);
const longitudeOf = (point) => rounded(point.coordinates[0], DEGREE_DIGITS);

const plotColumns = {
  plot: ({ plot }) => plot.name,
  crop: ({ plot }) => plot.crop,
  species: ({ plot }) => plot.species,
  variety: ({ plot }) => plot.variety,
};

const captureTimeColumns = {
  date: (row) => row.day,
  time: (row) => DateTime.fromISO(row.capturedAt, { zone: row.plot.timeZone }).toFormat('HH:mm'),
};

const placeColumns = {
  latitude_deg: (row) => latitudeOf(row.location),
  longitude_deg: (row) => longitudeOf(row.location),
  location_source: (row) => row.locationSource,
  location_accuracy_m: (row) => rounded(row.locationAccuracyM, 1),
  captured_at_utc: (row) => row.capturedAt,
};

const idColumns = (name) => ({ [name]: (row) => row.id, plot_id: (row) => row.plotId });

const candidateColumns = (rank) => ({
  [`candidate_${rank}`]: (row) => row.candidates?.[rank - 1]?.disease,
  [`probability_${rank}`]: (row) => rounded(row.candidates?.[rank - 1]?.probability, 4),
});

const onceReady = (valueOf) => (scan) => (scan.status === 'ready' ? valueOf(scan) : null);

const scans = {
  ...plotColumns,
  ...captureTimeColumns,
  status: (scan) => scan.status,
  height_m: (scan) => rounded(scan.heightM, 3),
  thickness_m: (scan) => rounded(scan.thicknessM, 3),
  volume_m3_per_m: (scan) => rounded(scan.volumeM3PerM, 3),
  lai_m2_per_m2: (scan) => rounded(scan.lai, 3),
  lwa_m2_per_ha: (scan) => rounded(scan.lwaM2Ha, 0),
  trv_m3_per_ha: (scan) => rounded(scan.trvM3Ha, 0),
  row_spacing_m: (scan) => rounded(scan.plot.rowSpacingM, 4),
  error: (scan) => scan.error,
  sample_data: (scan) => (scan.sample ? 'yes' : 'no'),
  ...placeColumns,
  ...idColumns('scan_id'),
  label: (scan) => scan.label,
  form: onceReady((scan) => (countsGapsAsCanopy(scan, scan.plot) ? 'hedge' : 'trees')),
  gaps_pct: onceReady((scan) => rounded(100 * scan.gapShare, 1)),
  crown_width_m: onceReady((scan) => rounded(scan.crownWidthM, 3)),
  engine_version: onceReady(engineVersionOf),
};

const observations = {
  ...plotColumns,
  ...captureTimeColumns,
  organ: (row) => row.organ,
  result: (row) => (row.status === 'identified' ? verdictOf(row) : (row.status ?? 'waiting')),
  ...candidateColumns(1),
  ...candidateColumns(2),
  ...candidateColumns(3),
  confirmed_candidate: (row) => row.confirmedDisease,
  own_diagnosis: (row) => row.ownDiagnosis,
  notes: (row) => row.notes,
  ...placeColumns,
  ...idColumns('observation_id'),
};

const correctionColumns = {
  corrected_at_utc: (row) => row.corrections.at(-1)?.at,
  corrected_by: (row) => row.corrections.at(-1)?.userName,
};

const operations = {
  ...plotColumns,
  type: (row) => row.type,
  status: (row) => row.status,
  planned_for: (row) => row.plannedFor,
  done_on: (row) => row.doneOn,
  target: (row) => row.target,
  products: (row) => row.products.flatMap((product) => product.name ?? []).join(' + '),
  water_l_per_ha: (row) => rounded(row.waterLHa, 1),
  operator: (row) => row.operator,
  notes: (row) => row.notes,
  ...idColumns('operation_id'),
  batch_id: (row) => row.batchId,
  ...correctionColumns,
};

const HEADER_OF_FIELD = {
  name: 'product',
  authorisationNumber: 'authorisation_number',
  dosePerHa: 'dose_l_or_kg_per_ha',
  treatedAreaHa: 'treated_area_ha',
  eppoCode: 'crop_eppo_code',
};

const missingHeaders = ({ type, treatedAreaHa, eppoCode, product }) =>
  missingFromRecord({ type, treatedAreaHa, eppoCode, products: [product] }).map(
    (field) => HEADER_OF_FIELD[field],
  );

const sprays = {
  ...plotColumns,
  crop_eppo_code: (row) => row.eppoCode,
  date: (row) => row.doneOn,
  start_time: (row) => row.startTime,
  end_time: (row) => row.endTime,
  bbch_stage: (row) => row.bbchStage,
  target: (row) => row.target,
  product: ({ product }) => product.name,
  authorisation_number: ({ product }) => product.authorisationNumber,
  dose_l_or_kg_per_ha: ({ product }) => dose(product.dosePerHa),
  label_dose_l_or_kg_per_ha: ({ product }) => dose(product.labelDosePerHa),
  dose_unit: ({ product }) => product.unit && `${product.unit}/ha`,
  water_l_per_ha: (row) => rounded(row.waterLHa, 1),
  treated_area_ha: (row) => rounded(row.treatedAreaHa, 4),
  plot_area_ha: ({ plot }) => rounded(plot.areaHa, 4),
  plot_latitude_deg: ({ plot }) => latitudeOf(plot.centre),
  plot_longitude_deg: ({ plot }) => longitudeOf(plot.centre),
  reentry_hours: ({ product }) => product.reentryHours,
  pre_harvest_days: ({ product }) => product.preHarvestDays,
  operator: (row) => row.operator,
  notes: (row) => row.notes,
  missing_fields: (row) => missingHeaders(row).join(' '),
  ...idColumns('operation_id'),
  holder: ({ holder }) => holder.name,
  holder_number: ({ holder }) => holder.number,
  parcel_reference: ({ plot }) => plot.parcelRef,
  product_target: (row) => row.productTarget,
  active_substance: ({ product }) => product.activeSubstance,
  total_l_or_kg: (row) => dose(totalAmount(row.product, row)),
  total_unit: ({ product }) => product.unit,
  sprayer: ({ sprayer }) => sprayer?.name,
  sprayer_type: ({ sprayer }) => sprayer?.type,
  sprayer_registration: ({ sprayer }) => sprayer?.registration,
  ...correctionColumns,
};

const trapCounts = {
  ...plotColumns,
  pest: ({ trap }) => trap.pest,
  trap: ({ trap }) => trap.name,
  date: (row) => row.day,
  caught: (row) => row.count,
  caught_in_last_7_days: (row) => row.weekly,
  weekly_threshold: ({ trap }) => trap.threshold,
  threshold_reached: ({ trap, atThreshold }) => trap.threshold && (atThreshold ? 'yes' : 'no'),
  trap_id: (row) => row.trapId,
  ...idColumns('count_id'),
};

export const COLUMNS = { scans, observations, operations, sprays, trapCounts };
