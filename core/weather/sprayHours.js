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

/** For each hour of the first plot's strips, on how many of the plots a fact holds. */
function countPlots(packedOfPlots, fact) {
  const [first] = packedOfPlots;
  const counts = Array(first.green.length).fill(0);
  for (const { from, [fact]: strip } of packedOfPlots) {
    const shift = from === first.from ? 0 : Math.round(hoursBetween(first.from, from));
    for (let at = strip.indexOf('1'); at !== -1; at = strip.indexOf('1', at + 1)) {
      if (at + shift >= 0 && at + shift < counts.length) counts[at + shift] += 1;
    }
  }
  return counts;
}

/**
 * The hours that are green in the packed hours of every one of some plots. Each is
 * `{ startMs, night, day, cautions }`, with what holds on any of the plots.
 */
export function greenHours(packedOfPlots) {
  const fromMs = Date.parse(packedOfPlots[0].from);
  const all = packedOfPlots.length;
  const counts = Object.fromEntries(
    ['green', 'night', ...CAUTIONS].map((fact) => [fact, countPlots(packedOfPlots, fact)]),
  );
  return [...counts.green.keys()]
    .filter((position) => counts.green[position] === all)
    .map((position) => ({
      startMs: fromMs + position * HOUR_MS,
      night: counts.night[position] > 0,
      day: counts.night[position] < all,
      cautions: CAUTIONS.filter((caution) => counts[caution][position] > 0),
    }));
}
