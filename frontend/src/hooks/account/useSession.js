import { useContext } from 'react';
import { useStore } from 'zustand';
import { StoresContext } from '../../sync/session/StoresContext';
import { useUserState } from '../data/useUserState';

function selectStatus({ needsProfile, profile, workspaces }) {
  // A profile that the phone holds and the server no longer has was deleted with its account.
  if (needsProfile) return profile ? 'deleted' : 'needsProfile';
  return profile && workspaces ? 'signedIn' : 'starting';
}

/** `status` is 'starting', 'signedOut', 'needsProfile', 'signedIn' or 'deleted'. */
export function useSession() {
  const { session, actions } = useContext(StoresContext);
  const { known, user, heldStatus } = useStore(session);
  const userStatus = useUserState(selectStatus);

  if (!user) return { status: known ? 'signedOut' : 'starting', user, ...actions };
  return { status: heldStatus ?? userStatus, user, ...actions };
}
