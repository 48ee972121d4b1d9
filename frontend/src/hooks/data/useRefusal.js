import { useUserState } from './useUserState';

/** Why the server refused this new record, which waits in Unsent work. Null for any other. */
export const useRefusal = (recordId) =>
  useUserState(
    ({ writes }) =>
      writes.find(({ kind, id }) => kind === 'create' && id === recordId)?.failure ?? null,
  );
