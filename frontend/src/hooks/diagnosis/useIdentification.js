import { useMemo } from 'react';
import { UNREACHABLE } from '../../services/TemporaryFailure';
import { useCallable } from '../data/useCallable';
import { useSyncState } from '../data/useSyncState';
import { useLoaded } from '../useLoaded';
import { useServices } from '../useServices';

/** Long enough for a server that has to start, and a photo on a slow signal. */
const TIMEOUT_MS = 20_000;

/** The server's answer for a photo that is not saved yet. It asks again when the signal returns. */
export function useIdentification(uri, { crop, species, organ }) {
  const { files } = useServices();
  const { online } = useSyncState();
  const call = useCallable();
  const load = useMemo(() => {
    if (!online) return null;
    return async () => {
      const photoBase64 = await files.readBase64(uri);
      return call(
        'identifyPhoto',
        { crop, species, organ, photoBase64 },
        { timeoutMs: TIMEOUT_MS },
      );
    };
  }, [call, files, online, uri, crop, species, organ]);
  const { value: result, ...progress } = useLoaded(load);
  return { result, ...progress, online, unanswered: progress.failure?.reason === UNREACHABLE };
}
