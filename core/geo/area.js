import geodesic from 'geographiclib-geodesic';
import { weakMapMemoize } from 'reselect';

export const M2_PER_HA = 10000;

// Karney's geodesic polygon area on WGS 84. A sphere would be off by up to 0.45%.
function ringAreaM2(ring) {
  const polygon = geodesic.Geodesic.WGS84.Polygon(false);
  for (const [lng, lat] of ring) polygon.AddPoint(lat, lng);
  return Math.abs(polygon.Compute(false, true).area);
}

/** The area of a GeoJSON Polygon, less its holes. */
export const areaHa = weakMapMemoize(({ coordinates: [outer, ...holes] }) => {
  const holesM2 = holes.reduce((sum, hole) => sum + ringAreaM2(hole), 0);
  return (ringAreaM2(outer) - holesM2) / M2_PER_HA;
});
