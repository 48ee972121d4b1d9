import { useAction } from '../useAction';
import { useLoaded } from '../useLoaded';
import { useServices } from '../useServices';
import { useUserFolder } from './useUserFolder';

/** How many errors the log held when the screen opened, and the action that shares it as a file. */
export function useErrorLog() {
  const { errorLog, files } = useServices();
  const path = `${useUserFolder()}/leafwall-errors.txt`;
  const { value: entries } = useLoaded(errorLog.read);

  const share = useAction(async () => {
    await files.writeText(path, await errorLog.asText());
    await files.share(path, { mimeType: 'text/plain' });
  });

  return { count: entries?.length ?? 0, share };
}
