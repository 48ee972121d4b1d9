export const selectOnline = ({ connected, reachable }) => connected && reachable;

/** The chosen workspace, or else one of the user's own, or else any. */
export function selectWorkspace({ workspaces, chosenWorkspaceId }) {
  if (!workspaces) return null;
  const chosen = workspaces.find(({ id }) => id === chosenWorkspaceId);
  return chosen ?? workspaces.find(({ role }) => role === 'owner') ?? workspaces[0] ?? null;
}

export const selectWorkspaceId = (state) => selectWorkspace(state)?.id ?? null;

/** A collection or live record of the current workspace. Undefined until read from storage. */
export const selectCopy = (state, name) => state.copies[selectWorkspaceId(state)]?.[name];

export const selectHomeIsFresh = (state) =>
  ['plots', 'summaries'].every((name) => selectCopy(state, name)?.status === 'fresh');

/** The profile with its unsent changes. */
export function selectProfile({ profile, writes }) {
  const changes = writes.filter(({ kind, failure }) => kind === 'profile' && !failure);
  return changes.reduce((changed, { fields }) => ({ ...changed, ...fields }), profile);
}

export const selectLanguage = (state, locale) => selectProfile(state)?.language ?? locale.language;
export const selectUnits = (state, locale) => selectProfile(state)?.units ?? locale.units;

export const selectUnsentCount = ({ writes, uploads }) => writes.length + uploads.length;

export const selectRefusedCount = ({ writes, uploads }) =>
  [...writes, ...uploads].filter(({ failure }) => failure).length;
