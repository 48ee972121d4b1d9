import { selectLanguage, selectUnits } from '../../sync/selectors';
import { useUserState } from '../data/useUserState';
import { useServices } from '../useServices';

/** The user's language and units, or else the phone's. The clock is always the phone's. */
export function usePreferences() {
  const { locale } = useServices();
  return useUserState((state) => ({
    language: selectLanguage(state, locale),
    units: selectUnits(state, locale),
    hour12: locale.hour12,
  }));
}
