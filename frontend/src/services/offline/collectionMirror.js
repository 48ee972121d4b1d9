import isEqual from 'react-fast-compare';
import { oneAtATime } from '../../utils/oneAtATime';
import { advanceCursor, fetchSince } from './cursor';
import { followChanges } from './followChanges';
import { openPages } from './pages';

// A scan's photo keys follow from its id, and would be nine tenths of its size.
const slim = ({ mediaKeys, ...record }) => record;

/**
 * The phone's copy of one collection of one workspace. It tells `onChange` its `records` by id and
 * its `status`: 'unfetched', 'stored' (fetched in an earlier run) or 'fresh'.
 */
export async function openCollectionMirror({ services, keys, source, isDeleted, onChange }) {
  const pages = await openPages(keys.within('pages'));
  let cursor = await keys.read('cursor');
  let status = cursor ? 'stored' : 'unfetched';
  let byId = pages.byId();

  function isNews(record) {
    const known = pages.get(record.id);
    return !isDeleted(record) && !(known?.updatedAt > record.updatedAt) && !isEqual(known, record);
  }

  /** `answer` is all that the server sent since the cursor last moved, once that is complete. */
  const accept = oneAtATime(async (records, answer = null) => {
    const news = records.map(slim).filter(isNews);
    news.forEach(pages.put);
    if (news.length > 0) byId = pages.byId();
    if (answer) status = 'fresh';
    await onChange({ records: byId, status }, news);

    // A cursor saved ahead of its records would skip them for good.
    await pages.save();
    if (!answer) return;
    cursor = advanceCursor(cursor, answer, services.clock.now());
    await keys.write('cursor', cursor);
  });

  const dropDeleted = oneAtATime(async () => {
    const deleted = [...byId.values()].filter(isDeleted);
    deleted.forEach(({ id }) => pages.remove(id));
    if (deleted.length > 0) byId = pages.byId();
    await onChange({ records: byId, status }, []);
    await pages.save();
  });

  const range = () => ({ ...source, since: fetchSince(cursor) });

  const watch = (handlers) =>
    followChanges({ records: services.records, range, accept, ...handlers });

  async function fetchOnce() {
    const records = await services.records.fetchChanges(range());
    await accept(records, records);
  }

  await dropDeleted();
  return { get: pages.get, accept, dropDeleted, watch, fetchOnce };
}
