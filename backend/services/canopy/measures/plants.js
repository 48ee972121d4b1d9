import { group, least, max, sort, sum } from 'd3-array';
import { histogramQuantile, weightedMean } from '../../reconstruction/maths/statistics.js';
import { voxelsIn } from '../foliage/densityGrid.js';
import { addProfiles, around } from '../foliage/profiles.js';
import { BIN_M } from './leafColumns.js';

/** Two plants stand at least this share of the plant spacing apart. */
const MIN_APART = 0.65;
/** With less than this share of the usual leaf, it is a neighbour's shoots over a missing plant. */
const MIN_PLANT_SHARE = 0.2;
/** A plant's middle must lie this share of the spacing inside what was seen. */
const END_MARGIN = { share: 0.3, maxM: 0.9 };
/** The crown begins where the density first reaches this share of its greatest. Below is the trunk. */
const CROWN_SHARE = 0.1;
const SMOOTHING_BINS = 5;

/** The spots that have more leaf around them than those on either side, leafiest first. */
function leafiestSpots(columns, reachM) {
  const spots = columns.map(({ x }, index) => ({
    x,
    leaf: sum(
      around(columns, index, voxelsIn(reachM)),
      (other) => other.density * Math.max(0, reachM - Math.abs(other.x - x)),
    ),
  }));
  const leafOf = ({ leaf }) => leaf;
  const minLeaf = MIN_PLANT_SHARE * weightedMean(spots, leafOf, leafOf);
  const peaks = spots.filter(
    ({ leaf }, index) => leaf >= minLeaf && leaf === max(around(spots, index, 1), leafOf),
  );
  return sort(peaks, ({ leaf }) => -leaf);
}

/**
 * Shares leaf columns out among the plants of the row. Each plant is { x, columns }, from left to
 * right. One that the end of the walk cuts near its middle is left out.
 */
export function splitIntoPlants(columns, spacingM) {
  const peaks = [];
  for (const { x } of leafiestSpots(columns, spacingM / 3)) {
    if (peaks.every((peak) => Math.abs(peak - x) >= MIN_APART * spacingM)) peaks.push(x);
  }
  const nearestTo = group(columns, ({ x }) => least(peaks, (peak) => Math.abs(peak - x)));
  const plants = sort(peaks).map((peak) => {
    const own = nearestTo.get(peak).filter(({ x }) => Math.abs(x - peak) < MIN_APART * spacingM);
    return {
      x: weightedMean(
        own,
        ({ x }) => x,
        ({ density }) => density,
      ),
      columns: own,
    };
  });
  const marginM = Math.min(END_MARGIN.maxM, END_MARGIN.share * spacingM);
  return plants.filter(({ x }) => x - columns[0].x > marginM && columns.at(-1).x - x > marginM);
}

/** The heights of a plant's lowest and highest leaves, leaving out `tailShare` of them at each end. */
export function spanOfPlant({ columns }, tailShare) {
  const upwards = addProfiles(columns.map((column) => column.upwards));
  const smoothed = upwards.map((_, bin) => sum(around(upwards, bin, SMOOTHING_BINS)));
  const minDensity = CROWN_SHARE * max(smoothed);
  const crownBin = smoothed.findIndex((density) => density >= minDensity);
  upwards.fill(0, 0, crownBin);
  return {
    baseM: BIN_M * histogramQuantile(upwards, tailShare),
    topM: BIN_M * histogramQuantile(upwards, 1 - tailShare),
  };
}
