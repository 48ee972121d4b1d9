import { selectWorkspace } from '../selectors';
import { oneAtATime } from '../../utils/oneAtATime';
import { createWorkspaceMirror } from './workspaceMirror';

/** How old the copy of a workspace that is not on screen may get before it is fetched again. */
const REFETCH_AFTER_MS = 5 * 60 * 1000;

/** The phone's copy of all the user's workspaces: the current one live, the others after it. */
export function createMirror({ services, keys, store, mediaFiles }) {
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

  function of(workspaceId) {
    if (!mirrors.has(workspaceId)) {
      const ownKeys = keys.within(workspaceId);
      const mirror = createWorkspaceMirror({
        services,
        keys: ownKeys,
        workspaceId,
        publish: (name, fields) => ownKeys.isOpen() && publish(workspaceId, name, fields),
        onDeleted: mediaFiles.forgetRecord,
      });
      mirrors.set(workspaceId, mirror);
    }
    return mirrors.get(workspaceId);
  }

  const isMember = (workspaceId) =>
    store.getState().workspaces?.some(({ id }) => id === workspaceId);

  function stop() {
    watched?.stop();
    watched = null;
  }

  function watchCurrent() {
    stop();
    store.setState({ mirrorFailure: null });
    const workspaceId = selectWorkspace(store.getState())?.id;
    if (!workspaceId) return;
    const onFailure = (mirrorFailure) => store.setState({ mirrorFailure });
    watched = { workspaceId, stop: of(workspaceId).watch(onFailure) };
  }

  const fetchOthers = oneAtATime(async () => {
    for (const { id } of store.getState().workspaces ?? []) {
      const nowMs = Date.parse(services.clock.now());
      const isRecent = nowMs - (fetchedAtMs.get(id) ?? 0) < REFETCH_AFTER_MS;
      if (!keys.isOpen() || !isMember(id) || id === watched?.workspaceId || isRecent) continue;
      try {
        await of(id).fetchOnce();
        fetchedAtMs.set(id, nowMs);
      } catch {
        // Nobody is looking at it. It is fetched at the next chance, or when it is opened.
      }
    }
  });

  async function forget(workspaceId) {
    const wiping = of(workspaceId).wipe();
    mirrors.delete(workspaceId);
    fetchedAtMs.delete(workspaceId);
    store.setState(({ copies: { [workspaceId]: forgotten, ...copies } }) => ({ copies }));
    await Promise.all([wiping, mediaFiles.forgetWorkspace(workspaceId)]);
  }

  async function acceptAll({ workspaceId, collection }, records) {
    if (isMember(workspaceId)) await of(workspaceId).accept(collection, records);
  }

  return {
    watchCurrent,
    fetchOthers,
    forget,
    stop,
    watchRecord: ({ workspaceId, collection, id }) => of(workspaceId).watchRecord(collection, id),
    acceptAll,
    accept: (collection, record) =>
      acceptAll({ workspaceId: record.workspaceId, collection }, [record]),
  };
}
