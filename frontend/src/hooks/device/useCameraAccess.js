import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../useServices';

/** Asks for the camera: null until the user has answered, then true or false. */
export function useCameraAccess() {
  const { camera } = useServices();
  const [granted, setGranted] = useState(null);

  useEffect(() => {
    camera.requestAccess().then(setGranted, () => setGranted(false));
  }, [camera]);

  // Someone who refused may come back from the phone's settings having allowed it.
  useEffect(() => {
    if (granted !== false) return;
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active') setGranted(await camera.hasAccess());
    });
    return () => subscription.remove();
  }, [camera, granted]);

  return granted;
}
