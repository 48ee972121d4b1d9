import { selectWorkspace } from '../selectors';
import { oneAtATime } from '../../utils/oneAtATime';
import { createWorkspaceMirror } from './workspaceMirror';

/** How old the copy of a workspace that is not on screen may get before it is fetched again. */
const REFETCH_AFTER_MS = 5 * 60 * 1000;

/** The phone's copy of all the user's workspaces: the current one live, the others after it. */
export function createMirror({ services, keys, store, mediaFiles, drafts }) {
  const mirrors = new Map();
  const fetchedAtMs = new Map();
  let watched = null;

  function publish(workspaceId, name, fields) {
    store.setState(({ copies }) => {
      const copy = copies[workspaceId];
      const part = { ...copy?.[name], ...fields };
      return { copies: { ...copies, [workspaceId]: { ...copy, [name]: part } } };
    });
  }

  function mirrorOf(workspaceId) {
    if (!mirrors.has(workspaceId)) {
      const ownKeys = keys.within(workspaceId);
      const mirror = createWorkspaceMirror({
        services,
        keys: ownKeys,
        workspaceId,
        publish: (name, fields) => ownKeys.isOpen() && publish(workspaceId, name, fields),
        mediaFiles,
        drafts,
      });
      mirrors.set(workspaceId, mirror);
    }
    return mirrors.get(workspaceId);
  }

  const isMember = (workspaceId) =>
    store.getState().workspaces?.some(({ id }) => id === workspaceId);

  function setFailure(workspaceId, failure) {
    services.errorLog.record(failure, 'mirror');
    store.setState(({ mirrorFailures }) => ({
      mirrorFailures: { ...mirrorFailures, [workspaceId]: failure },
    }));
  }

  function stop() {
    watched?.stop();
    watched = null;
  }

  function watchCurrent() {
    stop();
    const workspaceId = selectWorkspace(store.getState())?.id;
    if (!workspaceId) return;
    setFailure(workspaceId, null);
    const onFailure = (failure) => setFailure(workspaceId, failure);
    watched = { workspaceId, stop: mirrorOf(workspaceId).watch(onFailure) };
  }

  const fetchOthers = oneAtATime(async ({ olderThanMs = REFETCH_AFTER_MS } = {}) => {
    for (const { id } of store.getState().workspaces ?? []) {
      const nowMs = Date.parse(services.clock.now());
      const isRecent = nowMs - (fetchedAtMs.get(id) ?? 0) < olderThanMs;
      if (!keys.isOpen() || !isMember(id) || id === watched?.workspaceId || isRecent) continue;
      try {
        await mirrorOf(id).fetchOnce();
        fetchedAtMs.set(id, nowMs);
        setFailure(id, null);
      } catch (failure) {
        // It is fetched again at the next chance, or when it is opened.
        setFailure(id, failure);
      }
    }
  });

  async function forget(workspaceId) {
    const wiping = mirrorOf(workspaceId).wipe();
    mirrors.delete(workspaceId);
    fetchedAtMs.delete(workspaceId);
    store.setState(({ copies: { [workspaceId]: forgotten, ...copies } }) => ({ copies }));
    await Promise.all([wiping, mediaFiles.forgetWorkspace(workspaceId)]);
  }

  async function accept({ workspaceId, collection }, records) {
    if (isMember(workspaceId)) await mirrorOf(workspaceId).accept(collection, records);
  }

  return {
    watchCurrent,
    fetchOthers,
    forget,
    stop,
    accept,
    /** Reads a collection from the phone's storage into the store, unless that has been done. */
    open: ({ workspaceId, collection }) =>
      mirrorOf(workspaceId)
        .open(collection)
        .catch((failure) => setFailure(workspaceId, failure)),
    /** Gets one plot's records ahead of the rest. If that fails, they come with the rest. */
    fetchPlot: ({ workspaceId, collection, plotId }) =>
      mirrorOf(workspaceId)
        .open(collection)
        .then((copy) => copy.fetchPlot(plotId))
        .catch((failure) => services.errorLog.record(failure, 'mirror')),
    watchRecord: ({ workspaceId, collection, id }) =>
      mirrorOf(workspaceId).watchRecord(collection, id),
  };
}
