import { useMemo, useState } from 'react';
import { selectWorkspaceId } from '../../sync/selectors';
import { useServices } from '../useServices';
import { useUserData } from './useUserData';

/**
 * Saves records on the phone, to be sent later. It writes to `chosenWorkspaceId`, or else to the
 * workspace in which the screen opened, so that a form never lands in another farm.
 *
 * `saveTogether` (all or nothing) and `saveEach` take a list of `{ kind, collection, id, fields }`,
 * where `kind` is 'create', 'update' or 'remove', and give the ids. A new record needs an `id` from
 * `newId` only if another refers to it.
 */
export function useRecordWriter(chosenWorkspaceId) {
  const { newId } = useServices();
  const { writer, store } = useUserData();
  const [openedIn] = useState(() => selectWorkspaceId(store.getState()));
  const workspaceId = chosenWorkspaceId ?? openedIn;

  return useMemo(() => {
    const inWorkspace = (change) => ({ workspaceId, ...change });
    const saveEach = (changes) => writer.saveEach(changes.map(inWorkspace));
    return {
      newId,
      create: (collection, fields, { id, upload } = {}) =>
        writer.create({ workspaceId, collection, id }, fields, upload),
      update: (collection, id, changes) => writer.update({ workspaceId, collection, id }, changes),
      remove: (collection, id) => writer.remove({ workspaceId, collection, id }),
      saveTogether: (changes) =>
        writer.saveTogether(changes.map((change) => ({ ...change, workspaceId }))),
      saveEach,
      createMany: (collection, list) =>
        saveEach(list.map((fields) => ({ kind: 'create', collection, fields }))),
      updateMany: (collection, list) =>
        saveEach(
          list.map(({ id, changes }) => ({ kind: 'update', collection, id, fields: changes })),
        ),
    };
  }, [newId, writer, workspaceId]);
}
