// A rolling shutter or a gust moves a whole patch of a photo away from where its camera puts it.
// The sparse points show by how much: a photo's `misfits` hold x, y and that shift in x and y for each of them.
import { project } from '../cameras/lens.js';
import { clamp } from '../maths/statistics.js';
import { blankImage, sample } from '../photos/greyImage.js';

const VALUES_PER_MISFIT = 4;
/** A larger misfit is a false match. */
const MAX_MISFIT_PX = 8;
/** Misfits within this distance correct a pixel's place. */
const REACH_PX = 64;
/** Pulls the correction to zero where there are few misfits. */
const PRIOR_WEIGHT = 0.5;
const NODE_STEP_PX = 16;

export function misfitsOfPhotos({ lens, cameras, points }) {
  const misfits = cameras.map(() => []);
  for (const { position, sightings } of points) {
    for (const seen of sightings) {
      const { x, y } = project(lens, cameras[seen.photo], position);
      misfits[seen.photo].push(x, y, seen.x - x, seen.y - y);
    }
  }
  return misfits.map((values) => Float32Array.from(values));
}

/** A function that gives, for any pixel of a photo, the average of the misfits around it. */
export function smoothShifts(misfits, { width, height }) {
  const [columns, rows] = [width, height].map((sizePx) => Math.ceil(sizePx / NODE_STEP_PX) + 2);
  const [shiftsX, shiftsY, weights] = [0, 1, 2].map(() => blankImage(columns, rows));
  const reach = REACH_PX / NODE_STEP_PX;
  for (let at = 0; at < misfits.length; at += VALUES_PER_MISFIT) {
    if (misfits[at + 2] ** 2 + misfits[at + 3] ** 2 > MAX_MISFIT_PX ** 2) continue;
    const x = (misfits[at] + width / 2) / NODE_STEP_PX;
    const y = (misfits[at + 1] + height / 2) / NODE_STEP_PX;
    for (let row = Math.max(0, Math.ceil(y - reach)); row < Math.min(rows, y + reach); row++) {
      const endColumn = Math.min(columns, x + reach);
      for (let column = Math.max(0, Math.ceil(x - reach)); column < endColumn; column++) {
        const weight = Math.max(0, 1 - ((column - x) ** 2 + (row - y) ** 2) / reach ** 2);
        shiftsX.pixels[row * columns + column] += weight * misfits[at + 2];
        shiftsY.pixels[row * columns + column] += weight * misfits[at + 3];
        weights.pixels[row * columns + column] += weight;
      }
    }
  }
  return (pixel) => {
    const x = clamp(pixel.x + width / 2, 0, width) / NODE_STEP_PX;
    const y = clamp(pixel.y + height / 2, 0, height) / NODE_STEP_PX;
    const weight = PRIOR_WEIGHT + sample(weights, x, y);
    return { x: sample(shiftsX, x, y) / weight, y: sample(shiftsY, x, y) / weight };
  };
}
