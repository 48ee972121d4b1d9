// How much greener or yellower than the photo's rim a pixel must be to count as leaf.
const LEAF_TINT_ABOVE_RIM = 0.035;
// A mask that covers less or more of the photo than this has missed the leaf.
const [LEAST_COVER, MOST_COVER] = [0.12, 0.8];

/** 1 for each pixel of a leaf on a plain background, with its lesions; null where the leaf cannot be told apart. */
export function findLeafMask({ pixels, width, height }) {
  const tintAt = (index) => {
    const [red, green, blue] = [pixels[index * 3], pixels[index * 3 + 1], pixels[index * 3 + 2]];
    return (green - red / 6 - (blue * 5) / 6) / (red + green + blue + 30);
  };
  const pending = [];
  for (let x = 0; x < width; x++) pending.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y++) pending.push(y * width, (y + 1) * width - 1);
  const rimTint = pending.map(tintAt).sort((a, b) => a - b)[pending.length / 2];

  // Flooding inwards from the rim spares grey and black lesions, which the leaf encloses.
  const mask = new Uint8Array(width * height).fill(1);
  let leafPixels = mask.length;
  while (pending.length > 0) {
    const index = pending.pop();
    if (mask[index] !== 1 || tintAt(index) > rimTint + LEAF_TINT_ABOVE_RIM) continue;
    mask[index] = 0;
    leafPixels--;
    pending.push(index - 1, index + 1, index - width, index + width);
  }
  const cover = leafPixels / mask.length;
  return cover > LEAST_COVER && cover < MOST_COVER ? mask : null;
}
