import timeZoneAt from '@photostructure/tz-lookup';
import { isTimeZone } from '../time/days.js';
import { areaHa } from './area.js';
import { centroid } from './centroid.js';

const DEGREES_PER_HOUR = 15;

// The sign of an Etc zone is the reverse of its offset: Etc/GMT+5 is five hours behind UTC.
function solarTimeZone(lng) {
  const hoursBehind = -Math.round(lng / DEGREES_PER_HOUR);
  return `Etc/GMT${hoursBehind < 0 ? '-' : '+'}${Math.abs(hoursBehind)}`;
}

/** A valid boundary, and the fields of a plot that follow from it. */
export function boundaryFields(boundary) {
  const [lng, lat] = centroid(boundary).coordinates;
  const zone = timeZoneAt(lat, lng);
  // An old phone may not know a zone that was named or split off after it was made.
  const timeZone = isTimeZone(zone) ? zone : solarTimeZone(lng);
  return { boundary, areaHa: areaHa(boundary), timeZone };
}
