import { FOCAL_35_MM } from '@leafwall/core/records/limits.js';

/** The 35 mm equivalent focal length in a photo's EXIF, or null where the camera gives none. */
export function focal35mmOf(exif) {
  // Android's name for the tag, then Apple's. A camera that does not know writes 0.
  const focalMm = Number(exif?.FocalLengthIn35mmFilm ?? exif?.FocalLenIn35mmFilm);
  return focalMm >= FOCAL_35_MM.min && focalMm <= FOCAL_35_MM.max ? focalMm : null;
}
