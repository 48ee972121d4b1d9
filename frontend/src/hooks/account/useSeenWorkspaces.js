import { useUserData } from '../data/useUserData';
import { useUserState } from '../data/useUserState';

/** The workspaces that the user has opened or been shown on this phone. */
export function useSeenWorkspaces() {
  const seenIds = useUserState((state) => state.seenWorkspaceIds ?? []);
  return { seenIds, markSeen: useUserData().markWorkspacesSeen };
}
