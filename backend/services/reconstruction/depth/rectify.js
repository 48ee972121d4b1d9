import { project } from '../cameras/lens.js';
import { add, transform, transpose } from '../maths/vectors.js';
import { blankImage, sample, toGrey } from '../photos/greyImage.js';
import { smoothShifts } from './misfits.js';

export const OUTSIDE_PHOTO = -1;

/** The warp is worked out exactly on a grid of this step, and interpolated between. */
const GRID_PX = 16;

/** Where each node of the view's grid lies in the photo, as one image of x and one of y. */
function warpGrid(view, lens, { camera, image, misfits }) {
  const shiftAt = smoothShifts(misfits, image);
  const toWorld = transpose(view.axes);
  const [xs, ys] = [0, 1].map(() =>
    blankImage(Math.floor(view.width / GRID_PX) + 3, Math.floor(view.height / GRID_PX) + 2),
  );
  for (let node = 0; node < xs.pixels.length; node++) {
    const ray = transform(toWorld, [
      view.left + (node % xs.width) * GRID_PX,
      view.top + Math.floor(node / xs.width) * GRID_PX,
      view.focalPx,
    ]);
    const pixel = project(lens, camera, add(camera.centre, ray));
    const shift = shiftAt(pixel);
    xs.pixels[node] = pixel.x + shift.x + (image.width - 1) / 2;
    ys.pixels[node] = pixel.y + shift.y + (image.height - 1) / 2;
  }
  return { xs, ys };
}

/** A photo redrawn in grey for a view. `sources` gives each pixel's index in the photo. */
export function rectify(view, lens, photo) {
  const { width, height } = view;
  const { xs, ys } = warpGrid(view, lens, photo);
  const grey = toGrey(photo.image);
  const pixels = new Float32Array(width * height);
  const sources = new Int32Array(width * height).fill(OUTSIDE_PHOTO);
  for (let y = 0; y < height; y++) {
    for (let column = 0; column * GRID_PX < width; column++) {
      const startX = sample(xs, column, y / GRID_PX);
      const startY = sample(ys, column, y / GRID_PX);
      const stepX = (sample(xs, column + 1, y / GRID_PX) - startX) / GRID_PX;
      const stepY = (sample(ys, column + 1, y / GRID_PX) - startY) / GRID_PX;
      for (let step = 0; step < Math.min(GRID_PX, width - column * GRID_PX); step++) {
        const sourceX = startX + step * stepX;
        const sourceY = startY + step * stepY;
        const brightness = sample(grey, sourceX, sourceY);
        if (Number.isNaN(brightness)) continue;
        const at = y * width + column * GRID_PX + step;
        pixels[at] = brightness;
        sources[at] = Math.floor(sourceY + 0.5) * grey.width + Math.floor(sourceX + 0.5);
      }
    }
  }
  return { width, height, pixels, sources };
}
