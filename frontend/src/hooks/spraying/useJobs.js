import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { groupIntoJobs } from '../../utils/jobs';
import { useRecordWriter } from '../data/useRecordWriter';
import { useWorkByPlot } from './useWorkByPlot';

/**
 * Operations as `planned` and `logged` jobs. One that is cancelled through `setStatus` keeps its
 * place in the plan, marked `justCancelled`, until the user leaves the screen.
 */
export function useJobs(operations) {
  const { plotOf } = useWorkByPlot();
  const { updateMany } = useRecordWriter();
  const [changedIds, setChangedIds] = useState(new Set());
  useFocusEffect(useCallback(() => () => setChangedIds(new Set()), []));

  const jobs = useMemo(() => {
    const keptInPlace = (operation) =>
      operation.status === 'cancelled' && changedIds.has(operation.id)
        ? { ...operation, status: 'planned', justCancelled: true }
        : operation;
    return groupIntoJobs(operations.filter(plotOf).map(keptInPlace));
  }, [operations, plotOf, changedIds]);

  function setStatus(job, status) {
    const ids = job.operations.map(({ id }) => id);
    setChangedIds((earlier) => new Set([...earlier, ...ids]));
    return updateMany(
      'operations',
      ids.map((id) => ({ id, changes: { status } })),
    );
  }

  return { ...jobs, setStatus };
}
