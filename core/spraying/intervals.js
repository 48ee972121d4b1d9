import { PRE_HARVEST_DAYS, REENTRY_HOURS } from '../records/limits.js';
import { addDays, addHours, dayOf, instantOf } from '../time/days.js';
import { clockTimeOf } from '../time/hours.js';

/** Work begun in the evening with no end time may have lasted this long into the night. */
const NIGHT_SHIFT_HOURS = 8;

// ISO days and instants sort as text.
const latest = (moments) => moments.filter(Boolean).sort().pop() ?? null;
const earliest = (moments) => [...moments].sort()[0];

/** The day an operation was done or, until then, is planned for. */
export const operationDay = (operation) => operation.doneOn ?? operation.plannedFor;

export const isDoneSpray = ({ type, status }) => type === 'spray' && status === 'done';

/** An end time before the start time is on the next day. */
export const endsNextDay = ({ startTime, endTime }) =>
  Boolean(startTime && endTime && endTime < startTime);

const lastDayOf = (work) =>
  endsNextDay(work) ? addDays(operationDay(work), 1) : operationDay(work);

/** Without an end time this is the latest likely moment, so that no ban ends early. */
export function expectedEnd(work, timeZone) {
  const day = operationDay(work);
  if (work.endTime) return instantOf(lastDayOf(work), work.endTime, timeZone);
  const start = work.startTime && instantOf(day, work.startTime, timeZone);
  return latest([instantOf(day, '23:59', timeZone), start && addHours(start, NIGHT_SHIFT_HOURS)]);
}

/** The `doneAt` of work that is marked done at `now`. */
export const finishedAt = (work, timeZone, now) => earliest([expectedEnd(work, timeZone), now]);

/**
 * The instants between which work was or will be done. Rain counts from `start` and bans from `end`,
 * so a missing time widens the period. With no time at all it starts at midnight.
 */
export function workPeriod(work, timeZone) {
  const time = work.startTime ?? work.endTime;
  return {
    start: instantOf(operationDay(work), time ?? '00:00', timeZone),
    end: work.doneAt ?? expectedEnd(work, timeZone),
    startKnown: Boolean(time),
  };
}

/** The longest interval in a mix wins. A blank is unknown, never 0. */
function longest(spray, interval) {
  const known = spray.products.map((product) => product[interval]).filter(Number.isFinite);
  return known.length > 0 ? Math.max(...known) : null;
}

export const hasBlank = (spray, interval) =>
  spray.products.length === 0 || spray.products.some((product) => product[interval] === null);

/** The instant at which a spray's re-entry interval ends, or null if it is unknown. */
export function reentryEnd(spray, timeZone) {
  const hours = longest(spray, 'reentryHours');
  return hours === null ? null : addHours(spray.doneAt ?? expectedEnd(spray, timeZone), hours);
}

/** The first day after a spray's pre-harvest interval, or null if it is unknown. */
export function preHarvestEnd(spray) {
  const days = longest(spray, 'preHarvestDays');
  return days === null ? null : addDays(lastDayOf(spray), days);
}

/** Pickers have to enter the plot, so the harvest also waits for a longer entry ban. */
function harvestAllowed(day, noEntryUntil, timeZone) {
  if (noEntryUntil && (!day || noEntryUntil > instantOf(day, '00:00', timeZone))) {
    return { day: dayOf(noEntryUntil, timeZone), time: clockTimeOf(noEntryUntil, timeZone) };
  }
  return day && { day, time: null };
}

/**
 * What a plot's done sprays forbid at `now`: `noEntryUntil`, an instant, and `harvestFrom`, a
 * `{ day, time }`. Each is null once the known intervals have run out. `entryUnknownSince` and
 * `harvestUnknownSince` are the day of the newest spray whose blank interval could still be running.
 */
export function runningBans(operations, timeZone, now) {
  function spraysOfLast(hours) {
    const since = addHours(now, -hours);
    return operations.filter((operation) => isDoneSpray(operation) && operation.doneAt > since);
  }
  const unknownSince = (sprays, interval) =>
    latest(sprays.filter((spray) => hasBlank(spray, interval)).map(operationDay));

  const forEntry = spraysOfLast(REENTRY_HOURS.max);
  const forHarvest = spraysOfLast(24 * PRE_HARVEST_DAYS.max);
  const today = dayOf(now, timeZone);
  const entryEnds = forEntry.map((spray) => reentryEnd(spray, timeZone));
  const noEntryUntil = latest(entryEnds.filter((end) => end > now));
  const harvestDay = latest(forHarvest.map(preHarvestEnd).filter((day) => day > today));
  const harvestUnknownSince = unknownSince(forHarvest, 'preHarvestDays');
  // The end of an entry ban must not pass for that of a pre-harvest interval that nobody knows.
  const hasHarvestDay = harvestDay || !harvestUnknownSince;

  return {
    noEntryUntil,
    harvestFrom: hasHarvestDay ? harvestAllowed(harvestDay, noEntryUntil, timeZone) : null,
    entryUnknownSince: unknownSince(forEntry, 'reentryHours'),
    harvestUnknownSince,
  };
}

/** The running bans of a done spray that end sooner, or at once, if it becomes `corrected`. */
export function liftedBans(spray, corrected, timeZone, now) {
  const [before, after] = [spray, corrected].map((work) => runningBans([work], timeZone, now));
  const sortable = ({ noEntryUntil, harvestFrom }) => ({
    noEntryUntil: noEntryUntil ?? '',
    harvestFrom: harvestFrom ? `${harvestFrom.day} ${harvestFrom.time ?? ''}` : '',
  });
  return ['noEntryUntil', 'harvestFrom']
    .filter((ban) => sortable(after)[ban] < sortable(before)[ban])
    .map((ban) => ({ ban, before: before[ban], after: after[ban] }));
}
