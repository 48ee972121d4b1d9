import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

/** Whether a GeoJSON Point lies in a Polygon. Its edge is inside and its holes are outside. */
export const contains = (polygon, point) => booleanPointInPolygon(point, polygon);

/** The same, except that the edge is outside. */
export const surrounds = (polygon, point) =>
  booleanPointInPolygon(point, polygon, { ignoreBoundary: true });

/** The centre of an L-shaped plot can lie outside it, but says nothing of where the user stood. */
export const isOutsidePlot = ({ location, locationSource }, { boundary }) =>
  locationSource !== 'centroid' && !contains(boundary, location);
