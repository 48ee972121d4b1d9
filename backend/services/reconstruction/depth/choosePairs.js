import { least } from 'd3-array';
import { cross, distance, dot, radians, subtract } from '../maths/vectors.js';
import { misfitsOfPhotos } from './misfits.js';

/**
 * Depth is worked out at one size of pixel on the subject and about one angle between the two
 * views, so that it does not change with the lens, the distance or the number of photos.
 * A subject too far away for that size gets the photo's own pixels.
 */
const PIXEL_M = 0.006;
const BASE_TO_RANGE = { min: 0.035, best: 0.08, max: 0.3 };
/** A pair starts at least this share of a photo's width after the one before. */
const PAIR_SPACING = 0.1;
/** A step further off the walk's direction than this is a stumble, and rectifies badly. */
const MIN_ALONG_SHARE = Math.cos(radians(35));
const PARTNERS_TO_TRY = 30;
/** Depths are searched from this share of the range outwards. */
const NEAREST_SHARE = 0.75;

/**
 * The pairs of photos to run dense stereo on, each ready for `depthMap`. The scene is in metres.
 * The `subject` starts at `distanceM` along the unit direction `forward`, and the sky is `up`.
 */
export function choosePairs(scene, { forward, up, distanceM }) {
  const rightwards = cross(forward, up);
  const misfits = misfitsOfPhotos(scene);
  const shots = scene.cameras.map((camera, index) => ({
    camera,
    image: scene.photos[index].image,
    misfits: misfits[index],
  }));
  const stepRight = (from, to) => dot(subtract(to.camera.centre, from.camera.centre), rightwards);

  const pairs = [];
  let previous = null;
  shots.forEach((shot, index) => {
    const rangeM = distanceM - dot(shot.camera.centre, forward);
    const photoWidthM = rangeM * Math.min(1, shot.image.width / scene.lens.focalPx);
    if (previous && Math.abs(stepRight(previous, shot)) < PAIR_SPACING * photoWidthM) return;
    const baseOf = (other) => distance(shot.camera.centre, other.camera.centre);
    const suitable = shots
      .slice(index + 1, index + 1 + PARTNERS_TO_TRY)
      .filter((other) => baseOf(other) > BASE_TO_RANGE.min * rangeM)
      .filter((other) => baseOf(other) < BASE_TO_RANGE.max * rangeM)
      .filter((other) => Math.abs(stepRight(shot, other)) > MIN_ALONG_SHARE * baseOf(other));
    const partner = least(suitable, (other) =>
      Math.abs(baseOf(other) - BASE_TO_RANGE.best * rangeM),
    );
    if (!partner) return;

    const [left, right] = stepRight(shot, partner) > 0 ? [shot, partner] : [partner, shot];
    const focalPx = Math.min(scene.lens.focalPx, rangeM / PIXEL_M);
    const nearestM = NEAREST_SHARE * rangeM;
    pairs.push({ lens: scene.lens, left, right, forward, up, focalPx, nearestM });
    previous = shot;
  });
  return pairs;
}
