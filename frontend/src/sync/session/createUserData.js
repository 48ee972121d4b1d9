import { TemporaryFailure } from '../../services/TemporaryFailure';
import { createDrafts } from '../drafts';
import { createMediaFiles } from '../mediaFiles';
import { createMirror } from '../mirror/mirror';
import { createRecordWriter } from '../outbox/recordWriter';
import { createUploadQueue } from '../outbox/uploadQueue';
import { createWriteQueue } from '../outbox/writeQueue';
import { selectHomeIsFresh, selectOnline, selectWorkspaceId } from '../selectors';
import { upgradeStorage } from '../upgradeStorage';
import { userFolder, userKeys } from '../userKeys';
import { createUserStore } from './createUserStore';
import { createIdentity } from './identity';
import { restartOnFailure } from './restartOnFailure';
import { watchConnection } from './watchConnection';

/** All that the phone holds for one user. Nothing in it is shared with the next one. */
export function createUserData(services, userId) {
  const store = createUserStore();
  const keys = userKeys(services.storage, userId);
  const folder = userFolder(userId);
  const mediaFiles = createMediaFiles(services, folder);
  const drafts = createDrafts(services, keys.within('drafts'), folder);

  /** Comes before each request, so that one account's work is never sent as another's. */
  async function confirmUser() {
    const signedInId = await services.account.currentUserId();
    if (signedInId !== userId || !keys.isOpen()) throw new TemporaryFailure();
  }

  const parts = { services, userId, store, mediaFiles, drafts, confirmUser };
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
  const stops = [];
  let isMirroring = false;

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
    await identity.load();
    await upgradeStorage({ userId, keys, store, mirror });
    await Promise.all([writes.load(), uploads.load()]);
    stops.push(
      store.subscribe((state) => state.writes, uploads.sendNow),
      store.subscribe(selectOnline, (online) => online && resume()),
      restartOnFailure(services.delay, identity.watchProfile),
      restartOnFailure(services.delay, identity.watchWorkspaces),
      watchConnection(services, userId, store),
      writes.stop,
      uploads.stop,
    );
    sendAll();
  }

  /** Only screens need the records, so the background task reads none. */
  function startMirror() {
    if (isMirroring) return;
    isMirroring = true;
    stops.push(
      store.subscribe(selectWorkspaceId, mirror.watchCurrent),
      store.subscribe(selectHomeIsFresh, fetchOthers),
      store.subscribe((state) => state.workspaces, fetchOthers),
      mirror.stop,
    );
    mirror.watchCurrent();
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
    drafts,
    mirror,
    writes,
    uploads,
    writer: createRecordWriter({ ...parts, writes }),
    switchTo: identity.switchTo,
    markWorkspacesSeen: identity.markSeen,
    open,
    startMirror,
    resume,
    sendAll,
    close,
    /** Removes what the server also holds, and leaves unsent work and drafts. */
    wipeCopies: () => Promise.all([mirrorKeys.wipe(), mediaFiles.forgetAll()]),
    wipe: () => Promise.all([keys.wipe(), services.files.remove(folder)]),
  };
}
