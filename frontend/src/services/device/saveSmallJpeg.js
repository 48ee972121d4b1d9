import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_LONG_SIDE_PX } from '@leafwall/core/records/limits.js';

const JPEG_QUALITY = 0.85;

async function withRendered(context, read) {
  const image = await context.renderAsync();
  try {
    return await read(image);
  } finally {
    image.release();
  }
}

/** Saves a file's uri or a native image as an upright JPEG of at most 1,600 px, without EXIF. */
export async function saveSmallJpeg(source) {
  const context = ImageManipulator.manipulate(source);
  try {
    // Only the decoded image is surely upright: a file may state its size before rotation.
    const size = await withRendered(context, ({ width, height }) => ({ width, height }));
    const longSide = size.width > size.height ? 'width' : 'height';
    if (size[longSide] > PHOTO_LONG_SIDE_PX) context.resize({ [longSide]: PHOTO_LONG_SIDE_PX });
    const { uri, width, height } = await withRendered(context, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    );
    return { uri, width, height };
  } finally {
    context.release();
  }
}
