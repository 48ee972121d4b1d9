// Exact rays through foliage that is an even haze of leaves, as flawless stereo would give them.
import { seededRandom } from '@leafwall/backend/services/reconstruction/maths/ransac.js';
import { range } from 'd3-array';
import { unit } from '@leafwall/backend/services/reconstruction/maths/vectors.js';

export const BROWN = [120, 95, 70];
const GREEN = [60, 130, 40];
const RAYS_PER_FAN = 12_000;
const SKY_M = 100;

export const ROW = { walkedM: 4, faceY: 2, markerCentre: null };

/** A box of foliage, as [from, to] on each axis. A ray meets `contactsPerM` leaves in a metre of it. */
export const foliage = (changes) => ({
  x: [-20, 20],
  y: [2, 2.6],
  z: [0.8, 2],
  contactsPerM: 6,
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

function fanFrom(origin, boxes, { maxRise, turn }, random) {
  const ends = new Float32Array(3 * RAYS_PER_FAN);
  const colors = new Uint8Array(3 * RAYS_PER_FAN);
  const atTopEdge = [];
  for (let at = 0; at < ends.length; at += 3) {
    const upTheFrame = random();
    if (upTheFrame > 0.97) atTopEdge.push(at / 3);
    const ray = unit([turn + random() - 0.5, 1, -0.8 + (0.8 + maxRise) * upTheFrame]);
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
  const confirmed = new Uint8Array(RAYS_PER_FAN).fill(1);
  return { origin, ends, colors, confirmed, atTopEdge };
}

/** The fans of a walk along ROW. `maxRise` is the slope of the frame's top edge, and `turn` that of its middle along the row. */
export function fansThrough(
  boxes,
  { fanCount = 14, maxRise = 0.6, turn = 0, walkedM = ROW.walkedM } = {},
) {
  const random = seededRandom();
  const stepM = walkedM / (fanCount - 1);
  return range(fanCount).map((fan) =>
    fanFrom([fan * stepM, 0, 1.5], boxes, { maxRise, turn }, random),
  );
}
