import { Setback } from '../services/offline/Setback';
import { selectCopy, selectOnline, selectWorkspaceId } from '../stores/selectors';
import { visibleList } from '../stores/visibleRecords';
import { useUserData } from './useUserData';
import { useUserState } from './useUserState';

const NOT_ON_PHONE = new Setback('sync.notOnPhone');
const READY = { loading: false, failure: null };

/** An empty list means "none" only if the collection has been fetched at some time. */
function selectProgress(state, collection) {
  const status = selectCopy(state, collection)?.status;
  if (!selectWorkspaceId(state) || status === 'stored' || status === 'fresh') return READY;
  const outOfReach = status === 'unfetched' && !selectOnline(state);
  const failure = outOfReach ? NOT_ON_PHONE : state.mirrorFailure;
  return { loading: !failure, failure };
}

/** The current workspace's records, or one plot's, with unsent changes, in no particular order. */
export function useRecords(collection, plotId) {
  const { mirror } = useUserData();
  const records = useUserState((state) =>
    visibleList(state, selectWorkspaceId(state), collection, plotId),
  );
  const progress = useUserState((state) => selectProgress(state, collection));
  return { records, ...(records.length > 0 ? READY : progress), retry: mirror.watchCurrent };
}
