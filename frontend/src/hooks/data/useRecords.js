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
  const found = useUserState((state) =>
    selectRecords(state, { workspaceId: selectWorkspaceId(state), collection, plotId }),
  );
  return { ...found, retry: mirror.watchCurrent };
}
