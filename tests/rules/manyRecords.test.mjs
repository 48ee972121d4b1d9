import { randomUUID } from 'node:crypto';
import { createRecordReads } from '../../frontend/src/services/firebase/recordReads.js';
import { createRecordWrites } from '../../frontend/src/services/firebase/recordWrites.js';
import { RECORDS_PER_FETCH } from '../../frontend/src/sync/mirror/backlog.js';
import { PLOTS_PER_REQUEST } from '../../frontend/src/sync/outbox/writeSender.js';
import { sampleFields } from '../support/sampleRecords.mjs';
import { as, asServer, edit, inFarm } from './farm.mjs';

const { fetchChanges, fetchRecords } = createRecordReads(as.author);
const { createAll } = createRecordWrites(as.author);
const PLOTS = { workspaceId: 'farm', collection: 'plots' };

const newPlot = () => ({
  ...PLOTS,
  id: randomUUID(),
  ownerId: 'author',
  queuedAt: '2026-06-01T08:00:00.000Z',
  fields: sampleFields('plots'),
});

describe('a request with several new plots', () => {
  test('is within the limit on look-ups when it is full', async () => {
    const plots = Array.from({ length: PLOTS_PER_REQUEST }, newPlot);
    await createAll(plots);
    const ids = plots.map(({ id }) => id);
    expect(await fetchRecords({ ...PLOTS, ids })).toHaveLength(PLOTS_PER_REQUEST);
  });

  test('is refused when replayed over a colleague’s edit', async () => {
    const plots = [newPlot(), newPlot()];
    await createAll(plots);
    await asServer((db) => db.doc(inFarm('plots', plots[0].id)).update({ name: 'Renamed' }));
    await expect(createAll(plots)).rejects.toMatchObject({ reason: 'sync.denied' });
  });

  test('is refused when replayed over the author’s own edit', async () => {
    const plots = [newPlot(), newPlot()];
    await createAll(plots);
    await as.author.doc(inFarm('plots', plots[0].id)).update(edit({ name: 'Renamed' }));
    await expect(createAll(plots)).rejects.toMatchObject({ reason: 'sync.denied' });
  });
});

test('a fetch that ends among records with the same stamp is followed by the rest', async () => {
  const since = '2100-01-01T00:00:00.000Z';
  const ids = Array.from({ length: RECORDS_PER_FETCH + 1 }, (_, number) => `tied-${number}`);
  await asServer((db) => {
    const batch = db.batch();
    ids.forEach((id) => batch.set(db.doc(inFarm('deletions', id)), { updatedAt: new Date(since) }));
    return batch.commit();
  });

  const range = { workspaceId: 'farm', collection: 'deletions', since };
  const first = await fetchChanges(range);
  const rest = await fetchChanges({ ...range, after: first.end });

  expect([...first.records, ...rest.records].map(({ id }) => id).sort()).toEqual(ids.sort());
});
