/** Depth is worked out for cells of two by two pixels. */
export const CELL_PX = 2;

/**
 * The census transform (Zabih and Woodfill): one bit for each of eight neighbours, set if it is
 * brighter. It ignores exposure, and a bright edge cannot outvote a dim leaf. The eight on the other
 * side are left out, because within a window their own codes hold the same comparisons.
 */
function pixelCodes({ width, pixels }) {
  const codes = new Uint8Array(pixels.length);
  for (let at = 2 * width + 2; at < pixels.length - 2 * width - 2; at++) {
    const own = pixels[at];
    codes[at] =
      (pixels[at + 1] > own) |
      ((pixels[at + width - 1] > own) << 1) |
      ((pixels[at + width] > own) << 2) |
      ((pixels[at + width + 1] > own) << 3) |
      ((pixels[at - 2] > own) << 4) |
      ((pixels[at - 2 * width - 2] > own) << 5) |
      ((pixels[at - 2 * width] > own) << 6) |
      ((pixels[at - 2 * width + 2] > own) << 7);
  }
  return codes;
}

/** For each pixel, the four census codes of the cell whose top left it is, in one integer. */
export function cellCodes(image) {
  const { width } = image;
  const codes = pixelCodes(image);
  const cells = new Int32Array(codes.length);
  for (let at = 0; at < codes.length - width - 1; at++) {
    cells[at] =
      codes[at] | (codes[at + 1] << 8) | (codes[at + width] << 16) | (codes[at + width + 1] << 24);
  }
  return cells;
}

/** The Hamming distance, by the usual parallel bit count: in pairs, then nibbles, then bytes. */
export function differingBits(first, second) {
  const bits = first ^ second;
  const pairs = (bits - ((bits >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
