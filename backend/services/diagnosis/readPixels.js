import { MAX_PHOTO_MEGAPIXELS } from '@leafwall/core/records/limits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import sharp from 'sharp';

const FORMATS = ['jpeg', 'png', 'webp'];
/** The model saw plants only in colour, and takes a grey leaf for no plant. */
const LEAF_GREEN = { r: 105, g: 130, b: 85 };

function refuseAsUnreadable() {
  throw new Refusal('diagnosis.unreadable');
}

/** The whole photo, upright and pressed into a square, as RGB bytes. */
export async function readPixels(bytes, sidePx) {
  if (bytes.length === 0) throw new Refusal('diagnosis.empty');
  const photo = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { format, width, height, channels } = await photo.metadata().catch(refuseAsUnreadable);
  if (!FORMATS.includes(format)) refuseAsUnreadable();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Refusal('diagnosis.tooLarge', { megapixels: MAX_PHOTO_MEGAPIXELS });
  }
  const greyscale = channels < 3;
  if (greyscale) photo.pipelineColourspace('srgb').tint(LEAF_GREEN);
  const pixels = await photo
    .resize(sidePx, sidePx, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer()
    .catch(refuseAsUnreadable);
  return { pixels, greyscale };
}
