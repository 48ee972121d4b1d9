import { daysBetween } from '../time/days.js';

export const WEEK_DAYS = 7;
/** Spread over a whole winter, the first count of spring would look like none. */
const MOST_DAYS_A_COUNT = 14;
/** Peach twig borer's threshold is 7 in one week or 10 in two. */
const TWO_WEEK_THRESHOLD_FACTORS = { peachTwigBorer: 10 / 7 };

const tenths = (value) => Math.round(value * 10) / 10;

/** A second count on one day corrects the first, so two people who count a trap do not double it. */
function oneCountADay(counts) {
  const byDay = new Map();
  for (const count of counts) {
    const other = byDay.get(count.day);
    if (!other || other.createdAt < count.createdAt) byDay.set(count.day, count);
  }
  return [...byDay.values()].sort((a, b) => (a.day < b.day ? -1 : 1));
}

/** The catches in the days up to the check at `position`, each count spread over its own days. */
function catchesUpTo(checks, position, spanDays) {
  let [catches, daysLeft] = [0, spanDays];
  for (let each = position; each >= 0 && daysLeft > 0; each -= 1) {
    const { count, days } = checks[each];
    catches += (count * Math.min(days, daysLeft)) / days;
    daysLeft -= days;
  }
  return tenths(catches);
}

function reachesThreshold({ pest, threshold }, catchesIn) {
  if (threshold === null) return false;
  const twoWeekThreshold = tenths(threshold * (TWO_WEEK_THRESHOLD_FACTORS[pest] ?? Infinity));
  return catchesIn(WEEK_DAYS) >= threshold || catchesIn(2 * WEEK_DAYS) >= twoWeekThreshold;
}

/**
 * A trap's counts, oldest first. Each gains the `days` over which it was caught, the `weekly`
 * catches up to it, and whether they are `atThreshold`.
 */
export function trapChecks(trap, counts) {
  const own = oneCountADay(counts.filter(({ trapId }) => trapId === trap.id));
  const checks = own.map((count, position) => {
    const emptiedOn = own[position - 1]?.day ?? trap.placedOn;
    const days = Math.max(1, Math.min(MOST_DAYS_A_COUNT, daysBetween(emptiedOn, count.day)));
    return { ...count, days };
  });
  return checks.map((check, position) => {
    const catchesIn = (spanDays) => catchesUpTo(checks, position, spanDays);
    return {
      ...check,
      weekly: catchesIn(WEEK_DAYS),
      atThreshold: reachesThreshold(trap, catchesIn),
    };
  });
}
