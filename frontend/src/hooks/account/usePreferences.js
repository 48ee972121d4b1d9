import { selectLanguage, selectUnits } from '../../sync/selectors';
import { useUserState } from '../data/useUserState';
import { useServices } from '../useServices';

/** The user's language and units, or the phone's where there is no choice to follow. */
export function usePreferences() {
  const { locale } = useServices();
  return useUserState((state) => ({
    language: selectLanguage(state, locale),
    units: selectUnits(state, locale),
  }));
}
