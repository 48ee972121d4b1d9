import { AREA_HA, MAX_BOUNDARY_CORNERS } from '../records/limits.js';
import { areaHa } from './area.js';
import { boundsOf, inBounds, isOnEarth } from './bounds.js';
import { contains, surrounds } from './contains.js';
import { cornersOf, halfway, isClosedRing, meetingEdges, polygonOf, sameCorner } from './edges.js';

const isCorner = (corner) =>
  Array.isArray(corner) && Number.isFinite(corner[0]) && Number.isFinite(corner[1]);

export const areRings = (rings) =>
  Array.isArray(rings) && rings.every((ring) => Array.isArray(ring) && ring.every(isCorner));

const hasThreeDistinctCorners = ([first, second, ...others]) =>
  others.some((corner) => !sameCorner(corner, first) && !sameCorner(corner, second));

// Rings may touch each other at a point, as they do in land registers. Where none cross, a ring
// can change sides only at such a point, so its first edge and the touching ones tell where it is.
function ringFault(rings) {
  const probes = rings.map(([first, second], ring) => ({ ring, at: halfway(first, second) }));
  for (const { edges, how } of meetingEdges(rings)) {
    if (edges[0].ring === edges[1].ring) return 'crossesItself';
    if (how === 'cross') return 'strayHole';
    probes.push(...edges.map(({ ring, from, to }) => ({ ring, at: halfway(from, to) })));
  }

  const [outer, ...holes] = rings.map((corners, ring) => ({
    ring,
    bounds: boundsOf(corners),
    polygon: polygonOf(corners),
  }));
  const isAstray = ({ ring, at }) =>
    !contains(outer.polygon, at) ||
    holes.some(
      (hole) => hole.ring !== ring && inBounds(hole.bounds, at) && surrounds(hole.polygon, at),
    );
  return probes.filter(({ ring }) => ring !== outer.ring).some(isAstray) ? 'strayHole' : null;
}

function sizeFault(polygon) {
  const area = areaHa(polygon);
  if (area < AREA_HA.min) return 'noArea';
  if (area > AREA_HA.max) return 'tooLarge';
  const [west, , east] = boundsOf(polygon.coordinates[0]);
  return east - west > 180 ? 'acrossDateLine' : null;
}

/** Why a GeoJSON Polygon cannot be a plot's boundary, or null if it can. */
export function boundaryFault(polygon) {
  if (polygon?.type !== 'Polygon' || !areRings(polygon.coordinates)) return 'malformed';
  const points = polygon.coordinates.flat();
  if (points.length > MAX_BOUNDARY_CORNERS) return 'tooManyCorners';
  const rings = polygon.coordinates.map(cornersOf);
  if (rings.length === 0 || !rings.every(hasThreeDistinctCorners)) return 'tooFewCorners';
  if (!polygon.coordinates.every(isClosedRing)) return 'malformed';
  if (!points.every(isOnEarth)) return 'offEarth';
  return ringFault(rings) ?? sizeFault(polygon);
}
