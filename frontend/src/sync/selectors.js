import { withDistinctNames } from '@leafwall/core/records/workspaceNames.js';
import { createSelector } from 'reselect';
import { groupsOf } from './outbox/groups';

export const selectOnline = ({ connected, reachable }) => connected && reachable;

/** The user's workspaces, under names that tell them apart. */
export const selectWorkspaces = createSelector(
  [({ workspaces }) => workspaces, ({ owners }) => owners],
  (workspaces, owners) =>
    withDistinctNames(
      (workspaces ?? []).map((each) => ({ ...each, owner: owners?.[each.id] ?? null })),
    ),
);

/** The chosen workspace, or else one of the user's own, or else any. */
export function selectWorkspace(state) {
  const workspaces = selectWorkspaces(state);
  const chosen = workspaces.find(({ id }) => id === state.chosenWorkspaceId);
  return chosen ?? workspaces.find(({ role }) => role === 'owner') ?? workspaces[0] ?? null;
}

export const selectWorkspaceId = (state) => selectWorkspace(state)?.id ?? null;

/** A workspace's copy of a collection or live record. Undefined until read from storage. */
export const selectCopy = (state, name, workspaceId = selectWorkspaceId(state)) =>
  state.copies[workspaceId]?.[name];

export const selectHomeIsFresh = (state) =>
  ['plots', 'summaries'].every((name) => selectCopy(state, name)?.status === 'fresh');

/** The profile with its unsent changes. */
export function selectProfile({ profile, writes }) {
  const changes = writes.filter(({ kind, failure }) => kind === 'profile' && !failure);
  return changes.reduce((changed, { fields }) => ({ ...changed, ...fields }), profile);
}

export const selectLanguage = (state, locale) => selectProfile(state)?.language ?? locale.language;
export const selectUnits = (state, locale) => selectProfile(state)?.units ?? locale.units;

/** The ids of the records whose deletion the server has yet to hear of. */
export const selectIdsBeingDeleted = ({ writes }) =>
  new Set(writes.filter(({ kind, failure }) => kind === 'remove' && !failure).map(({ id }) => id));

/** Both queues, as the things that the user saved: each is a list of the entries saved together. */
export const selectUnsentGroups = createSelector(
  [({ writes }) => writes, ({ uploads }) => uploads],
  (writes, uploads) => groupsOf([...writes, ...uploads]),
);

export const selectUnsentCount = (state) => selectUnsentGroups(state).length;

export const selectRefusedCount = (state) =>
  selectUnsentGroups(state).filter(([{ failure }]) => failure).length;
