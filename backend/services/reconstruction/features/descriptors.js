const CELLS_ACROSS = 4;
const CELL_PX = 3;
const DIRECTIONS = 4;
/** Scales a unit vector's values to bytes. None comes near half of its length. */
const BYTE_SCALE = 512;

const DESCRIPTOR_LENGTH = CELLS_ACROSS * CELLS_ACROSS * DIRECTIONS;
export const PATCH_RADIUS_PX = (CELLS_ACROSS * CELL_PX) / 2;

/** Sums one cell's gradients to the right, left, down and up. Returns their total. */
function sumGradients({ width, pixels }, left, top, sums, offset) {
  let across = 0;
  let acrossSize = 0;
  let down = 0;
  let downSize = 0;
  // Cells share their edge pixels, so that a shift of half a pixel changes little.
  for (let y = top; y <= top + CELL_PX; y++) {
    for (let at = y * width + left; at <= y * width + left + CELL_PX; at++) {
      const slopeX = pixels[at + 1] - pixels[at - 1];
      const slopeY = pixels[at + width] - pixels[at - width];
      across += slopeX;
      acrossSize += Math.abs(slopeX);
      down += slopeY;
      downSize += Math.abs(slopeY);
    }
  }
  sums[offset] = (acrossSize + across) / 2;
  sums[offset + 1] = (acrossSize - across) / 2;
  sums[offset + 2] = (downSize + down) / 2;
  sums[offset + 3] = (downSize - down) / 2;
  return acrossSize + downSize;
}

/**
 * Upright RootSIFT with four directions in place of eight, one descriptor after another.
 * A walker holds the phone one way up, so ignoring rotation costs nothing and tells more leaves apart.
 */
export function describeBlobs(image, blobs) {
  const descriptors = new Uint8ClampedArray(blobs.length * DESCRIPTOR_LENGTH);
  const sums = new Float64Array(DESCRIPTOR_LENGTH);
  blobs.forEach((blob, index) => {
    const left = Math.round(blob.x) - PATCH_RADIUS_PX;
    const top = Math.round(blob.y) - PATCH_RADIUS_PX;
    let total = 0;
    for (let row = 0; row < CELLS_ACROSS; row++) {
      for (let column = 0; column < CELLS_ACROSS; column++) {
        const offset = (row * CELLS_ACROSS + column) * DIRECTIONS;
        total += sumGradients(image, left + column * CELL_PX, top + row * CELL_PX, sums, offset);
      }
    }
    for (let k = 0; k < DESCRIPTOR_LENGTH; k++) {
      descriptors[index * DESCRIPTOR_LENGTH + k] = BYTE_SCALE * Math.sqrt(sums[k] / total);
    }
  });
  return descriptors;
}

/** The squared distance between two descriptors. Counting stops once it passes `limit`. */
export function descriptorDistance(first, firstIndex, second, secondIndex, limit) {
  let a = firstIndex * DESCRIPTOR_LENGTH;
  let b = secondIndex * DESCRIPTOR_LENGTH;
  let total = 0;
  for (
    const end = a + DESCRIPTOR_LENGTH;
    a < end && total < limit;
    a += DIRECTIONS, b += DIRECTIONS
  ) {
    const right = first[a] - second[b];
    const left = first[a + 1] - second[b + 1];
    const down = first[a + 2] - second[b + 2];
    const up = first[a + 3] - second[b + 3];
    total += right * right + left * left + down * down + up * up;
  }
  return total;
}
