import { createUserStore } from './createUserStore';
import { selectHomeIsFresh, selectOnline, selectWorkspaceId } from '../selectors';
import { createIdentity } from './identity';
import { restartOnFailure } from './restartOnFailure';
import { createMediaFiles } from '../mediaFiles';
import { createMirror } from '../mirror/mirror';
import { createRecordWriter } from '../outbox/recordWriter';
import { TemporaryFailure } from '../../services/TemporaryFailure';
import { createUploadQueue } from '../outbox/uploadQueue';
import { userFolder, userKeys } from '../userKeys';
import { watchConnection } from './watchConnection';
import { createWriteQueue } from '../outbox/writeQueue';

/** All that the phone holds for one user. Nothing in it is shared with the next one. */
export function createUserData(services, userId) {
  const store = createUserStore();
  const keys = userKeys(services.storage, userId);
  const folder = userFolder(userId);
  const mediaFiles = createMediaFiles(services, folder);

  /** Comes before each request, so that one account's work is never sent as another's. */
  async function confirmUser() {
    const signedInId = await services.account.currentUserId();
    if (signedInId !== userId || !keys.isOpen()) throw new TemporaryFailure();
  }

  const parts = { services, userId, store, mediaFiles, confirmUser };
  const mirrorKeys = keys.within('mirror');
  const mirror = createMirror({ ...parts, keys: mirrorKeys });
  const identity = createIdentity({ ...parts, keys, mirror });
  const uploads = createUploadQueue({ ...parts, keys: keys.within('uploads') });
  const writes = createWriteQueue({
    ...parts,
    keys: keys.within('writes'),
    mirror,
    identity,
    uploads,
  });
  let stops = [];

  async function sendAll() {
    await writes.sendNow();
    await uploads.sendNow();
  }

  function fetchOthers() {
    if (selectHomeIsFresh(store.getState())) mirror.fetchOthers();
  }

  /** For when the signal is back, or the app has come to the front. */
  function resume() {
    const state = store.getState();
    if (state.connected && !state.reachable) services.records.reconnect();
    if (state.mirrorFailures[selectWorkspaceId(state)]) mirror.watchCurrent();
    fetchOthers();
    sendAll();
  }

  async function open() {
    await Promise.all([identity.load(), writes.load(), uploads.load()]);
    stops = [
      store.subscribe(selectWorkspaceId, mirror.watchCurrent),
      store.subscribe(selectHomeIsFresh, fetchOthers),
      store.subscribe((state) => state.workspaces, fetchOthers),
      store.subscribe((state) => state.writes, uploads.sendNow),
      store.subscribe(selectOnline, (online) => online && resume()),
      restartOnFailure(services.delay, identity.watchProfile),
      restartOnFailure(services.delay, identity.watchWorkspaces),
      watchConnection(services, userId, store),
      mirror.stop,
      writes.stop,
      uploads.stop,
    ];
    mirror.watchCurrent();
    sendAll();
  }

  function close() {
    keys.close();
    stops.splice(0).forEach((stop) => stop());
  }

  return {
    userId,
    store,
    keys,
    folder,
    mediaFiles,
    mirror,
    writes,
    uploads,
    writer: createRecordWriter({ ...parts, writes }),
    switchTo: identity.switchTo,
    open,
    resume,
    sendAll,
    close,
    /** Removes what the server also holds, and leaves unsent work and drafts. */
    wipeCopies: () => Promise.all([mirrorKeys.wipe(), mediaFiles.forgetAll()]),
    wipe: () => Promise.all([keys.wipe(), services.files.remove(folder)]),
  };
}
