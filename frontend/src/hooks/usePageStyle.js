import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../constants/metrics';

const ADD_BUTTON_ROOM = 96;

/** The padding of a scrolling screen, clear of the home bar and of an AddButton. */
export function usePageStyle(underAddButton) {
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingBottom: bottom + (underAddButton ? ADD_BUTTON_ROOM : space.lg),
  };
}
