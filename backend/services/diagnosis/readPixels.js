import { MAX_PHOTO_MEGAPIXELS } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import sharp from 'sharp';

const FORMATS = ['jpeg', 'png', 'webp'];

function refuseAsUnreadable() {
  throw new Refusal('diagnosis.unreadable');
}

/** The whole photo, upright and pressed into a square, as RGB bytes. */
export async function readPixels(bytes, sidePx) {
  if (bytes.length === 0) throw new Refusal('diagnosis.empty');
  const photo = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await photo.metadata().catch(refuseAsUnreadable);
  if (!FORMATS.includes(format)) refuseAsUnreadable();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Refusal('diagnosis.tooLarge', { megapixels: MAX_PHOTO_MEGAPIXELS });
  }
  return photo
    .resize(sidePx, sidePx, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer()
    .catch(refuseAsUnreadable);
}
