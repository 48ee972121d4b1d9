import { localPlane } from './localPlane.js';

/** The box round some corners, as [west, south, east, north]. */
export function boundsOf(corners) {
  return corners.reduce(
    ([west, south, east, north], [lng, lat]) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export const middleOf = ([west, south, east, north]) => [(west + east) / 2, (south + north) / 2];

export const isOnEarth = ([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90;

export const inBounds = ([west, south, east, north], [lng, lat]) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

/** The box round some corners, grown where needed to be `leastSideM` across. */
export function boundsAtLeast(corners, leastSideM) {
  const { toDegrees } = localPlane(middleOf(boundsOf(corners)));
  const half = leastSideM / 2;
  return boundsOf([...corners, toDegrees([-half, -half]), toDegrees([half, half])]);
}
