import { RECORD_KINDS } from '@leafwall/core/records/kinds.js';
import { TemporaryFailure } from '../../services/TemporaryFailure';

const toRequest = ({ kind, collection, id, fields, opId, queuedAt }) => ({
  kind,
  collection,
  id,
  fields,
  opId,
  queuedAt,
});

const toTombstone = ({ workspaceId, collection, id, plotId }) => ({
  workspaceId,
  collection,
  id,
  plotId,
});

/**
 * Sends queued writes, then puts their outcome in the mirror. The queue lets go of a write only
 * after that, so what the user entered is on screen the whole time.
 */
export function createWriteSender({ services, userId, mirror, uploads, identity }) {
  const { records, callables } = services;

  /** The rules let only its owner write a document. All else goes through the server's function. */
  const isDirect = ({ kind, collection, ownerId, groupId }) =>
    kind === 'profile' ||
    (RECORD_KINDS[collection].writtenBy === 'owner' &&
      ownerId === userId &&
      kind !== 'remove' &&
      !groupId);

  async function sendProfile({ fields }) {
    await records.updateProfile(userId, fields);
    await identity.acceptProfileChange(fields);
  }

  async function sendDirectly(write) {
    await records[write.kind](write);
    const record = await records.fetchRecord(write).catch((failure) => {
      if (failure instanceof TemporaryFailure) throw failure;
      // The write itself went through, even if access has ended since.
      return null;
    });
    if (record) await mirror.accept(write, [record]);
    if (write.upload) await uploads.addFilesOf(write);
  }

  async function sendThroughServer(writes) {
    const [{ workspaceId }] = writes;
    const request = { workspaceId, writes: writes.map(toRequest) };
    const { records: saved } = await callables.call('saveRecords', request);

    for (const collection of new Set(writes.map((write) => write.collection))) {
      const isOfCollection = (record, index) => record && writes[index].collection === collection;
      await mirror.accept({ workspaceId, collection }, saved.filter(isOfCollection));
    }
    const removed = writes.filter(({ kind }) => kind === 'remove');
    if (removed.length === 0) return;
    await mirror.accept({ workspaceId, collection: 'deletions' }, removed.map(toTombstone));
    await uploads.discardUnder(removed.map(({ id }) => id));
  }

  return {
    isDirect,

    /** Takes one direct write, or any number of the others from one workspace. */
    send(writes) {
      const [first] = writes;
      if (first.kind === 'profile') return sendProfile(first);
      return isDirect(first) ? sendDirectly(first) : sendThroughServer(writes);
    },
  };
}
