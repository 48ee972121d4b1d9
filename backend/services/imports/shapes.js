import { areaHa } from '@leafwall/core/geo/area.js';
import { areRings } from '@leafwall/core/geo/boundaryFault.js';
import { cornersOf, isClosedRing, polygonOf, ringOf } from '@leafwall/core/geo/edges.js';

/** A hundred-millionth of a degree is about a millimetre. */
const STEPS_PER_DEGREE = 1e8;

const listOf = (value) => (Array.isArray(value) ? value : []);

// CAD programs and GPS loggers export a boundary as a line that ends where it began.
const isLoop = (line) => areRings([line]) && line.length > 3 && isClosedRing(line);

/** The rings of each polygon in a GeoJSON geometry. */
export function polygonsIn(geometry) {
  const coordinates = listOf(geometry?.coordinates);
  switch (geometry?.type) {
    case 'Polygon':
      return coordinates.length > 0 ? [coordinates] : [];
    case 'MultiPolygon':
      return coordinates;
    case 'LineString':
      return isLoop(coordinates) ? [[coordinates]] : [];
    case 'GeometryCollection':
      return listOf(geometry.geometries).flatMap(polygonsIn);
    default:
      return [];
  }
}

// ArcGIS writes a hole that touches the edge as a loop of the outer ring itself.
function loopsOf(corners) {
  const loops = [];
  const path = [];
  const placeInPath = new Map();
  for (const corner of corners) {
    if (placeInPath.has(corner.join())) {
      const loop = path.splice(placeInPath.get(corner.join()));
      loop.forEach((passed) => placeInPath.delete(passed.join()));
      loops.push(loop);
    }
    placeInPath.set(corner.join(), path.length);
    path.push(corner);
  }
  return [...loops, path];
}

function outerRingAndItsLoops(corners) {
  const size = (loop) => areaHa(polygonOf(loop));
  const loops = loopsOf(corners).filter((loop) => loop.length >= 3);
  return loops.length > 0 ? loops.sort((a, b) => size(b) - size(a)) : [corners];
}

const rounded = (degrees) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
const flatCorners = (ring) => cornersOf(ring.map(([lng, lat]) => [rounded(lng), rounded(lat)]));

/** A Polygon whose rings are closed, and have no heights, repeated corners or spikes. */
export function toBoundary(rings) {
  const [outer = [], ...holes] = rings.map(flatCorners);
  return { type: 'Polygon', coordinates: [...outerRingAndItsLoops(outer), ...holes].map(ringOf) };
}
