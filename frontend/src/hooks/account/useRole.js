import { canEdit } from '@leafwall/core/records/roles.js';
import { selectWorkspace } from '../../sync/selectors';
import { useUserState } from '../data/useUserState';

export function useRole() {
  const role = useUserState((state) => selectWorkspace(state)?.role ?? null);
  return { canEdit: canEdit(role) };
}
