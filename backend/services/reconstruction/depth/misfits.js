// A rolling shutter or a gust moves a whole patch of a photo away from where its camera puts it.
// The sparse points show by how much: a photo's `misfits` hold x, y and that shift for each of them.
import { project } from '../cameras/lens.js';

const VALUES_PER_MISFIT = 4;
/** A larger misfit is a false match. */
const MAX_MISFIT_PX = 6;
/** Misfits within this distance correct a pixel's place. */
const REACH_PX = 70;
/** Pulls the correction to zero where there are few misfits. */
const PRIOR_WEIGHT = 0.5;

/** The average of the misfits around a pixel. */
export function localShift(misfits, { x, y }) {
  let shiftX = 0;
  let shiftY = 0;
  let total = PRIOR_WEIGHT;
  for (let at = 0; at < misfits.length; at += VALUES_PER_MISFIT) {
    const across = misfits[at] - x;
    const down = misfits[at + 1] - y;
    const squaredPx = across * across + down * down;
    if (squaredPx >= REACH_PX * REACH_PX) continue;
    const weight = 1 - squaredPx / (REACH_PX * REACH_PX);
    shiftX += weight * misfits[at + 2];
    shiftY += weight * misfits[at + 3];
    total += weight;
  }
  return { x: shiftX / total, y: shiftY / total };
}

export function misfitsOfPhotos({ lens, cameras, points }) {
  const misfits = cameras.map(() => []);
  for (const { position, sightings } of points) {
    for (const seen of sightings) {
      const { x, y } = project(lens, cameras[seen.photo], position);
      const shift = [seen.x - x, seen.y - y];
      if (Math.hypot(...shift) < MAX_MISFIT_PX) misfits[seen.photo].push(x, y, ...shift);
    }
  }
  return misfits.map((values) => Float32Array.from(values));
}
