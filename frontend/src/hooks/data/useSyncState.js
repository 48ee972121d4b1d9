import { selectOnline, selectRefusedCount, selectUnsentCount } from '../../sync/selectors';
import { useUserState } from './useUserState';

/** `unsentCount` includes the `refusedCount` changes that the server turned down. */
export const useSyncState = () =>
  useUserState((state) => ({
    online: selectOnline(state),
    unsentCount: selectUnsentCount(state),
    refusedCount: selectRefusedCount(state),
  }));
