import { PRE_HARVEST_DAYS } from '../records/limits.js';
import { addDays, dayOf, daysBetween, instantOf } from '../time/days.js';
import { operationDay, preHarvestEnd, reentryEnd } from './intervals.js';

/** Few labels ask for a longer pre-harvest interval. */
const HARVEST_IN_SIGHT_DAYS = 120;

export const isOverdue = ({ status, plannedFor }, today) =>
  status === 'planned' && plannedFor < today;

/** Overdue work is still to be done, today at the earliest. */
const asOf = (today) => (work) => (isOverdue(work, today) ? { ...work, plannedFor: today } : work);

function harvestClash(spray, work) {
  const day = operationDay(work);
  if (work.type !== 'harvest' || day < operationDay(spray)) return null;
  const until = preHarvestEnd(spray);
  return day < until ? { spray, work, until } : null;
}

function comesAfter(work, spray) {
  if (operationDay(work) !== operationDay(spray)) return operationDay(work) > operationDay(spray);
  const plannedEarlier = spray.status === 'planned' && work.startTime < spray.startTime;
  return !plannedEarlier;
}

function entryClash(spray, work, { timeZone, now }) {
  if (work.status !== 'planned' || !comesAfter(work, spray)) return null;
  const until = reentryEnd(spray, timeZone);
  const isBanned =
    now < until && instantOf(work.plannedFor, work.startTime ?? '00:00', timeZone) < until;
  return isBanned ? { spray, work, until } : null;
}

/**
 * How an operation, saved or not, clashes with the others of its plot: a `harvest` inside a spray's
 * pre-harvest interval, and planned work inside a spray's `entry` ban. The operation may be either
 * side. Each is the `{ spray, work, until }` that lasts longest, or null.
 */
export function clashesOf(operation, operations, { timeZone, now }) {
  const upToDate = asOf(dayOf(now, timeZone));
  const own = upToDate(operation);
  const longAgo = addDays(operationDay(own), -PRE_HARVEST_DAYS.max - 1);
  const pairs = operations
    .filter((other) => other.id !== own.id && ![own.status, other.status].includes('cancelled'))
    .map(upToDate)
    .filter((other) => operationDay(other) >= longAgo)
    .flatMap((other) => [
      { spray: own, work: other },
      { spray: other, work: own },
    ])
    .filter(({ spray }) => spray.type === 'spray');

  const longestLasting = (find) =>
    pairs
      .flatMap(({ spray, work }) => find(spray, work, { timeZone, now }) ?? [])
      .sort((a, b) => a.until.localeCompare(b.until))
      .pop() ?? null;
  return { harvest: longestLasting(harvestClash), entry: longestLasting(entryClash) };
}

/** The first planned harvest that a spray on `day` could hold up, and the `days` left until it. */
export function harvestAhead(operations, day, today) {
  const sprayDay = day < today ? today : day;
  const [harvestDay] = operations
    .filter(({ type, status }) => type === 'harvest' && status === 'planned')
    .map(asOf(today))
    .map(operationDay)
    .filter((plannedFor) => plannedFor >= sprayDay)
    .sort();
  if (!harvestDay) return null;
  const days = daysBetween(sprayDay, harvestDay);
  return days <= HARVEST_IN_SIGHT_DAYS ? { harvestDay, days } : null;
}
