import { weakMapMemoize } from 'reselect';
import { centroid } from '../geo/centroid.js';
import { addDays, dayOf } from '../time/days.js';
import { hoursBetween } from '../time/hours.js';

/** Wet spells and the powdery mildew index build up before today. */
export const PAST_DAYS = 14;
export const SHOWN_PAST_DAYS = 7;
export const SHOWN_DAYS = 7;
/** The last hours shown look ahead for rain. */
export const FETCHED_DAYS = SHOWN_DAYS + 1;

const FRESH_HOURS = 1;
/** About 10 m. The provider corrects temperature to the height of the point that it is given. */
const POINT_DECIMALS = 4;
/** About 1 km, the grid of the finest weather models. */
const PLACE_DECIMALS = 2;
const WET_FROM_MINUTES = 30;

const centreOf = (plot, decimals) =>
  centroid(plot.boundary).coordinates.map(
    (degrees) => Math.round(degrees * 10 ** decimals) / 10 ** decimals,
  );

/** The `[lng, lat]` for which a plot's forecast is fetched. */
export const forecastPoint = (plot) => centreOf(plot, POINT_DECIMALS);

/** Stored weather is a plot's while its `place` equals this, so it outlasts a redrawn corner. */
export const forecastPlace = weakMapMemoize(
  (plot) => `${centreOf(plot, PLACE_DECIMALS)} ${plot.timeZone}`,
);

/** Midnight also ends a forecast's hour, because the week then needs one more day. */
export const isFresh = ({ fetchedAt }, now, timeZone) =>
  hoursBetween(fetchedAt, now) <= FRESH_HOURS && dayOf(fetchedAt, timeZone) >= dayOf(now, timeZone);

export function shownDays(now, timeZone) {
  const today = dayOf(now, timeZone);
  return Array.from({ length: SHOWN_DAYS }, (_, ahead) => addDays(today, ahead));
}

export const isWet = (hour) => hour.leafWetMin >= WET_FROM_MINUTES;

export const hasReadings = (hour, names) => names.every((name) => Number.isFinite(hour[name]));

export const isComplete = (hour) => hasReadings(hour, ['tempC', 'rhPct', 'rainMm', 'windMs']);

/** One reading of each hour that has it. */
export function readingsOf(hours, name) {
  const readings = [];
  for (const { [name]: reading } of hours) if (Number.isFinite(reading)) readings.push(reading);
  return readings;
}

export const totalOf = (hours, name) =>
  readingsOf(hours, name).reduce((total, reading) => total + reading, 0);

/** NaN when no hour has the reading, so that it passes no threshold. */
export const meanOf = (hours, name) => totalOf(hours, name) / readingsOf(hours, name).length;
