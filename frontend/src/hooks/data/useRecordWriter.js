import { useMemo, useState } from 'react';
import { selectWorkspaceId } from '../../sync/selectors';
import { useUserData } from './useUserData';

/** Writes to the workspace in which the screen opened, so a form never lands in another farm. */
export function useRecordWriter() {
  const { writer, store } = useUserData();
  const [workspaceId] = useState(() => selectWorkspaceId(store.getState()));

  return useMemo(
    () => ({
      create: (collection, fields, { id, upload } = {}) =>
        writer.create({ workspaceId, collection, id }, fields, upload),
      createMany: (collection, list) => writer.createMany({ workspaceId, collection }, list),
      update: (collection, id, changes) => writer.update({ workspaceId, collection, id }, changes),
      remove: (collection, id) => writer.remove({ workspaceId, collection, id }),
    }),
    [writer, workspaceId],
  );
}
