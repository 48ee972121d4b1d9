import { useCallback } from 'react';
import { selectWorkspaceId } from '../../sync/selectors';
import { useServices } from '../useServices';
import { useUserState } from './useUserState';

/** `call(name, data, { timeoutMs })` runs a server function on the current workspace. */
export function useCallable() {
  const { callables } = useServices();
  const workspaceId = useUserState(selectWorkspaceId);
  return useCallback(
    (name, data, options) => callables.call(name, { workspaceId, ...data }, options),
    [callables, workspaceId],
  );
}
