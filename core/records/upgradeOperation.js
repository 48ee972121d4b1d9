import { asConfirmed, asCorrection } from './operationChange.js';

/**
 * An unsent edit of format 1, which held only the changed fields, as today's app would have queued
 * it. `seen` is the upgraded operation as that phone showed it.
 */
export function upgradeOperationEdit(seen, changes, { userId, name = null, now }) {
  if (changes.status === 'done') return asConfirmed(seen, changes);

  // Cancelling a plan changed the status alone. Cancelling done work also cleared its day.
  const cancelsPlan = changes.status === 'cancelled' && !('doneOn' in changes);
  const corrects = seen.status === 'done' && !cancelsPlan;
  return corrects ? asCorrection(seen, changes, { userId, userName: name, now }) : changes;
}
