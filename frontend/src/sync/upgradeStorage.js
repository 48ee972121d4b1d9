import { upgradeOperationEdit } from '@leafwall/core/records/upgradeOperation.js';
import { visibleRecords } from './visibleRecords';

/** Format 1 stored no number. */
const FORMAT = 2;

const isOperationEdit = ({ kind, collection }) => kind === 'update' && collection === 'operations';

/**
 * Rewrites what an earlier release left in a user's storage, before the queues read it.
 * Mirrored records need no step here: core/records/upgrade.js upgrades them as they are read.
 */
export async function upgradeStorage({ userId, keys, store, mirror }) {
  if ((await keys.read('format')) === FORMAT) return;

  async function upgradeEdit(write, earlierWrites) {
    await mirror.open(write);
    const { copies, profile } = store.getState();
    const shown = visibleRecords(
      { copies, writes: earlierWrites },
      write.workspaceId,
      'operations',
    );
    const seen = shown.get(write.id);
    // Without the record as the user saw it, the edit stays as it is and the server may refuse it.
    if (!seen || seen.updatedAt > write.queuedAt) return write;
    const author = { userId, name: profile?.displayName, now: write.queuedAt };
    return { ...write, fields: upgradeOperationEdit(seen, write.fields, author) };
  }

  const stored = await keys.within('writes').readAll();
  const writes = [];
  for (const write of stored.sort((a, b) => a.place - b.place)) {
    writes.push(isOperationEdit(write) ? await upgradeEdit(write, [...writes]) : write);
  }
  await keys.writeAll([
    ...writes.map((write) => [`writes/${write.place}`, write]),
    ['format', FORMAT],
  ]);
}
