import { harvestClashes, operationDay } from '@leafwall/core/agronomy/intervals.js';
import { useMemo } from 'react';
import { useRecords } from './useRecords';

const earliestFirst = (a, b) =>
  operationDay(a).localeCompare(operationDay(b)) || a.createdAt.localeCompare(b.createdAt);

/** A plot's operations: the plan with the next one first, and the log with the newest first. */
export function useOperations(plot) {
  const { records, ...state } = useRecords('operations', plot.id);
  const lists = useMemo(() => {
    const sorted = [...records].sort(earliestFirst);
    return {
      planned: sorted.filter(({ status }) => status === 'planned'),
      logged: sorted.filter(({ status }) => status !== 'planned').reverse(),
      clashes: harvestClashes(records, plot.timeZone),
    };
  }, [records, plot.timeZone]);
  return { operations: records, ...lists, ...state };
}
