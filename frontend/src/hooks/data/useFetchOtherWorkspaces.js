import { useCallback } from 'react';
import { useUserData } from './useUserData';

/** Only the current workspace is followed live. This fetches the others' changes now. */
export function useFetchOtherWorkspaces() {
  const { mirror } = useUserData();
  return useCallback(() => mirror.fetchOthers({ olderThanMs: 0 }), [mirror]);
}
