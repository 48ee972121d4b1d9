import { mixProductSchema } from './mixProduct.js';

const formatOne = {
  name: 'Copper',
  authorisationNumber: null,
  unit: 'kg',
  labelDosePerHa: 2,
  dosePerHa: 1.28,
  reentryHours: 24,
  preHarvestDays: null,
};

test('an entry of format 1 keeps its values', () => {
  expect(mixProductSchema.validateSync(formatOne)).toMatchObject(formatOne);
});

test('a field that an entry lacks is stored as blank, never as undefined', () => {
  expect(Object.values(mixProductSchema.validateSync({}))).not.toContain(undefined);
});

test('a dose above the label can be recorded', () => {
  expect(mixProductSchema.isValidSync({ ...formatOne, dosePerHa: 3 })).toBe(true);
});

test('a unit that does not fit the basis is refused', () => {
  expect(mixProductSchema.isValidSync({ basis: 'concentration', labelUnit: 'kg/ha' })).toBe(false);
});
