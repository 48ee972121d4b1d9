import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { SCAN_PHOTOS } from '@leafwall/core/records/limits.js';
import { CAPTURE_METHODS, readSavedFilm } from '../../services/capture/captureMethods';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

/** Adds photos to a walk. `phase` is 'idle', 'capturing', or 'reading' the frames of a film. */
export function useShutter(viewfinderRef, walk) {
  const navigation = useNavigation();
  const { photos } = useServices();
  const [reading, setReading] = useState(false);
  const wanted = useRef(false);
  const capturing = useRef(null);

  const { run, busy, failure } = useAction((capture) => {
    wanted.current = true;
    setReading(false);
    capturing.current = capture({
      viewfinder: viewfinderRef.current,
      photos,
      keep: walk.add,
      savedFilm: walk.savedFilm,
      room: SCAN_PHOTOS.max - walk.photoCount,
      isWanted: () => wanted.current,
      onFilmed: () => setReading(true),
    });
    return capturing.current;
  });

  const resumeFilm = walk.draft?.film ? () => run(readSavedFilm) : null;

  // The app may have been closed before all the frames of a film were taken.
  const onOpened = useEffectEvent(() => resumeFilm?.());
  useEffect(() => {
    onOpened();
  }, []);

  /** Resolves once everything that the camera has taken is saved. */
  const stop = useCallback(async () => {
    wanted.current = false;
    viewfinderRef.current?.stopFilming();
    await Promise.allSettled([capturing.current]);
  }, [viewfinderRef]);

  // A phone call or another screen interrupts the walk, and the camera must not go on alone.
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', stop);
      return () => {
        subscription.remove();
        stop();
      };
    }, [stop]),
  );

  usePreventRemove(busy, async ({ data }) => {
    await stop();
    navigation.dispatch(data.action);
  });

  const start = (method) => run(CAPTURE_METHODS[method]);
  const busyPhase = reading ? 'reading' : 'capturing';
  return { phase: busy ? busyPhase : 'idle', failure, start, stop, resumeFilm };
}
