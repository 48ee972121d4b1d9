import { useContext } from 'react';
import { useStore } from 'zustand';
import { StoresContext } from '../../sync/session/StoresContext';
import { useUserState } from '../data/useUserState';

function selectStatus({ needsProfile, profile, workspaces }) {
  if (needsProfile) return 'needsProfile';
  return profile && workspaces ? 'signedIn' : 'starting';
}

/** `status` is 'starting', 'signedOut', 'needsProfile' or 'signedIn'. */
export function useSession() {
  const { session, actions } = useContext(StoresContext);
  const { known, user, heldStatus } = useStore(session);
  const userStatus = useUserState(selectStatus);

  if (!user) return { status: known ? 'signedOut' : 'starting', user, ...actions };
  return { status: heldStatus ?? userStatus, user, ...actions };
}
