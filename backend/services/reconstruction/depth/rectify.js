// A view is the ideal camera that both photos of a pair are redrawn for:
// { axes, focalPx, left, top, width, height }. Its x axis runs from one photo's centre to the
// other's, so a leaf falls on the same row in both, shifted by its disparity.
import { project, rayThrough } from '../cameras/lens.js';
import { clamp } from '../maths/statistics.js';
import {
  add,
  cross,
  perpendicularPart,
  radians,
  subtract,
  transform,
  transpose,
  unit,
} from '../maths/vectors.js';
import { blankImage, sample, toGrey } from '../photos/greyImage.js';
import { localShift } from './misfits.js';

/** Rays further to the side cross the row at a slant, and other photos see that part head on. */
const MAX_SIDEWAYS = Math.tan(radians(26));
const MAX_UP_OR_DOWN = Math.tan(radians(50));
/** The warp is worked out exactly on a grid of this step, and interpolated between. */
const GRID_PX = 16;

/** The view of a pair that looks along `forward`, cropped to what the left photo shows. */
export function pairView({ lens, left, right, forward, focalPx }) {
  const alongBase = unit(subtract(right.camera.centre, left.camera.centre));
  const ahead = unit(perpendicularPart(forward, alongBase));
  const axes = [alongBase, cross(ahead, alongBase), ahead];
  const corners = [-0.5, 0.5].flatMap((across) =>
    [-0.5, 0.5].map((down) => {
      const pixel = { x: across * left.image.width, y: down * left.image.height };
      return transform(axes, rayThrough(lens, left.camera, pixel));
    }),
  );
  const headOn = transform(axes, forward);
  const middle = headOn[0] / headOn[2];
  const xs = corners.map(([x, , z]) =>
    Math.round(focalPx * clamp(x / z, middle - MAX_SIDEWAYS, middle + MAX_SIDEWAYS)),
  );
  const ys = corners.map(([, y, z]) =>
    Math.round(focalPx * clamp(y / z, -MAX_UP_OR_DOWN, MAX_UP_OR_DOWN)),
  );
  const [minX, minY] = [Math.min(...xs), Math.min(...ys)];
  return {
    axes,
    focalPx,
    left: minX,
    top: minY,
    width: Math.max(...xs) - minX,
    height: Math.max(...ys) - minY,
  };
}

function warpGrid(view, lens, { camera, image, misfits }) {
  const blankGrid = () =>
    blankImage(Math.floor(view.width / GRID_PX) + 3, Math.floor(view.height / GRID_PX) + 2);
  const [xs, ys] = [blankGrid(), blankGrid()];
  const toWorld = transpose(view.axes);
  for (let row = 0; row < xs.height; row++) {
    for (let column = 0; column < xs.width; column++) {
      const ray = transform(toWorld, [
        view.left + column * GRID_PX,
        view.top + row * GRID_PX,
        view.focalPx,
      ]);
      const pixel = project(lens, camera, add(camera.centre, ray));
      const shift = localShift(misfits, pixel);
      xs.pixels[row * xs.width + column] = pixel.x + shift.x + (image.width - 1) / 2;
      ys.pixels[row * xs.width + column] = pixel.y + shift.y + (image.height - 1) / 2;
    }
  }
  return { xs, ys };
}

/** A photo redrawn in grey for a view. `sources` gives each pixel's index in the photo, or -1 outside it. */
export function rectify(view, lens, photo) {
  const { width, height } = view;
  const grey = toGrey(photo.image);
  const { xs, ys } = warpGrid(view, lens, photo);
  const pixels = new Float32Array(width * height);
  const sources = new Int32Array(width * height).fill(-1);
  for (let y = 0; y < height; y++) {
    for (let column = 0; column * GRID_PX < width; column++) {
      const startX = sample(xs, column, y / GRID_PX);
      const startY = sample(ys, column, y / GRID_PX);
      const stepX = (sample(xs, column + 1, y / GRID_PX) - startX) / GRID_PX;
      const stepY = (sample(ys, column + 1, y / GRID_PX) - startY) / GRID_PX;
      for (let step = 0; step < Math.min(GRID_PX, width - column * GRID_PX); step++) {
        const sourceX = startX + step * stepX;
        const sourceY = startY + step * stepY;
        const level = sample(grey, sourceX, sourceY);
        if (Number.isNaN(level)) continue;
        const at = y * width + column * GRID_PX + step;
        pixels[at] = level;
        sources[at] = Math.floor(sourceY + 0.5) * grey.width + Math.floor(sourceX + 0.5);
      }
    }
  }
  return { width, height, pixels, sources };
}
