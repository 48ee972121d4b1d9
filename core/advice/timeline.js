import { addDays } from '../time/days.js';
import { SHOWN_PAST_DAYS } from '../weather/forecast.js';
import { boundsOfDay, rainBetween } from '../weather/rainSeries.js';

const DAYS_AHEAD = 7;

/** The past week and the coming one, each day with its bounds and its rain, or null if unknown. */
export function timelineDays(rain, today, timeZone) {
  return Array.from({ length: SHOWN_PAST_DAYS + DAYS_AHEAD }, (_, position) => {
    const day = addDays(today, position - SHOWN_PAST_DAYS);
    const { startsAt, endsAt } = boundsOfDay(day, timeZone);
    const { totalMm, unknownFrom } = rainBetween(rain, startsAt, endsAt);
    return { day, startsAt, endsAt, rainMm: unknownFrom && totalMm === 0 ? null : totalMm };
  });
}
