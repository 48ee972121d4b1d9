import { Refusal } from '@leafwall/core/records/Refusal.js';
import { greatest, mean, range } from 'd3-array';
import { reprojectionError } from '../cameras/lens.js';
import { parallaxAngle, triangulate } from '../cameras/triangulate.js';
import { centroid, distance, radians, scale } from '../maths/vectors.js';
import { scaleScene } from '../scene.js';

const MIN_MARKER_PHOTOS = 3;
const MIN_PARALLAX = radians(5);
const MAX_CORNER_ERROR_PX = 3;
/** The square's sides and diagonals must each give the same scale within this share. */
const MAX_DISAGREEMENT = 0.04;
/** Leaves may hide the marker for this many photos. After longer, it may be another copy. */
const MAX_HIDDEN_PHOTOS = 3;

/** The indices of the longest run of photos that show the marker. */
function markerPhotos(photos) {
  const runs = [];
  photos.forEach(({ markerCorners }, index) => {
    if (!markerCorners) return;
    if (runs.length === 0 || index - runs.at(-1).at(-1) > MAX_HIDDEN_PHOTOS + 1) runs.push([]);
    runs.at(-1).push(index);
  });
  if (runs.length === 0) throw new Refusal('walk.noMarker');
  const run = greatest(runs, ({ length }) => length);
  if (run.length < MIN_MARKER_PHOTOS) throw new Refusal('walk.markerSeenBriefly');
  return run;
}

function triangulateCorner(scene, run, corner) {
  const sightings = run.map((photo) => ({ photo, ...scene.photos[photo].markerCorners[corner] }));
  const position = triangulate(scene, sightings);
  const errorOf = (seen) =>
    reprojectionError(scene.lens, scene.cameras[seen.photo], position, seen);
  const errorPx = mean(sightings.map(errorOf));
  if (!(errorPx < MAX_CORNER_ERROR_PX)) throw new Refusal('walk.markerUnsteady');
  if (parallaxAngle(scene, position, sightings) < MIN_PARALLAX) {
    throw new Refusal('walk.markerSeenBriefly');
  }
  return position;
}

/** The `scene` in metres, and the `markerCentre`. Refuses unless the marker stood still, flat and square. */
export function scaleToMarker(scene, markerSideMm) {
  const run = markerPhotos(scene.photos);
  const corners = range(4).map((corner) => triangulateCorner(scene, run, corner));
  const sides = corners.map((corner, index) => distance(corner, corners.at(index - 1)));
  const diagonals = [0, 1].map(
    (index) => distance(corners[index], corners[index + 2]) / Math.SQRT2,
  );
  if (
    [...sides, ...diagonals].some((side) => Math.abs(side / mean(sides) - 1) > MAX_DISAGREEMENT)
  ) {
    throw new Refusal('walk.markerUnsteady');
  }
  const metresPerUnit = markerSideMm / 1000 / mean(sides);
  return {
    scene: scaleScene(scene, metresPerUnit),
    markerCentre: scale(centroid(corners), metresPerUnit),
  };
}
