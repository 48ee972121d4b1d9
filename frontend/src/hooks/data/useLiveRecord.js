import { useEffect } from 'react';
import { selectCopy, selectOnline, selectWorkspaceId } from '../../sync/selectors';
import { useUserData } from './useUserData';
import { useUserState } from './useUserState';

/** A plot's `weather` or `risks` document: followed while mounted, and kept for offline use. */
export function useLiveRecord(collection, id, chosenWorkspaceId) {
  const { mirror } = useUserData();
  const workspaceId = useUserState((state) => chosenWorkspaceId ?? selectWorkspaceId(state));

  useEffect(() => {
    if (workspaceId) return mirror.watchRecord({ workspaceId, collection, id });
  }, [mirror, workspaceId, collection, id]);

  return useUserState((state) => {
    const copy = selectCopy(state, `${collection}/${id}`, workspaceId);
    const record = copy?.record ?? null;
    return { record, loading: !copy || (!record && !copy.answered && selectOnline(state)) };
  });
}
