import { Plot } from '@leafwall/backend/models/Plot.js';
import { areaHa } from '@leafwall/core/geo/area.js';
import { outcomeOf } from '../support/server/outcomes.mjs';
import { addPlot, addRecord, joinAs, newAccount } from '../support/server/server.mjs';
import { save, toRemove, toUpdate } from '../support/server/writes.mjs';

const polygon = (...corners) => ({ type: 'Polygon', coordinates: [corners] });
const SOUTH_WEST = [11, 43];
const SOUTH_EAST = [11.001, 43];
const NORTH_WEST = [11, 43.001];
const NORTH_EAST = [11.001, 43.001];
const TRIANGLE = polygon(SOUTH_WEST, SOUTH_EAST, NORTH_EAST, SOUTH_WEST);

let owner, editor, plot;

const update = (collection, { id }, changes) =>
  outcomeOf(save(editor, toUpdate(collection, id, changes)));
const storedPlot = () => Plot.get(plot.workspaceId, plot.id);

beforeAll(async () => {
  owner = await newAccount();
  editor = await joinAs('editor', owner);
});

beforeEach(async () => {
  plot = await addPlot(owner, { species: 'grape', variety: 'Sangiovese' });
});

test("an editor changes the given fields of another person's record, and no others", async () => {
  await update('plots', plot, { name: ' Lower field ', variety: '' });
  const updatedAt = expect.any(String);
  expect(await storedPlot()).toEqual({ ...plot, name: 'Lower field', variety: null, updatedAt });
});

test('an edit moves updatedAt on, so that phones fetch it', async () => {
  await update('plots', plot, { name: 'Lower field' });
  expect((await storedPlot()).updatedAt > plot.updatedAt).toBe(true);
});

test('a replayed edit does not undo a later one', async () => {
  const first = toUpdate('plots', plot.id, { name: 'First' });
  await save(editor, first);
  await update('plots', plot, { name: 'Second' });
  await save(editor, first);
  expect((await storedPlot()).name).toBe('Second');
});

test('the area follows a new boundary, whatever area was sent', async () => {
  await update('plots', plot, { boundary: TRIANGLE, areaHa: 99 });
  expect(await storedPlot()).toMatchObject({ boundary: TRIANGLE, areaHa: areaHa(TRIANGLE) });
});

test('an edit does not revive a deleted record', async () => {
  await save(owner, toRemove('plots', plot.id));
  expect(await update('plots', plot, { name: 'Back again' })).toBe('sync.deleted');
});

test("an edit does not reach another workspace's record", async () => {
  const foreign = await addPlot(await newAccount());
  expect(await update('plots', foreign, { name: 'Mine' })).toBe('sync.deleted');
});

test.each([
  ['a value out of range', { rowSpacingM: 12 }],
  ['a crop that its species does not belong to', { crop: 'olive' }],
  ['a new owner', { ownerId: 'someone' }],
  ['an unknown field', { plan: 'paid' }],
  ['a path into a field', { 'boundary.rings': [] }],
  ['text for a boundary', { boundary: 'a square' }],
  ['an open boundary', { boundary: polygon(SOUTH_WEST, SOUTH_EAST, NORTH_EAST) }],
  [
    'text for a corner',
    { boundary: polygon(SOUTH_WEST, ['11.001', '43'], NORTH_EAST, SOUTH_WEST) },
  ],
  [
    'a crossed boundary',
    { boundary: polygon(SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST, SOUTH_WEST) },
  ],
])('a plot is refused %s', async (_, changes) => {
  expect(await update('plots', plot, changes)).toBe('access.invalid');
});

test.each([
  ['scans', { status: 'ready' }],
  ['scans', { heightM: 3 }],
  ['observations', { photoKey: 'workspaces/another/photo.jpg' }],
  ['doses', { waterLHa: 100 }],
  ['operations', { plotId: 'another' }],
  ['operations', { products: [{ dosePerHa: -1 }] }],
])('%s are refused the change %j', async (collection, changes) => {
  const record = await addRecord(owner, collection, { plotId: plot.id });
  expect(await update(collection, record, changes)).toBe('access.invalid');
});

test('work is not marked done by its status alone', async () => {
  const plan = await addRecord(owner, 'operations', { plotId: plot.id });
  expect(await update('operations', plan, { status: 'done' })).toBe('operations.unconfirmed');
});

test('a done spray is not cancelled by an editor who still took it for planned', async () => {
  const done = { status: 'done', doneOn: '2026-06-02', doneAt: '2026-06-02T06:30:00.000Z' };
  const spray = await addRecord(owner, 'operations', { plotId: plot.id, ...done });
  expect(await update('operations', spray, { status: 'cancelled' })).toBe('sync.doneMeanwhile');
});

test('an editor cannot edit their own membership', async () => {
  expect(await update('members', { id: editor.uid }, { role: 'owner' })).toBe('access.invalid');
});
