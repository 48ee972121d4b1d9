import { boundaryFault } from '@leafwall/core/geo/boundaryFault.js';
import { boundsOf, inBounds } from '@leafwall/core/geo/bounds.js';
import { contains } from '@leafwall/core/geo/contains.js';
import { roughAreaM2 } from '@leafwall/core/geo/localPlane.js';

/** A shape that fills more of a field than this is a second outline of it. */
const LARGEST_HOLE_SHARE = 0.9;

function measured(shape) {
  const [outline] = shape.boundary.coordinates;
  return { shape, outline, bounds: boundsOf(outline), areaM2: roughAreaM2(outline) };
}

const mayHold = (field, inner) =>
  inner.areaM2 < LARGEST_HOLE_SHARE * field.areaM2 &&
  (inner.shape.feature.nameless || inner.shape.feature === field.shape.feature) &&
  inBounds(field.bounds, inner.outline[0]) &&
  contains(field.shape.boundary, inner.outline[0]);

/**
 * Google Earth cannot draw a hole, so people draw the pond as a shape of its own. Takes shapes of
 * { feature, boundary }, and makes each that is nameless and lies inside another a hole of that one.
 * The same goes for a part of a field that lies inside another part.
 */
export function cutHoles(shapes) {
  const boundaries = new Map(shapes.map((shape) => [shape, shape.boundary]));
  const smallestFirst = shapes
    .filter(({ boundary }) => boundary)
    .map(measured)
    .sort((a, b) => a.areaM2 - b.areaM2);

  for (const inner of smallestFirst) {
    // A shape with holes of its own is a field.
    if (boundaries.get(inner.shape).coordinates.length > 1) continue;
    for (const { shape } of smallestFirst.filter((field) => mayHold(field, inner))) {
      const coordinates = [...boundaries.get(shape).coordinates, inner.outline];
      if (boundaryFault({ type: 'Polygon', coordinates })) continue;
      boundaries.set(shape, { type: 'Polygon', coordinates });
      boundaries.delete(inner.shape);
      break;
    }
  }
  return [...boundaries].map(([shape, boundary]) => ({ ...shape, boundary }));
}
