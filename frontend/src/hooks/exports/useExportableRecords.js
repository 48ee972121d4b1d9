import { useRecords } from '../data/useRecords';

/** The workspace's collections that an export draws on, by name. */
export function useExportableRecords() {
  const plots = useRecords('plots');
  const scans = useRecords('scans');
  const observations = useRecords('observations');
  const doses = useRecords('doses');
  const operations = useRecords('operations');
  const maps = useRecords('maps');
  const trapCounts = useRecords('trapCounts');
  const collections = [plots, scans, observations, doses, operations, maps, trapCounts];
  const failed = collections.find(({ failure }) => failure);
  return {
    records: {
      plots: plots.records,
      scans: scans.records,
      observations: observations.records,
      doses: doses.records,
      operations: operations.records,
      maps: maps.records,
      trapCounts: trapCounts.records,
    },
    loading: collections.some(({ loading }) => loading),
    failure: failed?.failure,
    retry: failed?.retry,
  };
}
