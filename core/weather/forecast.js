import { centroid } from '../geo/centroid.js';
import { addDays, dayOf } from '../time/days.js';
import { hoursBetween } from '../time/hours.js';

/** Wet spells and the powdery mildew index build up before today. */
export const PAST_DAYS = 14;
const SHOWN_DAYS = 7;
/** The last hours shown look ahead for rain. */
export const FETCHED_DAYS = SHOWN_DAYS + 1;

const FRESH_HOURS = 1;
/** A hundredth of a degree is about 1 km, the grid of the finest weather models. */
const CELLS_PER_DEGREE = 100;
const WET_FROM_MINUTES = 30;

/** The plot's centroid as `[lng, lat]`, rounded so that neighbours share one forecast. */
export const forecastPoint = (plot) =>
  centroid(plot.boundary).coordinates.map(
    (degrees) => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
  );

// The list of plots asks for the place of every one each minute.
const places = new WeakMap();

/** A stored forecast is a plot's only for as long as its `place` equals this. */
export function forecastPlace(plot) {
  if (!places.has(plot)) places.set(plot, `${forecastPoint(plot)} ${plot.timeZone}`);
  return places.get(plot);
}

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
export const readingsOf = (hours, name) => hours.map((hour) => hour[name]).filter(Number.isFinite);

export const totalOf = (hours, name) =>
  readingsOf(hours, name).reduce((total, reading) => total + reading, 0);

/** NaN when no hour has the reading, so that it passes no threshold. */
export const meanOf = (hours, name) => totalOf(hours, name) / readingsOf(hours, name).length;
