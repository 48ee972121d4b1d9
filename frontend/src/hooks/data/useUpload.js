import { UNREACHABLE } from '../../services/TemporaryFailure';
import { useUserData } from './useUserData';
import { useUserState } from './useUserState';

function selectUpload({ writes, uploads, sharesSent, uploadsHeldBy }, recordId) {
  const upload = uploads.find(({ id }) => id === recordId);
  if (!upload) {
    const write = writes.find((each) => each.id === recordId && each.upload && !each.failure);
    return write ? { sent: 0, total: write.upload.files.length, share: 0, failure: null } : null;
  }
  const { sent, files } = upload;
  const onTheirWay = files.slice(sent).reduce((sum, { key }) => sum + (sharesSent[key] ?? 0), 0);
  // Having no signal is no failure: the upload just waits.
  const heldBy = uploadsHeldBy?.reason === UNREACHABLE ? null : uploadsHeldBy;
  return {
    sent,
    total: files.length,
    share: (sent + onTheirWay) / files.length,
    failure: upload.failure ?? heldBy,
  };
}

/** How far a record's files have got, or null if this phone has none of them to send. */
export function useUpload(recordId) {
  const { store, uploads } = useUserData();
  const progress = useUserState((state) => selectUpload(state, recordId));
  const retry = () => uploads.retry(store.getState().uploads.filter(({ id }) => id === recordId));
  return progress && { ...progress, retry };
}
