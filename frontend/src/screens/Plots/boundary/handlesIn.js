import { inBounds } from '@leafwall/core/geo/bounds.js';
import { distanceM } from '@leafwall/core/geo/localPlane.js';

/** Each handle is a native view. */
const MOST_HANDLES = 60;
/** About how many fit across a phone without covering each other. */
const HANDLES_ACROSS = 9;

/** The corners in `view` that have room for a handle, and whether some are left without one. */
export function handlesIn(view, corners) {
  const [west, south, east] = view;
  const apartM = distanceM([west, south], [east, south]) / HANDLES_ACROSS;
  const inView = corners
    .map((coordinates, index) => ({ coordinates, index }))
    .filter(({ coordinates }) => inBounds(view, coordinates));

  const handles = [];
  for (const corner of inView) {
    const hasRoom = handles.every(
      ({ coordinates }) => distanceM(coordinates, corner.coordinates) >= apartM,
    );
    if (hasRoom && handles.length < MOST_HANDLES) handles.push(corner);
  }
  return { handles, crowded: handles.length < inView.length };
}
