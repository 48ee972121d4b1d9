import { TemporaryFailure } from '../../services/TemporaryFailure';
import { selectCopy, selectOnline, selectWorkspaceId } from '../../sync/selectors';
import { visibleList } from '../../sync/visibleRecords';
import { useUserData } from './useUserData';
import { useUserState } from './useUserState';

const NOT_ON_PHONE = new TemporaryFailure('sync.notOnPhone');
const READY = { loading: false, failure: null };

/** Each of these records is true by itself. A latest scan or a running interval needs them all. */
const SHOWN_AS_THEY_ARRIVE = ['plots', 'summaries'];

function selectRecords(state, collection, plotId) {
  const records = visibleList(state, selectWorkspaceId(state), collection, plotId);
  const isPartial = selectCopy(state, collection)?.status === 'partial';
  const isWithheld = isPartial && !SHOWN_AS_THEY_ARRIVE.includes(collection);
  return isWithheld ? records.filter(({ unsent }) => unsent) : records;
}

/** A list is whole, and an empty one means "none", only if all of it was fetched at some time. */
function selectProgress(state, collection) {
  const status = selectCopy(state, collection)?.status;
  if (!selectWorkspaceId(state) || status === 'stored' || status === 'fresh') return READY;
  const outOfReach = status && !selectOnline(state);
  const failure = outOfReach ? NOT_ON_PHONE : state.mirrorFailure;
  return { loading: !failure, failure };
}

/**
 * The current workspace's records, or one plot's, with unsent changes, in no particular order.
 * With `loading` or a `failure`, some may be missing.
 */
export function useRecords(collection, plotId) {
  const { mirror } = useUserData();
  const records = useUserState((state) => selectRecords(state, collection, plotId));
  const progress = useUserState((state) => selectProgress(state, collection));
  return { records, ...progress, retry: mirror.watchCurrent };
}
