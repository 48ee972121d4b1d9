import { dayOf } from '@leafwall/core/time/days.js';
import { boundsOfDay } from '@leafwall/core/weather/rainSeries.js';

/** A window's `day` and `hours`. An end on another day has its date. */
export function windowSpan({ startsAt, endsAt }, { t, format, timeZone, now }) {
  const day = dayOf(startsAt, timeZone);
  const midnight = boundsOfDay(day, timeZone).endsAt;
  const start = startsAt <= now ? t('weather.now') : format.time(startsAt, timeZone);
  const sameDayEnd =
    endsAt === midnight ? format.timeOfDay(t('today.midnight')) : format.time(endsAt, timeZone);
  const end = endsAt > midnight ? format.dateTime(endsAt, timeZone, 'withWeekday') : sameDayEnd;
  return { day: format.day(day, 'withWeekday'), hours: `${start} – ${end}` };
}

export const windowCautions = ({ window, inBloom }, { t }) =>
  [
    window.tooShort && t('today.window.tooShort'),
    inBloom && t('today.window.bees'),
    ...window.cautions.map((caution) => t(`today.window.caution.${caution}`)),
  ].filter(Boolean);
