import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

async function withRendered(context, read) {
  const image = await context.renderAsync();
  try {
    return await read(image);
  } finally {
    image.release();
  }
}

/** Saves a file's uri or a native image as an upright JPEG of at most `longSidePx`, without EXIF. */
export async function saveSmallJpeg(source, { longSidePx, quality }) {
  const context = ImageManipulator.manipulate(source);
  try {
    // Only the decoded image is surely upright: a file may state its size before rotation.
    const size = await withRendered(context, ({ width, height }) => ({ width, height }));
    const longSide = size.width > size.height ? 'width' : 'height';
    if (size[longSide] > longSidePx) context.resize({ [longSide]: longSidePx });
    const { uri, width, height } = await withRendered(context, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    );
    return { uri, width, height };
  } finally {
    context.release();
  }
}
