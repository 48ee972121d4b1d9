import timeZoneAt from '@photostructure/tz-lookup';
import { isTimeZone } from '../time/days.js';
import { areaHa } from './area.js';
import { isOnEarth } from './bounds.js';
import { centroid } from './centroid.js';
import { localPlane } from './localPlane.js';

const DEGREES_PER_HOUR = 15;
/** The table of zones has cells of about half a degree, so its borders can be this far out. */
const BORDERLAND_M = 50000;

function zonesAround(centre) {
  const offsetsM = [-1, -0.5, 0, 0.5, 1].map((share) => share * BORDERLAND_M);
  return offsetsM
    .flatMap((east) => offsetsM.map((north) => localPlane(centre).toDegrees([east, north])))
    .filter(isOnEarth)
    .map(([lng, lat]) => timeZoneAt(lat, lng));
}

// The sign of an Etc zone is the reverse of its offset: Etc/GMT+5 is five hours behind UTC.
function solarTimeZone(lng) {
  const hoursBehind = -Math.round(lng / DEGREES_PER_HOUR);
  return `Etc/GMT${hoursBehind < 0 ? '-' : '+'}${Math.abs(hoursBehind)}`;
}

function timeZoneOf([lng, lat], phoneZone) {
  if (phoneZone && zonesAround([lng, lat]).includes(phoneZone)) return phoneZone;
  const zone = timeZoneAt(lat, lng);
  // An old phone may not know a zone that was named or split off after it was made.
  return isTimeZone(zone) ? zone : solarTimeZone(lng);
}

/** A valid boundary and the plot's fields that follow from it. `phoneZone` settles a borderland. */
export const boundaryFields = (boundary, phoneZone) => ({
  boundary,
  areaHa: areaHa(boundary),
  timeZone: timeZoneOf(centroid(boundary).coordinates, phoneZone),
});
