import { group, least, max, median, sort, sum } from 'd3-array';
import { clamp, histogramQuantile, weightedMean } from '../../reconstruction/maths/statistics.js';
import { voxelsIn } from '../foliage/densityGrid.js';
import { addProfiles, around } from '../foliage/profiles.js';
import { BIN_M } from './leafColumns.js';

/** Two plants stand at least this share of the plant spacing apart. */
const MIN_APART = 0.65;
/** With less than this share of the usual leaf, it is a neighbour's shoots over a missing plant. */
const MIN_PLANT_SHARE = 0.2;
/** A plant's top must lie this share of the spacing inside what was seen. */
const END_MARGIN = { share: 0.25, maxM: 0.7 };
/** From the ground up, a plant is trunk and then crown as its density reaches these shares of its greatest. */
const TRUNK_SHARE = 0.04;
const CROWN_SHARE = 0.13;
/** A median over this many bins each way passes over a drip hose. */
const SMOOTHING_BINS = 12;

/** The x of each spot with more leaf high above it than those on either side, the greatest first. */
function topsOfRow(columns, reachM) {
  // Branches fill the space between plants low down, so a leaf counts by the cube of its height.
  const weighed = columns.map(({ x, density, upwards }) => ({
    x,
    density,
    highLeaf: sum(upwards, (inBin, bin) => inBin * bin * bin * bin),
  }));
  const spots = weighed.map(({ x }, index) => {
    const sumNearby = (key) =>
      sum(
        around(weighed, index, voxelsIn(reachM)),
        (other) => other[key] * Math.max(0, reachM - Math.abs(other.x - x)),
      );
    return { x, leaf: sumNearby('density'), highLeaf: sumNearby('highLeaf') };
  });
  const leafOf = ({ leaf }) => leaf;
  const minLeaf = MIN_PLANT_SHARE * weightedMean(spots, leafOf, leafOf);
  const tops = spots.filter(
    ({ leaf, highLeaf }, index) =>
      leaf >= minLeaf && highLeaf === max(around(spots, index, 1), (spot) => spot.highLeaf),
  );
  return sort(tops, ({ highLeaf }) => -highLeaf).map(({ x }) => x);
}

/**
 * Shares leaf columns out among the plants of the row. Each plant is { x, columns }, from left to
 * right. One that the end of the walk cuts near its middle is left out.
 */
export function splitIntoPlants(columns, spacingM) {
  const peaks = [];
  for (const x of topsOfRow(columns, spacingM / 3)) {
    if (peaks.every((peak) => Math.abs(peak - x) >= MIN_APART * spacingM)) peaks.push(x);
  }
  const nearestTo = group(columns, ({ x }) => least(peaks, (peak) => Math.abs(peak - x)));
  const marginM = Math.min(END_MARGIN.maxM, END_MARGIN.share * spacingM);
  const inside = peaks.filter((x) => x - columns[0].x > marginM && columns.at(-1).x - x > marginM);
  return sort(inside).map((peak) => {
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
}

/** The heights of a plant's lowest and highest leaves, leaving out `tailShare` of them at each end. */
export function spanOfPlant({ columns }, tailShare) {
  const upwards = addProfiles(columns.map((column) => column.upwards));
  const smoothed = upwards.map((_, bin) => median(around(upwards, bin, SMOOTHING_BINS)));
  const densest = max(smoothed);
  let densestBelow = 0;
  for (let bin = 0; bin < upwards.length; bin++) {
    densestBelow = Math.max(densestBelow, smoothed[bin] / densest);
    upwards[bin] *= clamp((densestBelow - TRUNK_SHARE) / (CROWN_SHARE - TRUNK_SHARE), 0, 1);
  }
  return {
    baseM: BIN_M * histogramQuantile(upwards, tailShare),
    topM: BIN_M * histogramQuantile(upwards, 1 - tailShare),
  };
}
