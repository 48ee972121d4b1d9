import { RECORD_KINDS } from '@leafwall/core/records/kinds.js';
import { weakMapMemoize } from 'reselect';
import { TemporaryFailure } from '../services/TemporaryFailure';
import { selectCopy, selectOnline } from './selectors';
import { visibleList } from './visibleRecords';

const NOT_ON_PHONE = new TemporaryFailure('sync.notOnPhone');

const unsentOf = weakMapMemoize((records) => records.filter(({ unsent }) => unsent));
const resultOf = weakMapMemoize((records, loading, failure) => ({ records, loading, failure }));

/**
 * A workspace's records, or one plot's, as `{ records, loading, failure }`. The list is whole, and
 * an empty one means "none", only with neither `loading` nor a `failure`.
 */
export function selectRecords(state, { workspaceId, collection, plotId }) {
  const records = visibleList(state, workspaceId, collection, plotId);
  const { status, wholePlots } = selectCopy(state, collection, workspaceId) ?? {};
  const isWhole = !workspaceId || status === 'stored' || status === 'fresh';
  if (isWhole || wholePlots?.includes(plotId)) return resultOf(records, false, null);

  // Plots show as they arrive. A latest scan or a running interval could be among the missing.
  const isWithheld = status === 'partial' && RECORD_KINDS[collection].copied !== 'first';
  const outOfReach = status && !selectOnline(state);
  const failure = outOfReach ? NOT_ON_PHONE : (state.mirrorFailures[workspaceId] ?? null);
  return resultOf(isWithheld ? unsentOf(records) : records, !failure, failure);
}
