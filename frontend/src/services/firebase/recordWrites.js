import { recordPath, userPath } from '@leafwall/core/records/paths.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { canEdit } from '@leafwall/core/records/roles.js';
import { toStored } from '@leafwall/core/records/stored.js';
import { doc, getDoc, runTransaction, serverTimestamp } from 'firebase/firestore/lite';
import { answerTo } from './deadline';
import { DENIED } from './failures';

const stamped = (fields) => ({ ...toStored(fields), updatedAt: serverTimestamp() });
const created = ({ fields, ownerId, queuedAt }) =>
  stamped({ ...fields, ownerId, createdAt: queuedAt });

/**
 * The writes that the rules allow a document's owner. Each reads first, so that it is harmless to
 * repeat. `db` is Firestore Lite, which has no queue of its own and fails when offline.
 */
export function createRecordWrites(db) {
  const recordAt = ({ workspaceId, collection, id }) =>
    doc(db, recordPath(workspaceId, collection, id));
  const transact = (work) => answerTo(runTransaction(db, work, { maxAttempts: 1 }));

  // A denial by the rules gives no reason, so the cause has to be looked up.
  async function causeOfDenial({ workspaceId, id, ownerId, plotId }) {
    const read = (collection, documentId) =>
      answerTo(getDoc(doc(db, recordPath(workspaceId, collection, documentId))));
    try {
      const member = await read('members', ownerId);
      if (!member.exists()) return 'sync.notShared';
      if (!canEdit(member.get('role'))) return 'sync.viewOnly';
      const tombstones = await Promise.all([read('deletions', id), read('deletions', plotId)]);
      return tombstones.some((tombstone) => tombstone.exists()) ? 'sync.deleted' : DENIED;
    } catch (failure) {
      if (failure.reason === DENIED) return 'sync.notShared';
      throw failure;
    }
  }

  async function changeRecord(write, change) {
    let gaveUp = false;
    try {
      await transact(async (transaction) => {
        const record = await transaction.get(recordAt(write));
        // An answer can come after the deadline, when writing would undo the edits sent since.
        if (!gaveUp) change(transaction, record);
      });
    } catch (failure) {
      gaveUp = true;
      throw failure.reason === DENIED ? new Refusal(await causeOfDenial(write)) : failure;
    }
  }

  return {
    create: (write) =>
      changeRecord(write, (transaction, record) => {
        if (!record.exists()) transaction.set(record.ref, created(write));
      }),

    update: (write) =>
      changeRecord(write, (transaction, record) => {
        if (!record.exists()) throw new Refusal('sync.deleted');
        // A repeat would undo whatever a colleague has changed since the first try.
        if (record.get('lastOpId') === write.opId) return;
        transaction.update(record.ref, stamped({ ...write.fields, lastOpId: write.opId }));
      }),

    updateProfile: (userId, fields) =>
      transact(async (transaction) => {
        transaction.update(doc(db, userPath(userId)), fields);
      }),
  };
}
