import { Refusal } from '../records/Refusal.js';
import { exceeds, labelFaults } from '../spraying/labelFaults.js';
import { planSpray } from '../spraying/planSpray.js';
import { FORMULA_WATER_L_HA } from '../spraying/workOutMix.js';

const SHARE_OF_BASE = { low: 0.7, medium: 1, high: 1.3 };
export const MEDIUM_ZONE = 1;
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

/** 0 is low, 1 medium and 2 high. Ties are medium. */
export function zoneIndexOf(value, [lowerSplit, upperSplit]) {
  if (value < lowerSplit) return 0;
  return value > upperSplit ? 2 : MEDIUM_ZONE;
}

/**
 * The water and the product's `entry` for the plot's mean canopy, as the dose calculator plans them.
 * A low dose that nobody has confirmed is the canopy's, and the map warns of it.
 */
export function baseMix({ sprayerType, waterLHa, product }, canopy) {
  const sites = [{ plot: {}, canopy }];
  const [mix] = planSpray({ sites, lines: [{ entry: product }], sprayerType, waterLHa }).plots;
  const entry = mix.products[0]?.entry;
  if (mix.fault || labelFaults(entry, mix.waterLHa).length > 0)
    throw new Refusal('maps.breaksLabel');
  return { waterLHa: mix.waterLHa, entry };
}

/** The least product that the label allows on a hectare, in a mix of the base's strength. */
function leastPerHa({ entry, waterLHa }) {
  const { basis, minDose, labelDose, labelDosePerHa, dosePerHa, minWaterLHa } = entry;
  if (!minDose) return 0;
  if (basis === 'leafWall') return (labelDosePerHa * minDose) / labelDose;
  if (basis !== 'concentration') return minDose;
  const isWeakenedByCap = exceeds((minDose * waterLHa) / 100, dosePerHa);
  return isWeakenedByCap ? dosePerHa : (minDose * (minWaterLHa ?? 0)) / 100;
}

/** A mix at its label's strength may go on in any volume. A concentrated one has its amount. */
function mostPerHa({ entry, waterLHa }) {
  const { basis, labelDose, labelDosePerHa, dosePerHa, maxPerHa } = entry;
  const isDilute = basis === 'concentration' && !exceeds(dosePerHa, (labelDose * waterLHa) / 100);
  return Math.min(isDilute ? Infinity : labelDosePerHa, maxPerHa ?? Infinity);
}

/** The rates that a zone may not go under, and those that it may not go over. */
function limitsOf(base) {
  const { dosePerHa, minWaterLHa, maxWaterLHa, mayConcentrate } = base.entry;
  const ofProduct = (heldBy, productPerHa) => ({
    heldBy,
    productPerHa,
    waterLHa: base.waterLHa * (productPerHa / dosePerHa),
  });
  const ofWater = (heldBy, waterLHa) => ({
    heldBy,
    productPerHa: dosePerHa * (waterLHa / base.waterLHa),
    waterLHa,
  });
  const labelsLeastWater = mayConcentrate ? 0 : (minWaterLHa ?? 0);
  return {
    floors: [
      ofProduct('minimum', leastPerHa(base)),
      ofWater('leastWater', Math.max(labelsLeastWater, FORMULA_WATER_L_HA.min)),
    ],
    ceilings: [
      ofProduct('label', mostPerHa(base)),
      ofWater('mostWater', maxWaterLHa ?? FORMULA_WATER_L_HA.max),
    ],
  };
}

/**
 * Each zone's product and water. A sprayer varies the litres of one mix, so the two move together
 * and a limit on either holds both. `heldBy` names that limit.
 */
export function zoneRates(base) {
  const { floors, ceilings } = limitsOf(base);
  const ratesAt = (share) => ({
    heldBy: null,
    productPerHa: base.entry.dosePerHa * share,
    waterLHa: base.waterLHa * share,
  });

  return Object.entries(SHARE_OF_BASE).map(([zone, share], index) => {
    const isPast = (rates, limit) =>
      share < 1 ? exceeds(limit.waterLHa, rates.waterLHa) : exceeds(rates.waterLHa, limit.waterLHa);
    let rates = ratesAt(share);
    for (const limit of { low: floors, medium: [], high: ceilings }[zone]) {
      // The user's own water may lie beyond a limit already. The zone then stays at the base.
      const stop = isPast(ratesAt(1), limit) ? { ...ratesAt(1), heldBy: limit.heldBy } : limit;
      if (isPast(rates, stop)) rates = stop;
    }
    return { index, zone, ...rates, capped: zone === 'high' && rates.heldBy !== null };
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
