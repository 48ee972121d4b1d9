import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

/** Whether a GeoJSON Point lies in a Polygon. Its edge is inside and its holes are outside. */
export const contains = (polygon, point) => booleanPointInPolygon(point, polygon);

/** The centre of an L-shaped plot can lie outside it, but says nothing of where the user stood. */
export const isOutsidePlot = ({ location, locationSource }, { boundary }) =>
  locationSource !== 'centroid' && !contains(boundary, location);
