import { selectCopy, selectOnline, selectWorkspaceId } from '../../sync/selectors';
import { visibleRecords } from '../../sync/visibleRecords';
import { useUserState } from './useUserState';

function mayStillArrive(state, collection) {
  const workspaceId = selectWorkspaceId(state);
  if (!workspaceId || state.mirrorFailures[workspaceId]) return false;
  const copy = selectCopy(state, collection);
  return !copy || (copy.status !== 'fresh' && selectOnline(state));
}

export const useRecord = (collection, id) =>
  useUserState((state) => {
    const record = visibleRecords(state, selectWorkspaceId(state), collection).get(id) ?? null;
    return { record, loading: Boolean(id) && !record && mayStillArrive(state, collection) };
  });
