import { at, field, square } from '../../tests/support/fieldShapes.mjs';
import { isOutsidePlot } from './contains.js';

const plotWithPond = { boundary: field(square(100), square(20, [40, 40])) };
const place = (metres, locationSource = 'gps') => ({
  location: { type: 'Point', coordinates: at(metres) },
  locationSource,
});

test('a fix among the rows is inside', () => {
  expect(isOutsidePlot(place([10, 10]), plotWithPond)).toBe(false);
});

test('a fix past the edge is outside', () => {
  expect(isOutsidePlot(place([101, 10]), plotWithPond)).toBe(true);
});

test('a fix in a hole is outside', () => {
  expect(isOutsidePlot(place([50, 50]), plotWithPond)).toBe(true);
});

test('a flagged centre is never reported as outside', () => {
  expect(isOutsidePlot(place([50, 50], 'centroid'), plotWithPond)).toBe(false);
});
