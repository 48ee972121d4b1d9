import * as fc from 'fast-check';
import { faultsOf, planOf, site, UNITS } from '../../tests/support/sprayPlans.mjs';
import { SPRAYERS } from '../records/enums.js';

describe('any plan', () => {
  const hundredths = (min, max) => fc.integer({ min, max }).map((number) => number / 100);
  const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
  const anyLabel = fc
    .record({
      basis: fc.constantFrom(...Object.keys(UNITS)),
      labelDose: hundredths(50, 400),
      minDose: maybe(hundredths(1, 50)),
      maxPerHa: maybe(hundredths(10, 1000)),
      minWaterLHa: maybe(fc.integer({ min: 5, max: 1500 })),
      maxWaterLHa: maybe(fc.integer({ min: 200, max: 3000 })),
      mayConcentrate: fc.boolean(),
      doseChoice: fc.constantFrom('canopy', 'label'),
    })
    .filter(({ minWaterLHa, maxWaterLHa }) => minWaterLHa <= (maxWaterLHa ?? Infinity));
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
