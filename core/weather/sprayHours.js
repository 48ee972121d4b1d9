import { addHours } from '../time/days.js';
import { HOUR_MS, hoursBetween } from '../time/hours.js';
import { rateHours } from './sprayWindow.js';

/** The notes of a green hour that a sprayer should hear before setting out. */
export const CAUTIONS = ['inversion', 'gusts', 'wetLeaves', 'lowDeltaT'];

const stripOf = (hours, holds) => hours.map((hour) => (holds(hour) ? '1' : '0')).join('');

/**
 * The hours from `now` until `until`, in a form small enough for a plot's summary: for each fact,
 * a strip with a 1 or a 0 for each hour.
 */
export function packSprayHours(hours, now, until) {
  const anHourAgo = addHours(now, -1);
  const passed = hours.filter(({ time }) => time <= anHourAgo).length;
  // An hour's notes depend on the hour before it.
  const coming = rateHours(hours.slice(Math.max(0, passed - 1))).filter(
    ({ time }) => time > anHourAgo && time < until,
  );
  const noted = (caution) => (hour) => hour.notes.some(({ code }) => code === caution);
  return {
    from: coming[0]?.time ?? now,
    green: stripOf(coming, ({ rating }) => rating === 'green'),
    night: stripOf(coming, ({ night }) => night),
    ...Object.fromEntries(CAUTIONS.map((caution) => [caution, stripOf(coming, noted(caution))])),
  };
}

/** The distinct strips of one fact, from the instant `from` on. Neighbouring plots share most. */
function stripsFrom(from, packedOfPlots, fact) {
  const skipped = (packed) =>
    packed.from === from ? 0 : Math.round(hoursBetween(packed.from, from));
  return [...new Set(packedOfPlots.map((packed) => packed[fact].slice(skipped(packed))))];
}

/**
 * The hours that are green in the packed hours of every one of some plots. Each is
 * `{ startMs, night, day, cautions }`, with what holds on any of the plots.
 */
export function greenHours(packedOfPlots) {
  const from = packedOfPlots
    .map((packed) => packed.from)
    .sort()
    .at(-1);
  const strips = Object.fromEntries(
    ['green', 'night', ...CAUTIONS].map((fact) => [fact, stripsFrom(from, packedOfPlots, fact)]),
  );
  const onAll = (fact, position) => strips[fact].every((strip) => strip[position] === '1');
  const onAny = (fact, position) => strips[fact].some((strip) => strip[position] === '1');
  return Array.from(strips.green[0], (_, position) => position)
    .filter((position) => onAll('green', position))
    .map((position) => ({
      startMs: Date.parse(from) + position * HOUR_MS,
      night: onAny('night', position),
      day: !onAll('night', position),
      cautions: CAUTIONS.filter((caution) => onAny(caution, position)),
    }));
}
