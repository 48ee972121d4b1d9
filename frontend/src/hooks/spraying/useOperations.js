import { operationDay } from '@leafwall/core/spraying/intervals.js';
import { useMemo } from 'react';
import { compareText } from '../../utils/ordering';
import { useRecords } from '../data/useRecords';

const earliestFirst = (a, b) =>
  compareText(operationDay(a), operationDay(b)) || compareText(a.createdAt, b.createdAt);

/** A plot's operations: the plan with the next one first, and the log with the newest first. */
export function useOperations(plot) {
  const { records, ...state } = useRecords('operations', plot.id);
  const lists = useMemo(() => {
    const sorted = [...records].sort(earliestFirst);
    return {
      planned: sorted.filter(({ status }) => status === 'planned'),
      logged: sorted.filter(({ status }) => status !== 'planned').reverse(),
    };
  }, [records]);
  return { operations: records, ...lists, ...state };
}
