import { useEffect } from 'react';
import { selectWorkspaceId } from '../../sync/selectors';
import { selectRecords } from '../../sync/selectRecords';
import { useUserData } from './useUserData';
import { useUserState } from './useUserState';

/**
 * The current workspace's records, or one plot's, with unsent changes, in no particular order.
 * With `loading` or a `failure`, some may be missing.
 */
export function useRecords(collection, plotId) {
  const { mirror } = useUserData();
  const workspaceId = useUserState(selectWorkspaceId);
  const found = useUserState((state) => selectRecords(state, { workspaceId, collection, plotId }));

  useEffect(() => {
    if (plotId && found.loading) mirror.fetchPlot({ workspaceId, collection, plotId });
  }, [mirror, workspaceId, collection, plotId, found.loading]);

  return { ...found, retry: mirror.watchCurrent };
}
