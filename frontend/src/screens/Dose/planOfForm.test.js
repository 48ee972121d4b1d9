import { operationSchema } from '@leafwall/core/records/schemas/operation.js';
import { productSchema } from '@leafwall/core/records/schemas/product.js';
import { BLANK_USE } from '../../components/products/productForm';
import { typedProduct } from './doseForm';
import { firstValues, repeatedSprays } from './firstValues';
import { planOfForm } from './planOfForm';

const NOW = '2026-06-16T08:00:00.000Z';
const plotOf = (id, widthM) => ({
  id,
  crop: 'vine',
  form: 'hedge',
  areaHa: 1,
  rowSpacingM: 2.5,
  timeZone: 'Europe/Rome',
  tape: widthM ? { heightM: 2, widthM, measuredOn: '2026-06-15' } : null,
});
const use = { basis: 'area', labelUnit: 'kg/ha', labelDose: 2 };
const copper = { id: 'copper', ...productSchema.cast({ name: 'Copper', uses: [use] }) };
const typed = (fields) =>
  typedProduct({ name: 'Typed', uses: [{ ...BLANK_USE, ...use, ...fields }] });
const SPRAYER = { sprayerType: 'axial', tankL: 1000 };

/** Opens the planner on `params`, makes `changes` to its form, and gives the plan. */
function planWith(params, changes, records = {}) {
  const { sprays = [], doses = [], products = [copper], sprayers = [] } = records;
  const planner = {
    plots: [plotOf('wide', 0.8), plotOf('thin', 0.3), plotOf('bare')],
    products,
    sprays,
    doses,
    sprayers,
    scansOf: () => [],
    dosesOf: (id) => doses.filter(({ plotId }) => plotId === id),
  };
  const request = { ...params, repeated: repeatedSprays(planner, params) };
  const values = firstValues({ planner, request, units: 'metric', now: NOW });
  return planOfForm({ ...values, ...changes }, { planner, request, t: String });
}

const asSaved = ({ operations }) =>
  operations.map((operation) => ({
    ...operation,
    id: operation.plotId,
    batchId: 'b',
    doseCalcId: 'd',
  }));
const dosesOf = ({ operations }) =>
  operations.map(({ products }) => products.map(({ dosePerHa }) => dosePerHa));

test.each([
  ['TRV', { canopies: { wide: { source: 'typed', trvM3Ha: NaN } } }],
  ['water rate', { waterLHa: NaN }],
  ['cap', { typedProducts: [typed({ maxPerHa: NaN })] }],
])('a %s that cannot be read gives nothing to save', (_, changes) => {
  const plan = planWith({ plotId: 'wide' }, { ...SPRAYER, productIds: ['copper'], ...changes });
  expect(plan.operations).toEqual([]);
});

describe('after a spray of a saved and a typed product on two plots', () => {
  const first = planWith(
    { plotIds: ['wide', 'thin'] },
    {
      ...SPRAYER,
      waterLHa: 300,
      productIds: ['copper'],
      typedProducts: [typed({ minDose: 1 })],
      choices: { line_copper_0: { labelUnit: 'kg/ha', doseChoice: 'own', ownDose: 1.7 } },
    },
  );
  const sprays = asSaved(first);

  test('Repeat plans the same again with no entry', () => {
    expect(planWith({ repeatOf: 'wide' }, {}, { sprays }).operations).toMatchObject([
      {
        plotId: 'wide',
        waterLHa: 300,
        tankL: 1000,
        products: [{ dosePerHa: 1.7 }, { dosePerHa: 1.28 }],
      },
      {
        plotId: 'thin',
        waterLHa: 300,
        tankL: 1000,
        products: [{ dosePerHa: 1.7 }, { dosePerHa: 1 }],
      },
    ]);
  });

  test('Repeat still works once the product has been deleted', () => {
    expect(dosesOf(planWith({ repeatOf: 'wide' }, {}, { sprays, products: [] }))).toEqual(
      dosesOf(first),
    );
  });

  test('a new spray remembers the sprayer, and the dose chosen for the product', () => {
    expect(dosesOf(planWith({ plotId: 'thin' }, { productIds: ['copper'] }, { sprays }))).toEqual([
      [1.7],
    ]);
  });

  test('the dose is asked for again once the label has been changed', () => {
    const products = [{ ...copper, uses: [{ ...copper.uses[0], labelDose: 4 }] }];
    const { problems } = planWith({ repeatOf: 'wide' }, {}, { sprays, products });
    expect(problems).toMatchObject([{ fault: 'doseNotChosen' }]);
  });
});

test("Repeat opens on the first day that the label's interval allows", () => {
  const changes = { ...SPRAYER, typedProducts: [typed({ minIntervalDays: 10 })] };
  const sprays = asSaved(planWith({ plotId: 'wide', plannedFor: '2026-06-12' }, changes));
  expect(planWith({ repeatOf: 'wide' }, {}, { sprays }).operations[0].plannedFor).toBe(
    '2026-06-22',
  );
});

test('a typed product is not saved beside one of the same name', () => {
  const typedProducts = [{ ...typed(), name: 'copper', saveProduct: true }];
  expect(planWith({ plotId: 'wide' }, { typedProducts }).lines[0].toSave).toBeNull();
});

test('Repeat keeps the dose and water of a spray that was entered by hand', () => {
  const fields = { plotId: 'wide', waterLHa: 500, products: [{ unit: 'L', dosePerHa: 3 }] };
  const sprays = [{ id: 'old', ...operationSchema.cast(fields, { assert: false }) }];
  expect(planWith({ repeatOf: 'old' }, SPRAYER, { sprays }).operations).toMatchObject([fields]);
});

test.each([
  ['2026-06-10', 1],
  ['2026-05-10', 0],
])('a TRV typed on %s is offered again on 16 June for %d plots', (day, count) => {
  const doses = [{ plotId: 'bare', trvM3Ha: 6400, createdAt: `${day}T08:00:00.000Z`, ...SPRAYER }];
  const plan = planWith({ plotId: 'bare' }, { productIds: ['copper'] }, { doses });
  expect(plan.operations).toHaveLength(count);
});

describe('with a saved sprayer', () => {
  const tower = { id: 't', name: 'Old tower', type: 'tower', registration: 'R-77' };
  const sprayers = [{ ...tower, tankL: 600, createdAt: '2026-06-10T08:00:00.000Z' }];
  const sprayOn = (day, sprayer) => ({
    id: 'earlier',
    plotId: 'wide',
    products: [],
    sprayer,
    tankL: 200,
    createdAt: `${day}T08:00:00.000Z`,
  });
  const plannedAfter = (...sprays) =>
    planWith({ plotId: 'wide' }, { productIds: ['copper'] }, { sprays, sprayers }).operations[0];

  test('the first plan takes it, and keeps a copy for the register', () => {
    expect(plannedAfter()).toMatchObject({ sprayer: tower, tankL: 600, waterLHa: 512 });
  });

  test('its tank is as it is saved now, not as at its last spray', () => {
    expect(plannedAfter(sprayOn('2026-06-12', tower)).tankL).toBe(600);
  });

  test.each([
    ['2026-06-01', 600],
    ['2026-06-12', 200],
  ])('after a typed sprayer of its type on %s, the tank is %d L', (day, tankL) => {
    expect(plannedAfter(sprayOn(day, { id: null, type: 'tower' })).tankL).toBe(tankL);
  });
});
