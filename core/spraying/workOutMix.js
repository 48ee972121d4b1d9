import { Refusal } from '../records/Refusal.js';

/** Litres of spray for each cubic metre of canopy. */
const WATER_L_PER_M3 = { axial: 0.1, tower: 0.08, tunnel: 0.05, pneumatic: 0.06 };
export const FORMULA_WATER_L_HA = { min: 100, max: 1500 };
/** The canopy that takes the whole of a dose per area: the Swiss reference orchard. */
const REFERENCE_TRV_M3_HA = 10000;
const REFERENCE_LWA_M2 = 10000;
/** Under this share of the label, a dose may fail to protect and may breed resistance. */
export const LOW_LABEL_SHARE = 0.5;

const clamp = (value, { min, max }) => Math.min(Math.max(value, min), max);

/** The volumes that a label binds the mix to. A bait's one figure is its volume. */
function waterRangeOf({ basis, minWaterLHa, maxWaterLHa, mayConcentrate }) {
  if (basis === 'fixed') {
    return { min: minWaterLHa ?? 0, max: maxWaterLHa ?? minWaterLHa ?? Infinity };
  }
  if (mayConcentrate) return { min: 0, max: Infinity };
  return { min: minWaterLHa ?? 0, max: maxWaterLHa ?? Infinity };
}

/** The volumes that every label allows. Throws a Refusal if there is none. */
export function sharedWaterRange(labels) {
  const ranges = labels.map(waterRangeOf);
  const min = Math.max(0, ...ranges.map((range) => range.min));
  const max = Math.min(...ranges.map((range) => range.max));
  if (min > max) throw new Refusal('dose.noSharedWater');
  return { min, max };
}

function chooseWater({ canopy, sprayerType, waterLHa, labels }) {
  const range = sharedWaterRange(labels);
  if (waterLHa > 0) return { waterLHa, waterSetBy: 'user' };

  const canopyLHa = canopy.trvM3Ha * WATER_L_PER_M3[sprayerType];
  if (!(canopyLHa > 0)) {
    const labelsGiveIt = labels.every(({ basis }) => basis === 'fixed') && range.max < Infinity;
    return labelsGiveIt
      ? { waterLHa: range.max, waterSetBy: 'labelMax' }
      : { waterLHa: null, waterSetBy: null };
  }

  const formulaLHa = clamp(canopyLHa, FORMULA_WATER_L_HA);
  if (formulaLHa < range.min) return { waterLHa: range.min, waterSetBy: 'labelMin' };
  if (formulaLHa > range.max) return { waterLHa: range.max, waterSetBy: 'labelMax' };
  if (formulaLHa === canopyLHa) return { waterLHa: formulaLHa, waterSetBy: 'canopy' };
  return { waterLHa: formulaLHa, waterSetBy: formulaLHa > canopyLHa ? 'min' : 'max' };
}

/** A low-volume spray keeps the product that the label's least volume would have carried. */
export const diluteWaterLHa = ({ mayConcentrate, minWaterLHa }, waterLHa) =>
  mayConcentrate ? Math.max(waterLHa, minWaterLHa ?? 0) : waterLHa;

/** What the label's basis gives before its minimum and cap; null without the measure it needs. */
function canopyDose(label, { trvM3Ha, lwaM2Ha }, waterLHa) {
  switch (label.basis) {
    case 'area':
      return trvM3Ha > 0 ? label.dose * Math.min(trvM3Ha / REFERENCE_TRV_M3_HA, 1) : null;
    case 'leafWall':
      return lwaM2Ha > 0 ? (label.dose * lwaM2Ha) / REFERENCE_LWA_M2 : null;
    case 'concentration':
      return waterLHa > 0 ? (label.dose * diluteWaterLHa(label, waterLHa)) / 100 : null;
    case 'fixed':
      return label.dose;
    default:
      throw new TypeError(`Unknown dose basis: ${label.basis}`);
  }
}

function workOutProduct(label, canopy, waterLHa) {
  const canopyPerHa = canopyDose(label, canopy, waterLHa);
  if (canopyPerHa === null) return { perHa: null, canopyPerHa, limitedBy: null, underHalf: false };

  // Only a dose per area is scaled down, so only it can fall under the label's minimum.
  const scaled = label.basis === 'area';
  const raised = Math.max(canopyPerHa, scaled ? (label.minDose ?? 0) : 0);
  const perHa = Math.min(raised, label.maxPerHa ?? Infinity);
  let limitedBy = null;
  if (perHa > canopyPerHa) limitedBy = 'minimum';
  if (perHa < raised) limitedBy = 'cap';
  const underHalf = scaled && !label.minDose && canopyPerHa < LOW_LABEL_SHARE * label.dose;
  return { perHa, canopyPerHa, limitedBy, underHalf };
}

/**
 * The water and the product for one hectare. A label's `dose` and `minDose` are litres or
 * kilograms for a hectare (`area`, `fixed`), for 100 L (`concentration`) or for 10,000 m² of leaf
 * wall (`leafWall`). `waterLHa` is the user's own volume, if any.
 *
 * Each product has `perHa`, what is mixed; `canopyPerHa`, the same before the label's minimum and
 * cap; `limitedBy`, which of those applied; and `underHalf`, when the user must confirm the dose.
 * A figure that needs a missing measure is null. Labels that share no volume throw a Refusal.
 */
export function workOutMix({ canopy, sprayerType, waterLHa, labels }) {
  const measures = canopy ?? {};
  const water = chooseWater({ canopy: measures, sprayerType, waterLHa, labels });
  return {
    ...water,
    products: labels.map((label) => workOutProduct(label, measures, water.waterLHa)),
  };
}
