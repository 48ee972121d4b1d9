import { quantile } from 'd3-array';
import { leastSquares } from '../../reconstruction/maths/linearSystems.js';
import { ransac } from '../../reconstruction/maths/ransac.js';
import { radians, unit } from '../../reconstruction/maths/vectors.js';

const PATCH_M = 0.2;
/** Clods, grass and ruts. */
const ROUGHNESS_M = 0.05;
/** The most that the phone's tilt and the slope of the land add up to. */
const MAX_TILT = Math.tan(radians(40));
const MIN_DROP_M = 0.3;
const MIN_GROUND_PATCHES = 25;
/** A narrower strip is a cordon, or the canopy's lower edge. */
const MIN_GROUND_WIDTH_M = 0.4;
/** If more than this share of all points lie well under the plane, it is a layer of the canopy. */
const MAX_BURIED_SHARE = 0.1;
const BURIED_M = 0.25;
const MAX_DRAWS = 500;

function lowestInEachPatch(points) {
  const lowest = new Map();
  for (const point of points) {
    const patch = `${Math.floor(point[0] / PATCH_M)} ${Math.floor(point[1] / PATCH_M)}`;
    if (!lowest.has(patch) || point[2] < lowest.get(patch)[2]) lowest.set(patch, point);
  }
  return [...lowest.values()];
}

function fitPlane(points) {
  const plane = leastSquares(
    points.map(([x, y]) => [x, y, 1]),
    points.map(([, , z]) => z),
  );
  return plane && Math.hypot(plane[0], plane[1]) < MAX_TILT && plane[2] < -MIN_DROP_M
    ? plane
    : null;
}

const heightOver = ([perX, perY, level], [x, y, z]) => z - perX * x - perY * y - level;

/**
 * The ground's `normal` and a point `onGround`, by RANSAC on the lowest sparse points. They are
 * given around the walker at the origin, with z roughly up. Null if no ground is in view.
 */
export function findGround(points) {
  const { model, inliers } = ransac(lowestInEachPatch(points), {
    sampleSize: 3,
    maxDraws: MAX_DRAWS,
    fit: fitPlane,
    agrees: (plane, point) => Math.abs(heightOver(plane, point)) < ROUGHNESS_M,
  });
  const ys = inliers.map(([, y]) => y);
  const widthM = quantile(ys, 0.9) - quantile(ys, 0.1);
  if (inliers.length < MIN_GROUND_PATCHES || widthM < MIN_GROUND_WIDTH_M) return null;
  const buried = points.filter((point) => heightOver(model, point) < -BURIED_M);
  if (buried.length > MAX_BURIED_SHARE * points.length) return null;
  const [perX, perY, level] = fitPlane(inliers) ?? model;
  return { normal: unit([-perX, -perY, 1]), onGround: [0, 0, level] };
}
