import { daysBetween } from '../time/days.js';
import { trapChecks, WEEK_DAYS } from './trapChecks.js';

/**
 * 'takenDown', 'due' after a week without a count, 'new' before the first, or what the last count
 * says: 'overThreshold', 'underThreshold', or 'counted' for a trap with no threshold.
 */
export function trapState(trap, checks, today) {
  if (trap.takenDown) return 'takenDown';
  const last = checks.at(-1);
  if (daysBetween(last?.day ?? trap.placedOn, today) >= WEEK_DAYS) return 'due';
  if (!last) return 'new';
  if (trap.threshold === null) return 'counted';
  return last.atThreshold ? 'overThreshold' : 'underThreshold';
}

/** Those of a plot's `traps` that need attention, as `{ trap, reason }`: 'due' or 'overThreshold'. */
export const trapsToCheck = (traps, counts, today) =>
  traps
    .map((trap) => ({ trap, reason: trapState(trap, trapChecks(trap, counts), today) }))
    .filter(({ reason }) => reason === 'due' || reason === 'overThreshold');
