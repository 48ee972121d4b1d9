// Each source of photos has its own sharpness, grain and compression. Unless these vary, the
// network tells diseases by them, and fails on a grower's camera.
import sharp from 'sharp';
import { between, oneOf } from './chance.js';

const MOST_GRAIN_LEVELS = 20;
const MOST_HUE_SHIFT_DEG = 18;

/** Softens or sharpens a view, by moving each pixel towards or away from four neighbours. */
export function refocus(random, { levels, sizePx }) {
  const softening = between(random, oneOf(random, [-0.8, -0.8, -2.5]), 0.8);
  const reachPx = softening < 0 ? oneOf(random, [1, 2]) : 1;
  const [across, down] = [reachPx * 3, reachPx * sizePx * 3];
  const before = levels.slice();
  for (let index = down; index < levels.length - down; index++) {
    const around =
      before[index - across] + before[index + across] + before[index - down] + before[index + down];
    levels[index] += softening * (around / 4 - before[index]);
  }
}

export function addGrain(random, { levels }) {
  const grain = MOST_GRAIN_LEVELS * random();
  for (let index = 0; index < levels.length; index++)
    levels[index] += between(random, -grain, grain);
}

/** Saves a view as a smaller JPEG, a little off in hue, and reads it back. */
export async function resave(random, { levels, sizePx }) {
  const raw = { width: sizePx, height: sizePx, channels: 3 };
  const jpeg = await sharp(new Uint8ClampedArray(levels), { raw })
    .resize(Math.round(sizePx * between(random, 0.55, 1)))
    .modulate({ hue: Math.round(between(random, -MOST_HUE_SHIFT_DEG, MOST_HUE_SHIFT_DEG)) })
    .jpeg({ quality: Math.round(between(random, 40, 95)) })
    .toBuffer();
  levels.set(await sharp(jpeg).resize(sizePx).raw().toBuffer());
}
