// Each check refuses a scan whose measures would look plausible and be wrong.
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { max, mean, sum } from 'd3-array';
import { clamp } from '../reconstruction/maths/statistics.js';
import { cutShareOf } from './foliage/coverage.js';
import { VOXEL_M, voxelsIn } from './foliage/densityGrid.js';
import { MIN_WALK_M } from './frame/straightenWalk.js';
import { CALM_CONFIRMED_SHARE, confirmedShareOf, densenessOf } from './measures/leafArea.js';

/** The tops are cut off if leaves cross the photos' top edge along this share of the leafy row. */
const MAX_CUT_SHARE = 0.11;
/** Spread along the row, the foliage must make a band at least this tall. */
const MIN_LEAFY_HEIGHT_M = 0.05;
/** An alley is wider than this share of the walker's distance from the foliage. */
const LEAST_ALLEY = 0.5;
/** Stray matches put a few percent as much leaf behind a row as is in it; a second curtain, far more. */
const MAX_SHARE_BEHIND = 0.15;
/** With fewer of the leaves confirmed, the corrections for wind no longer hold. */
const MIN_CONFIRMED_SHARE = 0.5;
/** Even sparse leaves stop most rays where they hang. Bare twigs do not. */
const MIN_DENSENESS = 0.6;
/** Nothing that grows in a row is thinner than this; a wall or a fence is. */
const MIN_THICKNESS_M = 0.12;
/** Less than the distance from one row to the next. */
const MAX_MARKER_TO_LEAVES_M = 1.5;

/** The photos must show the row's top, enough of its length, and leaves. */
export function checkView(grid, foliage) {
  const { seenColumns, leafShares } = foliage;
  if (cutShareOf(grid, foliage) > MAX_CUT_SHARE) throw new Refusal('walk.topOutOfFrame');
  if (seenColumns.length < voxelsIn(MIN_WALK_M)) throw new Refusal('walk.stepsTooLong');
  const leafyHeightM = VOXEL_M * mean(seenColumns, (column) => sum(leafShares[column]));
  if (leafyHeightM < MIN_LEAFY_HEIGHT_M) throw new Refusal('walk.noFoliage');
}

/** The row must end inside the grid, and have an alley behind it. */
export function checkFarSide({ faceY }, { byLayer, endLayer }) {
  if (endLayer === byLayer.length && byLayer.at(-1) > MAX_SHARE_BEHIND * max(byLayer)) {
    throw new Refusal('walk.tooClose');
  }
  const alley = byLayer.slice(endLayer, endLayer + voxelsIn(LEAST_ALLEY * faceY));
  if (sum(alley) > MAX_SHARE_BEHIND * sum(byLayer.slice(0, endLayer))) {
    throw new Refusal('walk.twoCurtains');
  }
}

export function checkLeaves(leafColumns) {
  const confirmedShare = confirmedShareOf(leafColumns);
  if (confirmedShare < MIN_CONFIRMED_SHARE) throw new Refusal('walk.unclearLeaves');
  if (densenessOf(leafColumns) >= MIN_DENSENESS) return;
  throw new Refusal(
    confirmedShare < CALM_CONFIRMED_SHARE ? 'walk.unclearLeaves' : 'walk.noFoliage',
  );
}

export function checkThickness({ crownWidthM }) {
  if (crownWidthM < MIN_THICKNESS_M) throw new Refusal('walk.flatSurface');
}

/**
 * The first foliage in view is what gets measured. Far behind the marker, it is the next row, seen
 * through a bare or missing one. Wholly in front of the marker, it is a tall crop in the alley.
 */
export function checkMarkedRow({ markerCentre }, grid, { footYs, lean }, { crownWidthM }) {
  if (!markerCentre) return;
  const [x, y, z] = markerCentre;
  const column = clamp(voxelsIn(x - grid.fromX), 0, grid.columns - 1);
  const toLeavesM = footYs[column] + lean * z - crownWidthM / 2 - y;
  if (toLeavesM > MAX_MARKER_TO_LEAVES_M || toLeavesM < -crownWidthM) {
    throw new Refusal('walk.markerFarFromRow');
  }
}
