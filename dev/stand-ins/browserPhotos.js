import { CLOSE_UP_JPEG } from '@leafwall/core/records/limits.js';
import { pickFromLibrary } from '@leafwall/frontend/src/services/device/pickFromLibrary';
import { readSampleFilm } from './sampleFilm';

// In a browser, expo-image-manipulator takes seconds for each photo.
async function shrink(photo, { longSidePx, quality } = CLOSE_UP_JPEG) {
  if (photo.isSample) return photo;
  const image = await createImageBitmap(await (await fetch(photo.uri)).blob());
  const scale = Math.min(1, longSidePx / Math.max(image.width, image.height));
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const drawing = canvas.getContext('2d');
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(image, 0, 0, size.width, size.height);
  return { uri: canvas.toDataURL('image/jpeg', quality), ...size };
}

/** Picking is the phone's own code. A browser cannot film, and has no cache to free. */
export const createBrowserPhotos = () => ({
  pick: pickFromLibrary,
  shrink,
  readFilm: async ({ uri }, read) => readSampleFilm(await (await fetch(uri)).json(), read, shrink),
  discard() {},
});
