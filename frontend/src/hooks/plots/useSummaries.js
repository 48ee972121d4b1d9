import { latestReadyScan } from '@leafwall/core/canopy/plotCanopy.js';
import { useMemo } from 'react';
import { selectIdsBeingDeleted } from '../../sync/selectors';
import { useRecords } from '../data/useRecords';
import { useUserState } from '../data/useUserState';

/** The server's summary of each plot. A latest scan that was deleted offline gives way to the one before. */
export function useSummaries() {
  const { records: summaries } = useRecords('summaries');
  const { records: scans } = useRecords('scans');
  const deletedIds = useUserState(selectIdsBeingDeleted);
  return useMemo(
    () =>
      summaries.map((summary) => {
        if (!deletedIds.has(summary.latestScan?.id)) return summary;
        const ofPlot = scans.filter(({ plotId }) => plotId === summary.plotId);
        return { ...summary, latestScan: latestReadyScan(ofPlot) };
      }),
    [summaries, scans, deletedIds],
  );
}
