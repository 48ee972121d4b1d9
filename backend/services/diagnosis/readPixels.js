import { MAX_PHOTO_MEGAPIXELS } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { openPhoto } from '../openPhoto.js';
import { clamp } from '../reconstruction/maths/statistics.js';

const FORMATS = ['jpeg', 'png', 'webp'];
/** A longer photo, such as a panorama, is pressed into this ratio of sides. */
const LONGEST_SHAPE = 2;

function refuseAsUnreadable() {
  throw new Refusal('diagnosis.unreadable');
}

/** The whole photo, upright and with the area of a square of `sidePx`: its RGB `pixels` and their `shape`. */
export async function readPixels(bytes, sidePx) {
  if (bytes.length === 0) throw new Refusal('diagnosis.empty');
  const photo = openPhoto(bytes, { limitInputPixels: false });
  const { format, autoOrient: upright } = await photo.metadata().catch(refuseAsUnreadable);
  if (!FORMATS.includes(format)) refuseAsUnreadable();
  const { width, height } = upright;
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Refusal('diagnosis.tooLarge', { megapixels: MAX_PHOTO_MEGAPIXELS });
  }
  const stretch = Math.sqrt(clamp(width / height, 1 / LONGEST_SHAPE, LONGEST_SHAPE));
  const [columns, rows] = [sidePx * stretch, sidePx / stretch].map(Math.round);
  const pixels = await photo
    .resize(columns, rows, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer()
    .catch(refuseAsUnreadable);
  return { pixels, shape: [rows, columns, 3] };
}
