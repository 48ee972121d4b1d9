import { checkedChanges, checkedNewFields } from '@leafwall/core/records/checkedFields.js';
import { RECORD_KINDS } from '@leafwall/core/records/kinds.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';

export const receiptIdOf = (userId, { opId }) => `${userId}_${opId}`;

const plotIdOf = (collection, record) =>
  collection === 'plots' ? record.id : (record.plotId ?? null);

function plotOf(collection, { plotId }, find) {
  if (RECORD_KINDS[collection].scope !== 'plot') return null;
  const plot = find('plots', plotId);
  if (!plot) throw new Refusal('sync.deleted');
  return plot;
}

// A phone that missed the reply sends the same write again, so each first looks for its own effect.
const STEPS_BY_KIND = {
  create({ collection, id, fields, queuedAt }, { userId, find }) {
    if (find(collection, id) || find('deletions', id)) return [];
    const plot = plotOf(collection, fields, find);
    const checked = checkedNewFields(collection, fields, { userId, plot });
    const record = { ...checked, ownerId: userId, createdAt: queuedAt };
    return [{ action: 'set', collection, id, fields: record }];
  },

  update(write, { userId, find }) {
    const { collection, id } = write;
    const receiptId = receiptIdOf(userId, write);
    const stored = find(collection, id);
    if (find('receipts', receiptId) || stored?.lastOpId === write.opId) return [];
    if (!stored) throw new Refusal('sync.deleted');
    const plot = plotOf(collection, stored, find);
    const fields = checkedChanges(collection, stored, write.fields, { userId, plot });
    const receipt = { plotId: plotIdOf(collection, stored) };
    return [
      { action: 'update', collection, id, fields },
      { action: 'set', collection: 'receipts', id: receiptId, fields: receipt },
    ];
  },

  // The tombstone tells phones to drop the record, and stops a replayed create.
  remove({ collection, id }, { find }) {
    if (RECORD_KINDS[collection].permanent) throw new Refusal('access.invalid', { field: 'kind' });
    const stored = find(collection, id);
    if (!stored) return [];
    const plotId = plotIdOf(collection, stored);
    return [
      { action: 'delete', collection, id, plotId },
      { action: 'set', collection: 'deletions', id, fields: { collection, plotId } },
    ];
  },
};

/**
 * The documents to set, update and delete for a user's writes, or a Refusal of them all.
 * `findStored(collection, id)` gives a stored record or null. Each write sees those before it.
 */
export function planWrites(writes, { userId, findStored }) {
  const changed = new Map();
  function find(collection, id) {
    const path = `${collection}/${id}`;
    return changed.has(path) ? changed.get(path) : findStored(collection, id);
  }

  return writes.flatMap((write) => {
    const steps = STEPS_BY_KIND[write.kind](write, { userId, find });
    for (const { action, collection, id, fields } of steps) {
      const after = action === 'delete' ? null : { ...find(collection, id), ...fields, id };
      changed.set(`${collection}/${id}`, after);
    }
    return steps;
  });
}
