import { UNREACHABLE } from '../../services/TemporaryFailure';
import { selectUnsentGroups } from '../../sync/selectors';
import { useUserData } from './useUserData';
import { useUserState } from './useUserState';

const isRefused = ([{ failure }]) => Boolean(failure);

/**
 * Both queues, as groups of the entries that were saved together. `heldBy` is the failure that
 * holds them up, other than being offline.
 */
export function useUnsentWork() {
  const { store, writes, uploads } = useUserData();
  const groups = useUserState(selectUnsentGroups);
  const heldBy = useUserState(({ writesHeldBy, uploadsHeldBy }) =>
    [writesHeldBy, uploadsHeldBy].find((failure) => failure && failure.reason !== UNREACHABLE),
  );

  return {
    refused: groups.filter(isRefused),
    waiting: groups.filter((group) => !isRefused(group)),
    heldBy,

    retryAll: () =>
      Promise.all([writes.retry(store.getState().writes), uploads.retry(store.getState().uploads)]),

    discard: (entries) =>
      Promise.all([
        writes.discard(entries.filter(({ kind }) => kind !== 'upload')),
        uploads.discard(entries.filter(({ kind }) => kind === 'upload')),
      ]),
  };
}
