import { kinks } from '@turf/kinks';
import { AREA_HA, MAX_BOUNDARY_CORNERS } from '../records/limits.js';
import { areaHa } from './area.js';

const distinctCorners = (ring) => new Set(ring.map(([lng, lat]) => `${lng},${lat}`)).size;
const isOnEarth = ([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90;

/** Why a GeoJSON Polygon cannot be a plot's boundary, or null if it can. */
export function boundaryFault(polygon) {
  const rings = polygon.coordinates;
  const corners = rings.flat();
  if (rings.length === 0 || rings.some((ring) => distinctCorners(ring) < 3)) return 'tooFewCorners';
  if (corners.length > MAX_BOUNDARY_CORNERS) return 'tooManyCorners';
  if (!corners.every(isOnEarth)) return 'offEarth';
  if (kinks(polygon).features.length > 0) return 'crossesItself';
  const area = areaHa(polygon);
  if (area < AREA_HA.min) return 'noArea';
  return area > AREA_HA.max ? 'tooLarge' : null;
}
