import { RECORDS_PER_FETCH } from '@leafwall/core/records/syncLimits.js';

/**
 * The backlog once an `answer` has come for the changes from `since` on. If the answer is all that
 * one request can hold, the records from its `end` back to `since` are still to be fetched.
 */
export function backlogAfter(backlog, since, answer) {
  if (!answer.end || answer.records.length < RECORDS_PER_FETCH) return backlog;
  return { since: backlog ? backlog.since : since, after: answer.end };
}
