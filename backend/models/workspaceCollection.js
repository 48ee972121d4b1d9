import { RECORD_KINDS } from '@leafwall/core/records/kinds.js';
import { collectionPath, recordPath, workspacePath } from '@leafwall/core/records/paths.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { fromStored, toStored } from '@leafwall/core/records/stored.js';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

/** Fields as they are written. Phones fetch what changed by `updatedAt`, so every write sets it. */
export const stamped = (fields) => ({
  ...toStored(fields),
  updatedAt: FieldValue.serverTimestamp(),
});

export const fromSnapshot = (snapshot) =>
  snapshot.exists ? fromStored(snapshot.ref.parent.parent.id, snapshot) : null;

/** Leaves alone any document that has changed since its snapshot was read. */
export const updateUnchanged = (snapshots, fields) =>
  Promise.allSettled(
    snapshots.map(({ ref, updateTime }) =>
      ref.update(stamped(fields), { lastUpdateTime: updateTime }),
    ),
  );

const writeWhileExists = (path, write) =>
  getFirestore().runTransaction(async (transaction) => {
    const { exists } = await transaction.get(getFirestore().doc(path));
    if (!exists) throw new Refusal('access.gone');
    write(transaction);
  });

/** Reads and writes one of the collections that every workspace has. */
export function workspaceCollection(name) {
  const query = (workspaceId) => getFirestore().collection(collectionPath(workspaceId, name));
  const ref = (workspaceId, id) => query(workspaceId).doc(id);
  const find = async (workspaceId, id) => fromSnapshot(await ref(workspaceId, id).get());
  const readAll = async (matching) => (await matching.get()).docs.map(fromSnapshot);

  // Slow work can end after its plot was deleted, and must not leave an orphan.
  function parentPath(workspaceId, id, { plotId }) {
    if (RECORD_KINDS[name]?.scope === 'workspace') return workspacePath(workspaceId);
    return plotId ? recordPath(workspaceId, 'plots', plotId) : recordPath(workspaceId, name, id);
  }

  return {
    query,
    ref,
    fromSnapshot,
    find,

    async get(workspaceId, id) {
      const record = await find(workspaceId, id);
      if (!record) throw new Refusal('access.gone');
      return record;
    },

    list: (workspaceId) => readAll(query(workspaceId)),

    listForPlot: (workspaceId, plotId) => readAll(query(workspaceId).where('plotId', '==', plotId)),

    set: (workspaceId, id, fields) =>
      writeWhileExists(parentPath(workspaceId, id, fields), (transaction) =>
        transaction.set(ref(workspaceId, id), stamped(fields)),
      ),

    update: (workspaceId, id, fields) =>
      writeWhileExists(recordPath(workspaceId, name, id), (transaction) =>
        transaction.update(ref(workspaceId, id), stamped(fields)),
      ),
  };
}
