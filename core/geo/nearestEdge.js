import { localPlane } from './localPlane.js';

export function distanceToEdgeM(point, from, to) {
  const { toMetres } = localPlane(from);
  const [east, north] = toMetres(point);
  const [edgeEast, edgeNorth] = toMetres(to);
  const along = (east * edgeEast + north * edgeNorth) / (edgeEast ** 2 + edgeNorth ** 2 || 1);
  const share = Math.min(Math.max(along, 0), 1);
  return Math.hypot(east - share * edgeEast, north - share * edgeNorth);
}

/** The corners, with a new one between the ends of the side that it is nearest to. */
export function insertOnNearestEdge(corners, corner) {
  const distancesM = corners.map((from, index) =>
    distanceToEdgeM(corner, from, corners[(index + 1) % corners.length]),
  );
  const place = distancesM.indexOf(Math.min(...distancesM)) + 1;
  return [...corners.slice(0, place), corner, ...corners.slice(place)];
}
