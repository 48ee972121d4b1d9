import { histogramQuantile } from '../maths/statistics.js';
import { transform } from '../maths/vectors.js';
import { OUTSIDE_PHOTO } from './rectify.js';

/** Brighter than any pixel. Painted over the sky, it leaves a clean outline of the leaves to match. */
export const SKY = 256;

/** These shares of the pixels below and above the horizon stand for bright land and for sky. */
const LAND_QUANTILE = 0.9;
const SKY_QUANTILE = 0.95;

/**
 * Paints the sky of a rectified photo, in place. In any light, sky and cloud hold more blue than
 * leaves of any colour, so the limit is set halfway between this photo's own land and sky.
 */
export function paintSky({ width, height, pixels, sources }, rgb, view, up) {
  const [perX, perY, ahead] = transform(view.axes, up);
  const riseAtCorner = perX * view.left + perY * view.top + ahead * view.focalPx;
  const looksUp = (x, y) => riseAtCorner + perX * x + perY * y > 0;

  const [bluesBelow, bluesAbove] = [new Uint32Array(256), new Uint32Array(256)];
  for (let y = 0; y < height; y += 3) {
    for (let x = 0; x < width; x += 3) {
      const source = sources[y * width + x];
      if (source !== OUTSIDE_PHOTO)
        (looksUp(x, y) ? bluesAbove : bluesBelow)[rgb[3 * source + 2]]++;
    }
  }
  const landBlue = histogramQuantile(bluesBelow, LAND_QUANTILE);
  const minBlue = (landBlue + histogramQuantile(bluesAbove, SKY_QUANTILE)) / 2;

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const source = sources[y * width + x];
      if (source === OUTSIDE_PHOTO || !looksUp(x, y)) continue;
      if (rgb[3 * source + 2] > minBlue) pixels[y * width + x] = SKY;
    }
  }
}
