import { eppoCodeOf, fittedToPlot, missingFromRecord } from './sprayRecord.js';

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

describe('a plan fitted to its plot', () => {
  const grove = { crop: 'citrus', species: null, areaHa: 0.8 };

  test('takes the code and the area of a plot that was replanted and redrawn', () => {
    expect(fittedToPlot(spray, grove)).toEqual({ eppoCode: 'CIDSS', treatedAreaHa: 0.8 });
  });

  test('keeps a typed code and a part of the plot', () => {
    const typed = { eppoCode: 'CIDSI', treatedAreaHa: 0.5 };
    expect(fittedToPlot(typed, grove)).toEqual(typed);
  });
});
