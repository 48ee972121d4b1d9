import { TemporaryFailure } from '../../services/TemporaryFailure';

/** Deleting a plot of thousands of records outlasts a callable's usual 70 seconds. */
export const DELETE_TIMEOUT_MS = 9 * 60 * 1000;
/** The rules may look up 20 documents a request: the membership, and one tombstone a plot. */
export const PLOTS_PER_REQUEST = 19;

const inGroups = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );

/**
 * Sends queued writes, then puts their outcome in the mirror. The queue lets go of a write only
 * after that, so what the user entered is on screen the whole time.
 */
export function createWriteSender({ services, userId, mirror, uploads, identity }) {
  const { records, callables } = services;

  async function readBack(write) {
    const record = await records.fetchRecord(write).catch((failure) => {
      if (failure instanceof TemporaryFailure) throw failure;
      // The write itself went through, even if access has ended since.
      return null;
    });
    if (record) await mirror.accept(write.collection, record);
  }

  const senders = {
    async create(write) {
      await records.create(write);
      await readBack(write);
      if (write.upload) await uploads.takeOver(write);
    },

    async update(write) {
      const { workspaceId, collection, id, fields: changes, opId } = write;
      // The rules let only its owner write a record. The server does it for other editors.
      if (write.ownerId === userId) await records.update(write);
      else await callables.call('updateRecord', { workspaceId, collection, id, changes, opId });
      await readBack(write);
    },

    async remove({ workspaceId, collection, id, plotId }) {
      const address = { workspaceId, collection, id };
      await callables.call('deleteRecord', address, { timeoutMs: DELETE_TIMEOUT_MS });
      await mirror.accept('deletions', { ...address, plotId });
      await uploads.discardUnder(id);
    },

    async profile({ fields }) {
      await records.updateProfile(userId, fields);
      await identity.acceptProfileChange(fields);
    },
  };

  async function createPlots(writes) {
    const groups = inGroups(writes, PLOTS_PER_REQUEST);
    await Promise.all(groups.map((group) => records.createAll(group)));

    const source = { workspaceId: writes[0].workspaceId, collection: 'plots' };
    const readGroup = (group) =>
      records.fetchRecords({ ...source, ids: group.map(({ id }) => id) });
    const plots = await Promise.all(groups.map(readGroup));
    await mirror.acceptAll(source, plots.flat());
  }

  return { send: (write) => senders[write.kind](write), createPlots };
}
