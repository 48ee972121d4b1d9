import { FIRST_CATCH_PESTS, MODEL_IDS } from '@leafwall/core/advice/modelChoice.js';
import { SPECIES_BY_CROP } from '@leafwall/core/records/enums.js';
import { as, asServer, edit, inFarm, isAllowed, newRecord, stored } from './farm.mjs';

const canCreate = (collection, overrides, id) =>
  isAllowed(as.author.doc(inFarm(collection, id)).set(newRecord(collection, overrides)));
const canEdit = (path, fields) => isAllowed(as.author.doc(path).update(edit(fields)));

describe('a plot', () => {
  const ring = (...corners) => ({
    rings: [{ points: corners.map(([lng, lat]) => ({ lng, lat })) }],
  });
  const everySpecies = Object.entries(SPECIES_BY_CROP).flatMap(([crop, list]) =>
    list.map((species) => ({ crop, species })),
  );

  test.each(everySpecies)('of $crop may grow $species', async (fields) => {
    expect(await canCreate('plots', fields)).toBe(true);
  });

  test.each([
    ['two corners', ring([0, 0], [1, 0], [0, 0])],
    ['an open ring', ring([0, 0], [1, 0], [1, 1], [0, 1])],
    ['corners in metres', ring([5e5, 4e6], [6e5, 4e6], [6e5, 5e6], [5e5, 4e6])],
  ])('is rejected with a boundary of %s', async (_, boundary) => {
    expect(await canCreate('plots', { boundary })).toBe(false);
  });

  // Rules give up after 1,000 expressions, and this plot takes the most.
  describe('with every field filled in', () => {
    const day = '2026-04-10';
    const fields = {
      species: 'grape',
      variety: 'Sangiovese',
      plantingYear: 2005,
      rowOrientation: 'nwse',
      growthStage: 'bloom',
      form: 'trees',
      parcelRef: '12/45',
      tape: { heightM: 4, widthM: 5, measuredOn: day },
      firstCatches: Object.fromEntries(FIRST_CATCH_PESTS.map((pest) => [pest, day])),
      modelSwitches: Object.fromEntries(MODEL_IDS.map((id) => [id, false])),
      greenTipOn: day,
      bloomFrom: day,
      bloomTo: day,
      blightNearby: 'active',
    };

    test('may be created', async () => {
      expect(await canCreate('plots', fields)).toBe(true);
    });

    test('may be edited', async () => {
      expect(await canEdit(await stored('plots'), fields)).toBe(true);
    });
  });

  test.each([{ firstCatches: { codlingMoth: 'May' } }, { modelSwitches: { botrytis: 'off' } }])(
    'is rejected with %j',
    async (fields) => {
      expect(await canCreate('plots', fields)).toBe(false);
    },
  );

  test('is not revived by a replayed create', async () => {
    await asServer((db) => db.doc(inFarm('deletions', 'deleted')).set({ collection: 'plots' }));
    expect(await canCreate('plots', {}, 'deleted')).toBe(false);
  });

  test('is rejected under an id that no function would accept', async () => {
    expect(await canCreate('plots', {}, 'top field')).toBe(false);
  });
});

test.each(['scans', 'observations', 'trapCounts'])(
  '%s are rejected for a plot that does not exist',
  async (collection) => {
    expect(await canCreate(collection, { plotId: 'deleted' })).toBe(false);
  },
);

test.each([
  { type: 'Point', coordinates: [181, 0] },
  { type: 'Point', coordinates: [0, 91] },
  { type: 'Point', coordinates: [0, 0, 0] },
  { type: 'Polygon', coordinates: [0, 0] },
])('a scan is rejected at %j', async (location) => {
  expect(await canCreate('scans', { location })).toBe(false);
});

test("a record is rejected with the phone's own time as updatedAt", async () => {
  expect(await canCreate('plots', { updatedAt: new Date('2026-06-01') })).toBe(false);
});

describe.each([
  ['scans', { status: 'ready' }],
  ['scans', { heightM: 2 }],
  ['scans', { modelKey: 'workspaces/elsewhere/cloud.bin' }],
  ['observations', { photoKey: 'workspaces/elsewhere/photo.jpg' }],
  ['observations', { candidates: [] }],
])("the server's field on %s, %o,", (collection, field) => {
  test('is rejected on a new record', async () => {
    expect(await canCreate(collection, field)).toBe(false);
  });

  test('is rejected in an edit', async () => {
    expect(await canEdit(await stored(collection), field)).toBe(false);
  });
});

test('an observation stays editable once the server has added its result', async () => {
  const path = await stored('observations', { status: 'identified', candidates: [] });
  expect(await canEdit(path, { notes: 'Spreading' })).toBe(true);
});
