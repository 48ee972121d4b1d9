import { dayOf } from '@leafwall/core/time/days.js';
import { useUserFolder } from '../data/useUserFolder';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

/** Downloads a scan's full cloud as PLY and opens the share sheet on it. */
export function useShareCloud(scan, plot) {
  const { files, media } = useServices();
  const folder = `${useUserFolder()}/shared-cloud`;

  return useAction(async () => {
    const path = `${folder}/scan-${dayOf(scan.capturedAt, plot.timeZone)}-${scan.id}.ply`;
    const url = await media.getUrl(scan.plyKey);
    // A full cloud is large, so only the one shared last stays on the phone.
    await files.remove(folder);
    await files.download(url, path);
    await files.share(path, { mimeType: 'application/octet-stream' });
  });
}
