import { useMemo } from 'react';
import { plotRows } from '../../utils/plotRows';
import { useRecords } from '../data/useRecords';
import { useNow } from '../useNow';
import { useSummaries } from './useSummaries';

export function usePlotList() {
  const { records: plots, ...state } = useRecords('plots');
  const summaries = useSummaries();
  const { records: operations } = useRecords('operations');
  const now = useNow();
  const rows = useMemo(
    () => plotRows(plots, summaries, now, operations),
    [plots, summaries, now, operations],
  );
  return { rows, ...state };
}
