import { halfway } from './edges.js';
import { localPlane } from './localPlane.js';

// Points are in metres here. A line is a point that it passes `through` and a unit `direction`.

const meanOf = (points, valueOf) =>
  points.reduce((sum, point) => sum + valueOf(point), 0) / points.length;
const minus = (a, b) => [a[0] - b[0], a[1] - b[1]];
const dot = (a, b) => a[0] * b[0] + a[1] * b[1];
const cross = (a, b) => a[0] * b[1] - a[1] * b[0];

const pointAlong = ({ through, direction }, metres) =>
  through.map((start, axis) => start + metres * direction[axis]);
const nearestOn = (line, point) =>
  pointAlong(line, dot(minus(point, line.through), line.direction));
const crossingOf = (a, b) =>
  pointAlong(a, cross(minus(b.through, a.through), b.direction) / cross(a.direction, b.direction));

// Total least squares.
function bestLine(points) {
  const through = [0, 1].map((axis) => meanOf(points, (point) => point[axis]));
  const offsets = points.map((point) => minus(point, through));
  const twiceAngle = Math.atan2(
    meanOf(offsets, ([east, north]) => 2 * east * north),
    meanOf(offsets, ([east, north]) => east ** 2 - north ** 2),
  );
  return { through, direction: [Math.cos(twiceAngle / 2), Math.sin(twiceAngle / 2)] };
}

/**
 * Moves each of the `corners`, which are some of the `steps`, to where the best lines through all
 * the steps of its two sides meet. One GPS fix can be metres out, and a side's many average that away.
 */
export function fitSides(steps, corners, farthestMoveM) {
  const { toMetres, toDegrees } = localPlane(steps[0]);
  const twoLaps = [...steps, ...steps].map(toMetres);
  const places = corners.map((corner) => steps.indexOf(corner));
  const sides = places.map((from, index) => {
    const to = places[index + 1] ?? places[0] + steps.length;
    return bestLine(twoLaps.slice(from, to + 1));
  });

  return places.map((place, index) => {
    const [before, corner, after] = [sides.at(index - 1), twoLaps[place], sides[index]];
    const crossing = crossingOf(before, after);
    // Sides that are nearly in line meet far away, or never.
    const isNear = Math.hypot(...minus(crossing, corner)) <= farthestMoveM;
    return toDegrees(
      isNear ? crossing : halfway(nearestOn(before, corner), nearestOn(after, corner)),
    );
  });
}
