import { dayOf } from '@leafwall/core/time/days.js';
import { firstCatchesAfter } from '@leafwall/core/traps/firstCatch.js';
import { useRecords } from '../data/useRecords';
import { useRecordWriter } from '../data/useRecordWriter';
import { useNow } from '../useNow';

const removing = (collection, records) =>
  records.map(({ id }) => ({ kind: 'remove', collection, id }));
const without = (records, removed) =>
  records.filter(({ id }) => !removed.some((each) => each.id === id));

/** A plot's `traps` and their `counts`. Each change to the counts also keeps its first catch right. */
export function useTraps(plot) {
  const now = useNow();
  const writer = useRecordWriter();
  const heldTraps = useRecords('traps', plot.id);
  const heldCounts = useRecords('trapCounts', plot.id);
  const [traps, counts] = [heldTraps.records, heldCounts.records];
  const today = dayOf(now, plot.timeZone);

  function firstCatchChanges({ pest }, countsAfter) {
    const change = { before: { traps, counts }, after: { traps, counts: countsAfter } };
    const firstCatches = firstCatchesAfter(plot, pest, change, today);
    if (!firstCatches) return [];
    return [{ kind: 'update', collection: 'plots', id: plot.id, fields: { firstCatches } }];
  }

  function saveCount(trap, { day, count }) {
    const fields = { plotId: plot.id, trapId: trap.id, day, count };
    const replaced = counts.filter((other) => other.trapId === trap.id && other.day === day);
    return writer.saveTogether([
      ...firstCatchChanges(trap, [...without(counts, replaced), fields]),
      ...removing('trapCounts', replaced),
      { kind: 'create', collection: 'trapCounts', fields },
    ]);
  }

  function removeCount(trap, { day }) {
    const removed = counts.filter((other) => other.trapId === trap.id && other.day === day);
    return writer.saveTogether([
      ...firstCatchChanges(trap, without(counts, removed)),
      ...removing('trapCounts', removed),
    ]);
  }

  function removeTrap(trap) {
    const own = counts.filter(({ trapId }) => trapId === trap.id);
    return writer.saveTogether([
      ...firstCatchChanges(trap, without(counts, own)),
      ...removing('trapCounts', own),
      ...removing('traps', [trap]),
    ]);
  }

  return {
    traps,
    counts,
    today,
    loading: heldTraps.loading || heldCounts.loading,
    failure: heldTraps.failure ?? heldCounts.failure,
    retry: heldTraps.retry,
    addTrap: (fields) => writer.create('traps', { plotId: plot.id, ...fields }),
    editTrap: (trap, changes) => writer.update('traps', trap.id, changes),
    removeTrap,
    saveCount,
    removeCount,
  };
}
