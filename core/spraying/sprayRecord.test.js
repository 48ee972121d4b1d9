import { eppoCodeOf, missingFromRecord } from './sprayRecord.js';

const product = { name: 'Copper', authorisationNumber: '123', dosePerHa: 2 };
const spray = { type: 'spray', products: [product], treatedAreaHa: 1, eppoCode: 'VITVI' };

test('a fruit plot takes the EPPO code of its species', () => {
  expect(eppoCodeOf({ crop: 'fruit', species: 'apple' })).toBe('MABSD');
});

test('a fruit plot with no species gets no guessed code', () => {
  expect(eppoCodeOf({ crop: 'fruit', species: null })).toBeNull();
});

test('a full record lacks nothing', () => {
  expect(missingFromRecord(spray)).toEqual([]);
});

test('a field is missing if any product of the mix lacks it', () => {
  const products = [product, { ...product, authorisationNumber: null }];
  expect(missingFromRecord({ ...spray, products })).toEqual(['authorisationNumber']);
});

test('a harvest needs no spray record', () => {
  expect(missingFromRecord({ type: 'harvest', products: [] })).toEqual([]);
});
