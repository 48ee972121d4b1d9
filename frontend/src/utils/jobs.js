import { operationDay } from '@leafwall/core/spraying/intervals.js';
import { group } from 'd3-array';
import { compareText } from './ordering';

/** The operations of one batch part ways once some are done, moved or given other products. */
function jobIdOf(operation) {
  const { id, batchId, type, status, startTime, products } = operation;
  if (!batchId) return id;
  const names = products.map(({ name }) => name);
  return [batchId, type, status, operationDay(operation), startTime, ...names].join();
}

const momentOf = ({ operations: [first] }) =>
  `${operationDay(first)} ${first.startTime ?? '00:00'} ${first.createdAt}`;

/**
 * A job is the `{ id, operations }` that share a card: the same work on one or more plots. The
 * `planned` ones come with the next first, and the `logged` ones with the newest first.
 */
export function groupIntoJobs(allOperations) {
  const jobs = [...group(allOperations, jobIdOf)]
    .map(([id, operations]) => ({ id, operations }))
    .sort((a, b) => compareText(momentOf(a), momentOf(b)));
  const isPlanned = ({ operations }) => operations[0].status === 'planned';
  return {
    planned: jobs.filter(isPlanned),
    logged: jobs.filter((job) => !isPlanned(job)).reverse(),
  };
}
