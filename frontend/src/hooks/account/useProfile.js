import { selectProfile } from '../../sync/selectors';
import { useUserData } from '../data/useUserData';
import { useUserState } from '../data/useUserState';

export function useProfile() {
  const { writer } = useUserData();
  return { profile: useUserState(selectProfile), updateProfile: writer.updateProfile };
}
