import { useCallback } from 'react';
import { useLoaded } from '../useLoaded';
import { useServices } from '../useServices';

/** The server's count of what would go with a 'workspace', or with the 'account'. */
export function useDeletionPreview(scope, workspaceId = null) {
  const { callables } = useServices();
  return useLoaded(
    useCallback(
      () => callables.call('previewDeletion', { scope, workspaceId }),
      [callables, scope, workspaceId],
    ),
  );
}
