import { createHash } from 'node:crypto';
import { dayOf, instantOf } from '@leafwall/core/time/days.js';
import { HOUR_MS } from '@leafwall/core/time/hours.js';
import { FETCHED_DAYS, PAST_DAYS } from '@leafwall/core/weather/forecast.js';

const FAIR = { lowC: 13, highC: 23.5, dawnRhPct: 82, afternoonWindMs: 3, rainHours: [0, 0] };

const COOL = { ...FAIR, lowC: 10, highC: 18 };
const FIRST_FAIR_DAY = -2;

/** How some days differ from the rest, by their distance from today. */
const STORY = new Map([
  [-6, { rainHours: [13, 18] }],
  [-2, { lowC: 14, highC: 20, rainHours: [14, 24] }],
  [-1, { lowC: 14, highC: 20, rainHours: [0, 12] }],
  [0, { lowC: 11.5, highC: 24, dawnRhPct: 89 }],
  [1, { highC: 27 }],
  [2, { afternoonWindMs: 6.2 }],
  [3, { lowC: 14, highC: 21, rainHours: [15, 24] }],
  [4, { lowC: 15, highC: 19, rainHours: [0, 8] }],
  [5, { lowC: 11.5, dawnRhPct: 89, afternoonWindMs: 4.6 }],
]);

const WARMEST_HOUR = 15;
const NIGHT_WIND_MS = 0.3;

const tenths = (value) => Math.round(value * 10) / 10;

/** From -1 to 1, and always the same for the same words. */
const seeded = (...words) => createHash('md5').update(words.join()).digest().readInt8() / 128;

function weatherOfDay(point, ahead) {
  const day = { ...(ahead < FIRST_FAIR_DAY ? COOL : FAIR), ...STORY.get(ahead) };
  const warmerC = 1.5 * seeded(point) + seeded(point, ahead);
  return {
    ...day,
    lowC: day.lowC + warmerC,
    highC: day.highC + warmerC,
    afternoonWindMs: day.afternoonWindMs + 0.3 * seeded(point, ahead, 'wind'),
    rainMm: 1.3 + 0.3 * seeded(point, ahead, 'rain'),
  };
}

function weatherOfHour(day, hour) {
  const warmth = (1 + Math.cos((2 * Math.PI * (hour - WARMEST_HOUR)) / 24)) / 2;
  const raining = hour >= day.rainHours[0] && hour < day.rainHours[1];
  const night = hour < 6 || hour > 20;
  const windMs = night ? NIGHT_WIND_MS + warmth : 1 + (day.afternoonWindMs - 1) * warmth ** 2;
  return {
    tempC: tenths(day.lowC + (day.highC - day.lowC) * warmth),
    rhPct: raining ? 96 : Math.round(day.dawnRhPct - 30 * Math.sqrt(warmth)),
    rainMm: raining ? tenths(day.rainMm * (0.5 + warmth)) : 0,
    windMs: tenths(windMs),
    gustMs: tenths(windMs * 1.7),
    night,
  };
}

/**
 * Makes a `fetchForecast` of growing-season weather. One wet spell always ended yesterday at noon,
 * and the next is three days ahead.
 */
export function createSampleForecast(clock) {
  return async function fetchForecast({ point, timeZone, pastDays = PAST_DAYS }) {
    const midnightMs = Date.parse(instantOf(dayOf(clock.now(), timeZone), '00:00', timeZone));
    const hours = [];
    for (let ahead = -pastDays; ahead < FETCHED_DAYS; ahead += 1) {
      const day = weatherOfDay(point, ahead);
      for (let hour = 0; hour < 24; hour += 1) {
        const time = new Date(midnightMs + (ahead * 24 + hour) * HOUR_MS).toISOString();
        hours.push({ time, ...weatherOfHour(day, hour) });
      }
    }
    return { sample: true, credit: null, hours };
  };
}
