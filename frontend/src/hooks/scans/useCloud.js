import { useCallback, useEffect, useEffectEvent } from 'react';
import { decodeCloud } from '@leafwall/core/cloud/phoneCloud.js';
import { useSyncState } from '../data/useSyncState';
import { useUserData } from '../data/useUserData';
import { useLoaded } from '../useLoaded';
import { useServices } from '../useServices';

/** A scan's decoded point cloud. Once downloaded it stays on the phone. */
export function useCloud(modelKey) {
  const { files } = useServices();
  const { mediaFiles } = useUserData();
  const { online } = useSyncState();

  const load = useCallback(async () => {
    const { uri, path } = await mediaFiles.open(modelKey);
    try {
      return decodeCloud(await files.readBytes(uri));
    } catch (failure) {
      // Dropping a damaged copy lets Retry download it again.
      await files.remove(path);
      throw failure;
    }
  }, [files, mediaFiles, modelKey]);

  const { value: cloud, failure, retry } = useLoaded(load);
  const retryIfFailed = useEffectEvent(() => failure && retry());
  useEffect(() => {
    if (online) retryIfFailed();
  }, [online]);

  return { cloud, failure, retry };
}
