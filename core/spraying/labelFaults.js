import { diluteWaterLHa, LOW_LABEL_SHARE } from './workOutMix.js';

/** A value that differs from a limit by floating-point error alone is on the limit. */
const TOLERANCE = 1 + 1e-9;

/** False when either is unknown. */
export const exceeds = (value, limit) =>
  Number.isFinite(value) && Number.isFinite(limit) && value > limit * TOLERANCE;

/** The most product a hectare that this much water may carry. */
function mostInWater(entry, waterLHa) {
  const { basis, labelDose, labelDosePerHa, minWaterLHa, maxPer100L, mayConcentrate } = entry;
  const limits = [maxPer100L && (maxPer100L * waterLHa) / 100];
  if (basis === 'concentration') {
    limits.push(labelDose && (labelDose * diluteWaterLHa(entry, waterLHa)) / 100);
  } else if (minWaterLHa > waterLHa && !mayConcentrate) {
    limits.push(labelDosePerHa && (labelDosePerHa * waterLHa) / minWaterLHa);
  }
  return Math.min(...limits.filter(Boolean));
}

/** What the label's lowest dose comes to on a hectare, or null. */
function lowestPerHa({ basis, minDose, labelDose, labelDosePerHa }, waterLHa) {
  if (!minDose) return null;
  if (basis === 'concentration') return waterLHa ? (minDose * waterLHa) / 100 : null;
  if (basis === 'leafWall') return labelDosePerHa ? (labelDosePerHa * minDose) / labelDose : null;
  return minDose;
}

/** With no cap, the most that a strength allows on a hectare is what its most water carries. */
const mostInMostWater = ({ basis, labelDose, maxWaterLHa, maxPerHa }) =>
  basis === 'concentration' && labelDose && maxWaterLHa && !maxPerHa
    ? (labelDose * maxWaterLHa) / 100
    : null;

/** How an entry of a mix breaks its label. A plan with a fault cannot be saved. A done spray can. */
export function labelFaults(entry, waterLHa) {
  const { basis, dosePerHa, labelDosePerHa, maxPerHa } = entry;
  const heldByCap = maxPerHa > 0 && !exceeds(maxPerHa, dosePerHa);
  return [
    exceeds(dosePerHa, maxPerHa) && 'overCap',
    basis !== 'concentration' && exceeds(dosePerHa, labelDosePerHa) && 'aboveLabel',
    waterLHa > 0 && exceeds(dosePerHa, mostInWater(entry, waterLHa)) && 'tooStrong',
    exceeds(dosePerHa, mostInMostWater(entry)) && 'tooMuchWater',
    !heldByCap && exceeds(lowestPerHa(entry, waterLHa), dosePerHa) && 'underMinimum',
  ].filter(Boolean);
}

export const isOutsideWaterRange = ({ minWaterLHa, maxWaterLHa }, waterLHa) =>
  exceeds(minWaterLHa, waterLHa) || exceeds(waterLHa, maxWaterLHa);

/** A dose per area that may be too low, on a label whose minimum is not known. */
export const isUnderHalf = ({ basis, minDose, maxPerHa, labelDosePerHa, dosePerHa }) =>
  (basis ?? 'area') === 'area' &&
  !minDose &&
  exceeds(Math.min(LOW_LABEL_SHARE * labelDosePerHa, maxPerHa ?? Infinity), dosePerHa);
