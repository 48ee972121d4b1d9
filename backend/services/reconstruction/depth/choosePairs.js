import { bestBy, quantile } from '../maths/statistics.js';
import { distance, radians } from '../maths/vectors.js';
import { misfitsOfPhotos } from './misfits.js';

/**
 * Depth is worked out at one size of pixel on the foliage and about one angle between the two
 * views, so that the measures do not move with the lens, the distance or the number of photos.
 * Foliage too far away for that size gets the photo's own pixels.
 */
const PIXEL_M = 0.0047;
const BASE_TO_RANGE = { min: 0.035, best: 0.08, max: 0.28 };
/** A pair starts at least this share of the range after the one before. */
const PAIR_SPACING = 0.11;
/** A step further off the row's direction than this is a stumble, and rectifies badly. */
const MIN_ALONG_SHARE = Math.cos(radians(30));
const PARTNERS_TO_TRY = 20;
/** Depths are searched from this share of the range to the foliage outwards. */
const NEAREST_SHARE = 0.8;
const NEARBY_M = 1;
/** Plants beyond this many times the nearest foliage's distance are the next row, seen through a gap. */
const MAX_DRIFT = 1.6;

/** Where the foliage starts opposite one spot of the walk, which may drift away from the row. */
function nearbyFaceY({ faceY, plantPoints }, atX) {
  const ys = plantPoints
    .filter(([x, y]) => Math.abs(x - atX) < NEARBY_M && y < MAX_DRIFT * faceY)
    .map(([, y]) => y);
  return ys.length === 0 ? faceY : quantile(ys, 0.1);
}

function partnerOf({ camera: { centre } }, candidates, rangeM) {
  const baseOf = (other) => distance(centre, other.camera.centre);
  const suitable = candidates.filter(
    (other) =>
      baseOf(other) > BASE_TO_RANGE.min * rangeM &&
      baseOf(other) < BASE_TO_RANGE.max * rangeM &&
      Math.abs(other.camera.centre[0] - centre[0]) > MIN_ALONG_SHARE * baseOf(other),
  );
  return bestBy(suitable, (other) => -Math.abs(baseOf(other) - BASE_TO_RANGE.best * rangeM));
}

/**
 * The pairs of photos to run dense stereo on, each ready for `depthMap`. The scene is in metres,
 * with x along the row and y towards it; the foliage starts at `faceY`.
 */
export function choosePairs(scene) {
  const misfits = misfitsOfPhotos(scene);
  const shots = scene.cameras.map((camera, index) => ({
    camera,
    image: scene.photos[index].image,
    brightness: scene.photos[index].brightness,
    misfits: misfits[index],
  }));
  const pairs = [];
  let lastX = Infinity;
  shots.forEach((shot, index) => {
    const [x, y] = shot.camera.centre;
    const rangeM = scene.faceY - y;
    if (Math.abs(x - lastX) < PAIR_SPACING * rangeM) return;
    const partner = partnerOf(shot, shots.slice(index + 1, index + 1 + PARTNERS_TO_TRY), rangeM);
    if (!partner) return;
    const [left, right] = x < partner.camera.centre[0] ? [shot, partner] : [partner, shot];
    const focalPx = Math.min(scene.lens.focalPx, (nearbyFaceY(scene, x) - y) / PIXEL_M);
    pairs.push({
      lens: scene.lens,
      left,
      right,
      forward: [0, 1, 0],
      focalPx,
      nearestM: NEAREST_SHARE * rangeM,
    });
    lastX = x;
  });
  return pairs;
}
