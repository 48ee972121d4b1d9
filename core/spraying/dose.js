/** Litres of spray for each cubic metre of canopy. */
const WATER_L_PER_M3 = { axial: 0.1, tower: 0.08, tunnel: 0.05, pneumatic: 0.06 };
const WATER_L_HA = { min: 100, max: 1500 };
/** The canopy that takes the whole label dose: the Swiss reference orchard. */
const REFERENCE_TRV_M3_HA = 10000;

function waterClamp(waterLHa) {
  if (waterLHa < WATER_L_HA.min) return 'min';
  return waterLHa > WATER_L_HA.max ? 'max' : null;
}

/** Tree row volume dosing. Product is in the label's unit, litres or kilograms. */
export function calculateDose({ trvM3Ha, sprayerType, labelDosePerHa }) {
  const canopyWaterLHa = trvM3Ha * WATER_L_PER_M3[sprayerType];
  const waterClampedTo = waterClamp(canopyWaterLHa);
  const labelShare = Math.min(trvM3Ha / REFERENCE_TRV_M3_HA, 1);
  return {
    waterLHa: waterClampedTo ? WATER_L_HA[waterClampedTo] : canopyWaterLHa,
    waterClampedTo,
    productPerHa: labelDosePerHa * labelShare,
    labelShare,
    cappedAtLabel: trvM3Ha > REFERENCE_TRV_M3_HA,
  };
}

/** Under this share of the label, a dose may fail to protect and may breed resistance. */
const LOW_LABEL_SHARE = 0.5;
/** A value that differs from a limit by floating-point error alone is on the limit. */
const TOLERANCE = 1 + 1e-9;

/** What to check before mixing. The label's minimum and maximum are optional. */
export function doseWarnings({ productPerHa, waterLHa }, label) {
  const { labelDosePerHa, labelMinPerHa, labelMaxPer100L } = label;
  const exceeds = (value, limit) => value > limit * TOLERANCE;
  return [
    exceeds(LOW_LABEL_SHARE * labelDosePerHa, productPerHa) && 'underHalf',
    labelMinPerHa && exceeds(labelMinPerHa, productPerHa) && 'underMinimum',
    labelMaxPer100L && exceeds((100 * productPerHa) / waterLHa, labelMaxPer100L) && 'tooStrong',
  ].filter(Boolean);
}
