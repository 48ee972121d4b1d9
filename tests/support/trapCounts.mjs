import { addDays } from '@leafwall/core/time/days.js';

const PLACED_ON = '2026-04-01';

export const dayAfterPlacing = (days) => addDays(PLACED_ON, days);

export const trapWith = (fields) => ({
  id: 'trap',
  pest: 'codlingMoth',
  threshold: 5,
  placedOn: PLACED_ON,
  takenDown: false,
  ...fields,
});

/** That trap's counts, from `{ days after it was placed: number caught }`. */
export const countsOf = (caughtByDay) =>
  Object.entries(caughtByDay).map(([days, count]) => ({
    trapId: 'trap',
    day: dayAfterPlacing(Number(days)),
    count,
  }));
