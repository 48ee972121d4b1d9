import { useWindowDimensions } from 'react-native';

/** With text at its usual size, a screen narrower than this could not hold three captions. */
const LEAST_WIDTH = 280;

/** Whether the system's text is so large for this screen that columns have to become rows. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}
