import { useCallback, useState } from 'react';
import { useLoaded } from './useLoaded';
import { useServices } from './useServices';
import { useUserData } from './useUserData';

/** Half-done work that outlives the app: a JSON `draft`, and a `folder` for its files. */
export function useDraft(name) {
  const { files } = useServices();
  const { keys, folder: userFolder } = useUserData();
  const key = `drafts/${name}`;
  const folder = `${userFolder}/${key}`;

  const stored = useLoaded(useCallback(() => keys.read(key), [keys, key]));
  const [edited, setEdited] = useState(null);

  const save = useCallback(
    async (value) => {
      setEdited({ key, value });
      await keys.write(key, value);
    },
    [keys, key],
  );

  const clear = useCallback(async () => {
    setEdited({ key, value: null });
    await keys.remove(key);
    await files.remove(folder);
  }, [keys, key, files, folder]);

  const { value: draft } = edited?.key === key ? edited : stored;
  return { loading: stored.loading, draft, save, clear, folder };
}
