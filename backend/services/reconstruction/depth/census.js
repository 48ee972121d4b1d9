export const WINDOW_RADIUS_PX = 2;
const BITS_PER_PIXEL = 6;

/**
 * The census transform (Zabih and Woodfill): one bit for each of six neighbours, set if it is
 * brighter. It ignores exposure, and a bright edge cannot outvote a dim leaf. The six on the other
 * side are left out, because within a window their own codes hold the same comparisons.
 */
export function census({ width, pixels }) {
  const codes = new Uint8Array(pixels.length);
  for (let at = 2 * width; at < pixels.length - 2 * width; at++) {
    const level = pixels[at];
    codes[at] =
      (pixels[at + 1] > level) |
      ((pixels[at - 2] > level) << 1) |
      ((pixels[at + width - 1] > level) << 2) |
      ((pixels[at + width] > level) << 3) |
      ((pixels[at + width + 1] > level) << 4) |
      ((pixels[at - 2 * width] > level) << 5);
  }
  return codes;
}

/** For each pixel of a row, the codes of the window's five pixels in that column, in one integer. */
export function columnCodes(codes, width, y) {
  const columns = new Int32Array(width);
  for (let row = y - WINDOW_RADIUS_PX; row <= y + WINDOW_RADIUS_PX; row++) {
    for (let x = 0; x < width; x++) {
      columns[x] = (columns[x] << BITS_PER_PIXEL) | codes[row * width + x];
    }
  }
  return columns;
}

/** The Hamming distance, by the usual parallel bit count: in pairs, then nibbles, then bytes. */
export function differingBits(first, second) {
  const bits = first ^ second;
  const pairs = bits - ((bits >> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}
