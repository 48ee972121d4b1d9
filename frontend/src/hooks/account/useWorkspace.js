import { selectWorkspace, selectWorkspaces } from '../../sync/selectors';
import { useUserData } from '../data/useUserData';
import { useUserState } from '../data/useUserState';

/**
 * Each workspace is `{ id, name, givenName, role, owner }`. `name` is for screens, and says whose it is
 * if two have the same `givenName`. `workspace` is null for a user who has none left.
 */
export function useWorkspace() {
  const { switchTo } = useUserData();
  const workspace = useUserState(selectWorkspace);
  const workspaces = useUserState(selectWorkspaces);
  return { workspace, workspaces, switchTo };
}
