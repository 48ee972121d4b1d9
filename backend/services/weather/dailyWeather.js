import { addDays, daysBetween } from '@leafwall/core/time/days.js';
import { readingsOf, totalOf } from '@leafwall/core/weather/forecast.js';

/** With fewer readings, the day's lowest or highest temperature may be among the missing ones. */
const LEAST_HOURS = 21;
/** Estimating this many days in a row moves a date by about one day at worst. */
const LONGEST_ESTIMATED_GAP_DAYS = 2;

/** A day's `minC`, `maxC` and `rainMm` from its hours; null where too many are missing. */
export function weatherOfDay({ day, hours }) {
  const tempsC = readingsOf(hours, 'tempC');
  const hasTemperature = tempsC.length >= LEAST_HOURS;
  const hasRain = readingsOf(hours, 'rainMm').length >= LEAST_HOURS;
  return {
    day,
    minC: hasTemperature ? Math.min(...tempsC) : null,
    maxC: hasTemperature ? Math.max(...tempsC) : null,
    rainMm: hasRain ? Math.round(totalOf(hours, 'rainMm') * 100) / 100 : null,
  };
}

/** The days of both lists that have a temperature, in order. `newer` wins where both have one. */
export function mergedDays(older, newer) {
  const known = [...older, ...newer].filter(({ minC }) => minC !== null);
  const byDay = new Map(known.map((weather) => [weather.day, weather]));
  return [...byDay.values()].sort((a, b) => (a.day < b.day ? -1 : 1));
}

const daysMissingBetween = (before, after) => daysBetween(before.day, after.day) - 1;

function estimatesBetween(before, after, count) {
  return Array.from({ length: count }, (_, position) => {
    const share = (position + 1) / (count + 1);
    return {
      day: addDays(before.day, position + 1),
      minC: before.minC + share * (after.minC - before.minC),
      maxC: before.maxC + share * (after.maxC - before.maxC),
      rainMm: null,
      estimated: true,
    };
  });
}

/**
 * Makes `daysFrom(firstDay)`, which gives the weather of the consecutive days from that one on.
 * A short gap is filled with `estimated` days. A longer one ends the list, since a sum that counted
 * it as 0 would run late for the rest of the season.
 */
export function consecutiveDays(knownDays) {
  const runs = [];
  knownDays.forEach((weather, position) => {
    const before = knownDays[position - 1];
    const missing = before ? daysMissingBetween(before, weather) : Infinity;
    if (missing > LONGEST_ESTIMATED_GAP_DAYS) runs.push([]);
    else if (missing > 0) runs.at(-1).push(...estimatesBetween(before, weather, missing));
    runs.at(-1).push(weather);
  });

  return function daysFrom(firstDay) {
    const run = runs.find((days) => days[0].day <= firstDay && firstDay <= days.at(-1).day);
    return run?.filter(({ day }) => day >= firstDay) ?? [];
  };
}
