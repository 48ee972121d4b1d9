import { PRE_HARVEST_DAYS, REENTRY_HOURS } from '../records/limits.js';
import { addDays, addHours, dayOf, daysBetween, instantOf } from '../time/days.js';

/** Few labels ask for a longer pre-harvest interval. */
const HARVEST_IN_SIGHT_DAYS = 120;

/** The day an operation was done or, until then, is planned for. */
export const operationDay = (operation) => operation.doneOn ?? operation.plannedFor;

export const isDoneSpray = ({ type, status }) => type === 'spray' && status === 'done';

/** An end before the start is on the next day. */
function lastDayOf(work) {
  const pastMidnight = work.startTime && work.endTime && work.endTime < work.startTime;
  return pastMidnight ? addDays(operationDay(work), 1) : operationDay(work);
}

/**
 * When the work ended. Without a time it is the latest moment possible, so that a re-entry
 * interval never ends early.
 */
export function finishedAt(work, timeZone, now) {
  if (!work.endTime) return [instantOf(work.doneOn, '23:59', timeZone), now].sort()[0];
  return instantOf(lastDayOf(work), work.endTime, timeZone);
}

// ISO days and instants sort as text.
const latest = (moments) => moments.filter(Boolean).sort().pop() ?? null;

/** The longest interval in a mix wins. A blank is unknown, never 0. */
function longest(spray, interval) {
  const known = spray.products.map((product) => product[interval]).filter(Number.isFinite);
  return known.length > 0 ? Math.max(...known) : null;
}

export const hasBlank = (spray, interval) =>
  spray.products.length === 0 || spray.products.some((product) => product[interval] === null);

function noEntryUntil(spray) {
  const hours = longest(spray, 'reentryHours');
  return hours === null ? null : addHours(spray.doneAt, hours);
}

function harvestFrom(spray) {
  const days = longest(spray, 'preHarvestDays');
  return days === null ? null : addDays(lastDayOf(spray), days);
}

/**
 * What done sprays still forbid at `now`. `ends` is null once every known interval has run out.
 * `unknownSince` is the day of the newest spray whose blank interval could still be running.
 */
export function runningIntervals(operations, timeZone, now) {
  const sprays = operations.filter(isDoneSpray);
  const today = dayOf(now, timeZone);
  const within = (hours) => sprays.filter((spray) => spray.doneAt > addHours(now, -hours));

  const summarise = (recent, interval, endOf, present) => ({
    ends: latest(recent.map(endOf).filter((end) => end > present)),
    unknownSince: latest(recent.filter((spray) => hasBlank(spray, interval)).map(operationDay)),
  });

  return {
    reentry: summarise(within(REENTRY_HOURS.max), 'reentryHours', noEntryUntil, now),
    harvest: summarise(within(24 * PRE_HARVEST_DAYS.max), 'preHarvestDays', harvestFrom, today),
  };
}

/** Each harvest that falls inside the pre-harvest interval of a spray, planned or done. */
export function harvestClashes(operations) {
  const ofType = (type) =>
    operations.filter((operation) => operation.type === type && operation.status !== 'cancelled');
  const harvests = ofType('harvest');

  return ofType('spray').flatMap((spray) => {
    const safeFrom = harvestFrom(spray);
    if (safeFrom === null) return [];
    return harvests
      .filter((harvest) => operationDay(harvest) >= operationDay(spray))
      .filter((harvest) => operationDay(harvest) < safeFrom)
      .map((harvest) => ({ spray, harvest, safeFrom }));
  });
}

/** Of the clashes that an operation is part of, the one that lasts longest. */
export const worstClash = (clashes, id) =>
  clashes
    .filter(({ spray, harvest }) => spray.id === id || harvest.id === id)
    .sort((a, b) => a.safeFrom.localeCompare(b.safeFrom))
    .pop() ?? null;

/** The first planned harvest that a spray on `day` could hold up, and the `days` left until it. */
export function harvestAhead(operations, day) {
  const [harvestDay] = operations
    .filter(({ type, status }) => type === 'harvest' && status === 'planned')
    .map(operationDay)
    .filter((plannedFor) => plannedFor >= day)
    .sort();
  if (!harvestDay) return null;
  const days = daysBetween(day, harvestDay);
  return days <= HARVEST_IN_SIGHT_DAYS ? { harvestDay, days } : null;
}
