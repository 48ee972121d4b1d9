import { openPhoto } from '../../openPhoto.js';

/** The upright size in pixels, from the header alone. Null if the file is not a readable picture. */
export async function readPhotoSize(path) {
  try {
    return (await openPhoto(path, { limitInputPixels: false }).metadata()).autoOrient;
  } catch {
    return null;
  }
}

/** The photo turned upright and resized, as { width, height, rgb }. Null if the file is damaged. */
export async function readPhoto(path, { width, height }) {
  try {
    const resized = openPhoto(path).resize(width, height, {
      fit: 'fill',
      kernel: 'cubic',
    });
    const bytes = await resized.removeAlpha().toColourspace('srgb').raw().toBuffer();
    return { width, height, rgb: new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length) };
  } catch {
    return null;
  }
}
