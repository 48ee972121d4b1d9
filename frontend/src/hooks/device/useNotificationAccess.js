import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../useServices';

/** `access` is 'granted', 'undetermined' or 'denied', or null until the phone has said. */
export function useNotificationAccess() {
  const { notifier } = useServices();
  const [access, setAccess] = useState(null);

  // The user may come back from the phone's settings having changed it.
  useEffect(() => {
    const check = () => notifier.permission().then(setAccess);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [notifier]);

  return { access, ask: () => notifier.requestPermission().then(setAccess) };
}
