import { operationSchema } from '@leafwall/core/records/schemas/operation.js';
import { productSchema } from '@leafwall/core/records/schemas/product.js';
import { doseRecord } from '@leafwall/core/spraying/plannedRecords.js';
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

describe('Repeat of a spray that format 1 calculated for a TRV of 2,400', () => {
  const doses = [{ id: 'd', plotId: 'wide', trvM3Ha: 2400, productPerHa: 0.48 }];
  function repeatedDose(entry) {
    const fields = { plotId: 'wide', doseCalcId: 'd', products: [{ unit: 'kg', ...entry }] };
    const sprays = [{ id: 'old', ...operationSchema.cast(fields, { assert: false }) }];
    return dosesOf(planWith({ repeatOf: 'old' }, SPRAYER, { sprays, doses }))[0][0];
  }

  test("works the formula's dose out for today's canopy", () => {
    expect(repeatedDose({ labelDosePerHa: 2, dosePerHa: 0.48 })).toBe(1.28);
  });

  test('keeps a dose that was raised', () => {
    expect(repeatedDose({ labelDosePerHa: 2, dosePerHa: 1.8 })).toBe(1.8);
  });

  test('does not scale a product that was added by hand', () => {
    expect(repeatedDose({ dosePerHa: 3 })).toBe(3);
  });
});

describe('an own dose, chosen for a TRV of 2,400', () => {
  function nextDose(ownDose, { plotId, editedTo = ownDose }) {
    const choices = { line_copper_0: { labelUnit: 'kg/ha', doseChoice: 'own', ownDose } };
    const [spray] = asSaved(
      planWith({ plotId: 'thin' }, { ...SPRAYER, productIds: ['copper'], choices }),
    );
    const sprays = [{ ...spray, products: [{ ...spray.products[0], dosePerHa: editedTo }] }];
    const doses = [{ id: 'd', plotId: 'thin', trvM3Ha: 2400 }];
    return dosesOf(planWith({ plotId }, { productIds: ['copper'] }, { sprays, doses }))[0][0];
  }

  test('gives way to the canopy dose of a larger canopy that takes more', () => {
    expect(nextDose(0.8, { plotId: 'wide' })).toBe(1.28);
  });

  test('stays on a larger canopy that takes less', () => {
    expect(nextDose(1.5, { plotId: 'wide' })).toBe(1.5);
  });

  test('stays on the same canopy, however low it is', () => {
    expect(nextDose(0.4, { plotId: 'thin' })).toBe(0.4);
  });

  test('is taken up as it was last edited', () => {
    expect(nextDose(1.7, { plotId: 'thin', editedTo: 1.2 })).toBe(1.2);
  });
});

describe('a TRV of 9,000 that was typed for the last dose', () => {
  function planOn(plotId, trvTypedOn) {
    const doses = [{ plotId, trvM3Ha: 9000, trvTypedOn, ...SPRAYER }];
    return planWith({ plotId }, { productIds: ['copper'] }, { doses });
  }

  test('is offered again, and keeps the day on which it was first typed', () => {
    const { operations, plots } = planOn('bare', '2026-06-10');
    expect(doseRecord(operations[0], plots[0].canopy)).toMatchObject({
      trvM3Ha: 9000,
      trvTypedOn: '2026-06-10',
    });
  });

  test('is asked for again if it was first typed a month ago', () => {
    expect(planOn('bare', '2026-05-10').problems).toMatchObject([{ fault: 'noCanopy' }]);
  });

  test.each([
    ['2026-06-16', 1.8],
    ['2026-06-14', 1.28],
  ])('first typed on %s, beside a tape of 15 June, gives %d kg/ha', (typedOn, dose) => {
    expect(dosesOf(planOn('wide', typedOn))).toEqual([[dose]]);
  });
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
