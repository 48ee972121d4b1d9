import { range } from 'd3-array';
import { leastSquares } from '../maths/linearSystems.js';
import { ransac } from '../maths/ransac.js';
import { clamp } from '../maths/statistics.js';
import { cross } from '../maths/vectors.js';
import { sample } from '../photos/greyImage.js';

const PROBES_PER_SIDE = 20;
const PROBE_STEP_PX = 0.25;
/** A probe reaches this share of a side each way, which stays inside the sheet's white margin. */
const PROBE_REACH = 0.05;
const PROBE_REACH_PX = { min: 2.5, max: 6 };
/** Rough corners are the centres of ink pixels, which lie about this far inside the edge. */
const ROUGH_INSET_PX = 1;
const MIN_EDGE_CONTRAST = 20;
const EDGE_TOLERANCE_PX = 0.5;

/** How far outwards from a spot ink turns to paper. Null where something hides the edge. */
function probeEdge(image, spot, outwards, reachPx) {
  const steps = Math.round(reachPx / PROBE_STEP_PX);
  const offsetOf = (index) => ROUGH_INSET_PX + (index - steps) * PROBE_STEP_PX;
  const greys = range(2 * steps + 1).map((index) => {
    const offset = offsetOf(index);
    return sample(image, spot.x + offset * outwards.x, spot.y + offset * outwards.y);
  });
  const ink = greys[0];
  const paper = Math.max(...greys);
  if (!(paper - ink > MIN_EDGE_CONTRAST)) return null;
  // A lens blurs light, which goes about as the square of a JPEG's greys.
  const halfway = Math.sqrt((ink * ink + paper * paper) / 2);
  const after = greys.findIndex((grey) => grey > halfway);
  const overshoot = (greys[after] - halfway) / (greys[after] - greys[after - 1]);
  return offsetOf(after - overshoot);
}

/** The square's edge near one rough side, as a line in homogeneous coordinates. */
function fitSide(image, from, to) {
  const sidePx = Math.hypot(to.x - from.x, to.y - from.y);
  const outwards = { x: (to.y - from.y) / sidePx, y: (from.x - to.x) / sidePx };
  const spotAt = (share) => ({
    x: from.x + share * (to.x - from.x),
    y: from.y + share * (to.y - from.y),
  });
  const reachPx = clamp(PROBE_REACH * sidePx, PROBE_REACH_PX.min, PROBE_REACH_PX.max);
  const probes = range(PROBES_PER_SIDE)
    .map((index) => (index + 2) / (PROBES_PER_SIDE + 3))
    .map((share) => ({ share, offset: probeEdge(image, spotAt(share), outwards, reachPx) }))
    .filter(({ offset }) => offset !== null);

  const fit = (chosen) =>
    leastSquares(
      chosen.map(({ share }) => [1 - share, share]),
      chosen.map(({ offset }) => offset),
    );
  const { inliers } = ransac(probes, {
    sampleSize: 2,
    maxDraws: PROBES_PER_SIDE,
    fit,
    agrees: ([start, end], { share, offset }) =>
      Math.abs(start + share * (end - start) - offset) < EDGE_TOLERANCE_PX,
  });
  if (inliers.length < PROBES_PER_SIDE / 2) return null;
  const [start, end] = fit(inliers);
  const shifted = ({ x, y }, offset) => [x + offset * outwards.x, y + offset * outwards.y, 1];
  return cross(shifted(from, start), shifted(to, end));
}

/**
 * A black square's corners to a fraction of a pixel, where lines fitted to its edges cross: blur
 * rounds the corners themselves. `rough` runs clockwise. Null if a side is not a straight edge.
 */
export function refineCorners(image, rough) {
  const sides = rough.map((corner, index) => fitSide(image, corner, rough[(index + 1) % 4]));
  if (sides.includes(null)) return null;
  return sides.map((side, index) => {
    const [x, y, weight] = cross(sides.at(index - 1), side);
    return { x: x / weight, y: y / weight };
  });
}
