import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

/** Whether a GeoJSON Point lies in a Polygon. Its edge is inside and its holes are outside. */
export const contains = (polygon, point) => booleanPointInPolygon(point, polygon);
