import * as fc from 'fast-check';
import { canBeMixed, productPerTank, tankMixes } from './tankMix.js';
import { workOutMix } from './workOutMix.js';

const powder = { name: 'Powder', unit: 'kg', formulation: 'WP', dosePerHa: 1.28 };
const spray = { products: [powder], waterLHa: 640, tankL: 1000, treatedAreaHa: 4 };

test.each([
  [400, 0.8],
  [6400, 2],
  [20000, 1.333],
])('at TRV %d a 1,000 L tank takes %d kg of a 2 kg/ha product', (trvM3Ha, kilograms) => {
  const labels = [{ basis: 'area', dose: 2 }];
  const { waterLHa, products } = workOutMix({ canopy: { trvM3Ha }, sprayerType: 'axial', labels });
  const perTank = productPerTank({ productPerHa: products[0].perHa, waterLHa, tankL: 1000 });
  expect(perTank).toBeCloseTo(kilograms, 3);
});

test('what the full tanks leave goes into a last part-tank', () => {
  expect(tankMixes([spray])).toMatchObject([
    { fullTanks: 2, lastTank: { waterL: 560, products: [{ amount: expect.closeTo(1.12) }] } },
  ]);
});

test('a plot that takes whole tanks has no part-tank, whatever the rounding error', () => {
  const whole = { ...spray, waterLHa: 1000, tankL: 100, treatedAreaHa: 0.1 + 0.2 };
  expect(tankMixes([whole])).toMatchObject([{ fullTanks: 3, lastTank: null }]);
});

test('plots that take the same strength share their tanks', () => {
  const smaller = { ...spray, waterLHa: 320, products: [{ ...powder, dosePerHa: 0.64 }] };
  expect(tankMixes([spray, smaller])).toMatchObject([{ fullTanks: 3, lastTank: { waterL: 840 } }]);
});

test('a plot that takes another strength gets a mix of its own', () => {
  expect(tankMixes([spray, { ...spray, waterLHa: 320 }])).toHaveLength(2);
});

test('products go in by formulation: solids, suspensions, emulsions, solutions, surfactants', () => {
  const order = ['conditioner', 'WP', 'WG', 'SC', 'EC', 'SL', 'surfactant'];
  const products = [...order].reverse().map((formulation) => ({ ...powder, formulation }));
  const [{ fullTank }] = tankMixes([{ ...spray, products }]);
  expect(fullTank.products.map(({ entry }) => entry.formulation)).toEqual(order);
});

test('a spray with a product that has no dose cannot be mixed', () => {
  expect(canBeMixed({ ...spray, products: [powder, { ...powder, dosePerHa: null }] })).toBe(false);
});

test("the tanks add up to the plot's product", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const anyPlot = fc.record({ tankL: between(5, 10000), treatedAreaHa: between(0.01, 500) });
  fc.assert(
    fc.property(anyPlot, (plot) => {
      const [{ fullTanks, fullTank, lastTank }] = tankMixes([{ ...spray, ...plot }]);
      const poured = fullTanks * fullTank.products[0].amount + (lastTank?.products[0].amount ?? 0);
      expect(poured).toBeCloseTo(1.28 * plot.treatedAreaHa, 3);
    }),
    { seed: 1 },
  );
});
