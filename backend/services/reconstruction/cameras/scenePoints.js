// A point is { track, position, sightings }. Until it is triangulated its position is null; after
// that, `sightings` is the part of its track, in photo order, that agrees with the placed cameras.
import { radians } from '../maths/vectors.js';
import { reprojectionError } from './lens.js';
import { parallaxAngle, triangulate } from './triangulate.js';

const MAX_ERROR_PX = 3;
const MIN_PARALLAX = radians(1);

export function agreesWithCamera({ lens, cameras }, position, seen, maxErrorPx = MAX_ERROR_PX) {
  return reprojectionError(lens, cameras[seen.photo], position, seen) < maxErrorPx;
}

/** Brings a point up to date with the cameras placed so far, triangulating or dropping it. */
export function updatePoint(scene, point, maxErrorPx) {
  const placed = point.track.filter(({ photo }) => scene.cameras[photo]);
  if (placed.length < 2) return;
  const agreeingWith = (position) =>
    placed.filter((seen) => agreesWithCamera(scene, position, seen, maxErrorPx));

  let { position } = point;
  let sightings = position ? agreeingWith(position) : [];
  if (sightings.length < placed.length) {
    const fresh = triangulate(scene, placed);
    const freshSightings = agreeingWith(fresh);
    if (freshSightings.length > sightings.length) [position, sightings] = [fresh, freshSightings];
  }
  const isFixed = sightings.length >= 2 && parallaxAngle(scene, position, sightings) > MIN_PARALLAX;
  point.position = isFixed ? position : null;
  point.sightings = isFixed ? sightings : [];
}
