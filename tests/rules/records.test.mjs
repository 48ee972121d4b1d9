import { SPECIES_BY_CROP } from '@leafwall/core/records/enums.js';
import { MAX_PRODUCTS_IN_MIX } from '@leafwall/core/records/limits.js';
import { as, asServer, edit, inFarm, isAllowed, newRecord, stored } from './farm.mjs';

const canCreate = (collection, overrides, id) =>
  isAllowed(as.author.doc(inFarm(collection, id)).set(newRecord(collection, overrides)));
const canEdit = (path, fields) => isAllowed(as.author.doc(path).update(edit(fields)));

describe('a spray', () => {
  const product = {
    name: 'Copper hydroxide',
    authorisationNumber: '12345',
    unit: 'kg',
    labelDosePerHa: 2,
    dosePerHa: 1.28,
    reentryHours: 24,
    preHarvestDays: 21,
  };
  const fullMix = Array(MAX_PRODUCTS_IN_MIX).fill(product);
  const everyField = {
    status: 'done',
    doneOn: '2026-06-02',
    doneAt: '2026-06-02T06:30:00.000Z',
    notes: 'Alternate rows',
    doseCalcId: 'dose',
    target: 'Downy mildew',
    products: fullMix,
    waterLHa: 640,
    tankL: 1000,
    treatedAreaHa: 1.2,
    startTime: '06:00',
    endTime: '08:30',
    bbchStage: 65,
    eppoCode: 'VITVI',
    operator: 'Ada',
  };

  test('with every field and a full mix is created within the limit on expressions', async () => {
    expect(await canCreate('operations', everyField)).toBe(true);
  });

  test('with every field and a full mix is edited within the limit on expressions', async () => {
    expect(await canEdit(await stored('operations', { doseCalcId: 'dose' }), everyField)).toBe(
      true,
    );
  });

  test('is rejected with one product too many', async () => {
    expect(await canCreate('operations', { products: [...fullMix, product] })).toBe(false);
  });

  test.each([...fullMix.keys()])(
    'is rejected with product %i above its label dose',
    async (index) => {
      const products = fullMix.with(index, { ...product, dosePerHa: 2.01 });
      expect(await canCreate('operations', { products })).toBe(false);
    },
  );

  test.each(['doneOn', 'doneAt'])('is rejected as done without %s', async (field) => {
    expect(await canCreate('operations', { ...everyField, [field]: null })).toBe(false);
  });

  test('that is done is not cancelled by a phone that still took it for planned', async () => {
    expect(await canEdit(await stored('operations', everyField), { status: 'cancelled' })).toBe(
      false,
    );
  });

  test.each([{ plannedFor: '2026-13-01' }, { startTime: '24:00' }])(
    'is rejected with %o',
    async (fields) => {
      expect(await canCreate('operations', fields)).toBe(false);
    },
  );
});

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

  test('is not revived by a replayed create', async () => {
    await asServer((db) => db.doc(inFarm('deletions', 'deleted')).set({ collection: 'plots' }));
    expect(await canCreate('plots', {}, 'deleted')).toBe(false);
  });

  test('is rejected under an id that no function would accept', async () => {
    expect(await canCreate('plots', {}, 'top field')).toBe(false);
  });
});

test.each(['scans', 'observations', 'doses', 'operations'])(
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
