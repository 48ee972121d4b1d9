import { observationPhotoKey } from '@leafwall/core/records/mediaKeys.js';
import { useMediaFile } from '../data/useMediaFile';
import { useUpload } from '../data/useUpload';

/** Until the server has an observation's photo, only the phone that took it can show it. */
export function useObservationPhoto(observation) {
  const queued = useUpload(observation.id);
  return useMediaFile(queued ? observationPhotoKey(observation) : (observation.photoKey ?? null));
}
