// A bundle is the working state while cameras are being placed, and is changed in place. A photo
// that is not placed has a null camera. A point is { track, position, sightings }: its position is
// null until it is triangulated, and `sightings` is the part of its track that agrees with the cameras.
import { range, sort } from 'd3-array';
import { buildTracks } from '../features/tracks.js';
import { radians } from '../maths/vectors.js';
import { selectPhotos } from '../scene.js';
import { guessFocal, reprojectionError } from './lens.js';
import { parallaxAngle, triangulate } from './triangulate.js';

const MAX_ERROR_PX = 6;
const MIN_PARALLAX = radians(1);

export function emptyBundle(photos, links, focal35mm) {
  const points = buildTracks(links, photos.length).map((track) => ({
    track,
    position: null,
    sightings: [],
  }));
  const pointsOfPhoto = photos.map(() => []);
  for (const point of points) {
    for (const { photo } of point.track) pointsOfPhoto[photo].push(point);
  }
  const focalGuess = guessFocal(photos[0].image, focal35mm);
  const lens = { focalPx: focalGuess.focalPx, k1: 0 };
  const cameras = photos.map(() => null);
  return { photos: [...photos], lens, cameras, points, pointsOfPhoto, focalGuess };
}

export function agreesWithCamera({ lens, cameras }, position, seen, maxErrorPx = MAX_ERROR_PX) {
  return reprojectionError(lens, cameras[seen.photo], position, seen) < maxErrorPx;
}

/** Brings a point up to date with the cameras placed so far, triangulating or dropping it. */
export function updatePoint(bundle, point, maxErrorPx) {
  const placed = point.track.filter(({ photo }) => bundle.cameras[photo]);
  const agreeingWith = (position) =>
    placed.filter((seen) => agreesWithCamera(bundle, position, seen, maxErrorPx));

  let { position } = point;
  let sightings = position ? agreeingWith(position) : [];
  if (placed.length >= 2 && sightings.length < placed.length) {
    const fresh = triangulate(bundle, placed);
    const freshSightings = agreeingWith(fresh);
    if (freshSightings.length > sightings.length) [position, sightings] = [fresh, freshSightings];
  }
  const isFixed =
    sightings.length >= 2 && parallaxAngle(bundle, position, sightings) > MIN_PARALLAX;
  point.position = isFixed ? position : null;
  point.sightings = isFixed ? sightings : [];
}

/** The scene of the placed photos. It gets whole tracks, as dense stereo corrects each photo by its misfits. */
export function toScene({ photos, cameras, lens, points }) {
  const placed = range(photos.length).filter((photo) => cameras[photo]);
  const fixed = points.flatMap(({ position, track }) =>
    position ? { position, sightings: track } : [],
  );
  return selectPhotos(
    { photos, cameras, lens, points: fixed },
    sort(placed, (photo) => photos[photo].number),
  );
}
