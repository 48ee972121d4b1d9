// A grey image is { width, height, pixels }, row after row. The first pixel's centre is at (0, 0).

export const blankImage = (width, height) => ({
  width,
  height,
  pixels: new Float32Array(width * height),
});

export function toGrey({ width, height, rgb }) {
  const grey = blankImage(width, height);
  const { pixels } = grey;
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = (rgb[3 * at] + 2 * rgb[3 * at + 1] + rgb[3 * at + 2]) / 4;
  }
  return grey;
}

function blurAlong(pixels, stride) {
  const blurred = pixels.slice();
  for (let at = 2 * stride; at < pixels.length - 2 * stride; at++) {
    const near = pixels[at - stride] + pixels[at + stride];
    const far = pixels[at - 2 * stride] + pixels[at + 2 * stride];
    blurred[at] = (6 * pixels[at] + 4 * near + far) / 16;
  }
  return blurred;
}

/** A binomial blur, close to a Gaussian of one pixel. The outer two pixels are not reliable. */
export function blur({ width, height, pixels }) {
  return { width, height, pixels: blurAlong(blurAlong(pixels, 1), width) };
}

/** Every second pixel of every second row. Blur first. */
export function halve({ width, height, pixels }) {
  const half = blankImage(Math.floor(width / 2), Math.floor(height / 2));
  for (let y = 0; y < half.height; y++) {
    for (let x = 0; x < half.width; x++) {
      half.pixels[y * half.width + x] = pixels[2 * (y * width + x)];
    }
  }
  return half;
}

/** The brightness between pixels, by bilinear interpolation. NaN outside the image. */
export function sample({ width, height, pixels }, x, y) {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return NaN;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const at = row * width + column;
  const upper = pixels[at] + (x - column) * (pixels[at + 1] - pixels[at]);
  const lower = pixels[at + width] + (x - column) * (pixels[at + width + 1] - pixels[at + width]);
  return upper + (y - row) * (lower - upper);
}
