import { Refusal } from './Refusal.js';

/**
 * Names the cause when an operation's `changes` come from someone who still took it for planned.
 * Whoever knows that it was done takes its day away along with that status.
 */
export function checkNotDoneMeanwhile(record, changes) {
  const { status, doneOn } = { ...record, ...changes };
  if (record.status === 'done' && status !== 'done' && doneOn) {
    throw new Refusal('sync.doneMeanwhile');
  }
}
