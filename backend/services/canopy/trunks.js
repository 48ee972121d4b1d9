import { indices, mean, median, sum } from '../reconstruction/maths/statistics.js';
import { across, CELL_M, xOfColumn, zOfLevel } from './densityGrid.js';
import { FIRST_LEVEL } from './isolateRow.js';

const MIN_TRUNK_LEVELS = 5;
/** A trunk stops at least this share of the rays through its column, at most of its levels. */
const MIN_CONTACT = 0.12;
const MIN_HITS = 5;
const MIN_SHARE_OF_LEVELS = 0.6;
const MAX_CROOK_M = 0.08;
/** On average the bark in view lies this share of a round trunk's width in front of its axis. */
const BARK_TO_AXIS = Math.PI / 8;
/** The marker's stake stands within this distance of the marker, along and across the row. */
const STAKE_REACH_M = 0.25;

/** The y of the axis of whatever woody thing stands in one column and level, or null. */
function woodAt(grid, box, column, level) {
  const hits = across(grid, grid.hits, column, level);
  const peak = hits.indexOf(Math.max(...hits.subarray(...box.layers)));
  const layers = [peak - 1, peak, peak + 1];
  const aroundPeak = (values, step = 0) =>
    sum(layers.map((layer) => across(grid, values, column + step, level)[layer] ?? 0));
  const blockedShare = (step) => 1 - Math.exp(-aroundPeak(grid.solid, step));
  const count = aroundPeak(grid.hits);
  if (count < MIN_HITS || blockedShare(0) < MIN_CONTACT || aroundPeak(grid.leafHits) > count / 2) {
    return null;
  }

  const barkLayer = sum(layers.map((layer) => (layer + 0.5) * (hits[layer] ?? 0))) / count;
  const widthM = sum([-1, 0, 1].map(blockedShare)) * grid.columnM;
  return grid.nearY + barkLayer * CELL_M + BARK_TO_AXIS * widthM;
}

/** The trunks and posts under the foliage, each as a list of [x, y, z] up its axis. */
export function findTrunks(grid, box, markerCentre) {
  const levels = indices(Math.max(MIN_TRUNK_LEVELS, box.levels[0] - FIRST_LEVEL)).map(
    (step) => FIRST_LEVEL + step,
  );
  const isStake = (stem) =>
    [0, 1].every(
      (axis) => Math.abs(mean(stem.map((spot) => spot[axis])) - markerCentre[axis]) < STAKE_REACH_M,
    );

  return indices(grid.columns - 1)
    .slice(1)
    .map((column) => {
      const spots = levels.flatMap((level) => {
        const y = woodAt(grid, box, column, level);
        return y === null ? [] : [[xOfColumn(grid, column), y, zOfLevel(level)]];
      });
      const middleY = median(spots.map(([, y]) => y));
      return spots.filter(([, y]) => Math.abs(y - middleY) < MAX_CROOK_M);
    })
    .filter((stem) => stem.length >= MIN_SHARE_OF_LEVELS * levels.length && !isStake(stem));
}
