import { addDays, dayOf, instantOf } from '@leafwall/core/time/days.js';
import { remembered } from '@leafwall/core/time/remembered.js';
import { SHOWN_DAYS, SHOWN_PAST_DAYS, shownDays } from '@leafwall/core/weather/forecast.js';
import { range } from 'd3-array';

/** Early enough to use the morning's spraying window. */
const ALERT_TIME = '06:00';

const weekFrom = remembered((today, timeZone) =>
  shownDays(instantOf(today, ALERT_TIME, timeZone), timeZone).map((day) => ({
    day,
    showAt: instantOf(day, ALERT_TIME, timeZone),
    endsAt: instantOf(day, '24:00', timeZone),
  })),
);

/** The days shown, each with the instants at which its alert is due and at which it ends. */
export const weekAhead = (now, timeZone) => weekFrom(dayOf(now, timeZone), timeZone);

/** The `days` of the past week and the coming one, and the instants between which they lie. */
export const bothWeeks = remembered((today, timeZone) => {
  const days = range(-SHOWN_PAST_DAYS, SHOWN_DAYS).map((ahead) => addDays(today, ahead));
  return {
    days,
    startsAt: instantOf(days[0], '00:00', timeZone),
    endsAt: instantOf(days.at(-1), '24:00', timeZone),
  };
});
