import { ringOf } from '@leafwall/core/geo/edges.js';
import geodesic from 'geographiclib-geodesic';

const TUSCANY = [11.3312, 43.4712];

/** The [lng, lat] that lies some metres [east, north] of `origin`, on the ellipsoid. */
export function at([east, north], [lng, lat] = TUSCANY) {
  const azimuth = (Math.atan2(east, north) * 180) / Math.PI;
  const { lon2, lat2 } = geodesic.Geodesic.WGS84.Direct(lat, lng, azimuth, Math.hypot(east, north));
  return [lon2, lat2];
}

/** Corners in metres, written as "0,0 100,0 100,100". */
export const metres = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

/** The corners in metres of a square whose south-west corner is at [east, north]. */
export const square = (sideM, [east, north] = [0, 0]) => [
  [east, north],
  [east + sideM, north],
  [east + sideM, north + sideM],
  [east, north + sideM],
];

/** Corners in metres, at even angles round the origin. */
export const roundField = (radiiM) =>
  radiiM.map((radiusM, index) => {
    const angle = (2 * Math.PI * index) / radiiM.length;
    return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
  });

export const placed = (corners, origin) => corners.map((corner) => at(corner, origin));

export const fieldAt = (origin, ...rings) => ({
  type: 'Polygon',
  coordinates: rings.map((corners) => ringOf(placed(corners, origin))),
});

/** A GeoJSON Polygon in Tuscany, from its outer ring and holes in metres. */
export const field = (...rings) => fieldAt(TUSCANY, ...rings);

export const feature = (geometry, properties = {}) => ({ type: 'Feature', geometry, properties });

export const geoJsonText = (features, members) =>
  JSON.stringify({ type: 'FeatureCollection', ...members, features }, null, 1);
