import { UNMATCHED } from './blockMatch.js';

/** A chance match wins over a few cells only; a real surface wins over at least this many. */
const MIN_PATCH_CELLS = 8;
const MAX_STEP = 0.6;

/** Unmatches, in place, the small patches whose disparity is unlike that of all around them. */
export function removeSpeckles(disparities, width) {
  const steps = [-1, 1, -width, width];
  const visited = new Uint8Array(disparities.length);
  const patch = new Int32Array(disparities.length);
  for (let seed = 0; seed < disparities.length; seed++) {
    if (visited[seed] || disparities[seed] === UNMATCHED) continue;
    let count = 1;
    patch[0] = seed;
    visited[seed] = 1;
    for (let next = 0; next < count; next++) {
      for (let side = 0; side < steps.length; side++) {
        const neighbour = patch[next] + steps[side];
        if (
          visited[neighbour] === 0 &&
          Math.abs(disparities[neighbour] - disparities[patch[next]]) < MAX_STEP
        ) {
          visited[neighbour] = 1;
          patch[count++] = neighbour;
        }
      }
    }
    if (count >= MIN_PATCH_CELLS) continue;
    for (let index = 0; index < count; index++) disparities[patch[index]] = UNMATCHED;
  }
}
