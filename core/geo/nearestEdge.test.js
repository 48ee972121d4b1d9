import { at, placed, square } from '../../tests/support/fieldShapes.mjs';
import { insertOnNearestEdge } from './nearestEdge.js';

const placeOf = (corner) => insertOnNearestEdge(placed(square(100)), corner).indexOf(corner);

test('a new corner goes between the ends of the nearest side', () => {
  expect(placeOf(at([110, 50]))).toBe(2);
});

test('a new corner beside the closing side goes last', () => {
  expect(placeOf(at([-10, 50]))).toBe(4);
});
