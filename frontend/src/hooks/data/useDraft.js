import { useCallback } from 'react';
import { useServices } from '../useServices';
import { useKeptValue } from './useKeptValue';
import { useUserFolder } from './useUserFolder';

/**
 * Half-done work that outlives the app: a JSON `draft`, and a `folder` for its files.
 * Sign-out warns about it. Its name is `{what}-{id}`, and it goes with that plot or workspace.
 */
export function useDraft(name) {
  const { files } = useServices();
  const { loading, value: draft, save } = useKeptValue(`drafts/${name}`);
  const folder = `${useUserFolder()}/drafts/${name}`;

  const clear = useCallback(async () => {
    await save(null);
    await files.remove(folder);
  }, [save, files, folder]);

  return { loading, draft, save, clear, folder };
}
