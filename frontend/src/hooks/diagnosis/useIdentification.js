import { useMemo } from 'react';
import { UNREACHABLE } from '../../services/TemporaryFailure';
import { useCallable } from '../data/useCallable';
import { useSyncState } from '../data/useSyncState';
import { useLoaded } from '../useLoaded';
import { useServices } from '../useServices';

/** The server's answer for a photo that is not saved yet. It asks again when the signal returns. */
export function useIdentification(uri, { crop, species, organ }) {
  const { files } = useServices();
  const { online } = useSyncState();
  const call = useCallable();
  const load = useMemo(() => {
    if (!online) return null;
    return async () =>
      call('identifyPhoto', { crop, species, organ, photoBase64: await files.readBase64(uri) });
  }, [call, files, online, uri, crop, species, organ]);
  const { value: result, ...progress } = useLoaded(load);
  return { result, ...progress, offline: !online || progress.failure?.reason === UNREACHABLE };
}
