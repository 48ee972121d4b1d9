// A view is the ideal camera that both photos of a pair are redrawn for:
// { axes, focalPx, left, top, width, height }. Its x axis runs from one photo's centre to the
// other's, so a leaf falls on the same row in both, shifted by its disparity.
import { extent } from 'd3-array';
import { rayThrough } from '../cameras/lens.js';
import { clamp } from '../maths/statistics.js';
import { cross, perpendicularPart, radians, subtract, transform, unit } from '../maths/vectors.js';
import { CELL_PX } from './census.js';

/** Of a wide lens only this much is used on each side. Other photos see the rest more squarely. */
const HALF_FIELD = radians(26);
/** Further off the view's axis a photo is stretched too much to match. */
const MAX_OFF_AXIS = radians(58);

/** The view of a pair that looks along `forward`, cropped to what the left photo shows. */
export function pairView({ lens, left, right, forward, focalPx }) {
  const alongBase = unit(subtract(right.camera.centre, left.camera.centre));
  const ahead = unit(perpendicularPart(forward, alongBase));
  const axes = [alongBase, cross(ahead, alongBase), ahead];
  const anglesOf = (across, down) => {
    const pixel = { x: across * left.image.width, y: down * left.image.height };
    const [x, y, z] = transform(axes, rayThrough(lens, left.camera, pixel));
    return { sideways: Math.atan2(x, z), downwards: Math.atan2(y, z) };
  };
  const toPixels = (angle) =>
    CELL_PX * Math.round((focalPx * Math.tan(clamp(angle, -MAX_OFF_AXIS, MAX_OFF_AXIS))) / CELL_PX);

  const aim = anglesOf(0, 0).sideways;
  const corners = [-0.5, 0.5].flatMap((across) =>
    [-0.5, 0.5].map((down) => anglesOf(across, down)),
  );
  const [minX, maxX] = extent(corners, ({ sideways }) =>
    toPixels(clamp(sideways, aim - HALF_FIELD, aim + HALF_FIELD)),
  );
  const [minY, maxY] = extent(corners, ({ downwards }) => toPixels(downwards));
  return { axes, focalPx, left: minX, top: minY, width: maxX - minX, height: maxY - minY };
}
