import { at, field, metres, square } from '../../tests/support/fieldShapes.mjs';
import { centroid } from './centroid.js';
import { distanceM } from './localPlane.js';

const missM = (boundary, expected) => distanceM(centroid(boundary).coordinates, at(expected));

test('extra corners along one side do not pull the centre towards it', () => {
  const boundary = field(metres('0,0 20,0 40,0 60,0 100,0 100,100 0,100'));
  expect(missM(boundary, [50, 50])).toBeLessThan(0.01);
});

test('a hole pushes the centre away from itself', () => {
  // (10,000 m² x 50 - 400 m² x 20) / 9,600 m²
  expect(missM(field(square(100), square(20, [10, 40])), [51.25, 50])).toBeLessThan(0.01);
});
