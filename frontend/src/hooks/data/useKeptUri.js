import { useMemo } from 'react';
import { useLoaded } from '../useLoaded';
import { useServices } from '../useServices';

/** The uri of a file kept on the phone: null without a `path`, and until it is known. */
export function useKeptUri(path) {
  const { files } = useServices();
  const load = useMemo(() => (path ? () => files.uriOf(path) : null), [files, path]);
  return useLoaded(load).value;
}
