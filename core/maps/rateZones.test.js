import * as fc from 'fast-check';
import { prescription } from '../../tests/support/mappedPlots.mjs';
import { SPRAYERS } from '../records/enums.js';
import { Refusal } from '../records/Refusal.js';
import { spraySchema } from '../records/schemas/map.js';
import { DOSE_BASES } from '../records/schemas/product.js';
import { isOutsideWaterRange, labelFaults } from '../spraying/labelFaults.js';
import { baseMix, prescriptionTotals, zoneIndexOf, zoneRates, zoneSplits } from './rateZones.js';

const STRENGTH = { basis: 'concentration', labelUnit: 'g/hL', labelDose: 0.16 };

const baseAt = (trvM3Ha, label, spray) =>
  baseMix(spraySchema.cast(prescription(label, spray).spray), { trvM3Ha, lwaM2Ha: 12500 });
const ratesAt = (...given) => zoneRates(baseAt(...given));
const dosesAt = (...given) => ratesAt(...given).map((zone) => zone.productPerHa);
const watersAt = (...given) => ratesAt(...given).map((zone) => zone.waterLHa);
const closeTo = (...values) => values.map((value) => expect.closeTo(value, 9));

test('zones get 70, 100 and 130% of the base dose', () => {
  expect(ratesAt(6400).map((zone) => zone.productPerHa)).toEqual(closeTo(0.896, 1.28, 1.664));
});

test('label 2 kg/ha at TRV 9,000 with an axial sprayer gives 630, 900 and 1,000 L/ha', () => {
  expect(ratesAt(9000).map((zone) => zone.waterLHa)).toEqual(closeTo(630, 900, 1000));
});

test('only a zone that would exceed the label is marked as capped', () => {
  expect(ratesAt(9000).map((zone) => zone.capped)).toEqual([false, false, true]);
});

test.each([
  ["no zone is under the label's lowest dose", 6400, { minDose: 1 }, [1, 1.28, 1.664]],
  [
    'a base that was raised to the lowest dose is not lowered',
    2600,
    { minDose: 1.5 },
    [1.5, 1.5, 1.95],
  ],
  ["no zone is over the label's cap", 6400, { maxPerHa: 1.5 }, [0.896, 1.28, 1.5]],
  ['the full label can be chosen as the base', 2600, { doseChoice: 'label' }, [1.4, 2, 2]],
  [
    'a strength follows the water, up to its cap',
    10000,
    { ...STRENGTH, maxPerHa: 2 },
    [1.12, 1.6, 2],
  ],
  [
    'a concentrated mix gives no more than its dilute volume would',
    2500,
    { ...STRENGTH, minWaterLHa: 1000, mayConcentrate: true },
    [1.12, 1.6, 1.6],
  ],
  [
    "a leaf wall dose stays within the label's for the plot's leaf wall",
    6400,
    { basis: 'leafWall', labelUnit: 'L/lwa', labelDose: 1.3 },
    [1.1375, 1.625, 1.625],
  ],
])('%s', (_, trvM3Ha, label, doses) => {
  expect(dosesAt(trvM3Ha, label)).toEqual(closeTo(...doses));
});

test.each([
  ['under 100 L/ha', 800, {}, [100, 100, 130]],
  ['over 1,500 L/ha', 14000, STRENGTH, [980, 1400, 1500]],
  [
    "outside the label's range",
    9000,
    { ...STRENGTH, minWaterLHa: 800, maxWaterLHa: 1100 },
    [800, 900, 1100],
  ],
])('no zone gets water %s', (_, trvM3Ha, label, waters) => {
  expect(watersAt(trvM3Ha, label)).toEqual(closeTo(...waters));
});

test("water of the user's own that is under 100 L/ha is not lowered further", () => {
  expect(watersAt(6400, {}, { waterLHa: 80 })).toEqual(closeTo(80, 80, 104));
});

test('a zone names the limit that holds it', () => {
  const heldBy = ratesAt(9000, { minDose: 1.5 }).map((zone) => zone.heldBy);
  expect(heldBy).toEqual(['minimum', null, 'label']);
});

test.each([
  ['too strong', { maxPer100L: 0.2 }, { waterLHa: 100 }],
  ['above the label', { doseChoice: 'own', ownDose: 3 }, {}],
  ['of a bait with no water', { basis: 'fixed' }, {}],
])('a base mix that is %s is refused', (_, label, spray) => {
  expect(() => baseAt(2600, label, spray)).toThrow(
    expect.objectContaining({ reason: 'maps.breaksLabel' }),
  );
});

describe('for any label and canopy', () => {
  const hundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
  const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2 });
  const anyLabel = fc.record({
    basis: fc.constantFrom(...DOSE_BASES),
    labelDose: hundredths(50, 300),
    minDose: sometimes(hundredths(5, 50)),
    maxPerHa: sometimes(hundredths(50, 1500)),
    maxPer100L: sometimes(hundredths(10, 400)),
    minWaterLHa: sometimes(fc.integer({ min: 20, max: 800 })),
    maxWaterLHa: sometimes(fc.integer({ min: 800, max: 3000 })),
    mayConcentrate: fc.boolean(),
    doseChoice: fc.constantFrom(null, 'label'),
  });
  const anySpray = fc.record({
    sprayerType: fc.constantFrom(...SPRAYERS),
    waterLHa: sometimes(fc.integer({ min: 20, max: 3000 })),
  });

  function everyZone(holds) {
    const anyTrv = fc.integer({ min: 100, max: 30000 });
    const property = fc.property(anyTrv, anyLabel, anySpray, (...given) => {
      try {
        const base = baseAt(...given);
        return zoneRates(base).every((zone) => holds(zone, base));
      } catch (failure) {
        fc.pre(!(failure instanceof Refusal));
        throw failure;
      }
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  }

  test('no zone breaks the label', () => {
    everyZone(
      ({ productPerHa, waterLHa }, { entry }) =>
        labelFaults({ ...entry, dosePerHa: productPerHa }, waterLHa).length === 0,
    );
  });

  test("no zone leaves the label's water range, if the base is in it", () => {
    everyZone(
      (zone, { entry, waterLHa }) =>
        entry.mayConcentrate ||
        isOutsideWaterRange(entry, waterLHa) ||
        !isOutsideWaterRange(entry, zone.waterLHa),
    );
  });

  test('one tank mix serves every zone', () => {
    everyZone((zone, { entry, waterLHa }) => {
      const strengthShare = zone.productPerHa / zone.waterLHa / (entry.dosePerHa / waterLHa);
      return Math.abs(strengthShare - 1) < 1e-9;
    });
  });
});

test('the splits are the interpolated 33rd and 66th percentiles', () => {
  expect(zoneSplits([0, 10, 20])).toEqual(closeTo(6.6, 13.2));
});

test('a value on a split is medium', () => {
  expect([2.9, 3, 6, 6.1].map((value) => zoneIndexOf(value, [3, 6]))).toEqual([0, 1, 1, 2]);
});

test('the totals weigh each zone by its hectares and compare with the label dose', () => {
  const zones = ratesAt(9000).map((zone, index) => ({ ...zone, areaHa: [2, 1, 1][index] }));
  expect(prescriptionTotals({ zones, spray: { labelDosePerHa: 2 } })).toEqual({
    product: expect.closeTo(6.32),
    waterL: expect.closeTo(3160),
    productPer100L: expect.closeTo(0.2),
    productSaved: expect.closeTo(1.68),
    savedPercent: expect.closeTo(21),
  });
});
