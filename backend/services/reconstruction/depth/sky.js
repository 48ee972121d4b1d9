/** Sky and cloud are this much brighter, in blue, than the photo as a whole. */
const MIN_BLUE_TO_BRIGHTNESS = 1.1;
/** White cloud may have a few levels more green or red than blue. */
const MAX_EXTRA_GREEN = 4;
const MAX_EXTRA_RED = 10;

/** Marks the pixels of a rectified photo that have the colour of sky or cloud. */
export function skyColoured({ image: { rgb }, brightness }, sources) {
  const minBlue = MIN_BLUE_TO_BRIGHTNESS * brightness;
  const mask = new Uint8Array(sources.length);
  for (let at = 0; at < sources.length; at++) {
    if (sources[at] < 0) continue;
    const red = rgb[3 * sources[at]];
    const green = rgb[3 * sources[at] + 1];
    const blue = rgb[3 * sources[at] + 2];
    if (blue > minBlue && green - blue < MAX_EXTRA_GREEN && red - blue < MAX_EXTRA_RED) {
      mask[at] = 1;
    }
  }
  return mask;
}

/** Whether a pixel is sky with sky all round it. */
export const isOpenSky = (mask, at, width) =>
  mask[at] + mask[at - 1] + mask[at + 1] + mask[at - width] + mask[at + width] === 5;
