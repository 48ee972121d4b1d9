import { exceeds } from '@leafwall/core/spraying/labelFaults.js';
import { labelOf } from '@leafwall/core/spraying/planSpray.js';
import { workOutMix } from '@leafwall/core/spraying/workOutMix.js';
import { index, max } from 'd3-array';
import { weakMapMemoize } from 'reselect';

const byId = weakMapMemoize((records) => index(records, ({ id }) => id));

/** An entry with no basis was typed by hand or stored in format 1. Only the formula's dose scales. */
function withBasis(entry, doseRecord) {
  if (entry.basis) return entry;
  const { labelDosePerHa, dosePerHa } = entry;
  const isByFormula = Boolean(labelDosePerHa) && dosePerHa === doseRecord?.productPerHa;
  const doseChoice = isByFormula || !dosePerHa ? null : 'own';
  return { ...entry, basis: 'area', labelDose: labelDosePerHa ?? dosePerHa, doseChoice };
}

/** An entry of an earlier spray as the planner takes it up, with that spray's plot and canopy. */
export function asEarlierEntry(stored, spray, doses) {
  const doseRecord = byId(doses).get(spray.doseCalcId);
  const entry = withBasis(stored, doseRecord);
  // The dose may have been edited since it was chosen.
  const isOwnPerHa = entry.doseChoice === 'own' && ['area', 'fixed'].includes(entry.basis);
  return {
    ...entry,
    ownDose: (isOwnPerHa && entry.dosePerHa) || entry.ownDose,
    plotId: spray.plotId,
    trvM3Ha: doseRecord?.trvM3Ha,
  };
}

/** The entries of `sprays` whose `field` has this `value`. */
export const earlierEntries = weakMapMemoize((sprays, doses, field, value) =>
  sprays.flatMap((spray) =>
    spray.products
      .filter((entry) => entry[field] === value)
      .map((entry) => asEarlierEntry(entry, spray, doses)),
  ),
);

const isSameLabel = (a, b) =>
  ['basis', 'labelDose', 'minDose'].every((field) => a[field] === b[field]);

/** A dose chosen for young shoots must not follow the product onto a canopy that takes more. */
function isOutgrown(last, alike, trvM3Ha) {
  if (last.basis !== 'area' || last.doseChoice !== 'own') return false;
  const sprayedWithIt = alike.filter(({ ownDose }) => ownDose === last.ownDose);
  const largestSoFar = max(sprayedWithIt, (entry) => entry.trvM3Ha);
  const [{ perHa }] = workOutMix({ canopy: { trvM3Ha }, labels: [labelOf(last)] }).products;
  return exceeds(trvM3Ha, largestSoFar) && exceeds(perHa, last.ownDose);
}

/** The last of the `earlier` entries with this label, if its dose still suits a canopy of `trvM3Ha`. */
export function rememberedChoice(entry, earlier, trvM3Ha) {
  const alike = earlier.filter((other) => isSameLabel(other, entry));
  const [last] = alike;
  return last && !isOutgrown(last, alike, trvM3Ha) ? last : null;
}
