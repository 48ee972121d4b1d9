/** Litres of spray for each cubic metre of canopy. */
export const WATER_L_PER_M3 = { axial: 0.1, tower: 0.08, tunnel: 0.05, pneumatic: 0.06 };
export const WATER_L_HA = { min: 100, max: 1500 };
/** The canopy that takes the whole label dose: the Swiss reference orchard. */
export const REFERENCE_TRV_M3_HA = 10000;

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
