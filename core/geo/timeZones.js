import timeZoneAt from '@photostructure/tz-lookup';
import { isTimeZone } from '../time/days.js';
import { isOnEarth } from './bounds.js';
import { centroid } from './centroid.js';
import { localPlane } from './localPlane.js';

const DEGREES_PER_HOUR = 15;
/** The table of zones has cells of about half a degree, so its borders can be this far out. */
const BORDERLAND_M = 50000;

// The sign of an Etc zone is the reverse of its offset: Etc/GMT+5 is five hours behind UTC.
function solarTimeZone(lng) {
  const hoursBehind = -Math.round(lng / DEGREES_PER_HOUR);
  return `Etc/GMT${hoursBehind < 0 ? '-' : '+'}${Math.abs(hoursBehind)}`;
}

function zoneAt([lng, lat]) {
  const zone = timeZoneAt(lat, lng);
  // An old phone may not know a zone that was named or split off after it was made.
  return isTimeZone(zone) ? zone : solarTimeZone(lng);
}

export const timeZoneOf = (boundary) => zoneAt(centroid(boundary).coordinates);

const isOpenSea = (zone) => zone.startsWith('Etc/');

/** The zones that a plot could be in, the likeliest first. */
export function timeZonesNear(boundary) {
  const { toDegrees } = localPlane(centroid(boundary).coordinates);
  const offsetsM = [-1, -0.5, 0, 0.5, 1].map((share) => share * BORDERLAND_M);
  const around = offsetsM
    .flatMap((east) => offsetsM.map((north) => toDegrees([east, north])))
    .filter(isOnEarth)
    .map(zoneAt);
  return [...new Set([timeZoneOf(boundary), ...around.filter((zone) => !isOpenSea(zone))])];
}
