import { plotSnapshot } from '../spraying/sprayRecord.js';
import { Refusal } from './Refusal.js';

/** What a person confirms by marking work done. All of it is sent, changed or not. */
const CONFIRMED_FIELDS = [
  'type',
  'status',
  'doneOn',
  'doneAt',
  'startTime',
  'endTime',
  'target',
  'products',
  'waterLHa',
  'tankL',
  'treatedAreaHa',
  'bbchStage',
  'eppoCode',
  'operator',
  'sprayer',
  'notes',
];

const pick = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

/** The changes that mark a plan done: the plan as the person saw it, with what they entered. */
export const asConfirmed = (plan, entered) => ({
  ...pick(plan, CONFIRMED_FIELDS),
  ...entered,
  status: 'done',
});

/** The changes that correct done work, as the person saw it. They add one entry to its history. */
export function asCorrection(seen, changes, { userId, userName, now, reason = null }) {
  const status = changes.status ?? seen.status;
  const entry = { at: now, userId, userName, reason, status, before: {} };
  return { ...changes, confirmedBy: seen.confirmedBy, corrections: [...seen.corrections, entry] };
}

const historyOf = (corrections) =>
  corrections.map((entry) => `${entry?.at} ${entry?.userId}`).join();

function checkCorrection(record, { confirmedBy, corrections, ...changes }, userId) {
  if (!corrections) throw new Refusal('sync.doneMeanwhile');
  const sawThisRecord =
    [confirmedBy, userId].includes(record.confirmedBy) &&
    Array.isArray(corrections) &&
    historyOf(corrections.slice(0, -1)) === historyOf(record.corrections);
  if (!sawThisRecord) throw new Refusal('operations.correctedMeanwhile');

  // Only the new entry is taken from the phone, so that nobody can rewrite the history.
  const entry = {
    ...corrections.at(-1),
    userId,
    status: changes.status ?? record.status,
    before: pick(record, Object.keys(changes)),
  };
  return {
    ...changes,
    confirmedBy: record.confirmedBy,
    corrections: [...record.corrections, entry],
  };
}

const stampedIfDone = (fields, { userId, plot }) =>
  fields.status === 'done'
    ? { ...fields, confirmedBy: userId, plotWhenDone: fields.plotWhenDone ?? plotSnapshot(plot) }
    : fields;

/**
 * Returns the changes to store in an operation, or refuses them. `record` is the operation as it
 * stands now, or null for a new one. Done work takes only a correction by someone who has seen it
 * as it stands, so an edit that was begun on the plan is refused.
 */
export function checkOperationChange(record, changes, context) {
  if (!record) return stampedIfDone({ ...changes, corrections: [] }, context);
  if (record.status === 'done') return checkCorrection(record, changes, context.userId);
  if ('corrections' in changes) throw new Refusal('operations.correctedMeanwhile');

  // Only an unsent edit of format 1 can lack them, if its plan was changed before it was upgraded.
  if (changes.status === 'done' && !CONFIRMED_FIELDS.every((field) => field in changes)) {
    throw new Refusal('operations.unconfirmed');
  }
  return stampedIfDone(changes, context);
}
