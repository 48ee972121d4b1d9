import { useRecords } from './useRecords';

/** The workspace's collections that an export draws on, by name. */
export function useExportableRecords() {
  const collections = Object.entries({
    plots: useRecords('plots'),
    scans: useRecords('scans'),
    observations: useRecords('observations'),
    doses: useRecords('doses'),
    operations: useRecords('operations'),
    maps: useRecords('maps'),
  });
  const [, failed] = collections.find(([, { failure }]) => failure) ?? [];
  return {
    records: Object.fromEntries(collections.map(([name, { records }]) => [name, records])),
    loading: collections.some(([, { loading }]) => loading),
    failure: failed?.failure,
    retry: failed?.retry,
  };
}
