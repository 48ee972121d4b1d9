import { distance } from '../maths/vectors.js';
import { blockMatch, STRIDE_PX, UNMATCHED } from './blockMatch.js';
import { WINDOW_RADIUS_PX } from './census.js';
import { pairView, rectify } from './rectify.js';
import { removeSpeckles } from './speckles.js';

/** Where a ray to the sky or the horizon is taken to end. */
const FAR_M = 100;

const isSkyColour = (red, green, blue) => blue > 130 && blue > green - 4 && blue > red - 10;

/** Sorts the cells that both photos cover into `sky`, which would stick to leaf edges, and `cells` to match. */
function cellsToMatch(view, rgb, rrgb, leftSources, rightSources, levels) {
  const [across, down, ahead] = view.axes;
  const columns = Math.floor((view.width - WINDOW_RADIUS_PX) / STRIDE_PX);
  const rows = Math.floor((view.height - WINDOW_RADIUS_PX) / STRIDE_PX);
  const cells = new Uint8Array(columns * rows);
  const sky = new Uint8Array(columns * rows);
  for (let row = WINDOW_RADIUS_PX; row < rows; row++) {
    for (
      let column = Math.ceil((levels + WINDOW_RADIUS_PX) / STRIDE_PX);
      column < columns;
      column++
    ) {
      const at = (row * view.width + column) * STRIDE_PX;
      const source = 3 * leftSources[at];
      if (source < 0 || rightSources[at] < 0 || rightSources[at - levels] < 0) continue;
      const rise =
        across[2] * (view.left + column * STRIDE_PX) +
        down[2] * (view.top + row * STRIDE_PX) +
        ahead[2] * view.focalPx;
      const isSky = rise > 0 && isSkyColour(rgb[source], rgb[source + 1], rgb[source + 2]);
      const sk = (c, i) => isSkyColour(c[3 * i], c[3 * i + 1], c[3 * i + 2]);
      const clear = (c, s) => [-1, 1, -view.width, view.width].every((o) => sk(c, s[at + o]));
      (isSky ? sky : cells)[row * columns + column] =
        !isSky || !sk(rrgb, rightSources[at])
          ? 1
          : clear(rgb, leftSources) && clear(rrgb, rightSources)
            ? 3
            : 2;
    }
  }
  return { columns, rows, cells, sky };
}

/**
 * Dense stereo on one pair of photos. Returns the rays from the left camera, at `origin`, whose
 * end is known: `ends` holds x, y, z and `colors` holds red, green, blue for each.
 */
export function pairRays(pair) {
  const { lens, left, right, nearestM, focalPx } = pair;
  const view = pairView(pair);
  const origin = left.camera.centre;
  const baseM = distance(origin, right.camera.centre);
  const levels = Math.ceil((focalPx * baseM) / nearestM);
  const [leftImage, rightImage] = [rectify(view, lens, left), rectify(view, lens, right)];
  const { rgb } = left.image;
  const wanted = cellsToMatch(
    view,
    rgb,
    right.image.rgb,
    leftImage.sources,
    rightImage.sources,
    levels,
  );
  const disparities = blockMatch(leftImage, rightImage, levels, wanted);
  removeSpeckles(disparities, wanted.columns);

  const ends = new Float32Array(3 * disparities.length);
  const colors = new Uint8Array(ends.length);
  const kinds = new Uint8Array(ends.length / 3);
  const [across, down, ahead] = view.axes;
  let filled = 0;
  for (let cell = 0; cell < disparities.length; cell++) {
    const isSky = wanted.sky[cell];
    if (!isSky && !wanted.cells[cell]) continue;
    const x = (cell % wanted.columns) * STRIDE_PX;
    const y = Math.floor(cell / wanted.columns) * STRIDE_PX;
    const source = 3 * leftImage.sources[y * view.width + x];
    const u = (view.left + x) / focalPx;
    const v = (view.top + y) / focalPx;
    let disparity = disparities[cell];
    kinds[filled / 3] = isSky ? 1 + isSky : disparity === UNMATCHED ? 0 : 1;
    if (!isSky && disparity === UNMATCHED) {
      let a = cell,
        b = cell;
      while (wanted.cells[a] && disparities[a] === UNMATCHED) a--;
      while (wanted.cells[b] && disparities[b] === UNMATCHED) b++;
      disparity = wanted.sky[a] || wanted.sky[b] ? 0 : Math.min(disparities[a], disparities[b]);
      if (!(disparity >= 0)) continue;
    }
    const depthM = isSky ? FAR_M : Math.min(FAR_M, (focalPx * baseM) / disparity);
    for (let axis = 0; axis < 3; axis++, filled++) {
      ends[filled] = origin[axis] + depthM * (across[axis] * u + down[axis] * v + ahead[axis]);
      colors[filled] = rgb[source + axis];
    }
  }
  return {
    origin,
    kinds: kinds.slice(0, filled / 3),
    ends: ends.slice(0, filled),
    colors: colors.slice(0, filled),
  };
}
