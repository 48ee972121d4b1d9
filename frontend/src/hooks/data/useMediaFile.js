import { useMemo } from 'react';
import { useLoaded } from '../useLoaded';
import { useUserData } from './useUserData';

/** A MediaStore file as a file on the phone, which stays there for offline use. */
export function useMediaFile(key) {
  const { mediaFiles } = useUserData();
  const load = useMemo(() => (key ? () => mediaFiles.open(key) : null), [mediaFiles, key]);
  const { value: file, ...progress } = useLoaded(load);
  return { uri: file?.uri ?? null, ...progress };
}
