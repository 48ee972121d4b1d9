import { addHours, dayOf, daysBetween } from '../time/days.js';
import { totalOf } from '../weather/forecast.js';
import { isDoneSpray } from './intervals.js';

/**
 * The `days` and `rainMm` since the newest spray that was done, or null without one. The rain is
 * only `atLeast` that much when the hours held do not cover all of that time.
 */
export function sinceLastSpray(operations, hours, now, timeZone) {
  const doneAt = operations
    .filter(isDoneSpray)
    .map((spray) => spray.doneAt)
    .sort()
    .at(-1);
  if (!doneAt) return null;

  // The hour of the spray counts. The present one does not, since its rain may be yet to fall.
  const [after, upTo] = [addHours(doneAt, -1), addHours(now, -1)];
  const since = hours.filter(({ time }) => time > after && time <= upTo);
  const covered = hours[0].time <= doneAt && hours.at(-1).time >= upTo;
  return {
    days: Math.max(0, daysBetween(dayOf(doneAt, timeZone), dayOf(now, timeZone))),
    rainMm: totalOf(since, 'rainMm'),
    atLeast: !covered || since.some(({ rainMm }) => rainMm === null),
  };
}
