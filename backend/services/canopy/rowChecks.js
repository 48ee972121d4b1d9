// Each check refuses a scan whose measures would look plausible and be wrong.
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { sum } from '../reconstruction/maths/statistics.js';
import { centreY } from './centrePlane.js';
import { CELL_M } from './densityGrid.js';
import { layersAboveWeeds, WEED_FREE_M } from './isolateRow.js';
import { profilesOf } from './profiles.js';

/** The longest and the mean step between stereo pairs, as shares of the distance to the foliage. */
const MAX_STEP = 0.6;
const MAX_MEAN_STEP = 0.26;
/** Bare canes against grass pick up some green at their edges, but less than this share. */
const MIN_LEAF_SHARE = 0.5;
/** With fewer of the leaves confirmed, the corrections for wind no longer hold. */
const MIN_CONFIRMED_SHARE = 0.45;
const MIN_LEAF_M2_PER_M = 0.3;
/** A cell is in frame if this many rays reached it. */
const MIN_RAYS = 3;
/** The row is cut off if the frame's edge holds this share of the leaf at the row's densest level. */
const MAX_CUT_SHARE = 0.05;
/** Nothing that grows in a row is thinner than this; a wall or a fence is. */
const MIN_THICKNESS_M = 0.15;
/** Both are less than the distance from one row to the next. */
const MAX_MARKER_TO_LEAVES_M = 1.5;
const MAX_DISTANCE_CHANGE_M = 1.5;
/** The photos see this far past the ends of a walk, as a share of the distance to the foliage. */
const VIEW_PAST_ENDS = 0.5;
/** The grid ends inside the row if its last layer holds this share of the densest layer's leaf. */
const MAX_LAST_LAYER_SHARE = 0.3;
/** An alley is wider than this share of the walker's distance from the foliage. */
const LEAST_ALLEY = 0.5;
/** Stray matches put up to 3% as much leaf behind a row as is in it; a second curtain, far more. */
const MAX_SHARE_BEHIND = 0.07;
/** In denser foliage the middle reads too near, unless a trunk this close to it bears it out. */
const MAX_OPTICAL_DEPTH = 3.5;
const MAX_TRUNK_TO_CENTRE_M = 0.15;

/** A stretch that no stereo pair saw would read as a gap in the row. */
export function checkCoverage({ fromX, toX, faceY }, fans) {
  const xs = [fromX, ...fans.map(({ origin }) => origin[0]), toX].sort((a, b) => a - b);
  const longestM = Math.max(...xs.slice(1).map((x, index) => x - xs[index]));
  if (longestM > MAX_STEP * faceY || (toX - fromX) / fans.length > MAX_MEAN_STEP * faceY) {
    throw new Refusal('walk.stepsTooLong');
  }
}

/**
 * The first foliage in view is what gets measured. Far behind the marker, it is the next row, seen
 * through a bare or missing one. Wholly in front of the marker, it is a tall crop in the alley.
 */
export function checkMarkedRow({ fromX, toX, faceY, markerCentre }, plane, { thicknessM }) {
  const [x, y, z] = markerCentre;
  const pastEndsM = Math.max(fromX - x, x - toX);
  if (pastEndsM > VIEW_PAST_ENDS * faceY) return;
  const toLeavesM = centreY(plane, x, z) - thicknessM / 2 - y;
  if (toLeavesM > MAX_MARKER_TO_LEAVES_M || toLeavesM < -thicknessM) {
    throw new Refusal('walk.markerFarFromRow');
  }
}

/** A section whose foliage is much further away than another's is looking at the next row. */
export function checkSameRow(rows) {
  const distances = rows.map(({ faceY }) => faceY);
  if (Math.max(...distances) - Math.min(...distances) > MAX_DISTANCE_CHANGE_M) {
    throw new Refusal('walk.notFacingRow');
  }
}

export function checkLeaves({ leafShare, confirmedShare }) {
  // In a strong wind little but the wood is confirmed, which would pass for a bare row.
  if (confirmedShare < MIN_CONFIRMED_SHARE) throw new Refusal('walk.unclearLeaves');
  if (!(leafShare >= MIN_LEAF_SHARE)) throw new Refusal('walk.noFoliage');
}

/** The row must end inside the grid, and have an alley behind it. */
export function checkFarSide({ faceY }, grid, { layers: [, endLayer] }) {
  const byLayer = layersAboveWeeds(grid, grid.likelyLeaf);
  if (byLayer.at(-1) > MAX_LAST_LAYER_SHARE * Math.max(...byLayer)) {
    throw new Refusal('walk.tooClose');
  }
  const alley = byLayer.slice(endLayer, endLayer + Math.round((LEAST_ALLEY * faceY) / CELL_M));
  if (sum(alley) > MAX_SHARE_BEHIND * sum(byLayer.slice(0, endLayer))) {
    throw new Refusal('walk.twoCurtains');
  }
}

export function checkCentre(plane, trunks) {
  const isAtCentre = ([x, y, z]) => Math.abs(y - centreY(plane, x, z)) < MAX_TRUNK_TO_CENTRE_M;
  if (plane.opticalDepth > MAX_OPTICAL_DEPTH && !trunks.flat().some(isAtCentre)) {
    throw new Refusal('walk.tooDense');
  }
}

/** The leaf density summed over the last cells in frame, met by coming from `firstLevel` by `step`. */
function leafAtFrameEdge(grid, box, firstLevel, step) {
  let total = 0;
  for (let column = 0; column < grid.columns; column++) {
    for (let layer = box.layers[0]; layer < box.layers[1]; layer++) {
      for (let level = firstLevel; level >= 0 && level < grid.levels; level += step) {
        const cell = (column * grid.levels + level) * grid.layers + layer;
        if (grid.reached[cell] < MIN_RAYS) continue;
        if (level >= box.levels[0]) total += grid.leaf[cell];
        break;
      }
    }
  }
  return total;
}

export function checkFraming(grid, box) {
  const allowed = MAX_CUT_SHARE * Math.max(...profilesOf(grid, grid.leaf, box).byLevel);
  if (leafAtFrameEdge(grid, box, grid.levels - 1, -1) > allowed) {
    throw new Refusal('walk.topOutOfFrame');
  }
  if (leafAtFrameEdge(grid, box, 0, 1) > allowed) throw new Refusal('walk.noGround');
}

export function checkMeasures({ leafAreaM2PerM, foliageBaseM, heightM, thicknessM }) {
  // Under a bare row, the weeds are all that is green.
  if (!(foliageBaseM + heightM > WEED_FREE_M)) throw new Refusal('walk.noFoliage');
  if (!(leafAreaM2PerM >= MIN_LEAF_M2_PER_M)) throw new Refusal('walk.noFoliage');
  if (!(thicknessM >= MIN_THICKNESS_M)) throw new Refusal('walk.flatSurface');
}
