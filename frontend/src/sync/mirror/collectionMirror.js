import { upgraded } from '@leafwall/core/records/upgrade.js';
import isEqual from 'react-fast-compare';
import { oneAtATime } from '../../utils/oneAtATime';
import { backlogAfter } from './backlog';
import { advanceCursor, fetchSince } from './cursor';
import { followChanges } from './followChanges';
import { openPages } from './pages';

// A scan's photo keys follow from its id, and would be nine tenths of its size.
const withoutMediaKeys = ({ mediaKeys, ...record }) => record;

/**
 * The phone's copy of one collection of one workspace. It gives `onChange` its `records` by id and
 * its `status`: 'unfetched', 'partial' (it has a backlog), 'stored' (fetched in an earlier run) or
 * 'fresh'. Until it is whole, `wholePlots` lists the plots whose records are all there.
 */
export async function openCollectionMirror({ services, keys, source, isDeleted, onChange }) {
  const pages = await openPages(keys.within('pages'), (record) =>
    upgraded(source.collection, record),
  );
  let [cursor, backlog] = await Promise.all([keys.read('cursor'), keys.read('backlog')]);
  let status = cursor ? 'stored' : 'unfetched';
  let byId = pages.byId();
  let wholePlots = [];
  const inTurn = oneAtATime((step) => step());

  const publish = (changed) =>
    onChange({ records: byId, wholePlots, status: backlog ? 'partial' : status }, changed);
  const range = () => ({ ...source, since: fetchSince(cursor) });

  function isNewer(record) {
    const known = pages.get(record.id);
    return !isDeleted(record) && !(known?.updatedAt > record.updatedAt) && !isEqual(known, record);
  }

  async function saveRecords(records) {
    const changed = records.map(withoutMediaKeys).filter(isNewer);
    changed.forEach(pages.put);
    if (changed.length > 0) byId = pages.byId();
    await publish(changed);
    await pages.save();
  }

  async function setBacklog(next) {
    await keys.write('backlog', next);
    backlog = next;
  }

  async function saveAnswer(records, answer) {
    const { since } = range();
    const toFetch = backlogAfter(backlog, since, answer);
    const addsBacklog = toFetch !== backlog;
    if (addsBacklog) await setBacklog(toFetch);
    status = 'fresh';

    // A cursor saved ahead of its records would skip them for good.
    await saveRecords(records);
    // If the answer is full and stops short of the cursor, the cursor stays so that none is missed.
    if (!addsBacklog && answer.end?.updatedAt >= (since ?? '')) return;
    cursor = advanceCursor(cursor, answer.records, services.clock.now());
    await keys.write('cursor', cursor);
  }

  async function saveBacklogAnswer(asked, { records, end }) {
    await saveRecords(records);
    if (backlog === asked) await setBacklog(end && { ...asked, after: end });
    await publish([]);
  }

  async function dropDeleted() {
    const deleted = [...byId.values()].filter(isDeleted);
    deleted.forEach(({ id }) => pages.remove(id));
    if (deleted.length > 0) byId = pages.byId();
    await saveRecords([]);
  }

  /** `answer` is all that the server has sent since the last one, once that is complete. */
  const accept = (records, answer) =>
    inTurn(() => (answer ? saveAnswer(records, answer) : saveRecords(records)));

  const fetchBacklog = oneAtATime(async () => {
    while (backlog && keys.isOpen()) {
      const asked = backlog;
      const answer = await services.records.fetchChanges({ ...source, ...asked });
      await inTurn(() => saveBacklogAnswer(asked, answer));
    }
  });

  const watch = (handlers) =>
    followChanges({ records: services.records, range, accept, fetchBacklog, ...handlers });

  async function fetchOnce() {
    const answer = await services.records.fetchChanges(range());
    await accept(answer.records, answer);
    await fetchBacklog();
  }

  const fetchPlot = oneAtATime(async (plotId) => {
    const isWhole = status !== 'unfetched' && !backlog;
    if (isWhole || wholePlots.includes(plotId)) return;
    await accept(await services.records.fetchForPlot({ ...source, plotId }));
    wholePlots = [...wholePlots, plotId];
    await publish([]);
  });

  await dropDeleted();
  return {
    get: pages.get,
    accept,
    dropDeleted: () => inTurn(dropDeleted),
    watch,
    fetchOnce,
    fetchPlot,
  };
}
