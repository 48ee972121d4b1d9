import { instantOf } from '../time/days.js';
import { HOUR_MS } from '../time/hours.js';
import { remembered } from '../time/remembered.js';

// A rain series is `{ from, hourCount, positions, mm }`: consecutive hours from the instant `from`,
// of which only those that are not dry are listed, in order. An hour with no reading has null.

export function rainSeries(hours) {
  const positions = [...hours.keys()].filter((position) => hours[position].rainMm !== 0);
  const mm = positions.map((position) => hours[position].rainMm);
  return { from: hours[0].time, hourCount: hours.length, positions, mm };
}

const timeAt = ({ from }, position) =>
  new Date(Date.parse(from) + position * HOUR_MS).toISOString();

/** The positions of the hours that touch a stretch of time: `first` is in it, and `end` is not. */
function positionsOf(series, from, until) {
  const startMs = Date.parse(series.from);
  return {
    first: Math.floor((Date.parse(from) - startMs) / HOUR_MS),
    end: Math.ceil((Date.parse(until) - startMs) / HOUR_MS),
  };
}

function listedHours({ positions, mm }, { first, end }) {
  const listed = [];
  positions.forEach((position, index) => {
    if (position >= first && position < end) listed.push({ position, mm: mm[index] });
  });
  return listed;
}

const totalOf = (listed) => listed.reduce((total, { mm }) => total + (mm ?? 0), 0);

/**
 * The rain of every hour that touches a stretch of time. `unknownFrom` is the start of the first
 * such hour with no reading, or null if `totalMm` is all the rain.
 */
export function rainBetween(series, from, until) {
  const stretch = positionsOf(series, from, until);
  const listed = listedHours(series, stretch);
  const firstUnknown = Math.min(
    stretch.first < 0 ? stretch.first : Infinity,
    listed.find(({ mm }) => mm === null)?.position ?? Infinity,
    Math.max(series.hourCount, stretch.first),
  );
  return {
    totalMm: totalOf(listed),
    unknownFrom: firstUnknown < stretch.end ? timeAt(series, firstUnknown) : null,
  };
}

/** Sums of decimals fall this far short of their exact value. */
const ROUNDING_ERROR = 1e-9;

/** The start of the hour in which the rain since `from` reaches `limitMm`, or null. */
export function whenRainReaches(series, limitMm, from, until) {
  let totalMm = 0;
  for (const { position, mm } of listedHours(series, positionsOf(series, from, until))) {
    totalMm += mm ?? 0;
    if (totalMm + ROUNDING_ERROR >= limitMm) return timeAt(series, position);
  }
  return null;
}

const seriesOf = (series, listed) => ({
  ...series,
  positions: listed.map(({ position }) => position),
  mm: listed.map(({ mm }) => mm),
});

/** The series without its hours from `until` on. */
export function rainUntil(series, until) {
  const end = Math.min(series.hourCount, positionsOf(series, until, until).end);
  return { ...seriesOf(series, listedHours(series, { first: 0, end })), hourCount: end };
}

export const boundsOfDay = remembered((day, timeZone) => ({
  startsAt: instantOf(day, '00:00', timeZone),
  endsAt: instantOf(day, '24:00', timeZone),
}));

/** A forecast of less says nothing of when a real shower fell. */
const LEAST_FORECAST_RAIN_MM = 1;

function withReading(series, { day, rainMm, readAt }, timeZone) {
  const { startsAt, endsAt } = boundsOfDay(day, timeZone);
  // A reading taken during its day says nothing of the hours still to come.
  const { first, end } = positionsOf(series, startsAt, readAt < endsAt ? readAt : endsAt);
  if (end <= Math.max(first, 0)) return series;

  const rainy = listedHours(series, { first, end }).filter(({ mm }) => mm !== null);
  const forecastMm = totalOf(rainy);
  // Rain that the forecast missed goes last, where it counts against any spray of that day.
  const measured =
    forecastMm >= LEAST_FORECAST_RAIN_MM
      ? rainy.map(({ position, mm }) => ({ position, mm: (mm * rainMm) / forecastMm }))
      : [{ position: end - 1, mm: rainMm }];
  const listed = [
    ...listedHours(series, { first: -Infinity, end: first }),
    ...measured,
    ...listedHours(series, { first: end, end: Infinity }),
  ];
  const joinsSeries = first <= series.hourCount;
  const hourCount = joinsSeries ? Math.max(series.hourCount, end) : series.hourCount;
  return { ...seriesOf(series, listed), hourCount };
}

/** The newest gauge reading of each day, by day. */
export function readingsByDay(readings) {
  const inOrder = [...readings].sort((a, b) => (a.day + a.readAt < b.day + b.readAt ? -1 : 1));
  return new Map(inOrder.map((reading) => [reading.day, reading]));
}

/** The series with a gauge's total in place of the forecast's, on each day that has one. */
export const withGauge = (series, readings, timeZone) =>
  [...readingsByDay(readings).values()].reduce(
    (corrected, reading) => withReading(corrected, reading, timeZone),
    series,
  );
