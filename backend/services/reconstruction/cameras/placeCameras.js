import { Refusal } from '@leafwall/core/records/Refusal.js';
import { unpackMatches } from '../features/packedMatches.js';
import { reliefOf } from '../features/parallax.js';
import { buildTracks } from '../features/tracks.js';
import { bestBy, indices } from '../maths/statistics.js';
import { adjustBundle } from './adjustBundle.js';
import { guessFocal } from './lens.js';
import { refineCamera } from './refine.js';
import { FIRST_CAMERA, relativePose } from './relativePose.js';
import { agreesWithCamera, updatePoint } from './scenePoints.js';

/** The first pair needs this much parallax, and gains nothing from more than the second figure. */
const MIN_START_PARALLAX_PX = 4;
const AMPLE_PARALLAX_PX = 20;
/** With less, all that is in view is one plane, from which the eight-point method finds no pose. */
const MIN_RELIEF_PX = 1.5;
/** The first pose rests on a guessed focal length, so points may miss by this much until it is adjusted. */
const START_ERROR_PX = 30;
const MIN_POINTS_PER_CAMERA = 20;
/** After every few cameras, the newest are adjusted together. */
const WINDOW_EVERY = 3;
const WINDOW_CAMERAS = 5;
/** Counts of cameras at which all are adjusted with the lens. By the last, the lens has settled. */
const WHOLE_ADJUSTMENTS_AT = [5, 12, 60];

function emptyScene(photos, links, focal35mm) {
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
  return { lens, cameras: photos.map(() => null), points, pointsOfPhoto, focalGuess };
}

function placeFirstPair(scene, links) {
  const start = bestBy(
    links.filter((link) => link.parallaxPx >= MIN_START_PARALLAX_PX),
    (link) => link.matches.length * Math.min(link.parallaxPx, AMPLE_PARALLAX_PX),
  );
  if (!start) throw new Refusal('walk.standingStill');
  const matches = unpackMatches(start.matches);
  if (reliefOf(matches) < MIN_RELIEF_PX) throw new Refusal('walk.flatSurface');
  scene.cameras[start.from] = FIRST_CAMERA;
  scene.cameras[start.to] = relativePose(scene.lens, matches);
  for (const point of scene.pointsOfPhoto[start.to]) updatePoint(scene, point, START_ERROR_PX);
  adjustBundle(scene, { photos: [start.to], movesLens: false, maxSteps: 10 });
  return start;
}

/** Returns false if too few known points agree on where the photo was taken. */
function placeNextTo(scene, photo, neighbour) {
  const targets = scene.pointsOfPhoto[photo]
    .filter((point) => point.position)
    .map(({ position, track }) => ({ position, seen: track.find((seen) => seen.photo === photo) }));
  scene.cameras[photo] = refineCamera(scene.lens, scene.cameras[neighbour], targets);
  const agreeing = targets.filter(({ position, seen }) => agreesWithCamera(scene, position, seen));
  for (const point of scene.pointsOfPhoto[photo]) updatePoint(scene, point);
  return agreeing.length >= MIN_POINTS_PER_CAMERA;
}

/**
 * Incremental structure from motion, from the best pair outwards. Returns the `lens`, one camera for
 * each photo and the sparse `points`, in a frame of unknown scale.
 */
export function placeCameras({ photos, links }, focal35mm) {
  const scene = emptyScene(photos, links, focal35mm);
  const start = placeFirstPair(scene, links);
  const later = indices(photos.length).filter((photo) => photo > start.from && photo !== start.to);
  const earlier = indices(start.from).reverse();
  const moving = [start.to];
  const adjust = (chosen, options) =>
    adjustBundle(scene, { photos: chosen.toSorted((a, b) => a - b), ...options });

  for (const photo of [...later, ...earlier]) {
    const isPlaced = placeNextTo(scene, photo, photo > start.from ? photo - 1 : photo + 1);
    if (!isPlaced) throw new Refusal('walk.brokenWalk', { photo: photos[photo].number });
    moving.push(photo);
    if (WHOLE_ADJUSTMENTS_AT.includes(moving.length)) {
      adjust(moving, { movesLens: true, maxSteps: 6 });
    } else if (moving.length % WINDOW_EVERY === 0) {
      adjust(moving.slice(-WINDOW_CAMERAS), { movesLens: false, maxSteps: 1 });
    }
  }
  adjust(moving, { movesLens: true, maxSteps: 3 });
  for (const point of scene.points) updatePoint(scene, point);
  adjust(moving, { movesLens: true, maxSteps: 20 });
  // Whole tracks are handed on, because dense stereo corrects each photo by its misfits.
  const points = scene.points
    .filter(({ position }) => position)
    .map(({ position, track }) => ({ position, sightings: track }));
  return { lens: scene.lens, cameras: scene.cameras, points };
}
