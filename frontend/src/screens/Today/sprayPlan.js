import { dayOf } from '@leafwall/core/time/days.js';
import { clockTimeOf } from '@leafwall/core/time/hours.js';

/** What the Dose screen is told of a need and its window. Either may be missing. */
export const sprayPlan = (need, window, timeZone) => ({
  target: need?.unplanned[0],
  ...(window && {
    plannedFor: dayOf(window.startsAt, timeZone),
    startTime: clockTimeOf(window.startsAt, timeZone),
  }),
});
