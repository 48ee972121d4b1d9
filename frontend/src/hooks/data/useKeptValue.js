import { useCallback, useState } from 'react';
import { useLoaded } from '../useLoaded';
import { useUserData } from './useUserData';

/** A JSON value that this phone keeps for the user until sign-out. Saving null removes it. */
export function useKeptValue(name) {
  const { keys } = useUserData();
  const stored = useLoaded(useCallback(() => keys.read(name), [keys, name]));
  const [edited, setEdited] = useState(null);

  const save = useCallback(
    async (value) => {
      setEdited({ name, value });
      await (value === null ? keys.remove(name) : keys.write(name, value));
    },
    [keys, name],
  );

  const { value } = edited?.name === name ? edited : stored;
  return { loading: stored.loading, value, save };
}
