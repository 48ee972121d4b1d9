import { copperUnitOf, unitOfAmount, withLabelUnit } from './labelAmounts.js';
import { labelUnitsFor } from './labelUnits.js';
import { readTyped } from './parseTyped.js';

const doseTyped = (text, labelUnit) => readTyped(text, unitOfAmount('labelDose', labelUnit));

test.each([
  ['1.500', 'g/ha', 1.5],
  ['1,500', 'g/ha', 1.5],
  ['1 500', 'mL/ha', 1.5],
  ['1.250', 'g/hL', 1.25],
  ['0,125', 'g/ha', 0.000125],
  ['1,500', 'kg/ha', 1.5],
  ['1,5', '%L', 1.5],
  ['0,2', 'g/m2', 2],
])('"%s" typed in %s is stored as %d', (text, labelUnit, stored) => {
  expect(doseTyped(text, labelUnit)).toBe(stored);
});

test.each([
  ['3.2', 'qt/ac', 7.483],
  ['1', 'lb/100gal', 0.1198],
])('"%s" typed in %s is about %d in metric', (text, labelUnit, stored) => {
  expect(doseTyped(text, labelUnit)).toBeCloseTo(stored, 3);
});

test('every strength offered in US units, per cent too, gives its cap by the acre', () => {
  const capUnits = labelUnitsFor('concentration', 'us').map((unit) =>
    unitOfAmount('maxPerHa', unit),
  );
  expect(capUnits.filter(({ symbol }) => !symbol.endsWith('/ac'))).toEqual([]);
});

test('a label that doses in g/100 L gives its cap in kg/ha', () => {
  expect(unitOfAmount('maxPerHa', 'g/hL').symbol).toBe('kg/ha');
});

test.each([
  ['mL/hL', 7.5],
  ['g/hL', 75],
])('a copper content of 75, on a label in %s, is %d kg in 100', (labelUnit, copperPct) => {
  expect(readTyped('75', copperUnitOf(labelUnit))).toBe(copperPct);
});

describe('choosing another unit', () => {
  const saved = { labelUnit: 'kg/ha', labelDose: 1.5, dosePerHa: 0.96 };

  test('leaves saved amounts as they are', () => {
    expect(withLabelUnit(saved, 'g/ha')).toMatchObject({ labelDose: 1.5, dosePerHa: 0.96 });
  });

  test('keeps the figure of a number that was just typed', () => {
    const typed = { labelUnit: 'kg/ha', labelDose: 500, typed: { labelDose: '500' } };
    expect(withLabelUnit(typed, 'g/ha').labelDose).toBe(0.5);
  });

  test('reads "1.500" as thousands once the unit is grams', () => {
    const typed = { labelUnit: null, labelDose: 1.5, typed: { labelDose: '1.500' } };
    expect(withLabelUnit(typed, 'g/ha').labelDose).toBe(1.5);
  });

  test.each(['L/ha', 'kg/hL'])('clears a saved dose that %s cannot hold, and says so', (unit) => {
    expect(withLabelUnit(saved, unit)).toMatchObject({ labelDose: null, amountsCleared: true });
  });
});
