import { halfway } from './edges.js';
import { localPlane } from './localPlane.js';

// Points are in metres here. A line is a point that it passes `through` and a unit `direction`.

const HAIRPIN_RADIANS = Math.PI / 6;

const meanOf = (points, valueOf) =>
  points.reduce((sum, point) => sum + valueOf(point), 0) / points.length;
const minus = (a, b) => [a[0] - b[0], a[1] - b[1]];
const dot = (a, b) => a[0] * b[0] + a[1] * b[1];
const cross = (a, b) => a[0] * b[1] - a[1] * b[0];
const apartM = (a, b) => Math.hypot(...minus(a, b));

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

function isHairpin(before, corner, after) {
  const [back, on] = [minus(before, corner), minus(after, corner)];
  return Math.atan2(Math.abs(cross(back, on)), dot(back, on)) < HAIRPIN_RADIANS;
}

/**
 * Moves each of the `corners`, which are some of the `steps`, to where the best lines through all
 * the steps of its two sides meet. One GPS fix can be metres out, and a side's many average that away.
 * Gives a list of points for each corner: the end of a strip narrower than `withinM` becomes two.
 */
export function fitSides(steps, corners, withinM) {
  const { toMetres, toDegrees } = localPlane(steps[0]);
  const twoLaps = [...steps, ...steps].map(toMetres);
  const places = corners.map((corner) => steps.indexOf(corner));
  const turns = places.map((place) => twoLaps[place]);
  const turnAfter = (index) => turns[(index + 1) % turns.length];
  const hairpins = turns.filter((turn, index) =>
    isHairpin(turns.at(index - 1), turn, turnAfter(index)),
  );

  const sides = places.map((from, index) => {
    const to = places[index + 1] ?? places[0] + steps.length;
    const all = twoLaps.slice(from, to + 1);
    // The steps across the end of a strip belong to neither of its long sides.
    const along = all.filter((step) => hairpins.every((end) => apartM(step, end) > withinM));
    return bestLine(along.length >= 2 ? along : all);
  });

  return turns.map((turn, index) => {
    const meeting = [sides.at(index - 1), sides[index]];
    const crossing = crossingOf(...meeting);
    if (apartM(crossing, turn) <= 2 * withinM) return [toDegrees(crossing)];
    // Sides that are nearly parallel meet far away, or never.
    const ends = meeting.map((side) => nearestOn(side, turn));
    return (hairpins.includes(turn) ? ends : [halfway(...ends)]).map(toDegrees);
  });
}
