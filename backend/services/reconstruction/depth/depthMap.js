import { distance } from '../maths/vectors.js';
import { sharedCopy } from '../sharedArray.js';
import { blockMatch, STRIDE_PX, UNMATCHED } from './blockMatch.js';
import { WINDOW_RADIUS_PX } from './census.js';
import { pairView, rectify } from './rectify.js';
import { isOpenSky, skyColoured } from './sky.js';
import { removeSpeckles } from './speckles.js';

/** The depth given to the sky and the horizon. */
const FAR_M = 100;
export const NO_DEPTH = 0;

/**
 * Sorts the cells that both photos cover into `cells` to match and open `sky`, which has nothing to
 * match and would stick to leaf edges. A gap onto the ground counts only if both photos see
 * through it, so a gap onto the sky is held to the same.
 */
function sortCells({ axes: [across, down, ahead], ...view }, left, right, levels) {
  const columns = Math.floor((view.width - WINDOW_RADIUS_PX) / STRIDE_PX);
  const rows = Math.floor((view.height - WINDOW_RADIUS_PX) / STRIDE_PX);
  const cells = new Uint8Array(columns * rows);
  const sky = new Uint8Array(columns * rows);
  for (let row = WINDOW_RADIUS_PX; row < rows; row++) {
    const riseOfRow = down[2] * (view.top + row * STRIDE_PX) + ahead[2] * view.focalPx;
    for (
      let column = Math.ceil((levels + WINDOW_RADIUS_PX) / STRIDE_PX);
      column < columns;
      column++
    ) {
      const at = (row * view.width + column) * STRIDE_PX;
      if (left.sources[at] < 0 || right.sources[at] < 0 || right.sources[at - levels] < 0) continue;
      const looksUp = riseOfRow + across[2] * (view.left + column * STRIDE_PX) > 0;
      if (!looksUp || !left.sky[at]) {
        cells[row * columns + column] = 1;
      } else if (isOpenSky(left.sky, at, view.width) && isOpenSky(right.sky, at, view.width)) {
        sky[row * columns + column] = 1;
      }
    }
  }
  return { columns, rows, cells, sky };
}

/**
 * Dense stereo on one pair of photos, as seen from the left one's `origin`. Each cell of the map has
 * a colour, and a depth in metres along the view's axis, or NO_DEPTH.
 */
export function depthMap(pair) {
  const view = pairView(pair);
  const origin = pair.left.camera.centre;
  const disparityAtOneMetre = view.focalPx * distance(origin, pair.right.camera.centre);
  const levels = Math.ceil(disparityAtOneMetre / pair.nearestM);
  const [left, right] = [pair.left, pair.right].map((photo) => {
    const image = rectify(view, pair.lens, photo);
    return { ...image, sky: skyColoured(photo, image.sources) };
  });
  const wanted = sortCells(view, left, right, levels);
  const disparities = blockMatch(left, right, levels, wanted);
  const { columns, rows, cells, sky } = wanted;
  removeSpeckles(disparities, columns);

  const depths = new Float32Array(cells.length).fill(NO_DEPTH);
  const colors = new Uint8Array(3 * cells.length);
  const { rgb } = pair.left.image;
  for (let cell = 0; cell < cells.length; cell++) {
    if (sky[cell]) depths[cell] = FAR_M;
    if (disparities[cell] === UNMATCHED) continue;
    depths[cell] = Math.min(FAR_M, disparityAtOneMetre / disparities[cell]);
    const source =
      left.sources[(Math.floor(cell / columns) * view.width + (cell % columns)) * STRIDE_PX];
    for (let channel = 0; channel < 3; channel++) {
      colors[3 * cell + channel] = rgb[3 * source + channel];
    }
  }
  return { origin, view, columns, rows, depths: sharedCopy(depths), colors: sharedCopy(colors) };
}
