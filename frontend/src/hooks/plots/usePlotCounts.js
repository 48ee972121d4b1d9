import { isDoneSpray } from '@leafwall/core/spraying/intervals.js';
import { useRecords } from '../data/useRecords';

function useCount(collection, plotId, counts = () => true) {
  const { records, loading, failure } = useRecords(collection, plotId);
  return loading || failure ? null : records.filter(counts).length;
}

/** How many records of each kind a plot has. A count that is not yet known is null. */
export function usePlotCounts(plotId) {
  return {
    scans: useCount('scans', plotId),
    observations: useCount('observations', plotId),
    maps: useCount('maps', plotId),
    operations: useCount('operations', plotId),
    sprays: useCount('operations', plotId, isDoneSpray),
  };
}
