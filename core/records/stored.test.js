import { sampleFields } from '../../tests/support/sampleRecords.mjs';
import { mixProductSchema } from './schemas/mixProduct.js';
import { toStored } from './stored.js';
import { upgraded } from './upgrade.js';

const products = [mixProductSchema.cast({ name: 'Copper', reentryHours: 0 })];
const spray = sampleFields('operations', { products });

test("a product's blank fields are not stored", () => {
  expect(toStored(spray).products[0]).not.toHaveProperty('preHarvestDays');
});

test('a stored spray reads as it was written', () => {
  expect(upgraded('operations', toStored(spray))).toEqual(spray);
});
