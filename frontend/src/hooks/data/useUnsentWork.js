import { UNREACHABLE } from '../../services/TemporaryFailure';
import { useUserData } from './useUserData';
import { useUserState } from './useUserState';

const isRefused = ({ failure }) => Boolean(failure);

/** Both queues as the user sees them. `setback` is what holds them up, other than being offline. */
export function useUnsentWork() {
  const { writes, uploads } = useUserData();
  const queued = useUserState((state) => ({ writes: state.writes, uploads: state.uploads }));
  const setback = useUserState(({ writesHeldBy, uploadsHeldBy }) =>
    [writesHeldBy, uploadsHeldBy].find((failure) => failure && failure.reason !== UNREACHABLE),
  );
  const entries = [...queued.writes, ...queued.uploads];

  return {
    refused: entries.filter(isRefused),
    waiting: entries.filter((entry) => !isRefused(entry)),
    setback,

    retryAll: () => Promise.all([writes.retry(queued.writes), uploads.retry(queued.uploads)]),

    discard: (chosen) =>
      Promise.all([
        writes.discard(chosen.filter(({ kind }) => kind !== 'upload')),
        uploads.discard(chosen.filter(({ kind }) => kind === 'upload')),
      ]),
  };
}
