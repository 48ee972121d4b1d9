import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

const TICK_MS = 60 * 1000;

/** The present instant, renewed each minute and when the app comes back to the front. */
export function useNow() {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const renew = () => setNow(clock.now());
    const timer = setInterval(renew, TICK_MS);
    const subscription = AppState.addEventListener('change', renew);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);
  return now;
}
