import { addHours, dayOf, daysBetween } from '../time/days.js';
import { totalOf } from '../weather/forecast.js';
import { isDoneSpray, workPeriod } from './intervals.js';

/**
 * The `days` and `rainMm` since the start of the newest done spray, or null without one. The rain is
 * only `atLeast` that much when the hours held do not cover all of that time. Unless `startKnown`,
 * it is the rain since the start of the spray's day.
 */
export function sinceLastSpray(operations, hours, now, timeZone) {
  const spray = operations
    .filter(isDoneSpray)
    .sort((a, b) => a.doneAt.localeCompare(b.doneAt))
    .pop();
  if (!spray) return null;

  // The hour of the spray counts. The present one does not, since its rain may be yet to fall.
  const { start, startKnown } = workPeriod(spray, timeZone);
  const [after, upTo] = [addHours(start, -1), addHours(now, -1)];
  const since = hours.filter(({ time }) => time > after && time <= upTo);
  const covered = hours[0].time <= start && hours.at(-1).time >= upTo;
  return {
    days: Math.max(0, daysBetween(spray.doneOn, dayOf(now, timeZone))),
    rainMm: totalOf(since, 'rainMm'),
    atLeast: !covered || since.some(({ rainMm }) => rainMm === null),
    startKnown,
  };
}
