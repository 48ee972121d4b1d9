import { clashesOf, harvestAhead } from '@leafwall/core/spraying/clashes.js';
import { hasBlank, operationDay } from '@leafwall/core/spraying/intervals.js';
import { dayOf, instantOf } from '@leafwall/core/time/days.js';

/** For a spray on `day` whose pre-harvest interval is unknown, so that no clash can be ruled out. */
export function harvestAheadWarning(day, { operations, plot, now, t, format }) {
  const ahead = harvestAhead(operations, day, dayOf(now, plot.timeZone));
  if (!ahead) return null;
  const values = { harvest: format.day(ahead.harvestDay, 'short'), count: ahead.days };
  return { tone: 'caution', icon: 'basket-outline', message: t('operations.harvestAhead', values) };
}

/** A harvest that meets both bans has to wait for the later one. */
function laterOnly({ harvest, entry }, timeZone) {
  if (!harvest || harvest.work !== entry?.work) return { harvest, entry };
  return entry.until > instantOf(harvest.until, '00:00', timeZone) ? { entry } : { harvest };
}

/** An operation's clashes with the plot's other `operations`, as the props of notices. */
export function clashWarnings(operation, context) {
  const { operations, plot, now, t, format } = context;
  const { timeZone } = plot;
  const { harvest, entry } = laterOnly(
    clashesOf(operation, operations, { timeZone, now }),
    timeZone,
  );
  const dayText = (work) => format.day(operationDay(work), 'short');
  const isUnchecked =
    operation.type === 'spray' &&
    operation.status === 'planned' &&
    hasBlank(operation, 'preHarvestDays');

  return [
    harvest && {
      tone: 'danger',
      message: t('operations.harvestClash', {
        harvest: dayText(harvest.work),
        spray: dayText(harvest.spray),
        safe: format.day(harvest.until),
      }),
    },
    entry && {
      tone: 'danger',
      icon: 'hand-left-outline',
      message: t('operations.entryClash', {
        type: t(`terms.operationType.${entry.work.type}`),
        work: dayText(entry.work),
        spray: dayText(entry.spray),
        until: format.dateTime(entry.until, timeZone, 'withWeekday'),
      }),
    },
    !harvest && isUnchecked && harvestAheadWarning(operation.plannedFor, context),
  ].filter(Boolean);
}
