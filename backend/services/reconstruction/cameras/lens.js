// A lens is { focalPx, k1 }: a pinhole with one radial distortion term, centred on the photo.
// A camera is { rotation, centre, shift }: rotation · (point - centre) has x right, y down and z
// forward, and `shift` is the pixels in x and y by which a stabiliser moved the photo.
import { subtract, transform, transpose, unit } from '../maths/vectors.js';

const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);
/** The main camera of most phones. */
const USUAL_FOCAL_35_MM = 27;
/** How far off a guess tends to be. EXIF is rounded, and knows nothing of a stabiliser's crop. */
const EXIF_SPREAD = 0.03;
const USUAL_SPREAD = 0.2;
const UNDISTORT_STEPS = 4;

/** What is known of the focal length before the photos are placed. */
export function guessFocal({ width, height }, focal35mm) {
  const focalPx =
    ((focal35mm || USUAL_FOCAL_35_MM) / FULL_FRAME_DIAGONAL_MM) * Math.hypot(width, height);
  return { focalPx, spreadPx: focalPx * (focal35mm ? EXIF_SPREAD : USUAL_SPREAD) };
}

/** Where a point falls in a photo. A point behind the camera has a negative `depth`. */
export function project({ focalPx, k1 }, { rotation, centre, shift }, point) {
  const local = transform(rotation, subtract(point, centre));
  const u = local[0] / local[2];
  const v = local[1] / local[2];
  const zoom = focalPx * (1 + k1 * (u * u + v * v));
  return { x: zoom * u + shift[0], y: zoom * v + shift[1], depth: local[2] };
}

/** Pixels between where a point falls and where it was seen; Infinity behind the camera. */
export function reprojectionError(lens, camera, point, seen) {
  const { x, y, depth } = project(lens, camera, point);
  return depth > 0
    ? Math.sqrt((x - seen.x) * (x - seen.x) + (y - seen.y) * (y - seen.y))
    : Infinity;
}

/** The unit direction in the world of the ray through a pixel. */
export function rayThrough({ focalPx, k1 }, { rotation, shift }, pixel) {
  const [x, y] = [pixel.x - shift[0], pixel.y - shift[1]];
  const radiusSquared = (x * x + y * y) / (focalPx * focalPx);
  let stretch = 1;
  for (let step = 0; step < UNDISTORT_STEPS; step++) {
    stretch = 1 + (k1 * radiusSquared) / (stretch * stretch);
  }
  return unit(transform(transpose(rotation), [x, y, focalPx * stretch]));
}
