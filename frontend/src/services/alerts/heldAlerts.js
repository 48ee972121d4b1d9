import { advanceCursor, fetchSince } from '../../sync/mirror/cursor';
import { openPages } from '../../sync/mirror/pages';
import { TemporaryFailure } from '../TemporaryFailure';

const listOf = (pages) => [...pages.byId().values()];

/** A deleted plot's alert is simply gone, which shows only in the count. Then all are read anew. */
async function fetchInto(pages, cursor, { records, clock }, userId) {
  const since = fetchSince(cursor);
  const fetched = await records.fetchAlerts(userId, since);
  if (!since) listOf(pages).forEach(({ id }) => pages.remove(id));
  fetched.filter(({ id, updatedAt }) => pages.get(id)?.updatedAt !== updatedAt).forEach(pages.put);

  const heldCount = listOf(pages).filter(({ kind }) => kind === 'risk').length;
  if (since && heldCount !== (await records.countRiskAlerts(userId))) {
    return fetchInto(pages, null, { records, clock }, userId);
  }
  return advanceCursor(cursor, fetched, clock.now());
}

/**
 * The user's alerts, from a copy on the phone for which only the changed ones are read. With no
 * signal the copy stands. An alert takes its plot's name from `plotNames`, a Map by id.
 */
export async function heldAlerts({ services, userId, userKeys, plotNames = new Map() }) {
  const keys = userKeys.within('mirror').within('alerts');
  const pages = await openPages(keys.within('pages'));
  let cursor = await keys.read('cursor');
  try {
    cursor = await fetchInto(pages, cursor, services, userId);
  } catch (failure) {
    if (!(failure instanceof TemporaryFailure)) throw failure;
    // Never having read them is not the same as having none.
    if (!cursor) return null;
  }

  for (const alert of listOf(pages)) {
    const plotName = plotNames.get(alert.plotId) ?? alert.plotName;
    if (plotName !== alert.plotName) pages.put({ ...alert, plotName });
  }
  await pages.save();
  await keys.write('cursor', cursor);
  return listOf(pages);
}
