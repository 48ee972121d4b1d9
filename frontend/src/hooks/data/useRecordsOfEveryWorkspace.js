import { useEffect, useMemo } from 'react';
import { selectWorkspaces } from '../../sync/selectors';
import { selectRecords } from '../../sync/selectRecords';
import { useUserData } from './useUserData';
import { useUserState } from './useUserState';

/** `{ workspace, records, loading, failure }` for each of the user's workspaces, also offline. */
export function useRecordsOfEveryWorkspace(collection) {
  const { mirror } = useUserData();
  const workspaces = useUserState(selectWorkspaces);
  const found = useUserState((state) =>
    selectWorkspaces(state).map(({ id }) => selectRecords(state, { workspaceId: id, collection })),
  );

  useEffect(() => {
    workspaces.forEach(({ id }) => mirror.open({ workspaceId: id, collection }));
  }, [mirror, workspaces, collection]);

  return useMemo(
    () => workspaces.map((workspace, index) => ({ workspace, ...found[index] })),
    [workspaces, found],
  );
}
