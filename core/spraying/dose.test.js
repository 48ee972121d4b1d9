import * as fc from 'fast-check';
import { SPRAYERS } from '../records/enums.js';
import { LABEL_DOSE_PER_HA, TRV_M3_HA } from '../records/limits.js';
import { calculateDose, doseWarnings } from './dose.js';

const doseAt = (trvM3Ha, sprayerType = 'axial') =>
  calculateDose({ trvM3Ha, sprayerType, labelDosePerHa: 2 });

const anyInput = fc.record({
  trvM3Ha: fc.double({ ...TRV_M3_HA, noNaN: true }),
  sprayerType: fc.constantFrom(...SPRAYERS),
  labelDosePerHa: fc.double({ ...LABEL_DOSE_PER_HA, noNaN: true }),
});
const forAnyInput = (check) => fc.assert(fc.property(anyInput, check), { seed: 1 });

test.each([
  ['axial', 640],
  ['tower', 512],
  ['tunnel', 320],
  ['pneumatic', 384],
])('a TRV of 6,400 with the %s sprayer takes %d L/ha', (sprayerType, waterLHa) => {
  expect(doseAt(6400, sprayerType).waterLHa).toBeCloseTo(waterLHa);
});

test('the product is the label dose scaled by the canopy', () => {
  expect(doseAt(6400)).toMatchObject({ productPerHa: 1.28, labelShare: 0.64 });
});

test('water is clamped to 1,500 L/ha', () => {
  expect(doseAt(20000)).toMatchObject({ waterLHa: 1500, waterClampedTo: 'max' });
});

test('raising water to 100 L/ha leaves the product as it is', () => {
  expect(doseAt(400)).toMatchObject({ waterLHa: 100, waterClampedTo: 'min', productPerHa: 0.08 });
});

test('a canopy larger than the reference is capped at the label dose', () => {
  expect(doseAt(20000)).toMatchObject({ productPerHa: 2, cappedAtLabel: true });
});

test('the product never exceeds the label', () => {
  forAnyInput((input) => {
    expect(calculateDose(input).productPerHa).toBeLessThanOrEqual(input.labelDosePerHa);
  });
});

test('a larger canopy never gets less water', () => {
  forAnyInput((input) => {
    const larger = calculateDose({ ...input, trvM3Ha: input.trvM3Ha * 1.1 });
    expect(larger.waterLHa).toBeGreaterThanOrEqual(calculateDose(input).waterLHa);
  });
});

describe('warnings', () => {
  const label = { labelDosePerHa: 2 };

  test('under half the label dose is warned of', () => {
    expect(doseWarnings(doseAt(4999), label)).toEqual(['underHalf']);
  });

  test('exactly half the label dose is not warned of', () => {
    expect(doseWarnings(doseAt(5000), label)).toEqual([]);
  });

  test("a dose under the label's minimum is warned of", () => {
    expect(doseWarnings(doseAt(6400), { ...label, labelMinPerHa: 1.5 })).toEqual(['underMinimum']);
  });

  test("a tunnel sprayer's mix can be stronger than the label allows", () => {
    const limited = { ...label, labelMaxPer100L: 0.2 };
    expect(doseWarnings(doseAt(6400, 'tunnel'), limited)).toEqual(['tooStrong']);
  });

  test("a mix at exactly the label's strength is allowed", () => {
    expect(doseWarnings(doseAt(6400), { ...label, labelMaxPer100L: 0.2 })).toEqual([]);
  });
});
