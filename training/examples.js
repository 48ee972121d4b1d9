import { between, oneOf } from './chance.js';
import { chooseWindow, cropLesson, cropMask, cropPixels } from './crops.js';
import { CELL_PX } from './network.js';

/** The class of healthy leaves with invented lesions: sick, but with nothing that the model can name. */
export const UNFAMILIAR_CLASS = 'none__unfamiliar';

const SWAPPED_SHARE = 0.5;
const BLEMISHED_SHARE = 0.2;
const COLOUR_JITTER = 0.3;
const WHITE_BALANCE_JITTER = 0.07;
const LESION_COLOURS = [
  [110, 70, 35],
  [45, 35, 30],
  [215, 195, 70],
  [175, 55, 50],
  [205, 205, 195],
  [185, 150, 100],
  [110, 50, 80],
];

function swapBackground(pixels, mask, background) {
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] =
      background[index] + mask[Math.floor(index / 3)] * (pixels[index] - background[index]);
  }
}

function addLesions(random, pixels, sizePx) {
  const colour = oneOf(random, LESION_COLOURS).map((level) => level + between(random, -20, 20));
  const count = Math.round(3 * 12 ** random());
  for (let lesion = 0; lesion < count; lesion++) {
    const radiusPx = (sizePx * between(random, 0.1, 0.42)) / Math.sqrt(count);
    const [centreX, centreY] = [
      sizePx * between(random, 0.2, 0.8),
      sizePx * between(random, 0.2, 0.8),
    ];
    const [waveX, waveY] = [between(random, 2, 7) / radiusPx, between(random, 2, 7) / radiusPx];
    const sharpness = 0.8 * 7 ** random();
    for (let y = Math.ceil(centreY - radiusPx); y < centreY + radiusPx; y++) {
      for (let x = Math.ceil(centreX - radiusPx); x < centreX + radiusPx; x++) {
        const pixel = pixels.subarray((y * sizePx + x) * 3, (y * sizePx + x + 1) * 3);
        if (pixel[1] < 0.9 * pixel[0] || pixel[1] < 1.05 * pixel[2]) continue; // Not green, so not the leaf.
        const raggedness = 1.3 + 0.3 * Math.sin(x * waveX + 2 * Math.sin(y * waveY));
        const depth = 1 - (raggedness * Math.hypot(x - centreX, y - centreY)) / radiusPx;
        const opacity = Math.max(0, Math.min(0.9, depth * sharpness));
        const shade = between(random, 0.4, 0.55) + pixel[1] / 280;
        for (let channel = 0; channel < 3; channel++)
          pixel[channel] += opacity * (colour[channel] * shade - pixel[channel]);
      }
    }
  }
}

/** Varies the light, and brings the levels to the network's range of -1 to 1. */
function relight(random, pixels) {
  const vary = (amount) => between(random, 1 - amount, 1 + amount);
  const [brightness, contrast, saturation] = [
    vary(COLOUR_JITTER),
    vary(COLOUR_JITTER),
    vary(COLOUR_JITTER),
  ];
  const gains = [0, 1, 2].map(() => (brightness * vary(WHITE_BALANCE_JITTER)) / 127.5);
  for (let index = 0; index < pixels.length; index += 3) {
    const grey = 0.3 * pixels[index] + 0.59 * pixels[index + 1] + 0.11 * pixels[index + 2];
    for (let channel = 0; channel < 3; channel++) {
      const level = (grey + saturation * (pixels[index + channel] - grey)) * gains[channel] - 1;
      pixels[index + channel] = Math.max(-1, Math.min(1, level * contrast));
    }
  }
}

/** A fresh view of a photo, with its class and the teacher's features for it. */
export function makeExample(random, photo, backgrounds, sizePx) {
  const cells = sizePx / CELL_PX;
  const swapped = photo.mask && random() < SWAPPED_SHARE;
  const blemished = photo.label === 'healthy' && random() < BLEMISHED_SHARE;
  const window = chooseWindow(random, photo, swapped ? 0.55 : 0.35, 1.05);
  const pixels = cropPixels(photo, window, sizePx);
  // The teacher saw neither the new background nor the lesions, so it has no say there.
  const cellWeights = swapped
    ? cropMask(photo, window, cells)
    : new Float32Array(cells * cells).fill(1);
  if (swapped) {
    const background = oneOf(random, backgrounds);
    const behind = cropPixels(background, chooseWindow(random, background, 0.03, 0.6), sizePx);
    swapBackground(pixels, cropMask(photo, window, sizePx), behind);
  }
  if (blemished) {
    addLesions(random, pixels, sizePx);
    cellWeights.fill(0);
  }
  relight(random, pixels);
  return {
    pixels,
    lesson: cropLesson(photo, window, cellWeights),
    className: blemished ? UNFAMILIAR_CLASS : photo.className,
  };
}
