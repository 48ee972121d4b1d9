import { distanceM, lengthM } from '@leafwall/core/geo/localPlane.js';
import { shortOfStartM } from '@leafwall/core/geo/walk.js';

/** So that a short path does not pass for a walk that came back to its start. */
const WIDEST_GAP_SHARE = 0.1;

// CAD programs and GPS loggers export a boundary as a line that ends about where it began.
const isLoop = (line) =>
  line.length > 3 &&
  shortOfStartM(line) === null &&
  distanceM(line[0], line.at(-1)) <= WIDEST_GAP_SHARE * lengthM(line);

/** A walk that was paused comes in several lines, which go round the field together. */
function loopsAmong(lines) {
  const loops = lines.some(isLoop) ? lines : [lines.flat()];
  return loops.filter(isLoop).map((loop) => [loop]);
}

/** The rings of each polygon in a GeoJSON geometry. */
export function polygonsIn({ type, coordinates, geometries }) {
  switch (type) {
    case 'Polygon':
      return coordinates.length > 0 ? [coordinates] : [];
    case 'MultiPolygon':
      return coordinates.filter((rings) => rings.length > 0);
    case 'LineString':
      return loopsAmong([coordinates]);
    case 'MultiLineString':
      return loopsAmong(coordinates);
    case 'GeometryCollection':
      return geometries.flatMap(polygonsIn);
    default:
      return [];
  }
}

function cornerOf({ coordinates, geometries }) {
  if (geometries) return geometries.map(cornerOf).find(Boolean);
  let corner = coordinates;
  while (Array.isArray(corner[0])) [corner] = corner;
  return corner.length > 0 ? corner : undefined;
}

export const firstCorner = (features) =>
  cornerOf({ geometries: features.map(({ geometry }) => geometry) });
