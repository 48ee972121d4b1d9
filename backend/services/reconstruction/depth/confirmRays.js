import { sharedCopy } from '../sharedArray.js';
import { CELL_PX } from './census.js';
import { NO_DEPTH } from './depthMap.js';

/** Two depths agree if they differ by less than this share. */
const AGREEMENT = 0.06;

function raysOf(map) {
  const { origin, view, columns, depths } = map;
  const [across, down, ahead] = view.axes;
  const ends = new Float32Array(3 * depths.length);
  const colors = new Uint8Array(3 * depths.length);
  const atTopEdge = [];
  let count = 0;
  for (let cell = 0; cell < depths.length; cell++) {
    if (depths[cell] === NO_DEPTH) continue;
    const u = (view.left + (cell % columns) * CELL_PX) / view.focalPx;
    const v = (view.top + Math.floor(cell / columns) * CELL_PX) / view.focalPx;
    for (let axis = 0; axis < 3; axis++) {
      ends[3 * count + axis] =
        origin[axis] + depths[cell] * (across[axis] * u + down[axis] * v + ahead[axis]);
      colors[3 * count + axis] = map.colors[3 * cell + axis];
    }
    if (map.atTopEdge[cell]) atTopEdge.push(count);
    count++;
  }
  return {
    ends: sharedCopy(ends.subarray(0, 3 * count)),
    colors: sharedCopy(colors.subarray(0, 3 * count)),
    atTopEdge: Int32Array.from(atTopEdge),
  };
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
    const column = Math.floor((view.focalPx * u - view.left) / CELL_PX + 0.5);
    const row = Math.floor((view.focalPx * v - view.top) / CELL_PX + 0.5);
    if (column < 0 || column >= columns || row < 0 || row >= rows) continue;
    if (Math.abs(depths[row * columns + column] - depthM) < AGREEMENT * depthM) confirmed[ray] = 1;
  }
}

/**
 * A depth map as a fan of rays from `origin`, with the x, y, z of their `ends` and their `colors`.
 * A ray is `confirmed` if one of the `others` agrees with it, which chance matches fail.
 * `atTopEdge` lists the rays along the top of the photos.
 */
export function confirmRays({ map, others }) {
  const rays = raysOf(map);
  const confirmed = new Uint8Array(rays.ends.length / 3);
  for (const other of others) confirmWith(other, rays.ends, confirmed);
  return { origin: map.origin, ...rays, confirmed: sharedCopy(confirmed) };
}
