import { COUNTED_COLLECTIONS, PLOT_COLLECTIONS } from '@leafwall/core/records/kinds.js';
import { isDoneSpray } from '@leafwall/core/spraying/intervals.js';
import { selectWorkspaceId } from '../../sync/selectors';
import { selectRecords } from '../../sync/selectRecords';
import { useUserState } from '../data/useUserState';

const COUNTED = PLOT_COLLECTIONS.filter((collection) => COUNTED_COLLECTIONS.includes(collection));

/** How many records of each kind, and done sprays, a plot has. A count not yet known is null. */
export const usePlotCounts = (plotId) =>
  useUserState((state) => {
    const workspaceId = selectWorkspaceId(state);
    function count(collection, isCounted = () => true) {
      const found = selectRecords(state, { workspaceId, collection, plotId });
      return found.loading || found.failure ? null : found.records.filter(isCounted).length;
    }
    const counts = COUNTED.map((collection) => [collection, count(collection)]);
    return { ...Object.fromEntries(counts), sprays: count('operations', isDoneSpray) };
  });
