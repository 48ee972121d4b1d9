import { weakMapMemoize } from 'reselect';
import { centroid } from '../geo/centroid.js';
import { SPECIES_BY_CROP } from '../records/enums.js';

// EPPO plant codes. One that ends in SS names a genus. The user can correct it on each spray.
const EPPO_CODES = {
  vine: 'VITVI',
  grape: 'VITVI',
  olive: 'OLVEU',
  apple: 'MABSD',
  pear: 'PYUCO',
  peach: 'PRNPS',
  cherry: 'PRNAV',
  apricot: 'PRNAR',
  plum: 'PRNDO',
  almond: 'PRNDU',
  citrus: 'CIDSS',
  orange: 'CIDSI',
  mandarin: 'CIDRE',
  lemon: 'CIDLI',
  grapefruit: 'CIDPA',
  coffee: 'COFSS',
  banana: 'MUBSS',
  mango: 'MNGIN',
  coconut: 'CCNNU',
  guava: 'PSIGU',
  papaya: 'CIAPA',
};

/** Null for a fruit or tropical plot whose species is not set. */
export const eppoCodeOf = (plot) => EPPO_CODES[plot.species ?? plot.crop] ?? null;

/**
 * What an inspector would miss in a spray's record (Regulation (EU) 2023/564). Start time and
 * growth stage are asked for only where the label restricts them, so they are never listed.
 */
export function missingFromRecord(operation) {
  if (operation.type !== 'spray') return [];
  const { products } = operation;
  const inEveryProduct = (field) => products.length > 0 && products.every((entry) => entry[field]);
  return [
    ...['name', 'authorisationNumber', 'dosePerHa'].filter((field) => !inEveryProduct(field)),
    ...['treatedAreaHa', 'eppoCode'].filter((field) => !operation[field]),
  ];
}

/** What a new spray takes from its plot. It is copied, so later plot edits leave the record be. */
export const sprayDefaults = (plot) => ({ treatedAreaHa: plot.areaHa, eppoCode: eppoCodeOf(plot) });

/** A plan's area and crop code, brought in line with a plot that was redrawn or replanted since. */
export function fittedToPlot({ treatedAreaHa, eppoCode }, plot) {
  const codesOfCrop = [plot.crop, ...SPECIES_BY_CROP[plot.crop]].map((name) => EPPO_CODES[name]);
  const isOfOtherCrop =
    Object.values(EPPO_CODES).includes(eppoCode) && !codesOfCrop.includes(eppoCode);
  return {
    treatedAreaHa: Math.min(treatedAreaHa ?? plot.areaHa, plot.areaHa),
    eppoCode: !eppoCode || isOfOtherCrop ? eppoCodeOf(plot) : eppoCode,
  };
}

const centreOf = weakMapMemoize(centroid);

/** What done work keeps of its plot, as its `plotWhenDone`. */
export const plotSnapshot = (plot) => ({
  crop: plot.crop,
  species: plot.species,
  variety: plot.variety,
  parcelRef: plot.parcelRef ?? null,
  areaHa: plot.areaHa,
  centre: centreOf(plot.boundary),
});

/** The plot as it was when the work was done. A parcel reference entered later still names that land. */
export function plotOfWork({ status, plotWhenDone }, plot) {
  const then = (status === 'done' && plotWhenDone) || plotSnapshot(plot);
  return { ...plot, ...then, parcelRef: then.parcelRef ?? plot.parcelRef };
}

/** The litres or kilograms of one product that went on the treated area, or null if unknown. */
export const totalAmount = ({ dosePerHa }, { treatedAreaHa }) =>
  dosePerHa && treatedAreaHa ? dosePerHa * treatedAreaHa : null;
