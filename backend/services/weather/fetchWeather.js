import { addDays, addHours, dayOf, instantOf } from '@leafwall/core/time/days.js';
import { hoursBetween } from '@leafwall/core/time/hours.js';
import {
  FETCHED_DAYS,
  forecastPlace,
  forecastPoint,
  isComplete,
  isFresh,
  PAST_DAYS,
} from '@leafwall/core/weather/forecast.js';
import { hourlySeries } from './hourlySeries.js';

/** A reply with fewer complete hours in the coming 24 is worse than the forecast already held. */
const LEAST_COMPLETE_HOURS = 12;
/** A shared forecast keeps its true age, so it must have a good part of its hour left. */
const SHARED_FOR_HOURS = 0.5;
const MOST_SHARED_PLACES = 200;

const recentFetchesBySource = new WeakMap();

/** A source's recent fetches by place. They last as long as the function's instance. */
function recentFetchesOf(source) {
  if (!recentFetchesBySource.has(source)) recentFetchesBySource.set(source, new Map());
  return recentFetchesBySource.get(source);
}

async function fetchAnew(plot, fetchForecast, now) {
  const { timeZone } = plot;
  const { hours, sample, credit } = await fetchForecast({ point: forecastPoint(plot), timeZone });

  const today = dayOf(now, timeZone);
  const from = instantOf(addDays(today, -PAST_DAYS), '00:00', timeZone);
  const until = instantOf(addDays(today, FETCHED_DAYS - 1), '23:59', timeZone);
  const wanted = hours.filter(({ time }) => time >= from);
  const series = wanted.length > 0 ? hourlySeries(wanted, until) : [];

  const tomorrow = addHours(now, 24);
  const coming = series.filter(({ time }) => time >= now && time < tomorrow);
  if (coming.filter(isComplete).length < LEAST_COMPLETE_HOURS) {
    throw new Error('The forecast lacks most of the coming 24 hours.');
  }
  return { place: forecastPlace(plot), fetchedAt: now, sample, credit, hours: series };
}

/** A plot's weather record. Neighbours share one fetch, whether it is recent or still under way. */
export function fetchWeather(plot, { fetchForecast, clock }) {
  const recentFetches = recentFetchesOf(fetchForecast);
  const place = forecastPlace(plot);
  const now = clock.now();

  const recent = recentFetches.get(place);
  const isRecent = recent && hoursBetween(recent.fetchedAt, now) < SHARED_FOR_HOURS;
  if (isRecent && isFresh(recent, now, plot.timeZone)) return recent.weather;

  const weather = fetchAnew(plot, fetchForecast, now);
  if (recentFetches.size >= MOST_SHARED_PLACES) recentFetches.clear();
  recentFetches.set(place, { fetchedAt: now, weather });
  weather.catch(() => recentFetches.delete(place));
  return weather;
}
