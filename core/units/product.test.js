import * as fc from 'fast-check';
import { createFormat, MISSING } from './createFormat.js';
import { LABEL_UNITS } from './labelUnits.js';
import { labelDoseText, labelUnitOf, productFigure, productText } from './product.js';

const metric = createFormat({ language: 'en', units: 'metric' });
const us = createFormat({ language: 'en', units: 'us' });

test.each([
  [1.28, 'kg', 'perArea', '1.28 kg/ha'],
  [0.08, 'kg', 'perArea', '80 g/ha'],
  [0.25, 'L', 'amount', '250 mL'],
  [0.2, 'kg', 'perMix', '200 g/100 L'],
])('%d %s (%s) reads %s', (value, productUnit, basis, text) => {
  expect(productText(metric, value, productUnit, basis)).toBe(text);
});

test.each([
  [2, 'kg', 'perArea', '1.784 lb/ac'],
  [1, 'L', 'perArea', '13.68 fl oz/ac'],
  [10, 'L', 'amount', '2.641 US gal'],
  [0.2, 'kg', 'perMix', '1.669 lb/100 US gal'],
])('%d %s (%s) reads %s in US units', (value, productUnit, basis, text) => {
  expect(productText(us, value, productUnit, basis)).toBe(text);
});

test('a dose typed in US units reads back as typed', () => {
  const stored = 3 * LABEL_UNITS['lb/ac'].size;
  expect(productText(us, stored, 'kg', 'perArea')).toBe('3 lb/ac');
});

test('an amount with no unit is not shown', () => {
  expect(productText(metric, 2, null)).toBe(MISSING);
});

test('a shown dose is never above the real one, and at most 0.1% below', () => {
  const anyDose = fc.double({ min: 0.1, max: 100, noNaN: true });
  fc.assert(
    fc.property(anyDose, fc.constantFrom(metric, us), (dose, format) => {
      const { size } = LABEL_UNITS[labelUnitOf({ unit: 'kg', dosePerHa: dose }, format.units)];
      const shownShare = (productFigure(format, dose, 'kg', 'perArea').figure * size) / dose;
      expect(shownShare).toBeGreaterThan(0.999);
      expect(shownShare).toBeLessThan(1 + 1e-9);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a few grams never get the three decimals that read as thousands', () => {
  expect(productText(metric, 0.0013333, 'kg')).toBe('1.33 g');
});

test('a tiny amount never reads as none', () => {
  expect(productText(us, 0.00002, 'kg')).toBe('0.000705 oz');
});

test("a label's range reads in the unit that it prints, whatever the user's units", () => {
  expect(labelDoseText(us, { minDose: 1, labelDose: 1.5, labelUnit: 'g/ha' })).toBe(
    '1000–1500 g/ha',
  );
});

test('the label dose of an entry of format 1 reads in a unit that fits it', () => {
  expect(
    labelDoseText(metric, { unit: 'kg', labelDosePerHa: 0.5, labelDose: null, labelUnit: null }),
  ).toBe('500 g/ha');
});
