import { object } from 'yup';
import {
  BLANK_MIX_PRODUCT,
  mixProductsField,
  toMixProductForm,
  toMixProducts,
  withOtherWater,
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

test('a plan cannot hold one product twice', () => {
  const named = { ...oil, name: 'Oil' };
  expect(isValid({ status: 'planned', waterLHa: 1000, products: [named, named] })).toBe(false);
});

test('a plan can hold two products', () => {
  const products = [
    { ...oil, name: 'Oil' },
    { ...oil, name: 'Soap' },
  ];
  expect(isValid({ status: 'planned', waterLHa: 1000, products })).toBe(true);
});

describe('when the water goes from 1,000 to 2,000 L/ha', () => {
  const doseAfter = (entry) => withOtherWater(entry, { from: 1000, to: 2000 }).dosePerHa;

  test('a strength of 1.5% stays 1.5%', () => {
    expect(doseAfter(oil)).toBe(30);
  });

  test('it does so also by way of a blank field', () => {
    const blank = withOtherWater(oil, { from: 1000, to: null });
    expect(withOtherWater(blank, { from: null, to: 2000 }).dosePerHa).toBe(30);
  });

  test('a strength stops at its cap', () => {
    expect(doseAfter({ ...oil, maxPerHa: 20 })).toBe(20);
  });

  test('a dose that was typed stays', () => {
    expect(doseAfter({ ...oil, dosePerHa: 12 })).toBe(12);
  });

  test('a dose by area stays', () => {
    expect(doseAfter(formatOne)).toBe(0.96);
  });
});
