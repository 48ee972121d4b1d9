import { areaHa } from './area.js';
import { cornersOf, meetingEdges, polygonOf, ringOf } from './edges.js';
import { distanceM } from './localPlane.js';
import { distanceToEdgeM } from './nearestEdge.js';

// A track is the [lng, lat] of each step of a walk round a plot.

/** Phones report 3 to 10 m under open sky, and tens of metres when they fall back on masts. */
const POOREST_ACCURACY_M = 15;
/** A phone at rest wanders by a metre or two, which must not count as walking. */
const SHORTEST_STEP_M = 3;
/** Longer than any second on foot or by tractor: the signal was lost or the walk was paused. */
const GAP_M = 25;
/** Steps this close to a straight line are not corners. */
const STRAIGHT_WITHIN_M = 1;
/** A loop this small a share of the plot comes from GPS wander, or from passing the start. */
const STRAY_LOOP_SHARE = 0.05;

export const isGoodFix = ({ accuracyM }) => accuracyM !== null && accuracyM <= POOREST_ACCURACY_M;

export function isNewStep(track, fix) {
  if (!isGoodFix(fix)) return false;
  return track.length === 0 || distanceM(track.at(-1), fix.point.coordinates) >= SHORTEST_STEP_M;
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

// Douglas-Peucker line simplification.
function straighten(line) {
  if (line.length < 3) return line;
  const offsetsM = line.map((step) => distanceToEdgeM(step, line[0], line.at(-1)));
  const farthest = offsetsM.indexOf(Math.max(...offsetsM));
  if (offsetsM[farthest] <= STRAIGHT_WITHIN_M) return [line[0], line.at(-1)];
  const before = straighten(line.slice(0, farthest + 1));
  return [...before.slice(0, -1), ...straighten(line.slice(farthest))];
}

function withoutStrayLoops(corners) {
  for (const { edges } of meetingEdges([corners])) {
    const [start, end] = edges.map(({ index }) => index + 1).sort((a, b) => a - b);
    const [smaller, larger] = [
      corners.slice(start, end),
      [...corners.slice(end), ...corners.slice(0, start)],
    ]
      .map((loop) => ({ loop, area: areaHa(polygonOf(loop)) }))
      .sort((a, b) => a.area - b.area);
    if (smaller.area < STRAY_LOOP_SHARE * larger.area) return withoutStrayLoops(larger.loop);
  }
  return corners;
}

/** The corners of a walked boundary. A true figure of eight is left for the user to mend. */
export function walkedCorners(track) {
  const straightened = cornersOf(straighten(ringOf(withoutStrayLoops(cornersOf(track)))));
  // Straightening can itself pull one side across another.
  return withoutStrayLoops(straightened);
}
