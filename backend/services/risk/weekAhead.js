import { dayOf, instantOf } from '@leafwall/core/time/days.js';
import { remembered } from '@leafwall/core/time/remembered.js';
import { shownDays } from '@leafwall/core/weather/forecast.js';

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
