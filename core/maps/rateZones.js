import { workOutMix } from '../spraying/workOutMix.js';

const RATE_ZONES = ['low', 'medium', 'high'];
const SHARE_OF_BASE = { low: 0.7, medium: 1, high: 1.3 };
const SPLIT_PERCENTILES = [33, 66];

// Linear interpolation between ranks, as in a spreadsheet's PERCENTILE.
function percentile(ascending, percent) {
  const rank = ((ascending.length - 1) * percent) / 100;
  const below = ascending[Math.floor(rank)];
  return below + (ascending[Math.ceil(rank)] - below) * (rank % 1);
}

/** The two values that part the low, medium and high zones. */
export const zoneSplits = (ascending) =>
  SPLIT_PERCENTILES.map((percent) => percentile(ascending, percent));

/** An index into RATE_ZONES. Ties are medium, so a uniform plot takes the base dose throughout. */
export function zoneIndexOf(value, [lowerSplit, upperSplit]) {
  if (value < lowerSplit) return 0;
  return value > upperSplit ? 2 : 1;
}

/** The product and water for the plot's mean canopy. */
export function baseRates({ trvM3Ha, sprayerType, labelDosePerHa }) {
  const labels = [{ basis: 'area', dose: labelDosePerHa }];
  const { waterLHa, products } = workOutMix({ canopy: { trvM3Ha }, sprayerType, labels });
  return { waterLHa, productPerHa: products[0].perHa };
}

/**
 * Each zone's product and water. A sprayer varies the litres of one mix, so the water is capped
 * with the product: 130% of the water would apply more than the label allows.
 */
export function zoneRates({ trvM3Ha, sprayerType, labelDosePerHa }) {
  const base = baseRates({ trvM3Ha, sprayerType, labelDosePerHa });
  return RATE_ZONES.map((zone) => {
    const wantedPerHa = base.productPerHa * SHARE_OF_BASE[zone];
    const productPerHa = Math.min(wantedPerHa, labelDosePerHa);
    const waterLHa = base.waterLHa * (productPerHa / base.productPerHa);
    return { zone, productPerHa, waterLHa, capped: wantedPerHa > labelDosePerHa };
  });
}

/** What the whole plot takes, and what that saves against the label dose everywhere. */
export function prescriptionTotals({ zones, spray }) {
  const overPlot = (perHa) => zones.reduce((sum, zone) => sum + perHa(zone) * zone.areaHa, 0);
  const product = overPlot((zone) => zone.productPerHa);
  const waterL = overPlot((zone) => zone.waterLHa);
  const productSaved = overPlot((zone) => spray.labelDosePerHa - zone.productPerHa);
  return {
    product,
    waterL,
    productPer100L: (100 * product) / waterL,
    productSaved,
    savedPercent: (100 * productSaved) / (product + productSaved),
  };
}
