import { productSchema } from '@leafwall/core/records/schemas/product.js';
import {
  BLANK_PRODUCT,
  BLANK_USE,
  productFormSchema,
  toProduct,
  toProductForm,
} from './productForm';

const t = (key) => (key === 'infection.model.downyMildew' ? 'Peronospora' : key);
const saved = (form) => toProduct(productFormSchema.validateSync(form, { stripUnknown: true }), t);
const use = { ...BLANK_USE, labelUnit: 'g/ha', labelDose: 1.5 };
const least = { ...BLANK_PRODUCT, name: 'Copper', uses: [use] };

test('a name, a basis and a dose make a product', () => {
  expect(productSchema.isValidSync(saved(least))).toBe(true);
});

test('a typed target that names a risk model is stored as its id', () => {
  const form = { ...least, uses: [{ ...use, otherTargets: 'peronospora, Escoriosi' }] };
  expect(saved(form).uses[0].targets).toEqual(['downyMildew', 'Escoriosi']);
});

test('opening and saving a product changes nothing', () => {
  const product = saved({
    ...least,
    FRAC: '7 + 11',
    uses: [{ ...use, otherTargets: 'Escoriosi' }],
  });
  expect(saved(toProductForm(product))).toEqual(product);
});

test.each([
  ['a lowest dose above the highest', { minDose: 2 }],
  ['a water range that runs backwards', { minWaterLHa: 900, maxWaterLHa: 400 }],
  ['a cap under the lowest dose', { minDose: 1, maxPerHa: 0.002 }],
  [
    'a low-volume strength with no normal volume',
    { basis: 'concentration', labelUnit: 'g/hL', mayConcentrate: true },
  ],
])('%s is refused', (_, fields) => {
  expect(productFormSchema.isValidSync({ ...least, uses: [{ ...use, ...fields }] })).toBe(false);
});
