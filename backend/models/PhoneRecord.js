import { Refusal } from '@leafwall/core/records/Refusal.js';
import { getFirestore } from 'firebase-admin/firestore';
import { Purge } from './Purge.js';
import { stamped, workspaceCollection } from './workspaceCollection.js';

const receipts = workspaceCollection('receipts');
const deletions = workspaceCollection('deletions');

const plotIdOf = (collection, snapshot) =>
  collection === 'plots' ? snapshot.id : snapshot.get('plotId');

/** Changes to a record of any collection that phones write, whoever owns it. */
export const PhoneRecord = {
  /**
   * Writes what `changesFor(record)` returns, once for each receipt. A phone that missed the reply
   * sends its edit again, which must not undo what someone else has changed since.
   */
  updateOnce: ({ workspaceId, collection, id, receiptId }, changesFor) =>
    getFirestore().runTransaction(async (transaction) => {
      const records = workspaceCollection(collection);
      const [record, receipt] = await transaction.getAll(
        records.ref(workspaceId, id),
        receipts.ref(workspaceId, receiptId),
      );
      if (receipt.exists) return;
      if (!record.exists) throw new Refusal('access.gone');
      transaction.update(record.ref, stamped(await changesFor(records.fromSnapshot(record))));
      transaction.create(receipt.ref, stamped({ plotId: plotIdOf(collection, record) }));
    }),

  /**
   * Swaps the record for a tombstone, which tells phones to drop it and stops a replayed create.
   * Returns the purge of what belonged to it, or null if there is no such record.
   */
  remove: ({ workspaceId, collection, id }, now) =>
    getFirestore().runTransaction(async (transaction) => {
      const record = await transaction.get(workspaceCollection(collection).ref(workspaceId, id));
      if (!record.exists) return null;
      const plotId = plotIdOf(collection, record);
      transaction.delete(record.ref);
      transaction.set(deletions.ref(workspaceId, id), stamped({ collection, plotId }));
      const target =
        collection === 'plots' ? { kind: 'plot' } : { kind: 'record', collection, recordId: id };
      return Purge.add(transaction, { ...target, workspaceId, plotId }, now);
    }),
};
