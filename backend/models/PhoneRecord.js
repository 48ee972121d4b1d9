import { RECORD_KINDS } from '@leafwall/core/records/kinds.js';
import { recordPath } from '@leafwall/core/records/paths.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { getFirestore } from 'firebase-admin/firestore';
import { planWrites, receiptIdOf } from '../services/records/planWrites.js';
import { Purge } from './Purge.js';
import { fromSnapshot, stamped } from './workspaceCollection.js';

/** The most values that an `in` query takes. */
const PLOTS_PER_PURGE = 30;

/** Reads each path once, through a transaction or the database. Gives the records by path. */
async function readAll(reader, paths) {
  const refs = [...new Set(paths)].map((path) => getFirestore().doc(path));
  const snapshots = await reader.getAll(...refs);
  return new Map(snapshots.map((snapshot) => [snapshot.ref.path, fromSnapshot(snapshot)]));
}

/** Reads all that decides the writes, and returns `findStored(collection, id)`. */
async function readForWrites(transaction, { workspaceId, userId, writes }) {
  const pathOf = (collection, id) => recordPath(workspaceId, collection, id);
  const ofKind = (kind) => writes.filter((write) => write.kind === kind);
  const records = await readAll(transaction, [
    ...writes.map(({ collection, id }) => pathOf(collection, id)),
    ...ofKind('create').map(({ id }) => pathOf('deletions', id)),
    ...ofKind('update').map((write) => pathOf('receipts', receiptIdOf(userId, write))),
  ]);
  const plotIds = writes
    .map(({ collection, id, fields }) => (records.get(pathOf(collection, id)) ?? fields).plotId)
    .filter(Boolean);
  const parents = await readAll(transaction, [
    pathOf('members', userId),
    ...plotIds.map((plotId) => pathOf('plots', plotId)),
  ]);
  const stored = new Map([...records, ...parents]);
  return (collection, id) => stored.get(pathOf(collection, id)) ?? null;
}

/** What has to be removed after these steps, because it belonged to a deleted record. */
function purgeTargetsOf(steps) {
  const deleted = steps.filter(({ action }) => action === 'delete');
  const targets = deleted
    .filter(({ collection }) => RECORD_KINDS[collection].hasFiles)
    .map(({ collection, id, plotId }) => ({ kind: 'record', plotId, collection, recordId: id }));
  const plotIds = deleted.filter(({ collection }) => collection === 'plots').map(({ id }) => id);
  while (plotIds.length > 0) {
    targets.push({ kind: 'plot', plotIds: plotIds.splice(0, PLOTS_PER_PURGE) });
  }
  return targets;
}

/** The records of every kind that phones write, whoever owns them. */
export const PhoneRecord = {
  /** Applies all the writes or none. Returns the purges of what belonged to deleted records. */
  saveAll: (request, now) =>
    getFirestore().runTransaction(async (transaction) => {
      const { workspaceId, userId, writes } = request;
      const findStored = await readForWrites(transaction, request);
      // The workspace may have been deleted since the role was checked.
      if (!findStored('members', userId)) throw new Refusal('access.notMember');

      const steps = planWrites(writes, { userId, findStored });
      for (const { action, collection, id, fields } of steps) {
        const ref = getFirestore().doc(recordPath(workspaceId, collection, id));
        if (action === 'delete') transaction.delete(ref);
        else transaction[action](ref, stamped(fields));
      }
      return purgeTargetsOf(steps).map((target) =>
        Purge.add(transaction, { ...target, workspaceId }, now),
      );
    }),

  /** The record at each `{ collection, id }`, or null. */
  async findAll(workspaceId, addresses) {
    const paths = addresses.map(({ collection, id }) => recordPath(workspaceId, collection, id));
    const records = await readAll(getFirestore(), paths);
    return paths.map((path) => records.get(path));
  },
};
