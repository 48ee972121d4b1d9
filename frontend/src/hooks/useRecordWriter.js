import { useMemo, useState } from 'react';
import { selectWorkspaceId } from '../stores/selectors';
import { useUserData } from './useUserData';

/**
 * Writes to the workspace in which the screen was opened, so that a form never lands in another
 * farm. Give `update` the record as its form `opened` with it: fields that the user left alone then
 * keep what a colleague has changed meanwhile.
 */
export function useRecordWriter() {
  const { writer, store } = useUserData();
  const [workspaceId] = useState(() => selectWorkspaceId(store.getState()));

  return useMemo(
    () => ({
      create: (collection, fields, { id, upload } = {}) =>
        writer.create({ workspaceId, collection, id }, fields, upload),
      createMany: (collection, list) => writer.createMany({ workspaceId, collection }, list),
      update: (collection, id, changes, { opened } = {}) =>
        writer.update({ workspaceId, collection, id }, changes, opened),
      remove: (collection, id) => writer.remove({ workspaceId, collection, id }),
    }),
    [writer, workspaceId],
  );
}
