import { MAX_PHOTO_MEGAPIXELS, SCAN_PHOTOS } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { median } from 'd3-array';
import { readPhotoSize } from './readPhoto.js';

/** Every photo is worked on at about 600 x 800, so that limits in pixels suit any camera. */
const WORKING_PIXELS = 480_000;
const SHAPE_TOLERANCE = 0.01;
const MAX_OTHER_SHAPE_SHARE = 0.1;
/** A photo is skipped below these shares of the walk's median. */
const MIN_RELATIVE_SHARPNESS = 0.6;
const MIN_RELATIVE_BRIGHTNESS = 0.35;
/** Of 255. Darker than this, the lens was covered. */
const MIN_BRIGHTNESS = 10;

async function readableFiles(paths) {
  if (paths.length > SCAN_PHOTOS.max) {
    throw new Refusal('walk.tooManyPhotos', { photos: paths.length, max: SCAN_PHOTOS.max });
  }
  const sizes = await Promise.all(paths.map(readPhotoSize));
  const files = sizes.flatMap((size, index) => (size ? { path: paths[index], ...size } : []));
  if (files.length === 0) throw new Refusal('walk.unreadablePhotos');
  if (files.some(({ width, height }) => width * height > MAX_PHOTO_MEGAPIXELS * 1e6)) {
    throw new Refusal('walk.photoTooLarge', { max: MAX_PHOTO_MEGAPIXELS });
  }
  return files;
}

/**
 * Studies the photos, leaving out the damaged, dark and blurred ones and the odd one held the other
 * way round. Each keeps its `number` in the walk, counted from 1.
 */
export async function usablePhotos(paths, workers) {
  const files = await readableFiles(paths);
  const aspect = median(files.map(({ width, height }) => width / height));
  const alike = files.filter(
    ({ width, height }) => Math.abs(width / height / aspect - 1) < SHAPE_TOLERANCE,
  );
  if (alike.length < (1 - MAX_OTHER_SHAPE_SHARE) * files.length) {
    throw new Refusal('walk.mixedOrientation');
  }

  const size = {
    width: Math.round(Math.sqrt(WORKING_PIXELS * aspect)),
    height: Math.round(Math.sqrt(WORKING_PIXELS / aspect)),
  };
  const studied = await Promise.all(alike.map(({ path }) => workers.studyPhoto({ path, size })));
  const intact = studied.filter(Boolean);
  const usual = (quality) => median(intact.map((photo) => photo[quality]));
  const minSharpness = MIN_RELATIVE_SHARPNESS * usual('sharpness');
  const minBrightness = Math.max(MIN_BRIGHTNESS, MIN_RELATIVE_BRIGHTNESS * usual('brightness'));
  const usable = intact.filter(
    (photo) => photo.sharpness >= minSharpness && photo.brightness >= minBrightness,
  );
  if (usable.length === 0) throw new Refusal('walk.unreadablePhotos');
  return usable.map((photo) => ({ ...photo, number: paths.indexOf(photo.path) + 1 }));
}
