import { sharedCopy } from '../sharedArray.js';
import { STRIDE_PX } from './blockMatch.js';
import { NO_DEPTH } from './depthMap.js';

/** Two depths agree if they differ by less than this share. */
const AGREEMENT = 0.08;

function raysOf({ origin, view, columns, depths, colors: cellColors }) {
  const [across, down, ahead] = view.axes;
  const ends = new Float32Array(3 * depths.length);
  const colors = new Uint8Array(3 * depths.length);
  let filled = 0;
  for (let cell = 0; cell < depths.length; cell++) {
    if (depths[cell] === NO_DEPTH) continue;
    const u = (view.left + (cell % columns) * STRIDE_PX) / view.focalPx;
    const v = (view.top + Math.floor(cell / columns) * STRIDE_PX) / view.focalPx;
    for (let axis = 0; axis < 3; axis++, filled++) {
      ends[filled] =
        origin[axis] + depths[cell] * (across[axis] * u + down[axis] * v + ahead[axis]);
      colors[filled] = cellColors[3 * cell + axis];
    }
  }
  return { ends: ends.subarray(0, filled), colors: colors.subarray(0, filled) };
}

/** Marks in `confirmed` the rays that end where another map has a surface too. */
function confirmWith({ origin, view, columns, rows, depths }, ends, confirmed) {
  const [across, down, ahead] = view.axes;
  for (let ray = 0; ray < confirmed.length; ray++) {
    if (confirmed[ray]) continue;
    const x = ends[3 * ray] - origin[0];
    const y = ends[3 * ray + 1] - origin[1];
    const z = ends[3 * ray + 2] - origin[2];
    const depthM = ahead[0] * x + ahead[1] * y + ahead[2] * z;
    const u = (across[0] * x + across[1] * y + across[2] * z) / depthM;
    const v = (down[0] * x + down[1] * y + down[2] * z) / depthM;
    const column = Math.floor((view.focalPx * u - view.left) / STRIDE_PX + 0.5);
    const row = Math.floor((view.focalPx * v - view.top) / STRIDE_PX + 0.5);
    if (column < 0 || column >= columns || row < 0 || row >= rows) continue;
    if (Math.abs(depths[row * columns + column] - depthM) < AGREEMENT * depthM) confirmed[ray] = 1;
  }
}

/**
 * A depth map as a fan of rays from `origin`, with the x, y, z of their `ends` and their `colors`.
 * A ray is `confirmed` if one of the `others` agrees with it, which chance matches fail.
 */
export function confirmRays({ map, others }) {
  const { ends, colors } = raysOf(map);
  const confirmed = new Uint8Array(ends.length / 3);
  for (const other of others) confirmWith(other, ends, confirmed);
  return {
    origin: map.origin,
    ends: sharedCopy(ends),
    colors: sharedCopy(colors),
    confirmed: sharedCopy(confirmed),
  };
}
