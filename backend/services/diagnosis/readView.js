import { MAX_PHOTO_MEGAPIXELS } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { openPhoto } from '../openPhoto.js';
import { clamp } from '../reconstruction/maths/statistics.js';

/** A view keeps the photo's shape, and has the area of a square of this side. */
const VIEW_PX = 240;
const FORMATS = ['jpeg', 'png', 'webp'];
/** A longer photo, such as a panorama, is pressed into this ratio of sides. */
const LONGEST_SHAPE = 2;

function refuseAsUnreadable() {
  throw new Refusal('diagnosis.unreadable');
}

/** The whole photo as the networks take it, upright: RGB levels from -1 to 1 as `input`, and their `shape`. */
export async function readView(bytes) {
  if (bytes.length === 0) throw new Refusal('diagnosis.empty');
  const photo = openPhoto(bytes, { limitInputPixels: false });
  const { format, autoOrient: upright } = await photo.metadata().catch(refuseAsUnreadable);
  if (!FORMATS.includes(format)) refuseAsUnreadable();
  const { width, height } = upright;
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Refusal('diagnosis.tooLarge', { megapixels: MAX_PHOTO_MEGAPIXELS });
  }
  const stretch = Math.sqrt(clamp(width / height, 1 / LONGEST_SHAPE, LONGEST_SHAPE));
  const [columns, rows] = [VIEW_PX * stretch, VIEW_PX / stretch].map(Math.round);
  const pixels = await photo
    .resize(columns, rows, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer()
    .catch(refuseAsUnreadable);
  const input = new Float32Array(pixels).map((level) => level / 127.5 - 1);
  return { input, shape: [rows, columns, 3] };
}
