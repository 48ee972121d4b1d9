import { RECORDS_PER_FETCH } from '@leafwall/core/records/syncLimits.js';
import { createRecordReads } from '../../frontend/src/services/firebase/recordReads.js';
import { as, asServer, inFarm } from './farm.mjs';

const { fetchChanges } = createRecordReads(as.author);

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
