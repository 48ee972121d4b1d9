import { distance } from '../maths/vectors.js';
import { sharedCopy } from '../sharedArray.js';
import { blockMatch, UNMATCHED } from './blockMatch.js';
import { CELL_PX } from './census.js';
import { pairView } from './pairView.js';
import { OUTSIDE_PHOTO, rectify } from './rectify.js';
import { paintSky, SKY } from './sky.js';
import { removeSpeckles } from './speckles.js';

/** The depth given to the sky and the horizon. */
const FAR_M = 100;
export const NO_DEPTH = 0;
const TOP_EDGE_PX = 20;

/** Marks the cells whose whole search lies inside both photos. */
function cellsInView(left, right, disparityCount) {
  const [columns, rows] = [left.width / CELL_PX, left.height / CELL_PX];
  const inView = new Uint8Array(columns * rows);
  for (let row = 1; row < rows - 1; row++) {
    for (let column = Math.ceil(disparityCount / CELL_PX) + 2; column < columns - 1; column++) {
      const at = (row * left.width + column) * CELL_PX;
      inView[row * columns + column] =
        left.sources[at] !== OUTSIDE_PHOTO &&
        right.sources[at] !== OUTSIDE_PHOTO &&
        right.sources[at - disparityCount] !== OUTSIDE_PHOTO;
    }
  }
  return inView;
}

/** A pixel of the cell at `at` that is not sky, to take its colour from. Null if most of the cell is sky. */
function landPixelOf({ width, pixels }, at) {
  let skyPixels = 0;
  let darkest = at;
  for (let corner = 0; corner < 4; corner++) {
    const pixel = at + (corner >> 1) * width + (corner & 1);
    if (pixels[pixel] === SKY) skyPixels++;
    if (pixels[pixel] < pixels[darkest]) darkest = pixel;
  }
  if (skyPixels === 0) return at;
  return skyPixels > 2 ? null : darkest;
}

/**
 * Dense stereo on one pair of photos, as seen from the left one's `origin`. Each cell of the map has
 * a colour, and a depth in metres along the view's axis, or NO_DEPTH.
 * Those `atTopEdge` are the highest that both photos show.
 */
export function depthMap(pair) {
  const view = pairView(pair);
  const origin = pair.left.camera.centre;
  const disparityAtOneMetre = view.focalPx * distance(origin, pair.right.camera.centre);
  const disparityCount = Math.ceil(disparityAtOneMetre / pair.nearestM);
  const [left, right] = [pair.left, pair.right].map((photo) => {
    const rectified = rectify(view, pair.lens, photo);
    paintSky(rectified, photo.image.rgb, view, pair.up);
    return rectified;
  });
  const inView = cellsInView(left, right, disparityCount);
  const disparities = blockMatch(left, right, disparityCount, inView);
  const [columns, rows] = [view.width / CELL_PX, view.height / CELL_PX];
  removeSpeckles(disparities, columns);

  const depths = new Float32Array(inView.length).fill(NO_DEPTH);
  const colors = new Uint8Array(3 * inView.length);
  const atTopEdge = new Uint8Array(inView.length);
  const { rgb, width } = pair.left.image;
  for (let cell = 0; cell < inView.length; cell++) {
    if (!inView[cell]) continue;
    const at = (Math.floor(cell / columns) * view.width + (cell % columns)) * CELL_PX;
    const land = landPixelOf(left, at);
    const highest = Math.min(
      left.sources[at],
      right.sources[at],
      right.sources[at - disparityCount],
    );
    atTopEdge[cell] = highest < TOP_EDGE_PX * width;
    if (land === null) depths[cell] = FAR_M;
    if (land === null || disparities[cell] === UNMATCHED) continue;
    depths[cell] = Math.min(FAR_M, disparityAtOneMetre / disparities[cell]);
    for (let channel = 0; channel < 3; channel++) {
      colors[3 * cell + channel] = rgb[3 * left.sources[land] + channel];
    }
  }
  return {
    origin,
    view,
    columns,
    rows,
    depths: sharedCopy(depths),
    colors: sharedCopy(colors),
    atTopEdge: sharedCopy(atTopEdge),
  };
}
