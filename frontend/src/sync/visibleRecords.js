import { byPlot } from '@leafwall/core/records/byPlot.js';
import { upgraded } from '@leafwall/core/records/upgrade.js';
import { weakMapMemoize } from 'reselect';

const NO_RECORDS = new Map();

// Screens redraw a record when its identity changes, so the same inputs must give the same object.
const afterWrite = weakMapMemoize((record, write) => {
  const { kind, collection, id, workspaceId, ownerId, queuedAt, fields } = write;
  if (kind === 'update') return upgraded(collection, { ...record, ...fields, unsent: true });
  // A create whose reply was lost may already be in the mirror, with later changes.
  const created = { ...fields, id, workspaceId, ownerId, createdAt: queuedAt, updatedAt: queuedAt };
  return { ...(record ?? upgraded(collection, created)), unsent: true };
});

const withWaitingWrites = weakMapMemoize((stored, writes, workspaceId, collection) => {
  const waiting = writes.filter(
    (write) =>
      !write.failure && write.workspaceId === workspaceId && write.collection === collection,
  );
  if (waiting.length === 0) return stored;

  const records = new Map(stored);
  for (const write of waiting) {
    const record = records.get(write.id);
    if (write.kind === 'remove') records.delete(write.id);
    else if (record || write.kind === 'create') records.set(write.id, afterWrite(record, write));
  }
  return records;
});

const listOf = weakMapMemoize((records) => [...records.values()]);

/** A collection by id as the user sees it: the mirror, with the waiting writes applied. */
export function visibleRecords({ copies, writes }, workspaceId, collection) {
  const stored = copies[workspaceId]?.[collection]?.records ?? NO_RECORDS;
  return withWaitingWrites(stored, writes, workspaceId, collection);
}

/** The same as a list: of one plot, or of all if `plotId` is left out. */
export function visibleList(state, workspaceId, collection, plotId) {
  const all = listOf(visibleRecords(state, workspaceId, collection));
  return plotId ? byPlot(all)(plotId) : all;
}
