// Exact rays through foliage that is an even haze of leaves, as flawless stereo would give them.
import { seededRandom } from '@leafwall/backend/services/reconstruction/maths/ransac.js';
import { indices } from '@leafwall/backend/services/reconstruction/maths/statistics.js';
import { unit } from '@leafwall/backend/services/reconstruction/maths/vectors.js';

export const BROWN = [120, 95, 70];
const GREEN = [60, 130, 40];
const RAYS_PER_FAN = 12_000;
const SKY_M = 100;

export const ROW = { fromX: -2, toX: 2, faceY: 2, markerCentre: [9, 9, 9] };

/** A box of foliage, as [from, to] on each axis. A ray meets `contactsPerM` leaves in a metre of it. */
export const foliage = (changes) => ({
  x: [-9, 9],
  y: [2, 2.6],
  z: [0.8, 2],
  contactsPerM: 3,
  color: GREEN,
  ...changes,
});

function distanceToLeaf(box, origin, ray, random) {
  const crossings = [box.x, box.y, box.z].map((span, axis) =>
    span.map((at) => (at - origin[axis]) / ray[axis]),
  );
  const enters = Math.max(...crossings.map((pair) => Math.min(...pair)));
  const leaves = Math.min(...crossings.map((pair) => Math.max(...pair)));
  const meets = enters - Math.log(random()) / box.contactsPerM;
  return meets < leaves ? meets : Infinity;
}

function fanFrom(origin, boxes, maxRise, random) {
  const ends = new Float32Array(3 * RAYS_PER_FAN);
  const colors = new Uint8Array(3 * RAYS_PER_FAN);
  for (let at = 0; at < ends.length; at += 3) {
    const ray = unit([random() - 0.5, 1, -0.8 + (0.8 + maxRise) * random()]);
    let nearest = { metres: ray[2] < 0 ? -origin[2] / ray[2] : SKY_M, color: BROWN };
    for (const box of boxes) {
      const metres = distanceToLeaf(box, origin, ray, random);
      if (metres < nearest.metres) nearest = { metres, color: box.color };
    }
    ends.set(
      origin.map((start, axis) => start + nearest.metres * ray[axis]),
      at,
    );
    colors.set(nearest.color, at);
  }
  return { origin, ends, colors, confirmed: new Uint8Array(RAYS_PER_FAN).fill(1) };
}

/** The fans of a walk along ROW. `maxRise` is the slope of the frame's top edge. */
export function fansThrough(boxes, { fanCount = 12, maxRise = 0.6 } = {}) {
  const random = seededRandom();
  const stepM = (ROW.toX - ROW.fromX) / (fanCount - 1);
  return indices(fanCount).map((fan) =>
    fanFrom([ROW.fromX + fan * stepM, 0, 1.5], boxes, maxRise, random),
  );
}
