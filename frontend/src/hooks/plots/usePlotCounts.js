import { COUNTED_PLOT_COLLECTIONS } from '@leafwall/core/records/kinds.js';
import { isDoneSpray } from '@leafwall/core/spraying/intervals.js';
import { selectWorkspaceId } from '../../sync/selectors';
import { selectRecords } from '../../sync/selectRecords';
import { useUserState } from '../data/useUserState';

/** How many records of each kind, and done sprays, some plots have. A count not yet known is null. */
export function usePlotCounts(plots) {
  // One plot's records may be on the phone before those of the whole workspace are.
  const plotId = plots.length === 1 ? plots[0].id : undefined;
  const found = useUserState((state) => {
    const source = { workspaceId: selectWorkspaceId(state), plotId };
    return Object.fromEntries(
      COUNTED_PLOT_COLLECTIONS.map((collection) => [
        collection,
        selectRecords(state, { ...source, collection }),
      ]),
    );
  });

  const plotIds = new Set(plots.map(({ id }) => id));
  function count(collection, isCounted = () => true) {
    const { records, loading, failure } = found[collection];
    if (loading || failure) return null;
    return records.filter((record) => plotIds.has(record.plotId) && isCounted(record)).length;
  }
  const counts = COUNTED_PLOT_COLLECTIONS.map((collection) => [collection, count(collection)]);
  return { ...Object.fromEntries(counts), sprays: count('operations', isDoneSpray) };
}
