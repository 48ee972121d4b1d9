import { middleOf } from '@leafwall/core/geo/bounds.js';
import { localPlane } from '@leafwall/core/geo/localPlane.js';

// A camera is { centre: [lng, lat], mPerPixel }. Pixels run right and down from the upper left.
const M_PER_PIXEL = { min: 0.02, max: 30000 };

export function cameraOn(bounds, { width, height }, margin) {
  const centre = middleOf(bounds);
  const [halfWidthM, halfHeightM] = localPlane(centre).toMetres(bounds.slice(2));
  const halfRoom = (side) => Math.max(side / 2 - margin, side / 4);
  return {
    centre,
    mPerPixel: Math.max(halfWidthM / halfRoom(width), halfHeightM / halfRoom(height)),
  };
}

export function createViewport({ centre, mPerPixel }, { width, height }) {
  const plane = localPlane(centre);
  const toDegrees = ([x, y]) =>
    plane.toDegrees([(x - width / 2) * mPerPixel, (height / 2 - y) * mPerPixel]);

  return {
    width,
    height,
    mPerPixel,
    bounds: [...toDegrees([0, height]), ...toDegrees([width, 0])],
    toDegrees,

    toPixels(coordinates) {
      const [east, north] = plane.toMetres(coordinates);
      return [width / 2 + east / mPerPixel, height / 2 - north / mPerPixel];
    },

    /** The camera after the map is dragged by some pixels and magnified. */
    cameraAfter: ({ dx = 0, dy = 0, zoom = 1 }) => ({
      centre: toDegrees([width / 2 - dx, height / 2 - dy]),
      mPerPixel: Math.min(Math.max(mPerPixel / zoom, M_PER_PIXEL.min), M_PER_PIXEL.max),
    }),
  };
}

/** The longest of 1, 2, 5, 10, 20, 50... that is at most `most`. */
export function roundLength(most) {
  const power = 10 ** Math.floor(Math.log10(most));
  return power * [5, 2, 1].find((step) => step * power <= most);
}
