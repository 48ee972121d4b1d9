import { workspaceCollection } from '@leafwall/backend/models/workspaceCollection.js';
import { PHONE_COLLECTIONS } from '@leafwall/core/records/kinds.js';
import { SAVED_TOGETHER } from '@leafwall/core/records/syncLimits.js';
import { sampleFields } from '../support/sampleRecords.mjs';
import { outcomeOf } from '../support/server/outcomes.mjs';
import { addPlot, addRecord, joinAs, newAccount } from '../support/server/server.mjs';
import { save, toCreate, toRemove, toUpdate } from '../support/server/writes.mjs';

let owner, editor, viewer, plotId;

const sampleOf = (collection, fields) =>
  toCreate(collection, sampleFields(collection, { plotId, ...fields }));
const stored = ({ collection, id }) => workspaceCollection(collection).find(owner.workspaceId, id);

beforeAll(async () => {
  owner = await newAccount();
  [editor, viewer] = await Promise.all([joinAs('editor', owner), joinAs('viewer', owner)]);
  plotId = (await addPlot(owner)).id;
});

describe.each(PHONE_COLLECTIONS)('a new record among %s', (collection) => {
  test('belongs to whoever sent it, whatever owner it names', async () => {
    const write = sampleOf(collection, { ownerId: owner.uid });
    await save(editor, write);
    expect(await stored(write)).toMatchObject({ ownerId: editor.uid });
  });

  test('gets no field that its schema lacks', async () => {
    const write = sampleOf(collection, { plan: 'paid' });
    await save(editor, write);
    expect(await stored(write)).not.toHaveProperty('plan');
  });

  test('is refused to a viewer', async () => {
    expect(await outcomeOf(save(viewer, sampleOf(collection)))).toBe('access.viewOnly');
  });
});

describe('several writes', () => {
  test('are answered with their records as stored', async () => {
    const writes = [sampleOf('doses'), sampleOf('operations')];
    const { records } = await save(editor, ...writes);
    expect(records).toEqual(await Promise.all(writes.map(stored)));
  });

  test('leave nothing if one is invalid', async () => {
    const dose = sampleOf('doses');
    await outcomeOf(save(editor, dose, sampleOf('operations', { waterLHa: -1 })));
    expect(await stored(dose)).toBeNull();
  });

  test('each see those before them', async () => {
    const plot = sampleOf('plots');
    const spray = sampleOf('operations', { plotId: plot.id });
    await save(editor, plot, spray, toUpdate('operations', spray.id, { notes: 'Copper' }));
    expect(await stored(spray)).toMatchObject({ notes: 'Copper' });
  });

  test('can be a spray on 200 plots with its doses', async () => {
    const plots = Array.from({ length: 200 }, () => sampleOf('plots'));
    await save(editor, ...plots);
    const writes = plots.flatMap(({ id }) =>
      ['doses', 'operations'].map((collection) => sampleOf(collection, { plotId: id })),
    );
    const { records } = await save(editor, ...writes);
    expect(records.filter(Boolean)).toHaveLength(400);
  });

  test('are refused past the limit', async () => {
    const tooMany = Array(SAVED_TOGETHER.records + 1).fill(toRemove('plots', 'absent'));
    expect(await outcomeOf(save(editor, ...tooMany))).toBe('access.invalid');
  });
});

test.each([
  ['does not exist', 'absent', 'sync.deleted'],
  ['is named by a path', 'a/b', 'access.invalid'],
])('a record is refused for a plot that %s', async (_, named, reason) => {
  expect(await outcomeOf(save(editor, sampleOf('operations', { plotId: named })))).toBe(reason);
});

test('a replayed create does not revive a deleted record', async () => {
  const plot = sampleOf('plots');
  await save(editor, plot);
  await save(owner, toRemove('plots', plot.id));
  await save(editor, plot);
  expect(await stored(plot)).toBeNull();
});

test('a scan cannot be created as ready', async () => {
  expect(await outcomeOf(save(editor, sampleOf('scans', { status: 'ready' })))).toBe(
    'access.invalid',
  );
});

test('an operation cannot be deleted', async () => {
  const { id } = await addRecord(owner, 'operations', { plotId });
  expect(await outcomeOf(save(owner, toRemove('operations', id)))).toBe('access.invalid');
});
