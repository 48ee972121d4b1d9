import { cornersOf, meetingEdges, meetingPoint } from './edges.js';
import { roughAreaM2 } from './localPlane.js';

/** Loops this small a share of the plot, all together, come from GPS wander or from passing the start. */
export const STRAY_SHARE = 0.05;
/** A ring with more large loops than this is a scribble, and trying every crossing would take minutes. */
const MOST_LARGE_LOOPS = 20;

function splitAt(corners, edges) {
  const [start, end] = edges.map(({ index }) => index + 1).sort((a, b) => a - b);
  const crossing = meetingPoint(edges);
  return [
    [crossing, ...corners.slice(start, end)],
    [...corners.slice(0, start), crossing, ...corners.slice(end)],
  ]
    .map((loop) => ({ corners: cornersOf(loop), areaM2: roughAreaM2(loop) }))
    .sort((a, b) => a.areaM2 - b.areaM2);
}

function cutOneLoop({ corners, lostM2 }) {
  let largeLoops = 0;
  for (const { edges } of meetingEdges([corners])) {
    const [loop, rest] = splitAt(corners, edges);
    if (lostM2 + loop.areaM2 < STRAY_SHARE * rest.areaM2) {
      return { corners: rest.corners, lostM2: lostM2 + loop.areaM2 };
    }
    largeLoops += 1;
    if (largeLoops > MOST_LARGE_LOOPS) break;
  }
  return null;
}

/** A ring's corners, with its small loops cut off where they cross it. Large ones stay. */
export function withoutStrayLoops(corners) {
  let ring = { corners, lostM2: 0 };
  for (let cut = ring; cut; cut = cutOneLoop(ring)) ring = cut;
  return ring.corners;
}
