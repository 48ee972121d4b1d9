const NO_RECORDS = new Map();

// Screens redraw a record when its identity changes, so the same inputs must give the same object.
const resultByWrite = new WeakMap();
const viewsByWrites = new WeakMap();
const listsByView = new WeakMap();

function cached(cache, key, make) {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key);
}

/** Like `cached`, but makes the value again when its `source` is another object. */
function cachedFrom(source, cache, key, make) {
  const known = cache.get(key);
  if (!known || known.source !== source) cache.set(key, { source, value: make() });
  return cache.get(key).value;
}

function afterWrite(record, { kind, id, workspaceId, ownerId, queuedAt, fields }) {
  if (kind === 'update') return { ...record, ...fields, unsent: true };
  // A create whose reply was lost may already be in the mirror, with later changes.
  const created = { ...fields, id, workspaceId, ownerId, createdAt: queuedAt, updatedAt: queuedAt };
  return { ...(record ?? created), unsent: true };
}

function layOver(stored, writes) {
  if (writes.length === 0) return stored;
  const records = new Map(stored);
  for (const write of writes) {
    const record = records.get(write.id);
    if (write.kind === 'remove') {
      records.delete(write.id);
    } else if (record || write.kind === 'create') {
      records.set(
        write.id,
        cachedFrom(record, resultByWrite, write, () => afterWrite(record, write)),
      );
    }
  }
  return records;
}

/** A collection by id as the user sees it: the mirror, with the waiting writes laid over it. */
export function visibleRecords({ copies, writes }, workspaceId, collection) {
  const stored = copies[workspaceId]?.[collection]?.records ?? NO_RECORDS;
  const isWaitingHere = (write) =>
    !write.failure && write.workspaceId === workspaceId && write.collection === collection;
  const views = cached(viewsByWrites, writes, () => new Map());
  return cachedFrom(stored, views, `${workspaceId}/${collection}`, () =>
    layOver(stored, writes.filter(isWaitingHere)),
  );
}

/** The same as a list: of one plot, or of all if `plotId` is left out. */
export function visibleList(state, workspaceId, collection, plotId) {
  const view = visibleRecords(state, workspaceId, collection);
  const lists = cached(listsByView, view, () => new Map());
  return cached(lists, plotId, () =>
    [...view.values()].filter((record) => !plotId || record.plotId === plotId),
  );
}
