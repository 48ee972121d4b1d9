import * as fc from 'fast-check';
import { SPRAYERS } from '../records/enums.js';
import { LABEL_DOSE_PER_HA, TRV_M3_HA } from '../records/limits.js';
import { prescriptionTotals, zoneIndexOf, zoneRates, zoneSplits } from './rateZones.js';

const ratesAt = (trvM3Ha) => zoneRates({ trvM3Ha, sprayerType: 'axial', labelDosePerHa: 2 });
const closeTo = (...values) => values.map((value) => expect.closeTo(value, 9));

const anySpray = fc.record({
  trvM3Ha: fc.double({ ...TRV_M3_HA, noNaN: true }),
  sprayerType: fc.constantFrom(...SPRAYERS),
  labelDosePerHa: fc.double({ ...LABEL_DOSE_PER_HA, noNaN: true }),
});
const forAnySpray = (check) => fc.assert(fc.property(anySpray, check), { seed: 1 });

test('zones get 70, 100 and 130% of the base dose', () => {
  expect(ratesAt(6400).map((zone) => zone.productPerHa)).toEqual(closeTo(0.896, 1.28, 1.664));
});

test('label 2 kg/ha at TRV 9,000 with an axial sprayer gives 630, 900 and 1,000 L/ha', () => {
  expect(ratesAt(9000).map((zone) => zone.waterLHa)).toEqual(closeTo(630, 900, 1000));
});

test('only a zone that would exceed the label is marked as capped', () => {
  expect(ratesAt(9000).map((zone) => zone.capped)).toEqual([false, false, true]);
});

test('no zone ever gets more than the label dose', () => {
  forAnySpray((spray) =>
    zoneRates(spray).every((zone) => zone.productPerHa <= spray.labelDosePerHa),
  );
});

test('one tank mix serves every zone', () => {
  forAnySpray((spray) => {
    const [low, medium, high] = zoneRates(spray).map((zone) => zone.productPerHa / zone.waterLHa);
    expect([low / medium, high / medium]).toEqual(closeTo(1, 1));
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
