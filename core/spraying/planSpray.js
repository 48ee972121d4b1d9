import { Refusal } from '../records/Refusal.js';
import { LABEL_UNITS } from '../units/labelUnits.js';
import { exceeds, labelFaults } from './labelFaults.js';
import { isListedEarlier } from './sameProduct.js';
import { sharedWaterRange, workOutMix } from './workOutMix.js';

/** An adjuvant goes along with the water of the rest, also if its dose is fixed. */
const isAdjuvant = ({ formulation }) => ['conditioner', 'surfactant'].includes(formulation);

/** An entry of a mix as `workOutMix` takes it. */
export const labelOf = (entry) => ({
  basis: entry.basis,
  dose: entry.labelDose,
  minDose: entry.minDose,
  maxPerHa: entry.maxPerHa,
  minWaterLHa: entry.minWaterLHa,
  maxWaterLHa: entry.maxWaterLHa ?? (isAdjuvant(entry) ? Infinity : null),
  mayConcentrate: entry.mayConcentrate,
});

/** A dose that the user chose is both the most and the least, so the canopy does not scale it. */
export function labelAsChosen(entry) {
  const dose = { label: entry.labelDose, own: entry.ownDose }[entry.doseChoice];
  return dose ? { ...labelOf(entry), dose, minDose: dose } : labelOf(entry);
}

/** A bait or a herbicide is not sprayed on the canopy, so the formula cannot give its water. */
function needsOwnWater(entries) {
  const fixed = entries.filter((entry) => entry.basis === 'fixed' && !isAdjuvant(entry));
  return fixed.length > 0 && fixed.every((entry) => !entry.minWaterLHa && !entry.maxWaterLHa);
}

/**
 * The mix's water, moved if it would break one of two limits that `workOutMix` leaves open: a
 * label's highest strength, and the most water of a label that may be concentrated.
 */
function waterWithinLabels({ waterLHa, waterSetBy, products }, entries) {
  if (waterLHa === null || waterSetBy === 'user') return { waterLHa, waterSetBy };
  const toDilute = entries.map(({ maxPer100L }, index) =>
    maxPer100L ? (100 * products[index].perHa) / maxPer100L : 0,
  );
  const { min, max } = sharedWaterRange(entries.map(labelOf));
  const most = Math.min(max, ...entries.map(({ maxWaterLHa }) => maxWaterLHa ?? Infinity));
  if (min > most) throw new Refusal('dose.noSharedWater');
  const moved = Math.max(min, Math.min(most, Math.max(waterLHa, ...toDilute)));
  if (exceeds(moved, waterLHa)) return { waterLHa: moved, waterSetBy: 'labelMin' };
  if (exceeds(waterLHa, moved)) return { waterLHa: moved, waterSetBy: 'labelMax' };
  return { waterLHa, waterSetBy };
}

function faultOf(entry, underHalf, waterLHa) {
  if (entry.doseChoice === 'own' && !entry.ownDose) return 'ownDoseMissing';
  if (underHalf && !entry.doseChoice) return 'doseNotChosen';
  return labelFaults(entry, waterLHa)[0] ?? null;
}

function mixFor(lines, spray) {
  const entries = lines.map(({ entry }) => entry);
  const labels = entries.map(labelAsChosen);
  const water = waterWithinLabels(workOutMix({ ...spray, labels }), entries);
  const chosen = workOutMix({ ...spray, ...water, labels });
  const labelled = workOutMix({ ...spray, ...water, labels: entries.map(labelOf) });

  const products = lines.map(({ key, entry: line }, index) => {
    const { perHa, limitedBy } = chosen.products[index];
    const { canopyPerHa, underHalf } = labelled.products[index];
    const entry = {
      ...line,
      unit: LABEL_UNITS[line.labelUnit].productUnit,
      labelDosePerHa: ['area', 'fixed'].includes(line.basis) ? line.labelDose : canopyPerHa,
      dosePerHa: perHa,
    };
    const fault = isListedEarlier(entries, index)
      ? 'listedTwice'
      : faultOf(entry, underHalf, water.waterLHa);
    return { key, entry, canopyPerHa, underHalf, limitedBy, fault };
  });
  return { ...water, products };
}

function planPlot({ plot, canopy }, { lines, sprayerType, waterLHa }) {
  const own = lines.filter(({ entry, plotIds }) => entry && (!plotIds || plotIds.has(plot.id)));
  const unplanned = { plot, canopy, waterLHa: null, waterSetBy: null, products: [] };
  if (canopy?.fault) return { ...unplanned, fault: canopy.fault };
  if (!waterLHa && needsOwnWater(own.map(({ entry }) => entry))) {
    return { ...unplanned, fault: 'noWater' };
  }

  try {
    const mix = mixFor(own, { canopy, sprayerType, waterLHa });
    const known = mix.waterLHa && mix.products.every(({ entry }) => entry.dosePerHa);
    return { plot, canopy, ...mix, fault: known ? null : 'noCanopy' };
  } catch (failure) {
    if (!(failure instanceof Refusal)) throw failure;
    return { ...unplanned, fault: 'noSharedWater' };
  }
}

/** One problem for each fault and product, naming all the plots that have it. */
function problemsOf(plotPlans, lines) {
  const problems = new Map();
  function add(fault, key, plot) {
    const id = `${fault} ${key}`;
    const name = lines.find((line) => line.key === key)?.name ?? null;
    if (!problems.has(id)) problems.set(id, { fault, key, name, plots: [] });
    problems.get(id).plots.push(plot);
  }

  for (const { plot, fault, products } of plotPlans) {
    if (fault) add(fault, null, plot);
    for (const product of products) if (product.fault) add(product.fault, product.key, plot);
    for (const { key, entry, options, plotIds } of lines) {
      if (entry || !plotIds?.has(plot.id)) continue;
      add(options.length > 0 ? 'targetNotChosen' : 'notOnLabel', key, plot);
    }
  }
  return [...problems.values()];
}

/**
 * One spray of several products on several plots. `sites` are `{ plot, canopy }`. `lines` are
 * those of `productLines`, or `{ key, name, entry }` for a typed product, which goes on every
 * plot. It gives each plot's water and products, and the `problems` that keep it from being saved.
 */
export function planSpray({ sites, ...spray }) {
  const plots = sites.map((site) => planPlot(site, spray));
  return { plots, problems: problemsOf(plots, spray.lines) };
}
