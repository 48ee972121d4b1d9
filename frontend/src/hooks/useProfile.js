import { selectProfile } from '../stores/selectors';
import { useUserData } from './useUserData';
import { useUserState } from './useUserState';

export function useProfile() {
  const { writer } = useUserData();
  return { profile: useUserState(selectProfile), updateProfile: writer.updateProfile };
}
