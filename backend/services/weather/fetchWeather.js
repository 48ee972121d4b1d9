import { seasonStart } from '@leafwall/core/advice/modelChoice.js';
import { addDays, addHours, dayOf, daysBetween, instantOf } from '@leafwall/core/time/days.js';
import { hoursBetween, splitIntoDays } from '@leafwall/core/time/hours.js';
import {
  FETCHED_DAYS,
  forecastPlace,
  forecastPoint,
  isComplete,
  PAST_DAYS,
  SHOWN_PAST_DAYS,
} from '@leafwall/core/weather/forecast.js';
import { mergedDays, weatherOfDay } from './dailyWeather.js';
import { hourlySeries } from './hourlySeries.js';

/** As far back as the forecast API reaches. */
const MOST_PAST_DAYS = 92;
/** A reply with fewer complete hours in the coming 24 is no forecast. */
const LEAST_COMPLETE_HOURS = 12;
/** A reply that lacks more of the held forecast's hours does not replace it for a day. */
const MOST_LOST_HOURS = 12;
const FULLER_KEPT_FOR_HOURS = 24;

/** Enough to reach the last day kept, or else the start of the season. */
function pastDaysWanted(plot, keptDays, today) {
  const since = keptDays.at(-1)?.day ?? seasonStart(plot, today);
  return Math.min(MOST_PAST_DAYS, Math.max(PAST_DAYS, daysBetween(since, today)));
}

/** A reply does not say when it was made. One that is some days old ends as many days early. */
function madeAt(hours, { now, until }) {
  const daysShort = Math.round(hoursBetween(hours.at(-1).time, until) / 24);
  const daysSinceFirstHour = Math.floor(hoursBetween(hours[0].time, now) / 24);
  return addHours(now, -24 * Math.max(0, Math.min(daysShort, daysSinceFirstHour)));
}

const completeHours = ({ hours }, from, until) =>
  hours.filter((hour) => hour.time >= from && hour.time < until && isComplete(hour)).length;

function checkImproves(weather, held, { now, until }) {
  if (weather.fetchedAt < held.fetchedAt) throw new Error('The reply is older than the one held.');
  const from = addHours(now, -24 * SHOWN_PAST_DAYS);
  const lostHours = completeHours(held, from, until) - completeHours(weather, from, until);
  if (lostHours > MOST_LOST_HOURS && hoursBetween(held.fetchedAt, now) < FULLER_KEPT_FOR_HOURS) {
    throw new Error(`The reply lacks ${lostHours} hours that the one held has.`);
  }
}

/**
 * A plot's new weather record: its `hours`, and the `days` of the season so far. It fails rather
 * than give a worse one than `held`, the record for the same place or null.
 */
export async function fetchWeather(plot, { fetchForecast, clock }, held = null) {
  const { timeZone } = plot;
  const now = clock.now();
  const today = dayOf(now, timeZone);
  const keptDays = held?.days ?? [];
  const pastDays = pastDaysWanted(plot, keptDays, today);
  const reply = await fetchForecast({ point: forecastPoint(plot), timeZone, pastDays });
  if (completeHours(reply, now, addHours(now, 24)) < LEAST_COMPLETE_HOURS) {
    throw new Error('The forecast lacks most of the coming 24 hours.');
  }

  const from = instantOf(addDays(today, -PAST_DAYS), '00:00', timeZone);
  const until = instantOf(addDays(today, FETCHED_DAYS - 1), '23:59', timeZone);
  const firstDay = seasonStart(plot, today);
  const days = mergedDays(keptDays, splitIntoDays(reply.hours, timeZone).map(weatherOfDay));
  const recentHours = reply.hours.filter(({ time }) => time >= from);
  const weather = {
    place: forecastPlace(plot),
    fetchedAt: madeAt(reply.hours, { now, until }),
    sample: reply.sample,
    credit: reply.credit,
    hours: hourlySeries(recentHours, until),
    days: days.filter(({ day }) => day >= firstDay && day < today),
  };
  if (held) checkImproves(weather, held, { now, until });
  return weather;
}
