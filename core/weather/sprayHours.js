import { hasPassed, HOUR_MS } from '../time/hours.js';
import { rateHours } from './sprayWindow.js';

/** The notes of a green hour that a sprayer should hear before setting out. */
export const CAUTIONS = ['inversion', 'gusts', 'wetLeaves', 'lowDeltaT'];

const stripOf = (hours, holds) => hours.map((hour) => (holds(hour) ? '1' : '0')).join('');

/**
 * The hours from `now` until `until`, in a form small enough for a plot's summary: for each fact,
 * a strip with a 1 or a 0 for each hour.
 */
export function packSprayHours(hours, now, until) {
  const passed = hours.filter((hour) => hasPassed(hour, now)).length;
  // An hour's notes depend on the hour before it.
  const coming = rateHours(hours.slice(Math.max(0, passed - 1))).filter(
    (hour) => !hasPassed(hour, now) && hour.time < until,
  );
  const noted = (caution) => (hour) => hour.notes.some(({ code }) => code === caution);
  return {
    from: coming[0]?.time ?? now,
    green: stripOf(coming, ({ rating }) => rating === 'green'),
    night: stripOf(coming, ({ night }) => night),
    ...Object.fromEntries(CAUTIONS.map((caution) => [caution, stripOf(coming, noted(caution))])),
  };
}

/** The green ones of packed hours, each as `{ startMs, night, cautions }`. */
export function greenHours(packed) {
  const fromMs = Date.parse(packed.from);
  return [...packed.green].flatMap((green, position) => {
    if (green === '0') return [];
    const holds = (fact) => packed[fact][position] === '1';
    const startMs = fromMs + position * HOUR_MS;
    return [{ startMs, night: holds('night'), cautions: CAUTIONS.filter(holds) }];
  });
}
