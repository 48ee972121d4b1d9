import * as fc from 'fast-check';
import { SPRAYERS } from '../records/enums.js';
import { mixProductSchema } from '../records/schemas/mixProduct.js';
import { productSchema } from '../records/schemas/product.js';
import { productLines } from './labelUses.js';
import { planSpray } from './planSpray.js';

const UNITS = { area: 'kg/ha', fixed: 'L/ha', concentration: 'g/hL', leafWall: 'L/lwa' };
const site = (trvM3Ha, crop = 'vine') => ({
  plot: { id: `${crop}-${trvM3Ha}`, crop },
  canopy: { trvM3Ha, lwaM2Ha: 12000 },
});
const typed = ({ basis = 'area', ...label }, key = 0) => ({
  key,
  entry: mixProductSchema.cast({ basis, labelUnit: UNITS[basis], labelDose: 2, ...label }),
});
const planOf = (labels, { sites = [site(6400)], ...spray } = {}) =>
  planSpray({ sites, sprayerType: 'axial', lines: labels.map(typed), ...spray });
const faultsOf = (plan) => plan.problems.map(({ fault }) => fault);
const dosesOf = (plan) => plan.plots.map(({ products }) => products[0].entry.dosePerHa);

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

  function planOn(crops, preferredTargets) {
    const sites = crops.map((crop) => site(10000, crop));
    const plots = sites.map(({ plot }) => plot);
    const lines = productLines(copper, plots, { preferredTargets });
    return planSpray({ sites, sprayerType: 'axial', lines });
  }

  test('takes the dose of the target on each crop', () => {
    expect(dosesOf(planOn(['vine', 'olive'], ['blackRot']))).toEqual([3, 4]);
  });

  test('asks for the target when the crop has two doses', () => {
    expect(faultsOf(planOn(['vine']))).toEqual(['targetNotChosen']);
  });

  test('cannot be planned on a crop that its label leaves out', () => {
    expect(faultsOf(planOn(['olive', 'citrus']))).toEqual(['notOnLabel']);
  });

  test("carries all of its label's targets on that crop, and no others", () => {
    const [{ entry }] = planOn(['vine'], ['blackRot']).plots[0].products;
    expect(entry.targets).toEqual(['downyMildew', 'blackRot']);
  });
});

describe('any plan', () => {
  const hundredths = (min, max) => fc.integer({ min, max }).map((number) => number / 100);
  const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
  const anyLabel = fc.record({
    basis: fc.constantFrom(...Object.keys(UNITS)),
    labelDose: hundredths(50, 400),
    minDose: maybe(hundredths(1, 50)),
    maxPerHa: maybe(hundredths(10, 1000)),
    minWaterLHa: maybe(fc.integer({ min: 5, max: 600 })),
    maxWaterLHa: maybe(fc.integer({ min: 600, max: 3000 })),
    mayConcentrate: fc.boolean(),
    doseChoice: fc.constantFrom('canopy', 'label'),
  });
  const anyChoices = fc.record({
    doseChoice: fc.constantFrom('canopy', 'label', 'own'),
    ownDose: hundredths(1, 500),
    maxPer100L: maybe(hundredths(10, 500)),
  });
  const anySpray = (label, waterLHa) =>
    fc.record({
      labels: fc.array(label, { minLength: 1, maxLength: 3 }),
      sites: fc.integer({ min: 50, max: 40000 }).map((trv) => [site(trv)]),
      sprayerType: fc.constantFrom(...SPRAYERS),
      waterLHa,
    });
  const byDefault = anySpray(anyLabel, fc.constant(null));
  const withChoices = anySpray(
    fc.tuple(anyLabel, anyChoices).map(([label, choices]) => ({ ...label, ...choices })),
    maybe(fc.integer({ min: 5, max: 3000 })),
  );
  const SLACK = 1 + 1e-8;

  function forEachSaved(sprays, check) {
    const holds = ({ labels, ...spray }) => {
      const { plots, problems } = planOf(labels, spray);
      fc.pre(problems.length === 0);
      for (const { entry } of plots[0].products) check(entry, plots[0].waterLHa);
    };
    fc.assert(fc.property(sprays, holds), { seed: 1, numRuns: 300 });
  }

  test('that can be saved is within every cap', () => {
    forEachSaved(withChoices, ({ dosePerHa, maxPerHa }) => {
      expect(dosePerHa).toBeLessThanOrEqual(maxPerHa ?? Infinity);
    });
  });

  test("that can be saved is within every label's dose", () => {
    forEachSaved(withChoices, (entry, waterLHa) => {
      const dilute = entry.mayConcentrate ? Math.max(waterLHa, entry.minWaterLHa) : waterLHa;
      const measure = { concentration: dilute / 100, leafWall: 1.2 }[entry.basis] ?? 1;
      expect(entry.dosePerHa / measure).toBeLessThanOrEqual(entry.labelDose * SLACK);
    });
  });

  test("that can be saved is within every label's highest strength", () => {
    forEachSaved(withChoices, ({ dosePerHa, maxPer100L }, waterLHa) => {
      expect((100 * dosePerHa) / waterLHa).toBeLessThanOrEqual((maxPer100L ?? Infinity) * SLACK);
    });
  });

  test("that can be saved reaches every label's minimum, or else its cap", () => {
    forEachSaved(withChoices, ({ basis, dosePerHa, minDose, maxPerHa }, waterLHa) => {
      const measure = { concentration: waterLHa / 100, leafWall: 1.2 }[basis] ?? 1;
      const least = Math.min(minDose * measure, maxPerHa ?? Infinity);
      expect(dosePerHa * SLACK).toBeGreaterThanOrEqual(least);
    });
  });

  test("is by default inside every label's water range", () => {
    forEachSaved(byDefault, ({ minWaterLHa, maxWaterLHa, mayConcentrate }, waterLHa) => {
      expect(waterLHa).toBeGreaterThanOrEqual(mayConcentrate ? 0 : (minWaterLHa ?? 0));
      expect(waterLHa).toBeLessThanOrEqual(maxWaterLHa ?? Infinity);
    });
  });

  test('is by default stopped by nothing but a water volume that no label settles', () => {
    const holds = ({ labels, ...spray }) => {
      expect(['noWater', 'noSharedWater', undefined]).toContain(faultsOf(planOf(labels, spray))[0]);
    };
    fc.assert(fc.property(byDefault, holds), { seed: 1, numRuns: 500 });
  });
});
