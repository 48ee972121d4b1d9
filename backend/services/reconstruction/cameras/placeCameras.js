import { Refusal } from '@leafwall/core/records/Refusal.js';
import { greatest, range } from 'd3-array';
import { unpackMatches } from '../features/packedMatches.js';
import { reliefOf } from '../features/parallax.js';
import { adjustBundle } from './adjustBundle.js';
import { agreesWithCamera, emptyBundle, toScene, updatePoint } from './bundle.js';
import { placeRepeats } from './placeRepeats.js';
import { refineCamera } from './refine.js';
import { FIRST_CAMERA, relativePose } from './relativePose.js';
import { undoStabiliser } from './stabiliser.js';

/** The first pair gains nothing from more parallax than this. */
const AMPLE_PARALLAX_PX = 20;
/** With less, all that is in view is one plane, from which the eight-point method finds no pose. */
const MIN_RELIEF_PX = 1.5;
/** A rough pose may miss its points by this much until it is adjusted. */
const ROUGH_ERROR_PX = 30;
/** This many known points fix a camera on their own. With fewer, it needs the new points too. */
const AMPLE_KNOWN_POINTS = 80;
/** New points fix all but the length of the step, which takes this many known ones. */
const MIN_KNOWN_POINTS = 8;
/** After every few cameras, the newest are adjusted together. */
const WINDOW_EVERY = 3;
const WINDOW_CAMERAS = 5;
/** Counts of cameras at which all are adjusted with the lens. By the last, the lens has settled. */
const WHOLE_ADJUSTMENTS_AT = [5, 12, 60];

/** Adjusts a roughly placed camera together with every point that it sees. */
function settleCamera(bundle, photo) {
  for (const point of bundle.pointsOfPhoto[photo]) updatePoint(bundle, point, ROUGH_ERROR_PX);
  adjustBundle(bundle, { photos: [photo], maxSteps: 10 });
}

/** Starts at the marker if there is one, so that a break elsewhere cannot cut it off. */
function placeFirstPair(bundle, links) {
  const atMarker = links.filter(({ from }) => bundle.photos[from].markerCorners);
  const start = greatest(
    atMarker.length > 0 ? atMarker : links,
    (link) => link.matches.length * Math.min(link.parallaxPx, AMPLE_PARALLAX_PX),
  );
  if (!start) throw new Refusal('walk.standingStill');
  const matches = unpackMatches(start.matches);
  if (reliefOf(matches) < MIN_RELIEF_PX) throw new Refusal('walk.flatSurface');
  bundle.cameras[start.from] = FIRST_CAMERA;
  bundle.cameras[start.to] = relativePose(bundle.lens, matches);
  settleCamera(bundle, start.to);
  return start;
}

/** Returns false, and leaves the photo unplaced, if too few known points agree on where it was taken. */
function placeNextTo(bundle, photo, neighbour) {
  const known = bundle.pointsOfPhoto[photo].filter((point) => point.position);
  const seenHere = ({ track }) => track.find((seen) => seen.photo === photo);
  const agreeing = () =>
    known.filter(
      (point) => point.position && agreesWithCamera(bundle, point.position, seenHere(point)),
    );

  const targets = known.map((point) => ({ position: point.position, seen: seenHere(point) }));
  bundle.cameras[photo] = refineCamera(bundle.lens, bundle.cameras[neighbour], targets);
  if (agreeing().length < AMPLE_KNOWN_POINTS) settleCamera(bundle, photo);
  const isPlaced = agreeing().length >= Math.max(MIN_KNOWN_POINTS, known.length / 4);
  if (!isPlaced) bundle.cameras[photo] = null;
  for (const point of bundle.pointsOfPhoto[photo]) updatePoint(bundle, point);
  return isPlaced;
}

/**
 * Incremental structure from motion, from the best pair outwards until a photo cannot be placed.
 * Returns the `scene`, of unknown scale, and that photo's number as `breakAtPhoto`, or null.
 */
export function placeCameras({ photos, links, repeats }, focal35mm) {
  const bundle = emptyBundle(photos, links, focal35mm);
  const start = placeFirstPair(bundle, links);
  const moving = [start.to];
  const adjust = (chosen, options) => adjustBundle(bundle, { photos: chosen, ...options });

  function growTowards(end) {
    const step = Math.sign(end - start.from);
    for (const photo of range(start.from + step, end, step)) {
      if (photo === start.to) continue;
      if (!placeNextTo(bundle, photo, photo - step)) return photos[photo].number;
      moving.push(photo);
      if (WHOLE_ADJUSTMENTS_AT.includes(moving.length)) {
        adjust(moving, { movesLens: true, maxSteps: 6 });
      } else if (moving.length % WINDOW_EVERY === 0) {
        adjust(moving.slice(-WINDOW_CAMERAS), { maxSteps: 1 });
      }
    }
    return null;
  }

  const [laterBreak, earlierBreak] = [photos.length, -1].map(growTowards);
  adjust(moving, { movesLens: true, maxSteps: 1 });
  for (const point of bundle.points) updatePoint(bundle, point);
  adjust(moving, { movesLens: true, maxSteps: 20 });
  undoStabiliser(bundle, [start.from, ...moving]);
  placeRepeats(bundle, repeats);
  return { scene: toScene(bundle), breakAtPhoto: earlierBreak ?? laterBreak };
}
