import { between, oneOf } from './chance.js';

/** A plant with nothing that the model can name: it has invented lesions, or is too far away. */
export const UNFAMILIAR_CLASS = 'none__unfamiliar';

const LESION_COLOURS = [
  [110, 70, 35],
  [45, 35, 30],
  [215, 195, 70],
  [175, 55, 50],
  [205, 205, 195],
  [185, 150, 100],
  [110, 50, 80],
];

/** Scatters ragged spots of one colour over the green parts of a view. */
export function addLesions(random, { levels, sizePx }) {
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
        const pixel = levels.subarray((y * sizePx + x) * 3, (y * sizePx + x + 1) * 3);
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

/** Turns a view's greens towards yellow: a healthy leaf as far as a young one's lime, a sick one all the way. */
export function addYellowing(random, { levels }, healthy) {
  const strength = between(random, 0.2, healthy ? 0.6 : 1.2);
  for (let index = 0; index < levels.length; index += 3)
    levels[index] += strength * Math.max(0, levels[index + 1] - levels[index]);
}
