import { dosesOf, faultsOf, planOf, site } from '../../tests/support/sprayPlans.mjs';
import { productSchema } from '../records/schemas/product.js';
import { productLines } from './labelUses.js';
import { planSpray } from './planSpray.js';

test('each plot gets the dose of its own canopy', () => {
  expect(dosesOf(planOf([{}], { sites: [site(6400), site(9000)] }))).toEqual([1.28, 1.8]);
});

describe('a full vine wall, at 26% of the label', () => {
  const sites = [site(2600)];

  test('cannot be planned until the user has chosen a dose', () => {
    expect(faultsOf(planOf([{}], { sites }))).toEqual(['doseNotChosen']);
  });

  test.each([
    ['canopy', 0.52],
    ['label', 2],
    ['own', 1.2],
  ])('takes the %s dose, %d kg/ha, once that is chosen', (doseChoice, dosePerHa) => {
    expect(dosesOf(planOf([{ doseChoice, ownDose: 1.2 }], { sites }))).toEqual([dosePerHa]);
  });

  test("still shows the formula's dose beside the user's own", () => {
    const { plots } = planOf([{ doseChoice: 'own', ownDose: 1.2 }], { sites });
    expect(plots[0].products[0].canopyPerHa).toBe(0.52);
  });

  test("is raised to the label's minimum with no question", () => {
    const plan = planOf([{ minDose: 1.5 }], { sites });
    expect([dosesOf(plan), faultsOf(plan)]).toEqual([[1.5], []]);
  });
});

test.each([
  ['aboveLabel', { doseChoice: 'own', ownDose: 2.1 }],
  ['underMinimum', { doseChoice: 'own', ownDose: 1, minDose: 1.5 }],
  ['tooStrong', { basis: 'concentration', labelDose: 1.5, doseChoice: 'own', ownDose: 4.5 }],
  ['ownDoseMissing', { doseChoice: 'own' }],
  ['noWater', { basis: 'fixed' }],
])('a plan is stopped by %s', (fault, label) => {
  expect(faultsOf(planOf([label]))).toEqual([fault]);
});

test("the full dose in half the label's least water is too strong", () => {
  const plan = planOf([{ minWaterLHa: 800, doseChoice: 'label' }], { waterLHa: 400 });
  expect(faultsOf(plan)).toEqual(['tooStrong']);
});

test('labels that share no water volume stop the plan', () => {
  expect(faultsOf(planOf([{ minWaterLHa: 800 }, { maxWaterLHa: 400 }]))).toEqual(['noSharedWater']);
});

test("a tunnel sprayer's water is raised to keep to the label's highest strength", () => {
  const { plots } = planOf([{ maxPer100L: 0.2 }], { sprayerType: 'tunnel' });
  expect(plots[0].waterLHa).toBeCloseTo(640);
});

test('a product that may be concentrated is still not planned in more than its most water', () => {
  const label = { basis: 'concentration', maxWaterLHa: 1000, mayConcentrate: true };
  expect(planOf([label], { sites: [site(20000)] }).plots[0].waterLHa).toBe(1000);
});

test("a low-volume strength gets the water that keeps it to the label's highest", () => {
  const label = {
    basis: 'concentration',
    labelDose: 0.2,
    minWaterLHa: 1000,
    mayConcentrate: true,
    maxPer100L: 0.5,
  };
  expect(planOf([label], { sites: [site(2000)] }).plots[0].waterLHa).toBe(400);
});

test('a low-volume product cannot be mixed with one that needs more than its most water', () => {
  const labels = [{ maxWaterLHa: 500, mayConcentrate: true }, { minWaterLHa: 800 }];
  expect(faultsOf(planOf(labels))).toEqual(['noSharedWater']);
});

test.each([
  [0.3, ['tooMuchWater']],
  [0.15, []],
])(
  'in twice the most water of a label of 0.3 kg/100 L, %d kg/100 L is stopped by %j',
  (ownDose, faults) => {
    const label = {
      basis: 'concentration',
      labelDose: 0.3,
      maxWaterLHa: 1000,
      doseChoice: 'own',
      ownDose,
    };
    expect(faultsOf(planOf([label], { waterLHa: 2000 }))).toEqual(faults);
  },
);

test("a surfactant's least water does not cut the canopy's", () => {
  const surfactant = { basis: 'fixed', formulation: 'surfactant', minWaterLHa: 100 };
  expect(planOf([{}, surfactant]).plots[0].waterLHa).toBe(640);
});

test('a product cannot be planned twice in one mix', () => {
  expect(faultsOf(planOf([{ name: 'Copper' }, { name: 'copper' }]))).toEqual(['listedTwice']);
});

test('a canopy thicker than its rows gives no dose', () => {
  const sites = [{ ...site(6400), canopy: { trvM3Ha: 6400, fault: 'thickerThanRows' } }];
  expect(planOf([{}], { sites }).plots).toMatchObject([{ waterLHa: null, products: [] }]);
});

test('a plot with no canopy is named', () => {
  const bare = { plot: { id: 'bare' }, canopy: null };
  const { problems } = planOf([{}], { sites: [site(6400), bare] });
  expect(problems).toMatchObject([{ fault: 'noCanopy', plots: [bare.plot] }]);
});

describe('a saved product', () => {
  const labelUse = (crop, target, labelDose) => {
    return { crops: [crop], targets: [target], basis: 'area', labelUnit: 'kg/ha', labelDose };
  };
  const uses = [
    labelUse('vine', 'downyMildew', 2),
    labelUse('vine', 'blackRot', 3),
    labelUse('olive', 'peacockSpot', 4),
  ];
  const copper = { id: 'copper', ...productSchema.cast({ name: 'Copper', uses }) };

  function planOn(crops, target) {
    const sites = crops.map((crop) => site(10000, crop));
    const plots = sites.map(({ plot }) => plot);
    const lines = productLines(copper, plots, { target });
    return planSpray({ sites, sprayerType: 'axial', lines });
  }

  test('takes the dose of the target on each crop', () => {
    expect(dosesOf(planOn(['vine', 'olive'], 'blackRot'))).toEqual([3, 4]);
  });

  test('takes the target that it last had on the same plot before a newer one elsewhere', () => {
    const earlier = [
      { plotId: 'other', target: 'downyMildew' },
      { plotId: 'here', target: 'blackRot' },
    ];
    const [{ entry }] = productLines(copper, [{ id: 'here', crop: 'vine' }], { earlier });
    expect(entry.labelDose).toBe(3);
  });

  test('asks for the target when the crop has two doses', () => {
    expect(faultsOf(planOn(['vine']))).toEqual(['targetNotChosen']);
  });

  test('cannot be planned on a crop that its label leaves out', () => {
    expect(faultsOf(planOn(['olive', 'citrus']))).toEqual(['notOnLabel']);
  });

  test("carries all of its label's targets on that crop, and no others", () => {
    const [{ entry }] = planOn(['vine'], 'blackRot').plots[0].products;
    expect(entry.targets).toEqual(['downyMildew', 'blackRot']);
  });
});
