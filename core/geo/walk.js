import { cornersOf } from './edges.js';
import { fitSides } from './fitSides.js';
import { distanceM, roughAreaM2 } from './localPlane.js';
import { distanceToEdgeM } from './nearestEdge.js';
import { straighten } from './straighten.js';
import { withoutStrayLoops } from './strayLoops.js';

// A track is the [lng, lat] of each step of a walk round a plot.

/** Phones report 3 to 10 m under open sky, and tens of metres when they fall back on masts. */
const POOREST_ACCURACY_M = 15;
/** A phone at rest wanders by a metre or two, which must not count as walking. */
const SHORTEST_STEP_M = 3;
/** Longer than any second on foot or by tractor: the signal was lost or the walk was paused. */
const GAP_M = 25;
/** Steps this close to a straight line are GPS wander, not corners. A small plot needs the finer ones. */
const STRAIGHT_WITHIN_M = [5, 3.5, 2.5, 1.5, 1];
/** An outline that lies this close to the steps on average gains nothing from more corners. */
const CLOSE_ENOUGH_M = 0.5;
/** Finer outlines are not tried once one scores this much worse than the best: they follow GPS error. */
const HOPELESS_COST_RATIO = 1.5;
/** From this size the coarsest outline serves. The corners are worked out again at every step. */
const LARGE_PLOT_M2 = 5000;
const NEIGHBOURS = [-2, -1, 0, 1, 2];

export const isGoodFix = ({ accuracyM }) => accuracyM !== null && accuracyM <= POOREST_ACCURACY_M;

const hasMoved = (track, point) =>
  track.length === 0 || distanceM(track.at(-1), point) >= SHORTEST_STEP_M;

export const isNewStep = (track, fix) => isGoodFix(fix) && hasMoved(track, fix.point.coordinates);

/** The fixes of a GPS logger that would have counted as steps. */
export function stepsAmong(points) {
  const track = [];
  for (const point of points) {
    if (hasMoved(track, point)) track.push(point);
  }
  return track;
}

/** The track in unbroken stretches. Between one and the next lies a gap. */
export function stretchesOf(track) {
  const stretches = [];
  track.forEach((step, index) => {
    if (index === 0 || distanceM(track[index - 1], step) > GAP_M) stretches.push([]);
    stretches.at(-1).push(step);
  });
  return stretches;
}

/** How far the walk ends from its start, or null if it is near enough to count as back there. */
export function shortOfStartM(track) {
  const leftM = track.length > 0 ? distanceM(track.at(-1), track[0]) : 0;
  return leftM > GAP_M ? leftM : null;
}

/** The steps at which the walk turns, once each is averaged with those just before and after it. */
function turnsAmong(steps, withinM) {
  const smooth = steps.map((step, index) => {
    const near = NEIGHBOURS.map((offset) => steps.at((index + offset) % steps.length)).filter(
      (other) => distanceM(step, other) <= 2 * withinM,
    );
    return [0, 1].map((axis) => near.reduce((sum, other) => sum + other[axis], 0) / near.length);
  });
  const turns = new Set(straighten(smooth, withinM));
  return steps.filter((_, index) => turns.has(smooth[index]));
}

// A stray stretch passes for a corner until the sides next to it are fitted.
function settled(steps, corners, withinM) {
  if (corners.length < 2) return corners;
  const fitted = fitSides(steps, corners, withinM);
  const bends = new Set(straighten(fitted.flat(), withinM / 2));
  const bending = corners.filter((_, index) => fitted[index].some((point) => bends.has(point)));
  return bending.length === corners.length ? fitted.flat() : settled(steps, bending, withinM);
}

// Straightening can itself pull one side across another.
const outlineOf = (steps, withinM) =>
  withoutStrayLoops(settled(steps, turnsAmong(steps, withinM), withinM));

/** Lower is better: twice the corners must halve the steps' mean distance from the outline. */
function costOf(corners, steps) {
  if (corners.length < 3) return Infinity;
  const offsetM = (step) =>
    Math.min(
      ...corners.map((corner, index) => distanceToEdgeM(step, corners.at(index - 1), corner)),
    );
  const meanOffsetM = steps.reduce((sum, step) => sum + offsetM(step), 0) / steps.length;
  return corners.length * Math.max(meanOffsetM, CLOSE_ENOUGH_M);
}

/** The corners of a walked boundary. A true figure of eight is left for the user to mend. */
export function walkedCorners(track) {
  const steps = withoutStrayLoops(cornersOf(track));
  if (steps.length <= 3) return steps;
  if (roughAreaM2(steps) >= LARGE_PLOT_M2) return outlineOf(steps, STRAIGHT_WITHIN_M[0]);

  let best = { cost: Infinity };
  for (const withinM of STRAIGHT_WITHIN_M) {
    const corners = outlineOf(steps, withinM);
    const cost = costOf(corners, steps);
    if (cost > HOPELESS_COST_RATIO * best.cost) break;
    if (cost <= best.cost) best = { corners, cost };
  }
  return best.corners;
}
