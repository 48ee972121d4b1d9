import * as fc from 'fast-check';
import { calculateDose } from './dose.js';
import { productPerTank, tankMix } from './tankMix.js';

const spray = { productPerHa: 1.28, waterLHa: 640, tankL: 1000 };

test.each([
  [400, 0.8],
  [6400, 2],
  [20000, 1.333],
])('at TRV %d a 1,000 L tank takes %d kg of a 2 kg/ha product', (trvM3Ha, kilograms) => {
  const dose = calculateDose({ trvM3Ha, sprayerType: 'axial', labelDosePerHa: 2 });
  expect(productPerTank({ ...dose, tankL: 1000 })).toBeCloseTo(kilograms, 3);
});

test('what the full tanks leave goes into a last part-tank', () => {
  expect(tankMix({ ...spray, areaHa: 4 })).toMatchObject({
    fullTanks: 2,
    lastTank: { waterL: 560, product: expect.closeTo(1.12) },
  });
});

test('a plot that takes whole tanks has no part-tank, whatever the rounding error', () => {
  const mix = tankMix({ productPerHa: 1, waterLHa: 1000, tankL: 100, areaHa: 0.1 + 0.2 });
  expect(mix).toMatchObject({ fullTanks: 3, lastTank: null });
});

test("the tanks add up to the plot's water", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const anyPlot = fc.record({ tankL: between(5, 10000), areaHa: between(0.01, 500) });
  fc.assert(
    fc.property(anyPlot, ({ tankL, areaHa }) => {
      const { fullTanks, lastTank } = tankMix({ ...spray, tankL, areaHa });
      expect(fullTanks * tankL + (lastTank?.waterL ?? 0)).toBeCloseTo(640 * areaHa, 1);
    }),
    { seed: 1 },
  );
});
