import { difference, union } from 'd3-array';
import isEqual from 'react-fast-compare';
import { selectWorkspace } from '../selectors';
import { oneAtATime } from '../../utils/oneAtATime';

const STORED = ['profile', 'workspaces', 'chosenWorkspaceId', 'owners', 'seenWorkspaceIds'];

/** The user's profile and memberships, kept on the phone and followed on the server. */
export function createIdentity({ services, userId, keys, store, mirror }) {
  async function save(name, value) {
    store.setState({ [name]: value });
    await keys.write(name, value);
  }

  async function acceptProfile(profile) {
    store.setState({ needsProfile: profile === null });
    if (profile && !isEqual(profile, store.getState().profile)) await save('profile', profile);
  }

  const acceptWorkspaces = oneAtATime(async (unsorted) => {
    const workspaces = [...unsorted].sort((a, b) => a.name.localeCompare(b.name));
    const before = store.getState().workspaces;
    if (isEqual(workspaces, before)) return;
    const lost = (before ?? []).filter(({ id }) => !workspaces.some((kept) => kept.id === id));
    store.setState({ workspaces });

    // The list is saved last, so that a drop that is cut short is done again.
    await Promise.all(lost.map(({ id }) => mirror.forget(id)));
    await markUnseen(lost.map(({ id }) => id));
    await keys.write('workspaces', workspaces);

    // With no choice made, a new invitation could change the workspace under the user's hands.
    const { chosenWorkspaceId } = store.getState();
    if (!chosenWorkspaceId || lost.some(({ id }) => id === chosenWorkspaceId)) {
      await switchTo(selectWorkspace(store.getState())?.id ?? null);
    }
  });

  /** Null if the owner cannot be fetched now. It is tried again when the list next arrives. */
  async function ownerOf(workspaceId) {
    try {
      return (
        store.getState().owners?.[workspaceId] ?? (await services.records.fetchOwner(workspaceId))
      );
    } catch (failure) {
      services.errorLog.record(failure, 'mirror');
      return null;
    }
  }

  const updateOwners = oneAtATime(async () => {
    const shared = store.getState().workspaces.filter(({ role }) => role !== 'owner');
    const pairs = await Promise.all(shared.map(async ({ id }) => [id, await ownerOf(id)]));
    const owners = Object.fromEntries(pairs);
    if (!isEqual(owners, store.getState().owners ?? {})) await save('owners', owners);
  });

  const seenIds = () => store.getState().seenWorkspaceIds ?? [];
  const markSeen = (ids) => save('seenWorkspaceIds', [...union(seenIds(), ids)]);
  const markUnseen = (ids) => save('seenWorkspaceIds', [...difference(seenIds(), ids)]);

  const switchTo = (workspaceId) =>
    Promise.all([save('chosenWorkspaceId', workspaceId), markSeen([workspaceId])]);

  return {
    switchTo,
    markSeen,
    acceptProfileChange: (fields) => save('profile', { ...store.getState().profile, ...fields }),

    async load() {
      const pairs = await Promise.all(STORED.map(async (name) => [name, await keys.read(name)]));
      store.setState(Object.fromEntries(pairs));
    },

    watchProfile: (onFailure) => services.records.watchProfile(userId, acceptProfile, onFailure),
    watchWorkspaces: (onFailure) =>
      services.records.watchWorkspaces(
        userId,
        (workspaces) => acceptWorkspaces(workspaces).then(updateOwners),
        onFailure,
      ),
  };
}
