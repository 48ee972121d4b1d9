import { selectWorkspace } from '../../sync/selectors';
import { useUserData } from '../data/useUserData';
import { useUserState } from '../data/useUserState';

/** Each workspace is `{ id, name, role }`. `workspace` is null for a user who has none left. */
export function useWorkspace() {
  const { switchTo } = useUserData();
  const workspace = useUserState(selectWorkspace);
  const workspaces = useUserState((state) => state.workspaces ?? []);
  return { workspace, workspaces, switchTo };
}
