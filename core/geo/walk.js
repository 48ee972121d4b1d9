import { cornersOf } from './edges.js';
import { fitSides } from './fitSides.js';
import { distanceM, lengthM, roughAreaM2 } from './localPlane.js';
import { straighten } from './straighten.js';
import { withoutStrayLoops } from './strayLoops.js';

// A track is the [lng, lat] of each step of a walk round a plot.

/** Phones report 3 to 10 m under open sky, and tens of metres when they fall back on masts. */
const POOREST_ACCURACY_M = 15;
/** A phone at rest wanders by a metre or two, which must not count as walking. */
const SHORTEST_STEP_M = 3;
/** Longer than any second on foot or by tractor: the signal was lost or the walk was paused. */
const GAP_M = 25;
/** Steps this close to a straight line are GPS wander, not corners. */
const STRAIGHT_WITHIN_M = { min: 1, max: 5 };
/** On a narrow terrace, 5 m would straighten the plot away. */
const STRAIGHT_WITHIN_SHARE_OF_WIDTH = 0.3;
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

function wanderM(steps) {
  const widthM = (2 * roughAreaM2(steps)) / lengthM(steps);
  const { min, max } = STRAIGHT_WITHIN_M;
  return Math.min(Math.max(STRAIGHT_WITHIN_SHARE_OF_WIDTH * widthM, min), max);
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
  if (corners.length < 3) return corners;
  const fitted = fitSides(steps, corners, 2 * withinM);
  const bends = new Set(straighten(fitted, withinM / 2));
  if (bends.size === fitted.length) return fitted;
  return settled(
    steps,
    corners.filter((_, index) => bends.has(fitted[index])),
    withinM,
  );
}

/** The corners of a walked boundary. A true figure of eight is left for the user to mend. */
export function walkedCorners(track) {
  const steps = withoutStrayLoops(cornersOf(track));
  if (steps.length <= 3) return steps;
  const withinM = wanderM(steps);
  // Straightening can itself pull one side across another.
  return withoutStrayLoops(settled(steps, turnsAmong(steps, withinM), withinM));
}
