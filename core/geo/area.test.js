import * as fc from 'fast-check';
import { field, fieldAt, square } from '../../tests/support/fieldShapes.mjs';
import { areaHa } from './area.js';

const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

test('a 100 m square is one hectare wherever it lies', () => {
  const property = fc.property(degrees(179), degrees(65), (lng, lat) => {
    expect(areaHa(fieldAt([lng, lat], square(100)))).toBeCloseTo(1, 5);
  });
  fc.assert(property, { seed: 1 });
});

test('a 100 m square with a 20 m square pond is 0.96 ha', () => {
  expect(areaHa(field(square(100), square(20, [40, 40])))).toBeCloseTo(0.96, 5);
});

test('a boundary has the same area clockwise', () => {
  expect(areaHa(field(square(100).reverse()))).toBeCloseTo(1, 5);
});
