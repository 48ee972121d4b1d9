import { object } from 'yup';
import {
  BLANK_MIX_PRODUCT,
  mixProductsField,
  toMixProductForm,
  toMixProducts,
} from './mixProductForm';

const isValid = (form) => object({ products: mixProductsField }).isValidSync(form);
const formatOne = { name: 'Copper', unit: 'kg', labelDosePerHa: 1.5, dosePerHa: 0.96 };
const oil = { basis: 'concentration', labelUnit: '%L', labelDose: 1.5, dosePerHa: 15 };

test('an entry of format 1 is saved again with the same amounts', () => {
  expect(toMixProducts([toMixProductForm(formatOne, 'us')], 640)).toMatchObject([formatOne]);
});

test('an entry reopens in the unit in which it was typed', () => {
  expect(toMixProductForm({ ...formatOne, labelUnit: 'g/ha' }, 'metric').labelUnit).toBe('g/ha');
});

test('an entry left blank is not saved', () => {
  expect(toMixProducts([BLANK_MIX_PRODUCT], 640)).toEqual([]);
});

test('a dose needs a unit', () => {
  expect(isValid({ status: 'done', products: [{ dosePerHa: 2 }] })).toBe(false);
});

test("a plan at the label's strength is valid", () => {
  expect(isValid({ status: 'planned', waterLHa: 1000, products: [oil] })).toBe(true);
});

test('cutting the water of a plan makes it too strong to save', () => {
  expect(isValid({ status: 'planned', waterLHa: 500, products: [oil] })).toBe(false);
});

test('a spray that was done too strong can be recorded', () => {
  expect(isValid({ status: 'done', waterLHa: 500, products: [oil] })).toBe(true);
});
