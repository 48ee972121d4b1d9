// How much greener or yellower than the photo's rim a pixel must be to count as leaf.
const LEAF_TINT_ABOVE_RIM = 0.035;
// A mask that covers less or more of the photo than this has missed the leaf.
const [LEAST_COVER, MOST_COVER] = [0.08, 0.8];
const OPAQUE = 255;

/** The opacity of each pixel of a leaf on a plain background; null where the leaf cannot be told apart. */
export function leafMask({ pixels, width, height }) {
  const tintAt = (index) => {
    const [red, green, blue] = [pixels[index * 3], pixels[index * 3 + 1], pixels[index * 3 + 2]];
    return (green - red / 6 - (blue * 5) / 6) / (red + green + blue + 30);
  };
  const pending = [];
  for (let x = 0; x < width; x++) pending.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y++) pending.push(y * width, (y + 1) * width - 1);
  const rimTint = pending.map(tintAt).sort((a, b) => a - b)[pending.length / 2];

  // Flooding inwards from the rim spares grey and black lesions, which the leaf encloses.
  const mask = new Uint8Array(width * height).fill(OPAQUE);
  let leafPixels = mask.length;
  while (pending.length > 0) {
    const index = pending.pop();
    if (mask[index] !== OPAQUE || tintAt(index) > rimTint + LEAF_TINT_ABOVE_RIM) continue;
    mask[index] = 0;
    leafPixels--;
    pending.push(index - 1, index + 1, index - width, index + width);
  }
  const cover = leafPixels / mask.length;
  return cover > LEAST_COVER && cover < MOST_COVER ? mask : null;
}

/** The opacity of each pixel of a soft-edged oval, which is where a photo's subject mostly is. */
export function ovalMask({ width, height }) {
  const mask = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const depth = 1 - ((2 * x) / width - 1) ** 2 - ((2 * y) / height - 1) ** 2;
      mask[y * width + x] = OPAQUE * Math.max(0, Math.min(1, 5 * depth));
    }
  }
  return mask;
}
