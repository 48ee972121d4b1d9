import { Refusal } from '@leafwall/core/records/Refusal.js';
import { useCallable } from '../data/useCallable';
import { useUserFolder } from '../data/useUserFolder';
import { useFormat } from '../useFormat';
import { useServices } from '../useServices';

const EXPORT_TIMEOUT_MS = 5 * 60 * 1000;

/** `shareExport(request)` has the server make a file, then opens the share sheet on it. */
export function useExport(callName = 'exportFile') {
  const { files } = useServices();
  const { language, units } = useFormat();
  const call = useCallable();
  const folder = `${useUserFolder()}/exports`;

  return async function shareExport(request) {
    const options = { timeoutMs: EXPORT_TIMEOUT_MS };
    const { url, name, mimeType } = await call(callName, { ...request, language, units }, options);
    // Another app may still be reading a shared file, so each one stays until the next export.
    await files.remove(folder);
    await files.download(url, `${folder}/${name}`).catch(() => {
      throw new Refusal('common.unreachable');
    });
    await files.share(`${folder}/${name}`, { mimeType });
  };
}
