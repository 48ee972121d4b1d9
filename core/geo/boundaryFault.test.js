import * as fc from 'fast-check';
import { field, fieldAt, metres, roundField, square } from '../../tests/support/fieldShapes.mjs';
import { boundaryFault } from './boundaryFault.js';
import { ringOf } from './edges.js';

// On a grid of binary fractions of a degree, a corner can lie exactly on a side.
const onGrid = (...rings) => ({
  type: 'Polygon',
  coordinates: rings.map((text) =>
    ringOf(metres(text).map(([x, y]) => [11 + x / 4096, 43 + y / 4096])),
  ),
});

const SQUARE = '0,0 8,0 8,8 0,8';

test.each([
  ['a triangle', onGrid('0,0 8,0 0,8')],
  ['an L shape', onGrid('0,0 8,0 8,4 4,4 4,8 0,8')],
  ['a corner tapped twice', onGrid('0,0 8,0 8,0 8,8 0,8')],
  ['corners in line along a side', onGrid('0,0 2,0 4,0 6,0 8,0 8,8')],
  ['a hole', onGrid(SQUARE, '2,2 4,2 4,4')],
  ['a hole that touches a corner', onGrid(SQUARE, '0,0 4,2 2,4')],
  ['a hole that touches a side', onGrid(SQUARE, '4,0 6,2 2,2')],
  ['two holes that touch', onGrid(SQUARE, '1,1 4,1 4,4', '4,4 7,4 7,7')],
])('accepts %s', (_, boundary) => {
  expect(boundaryFault(boundary)).toBeNull();
});

test.each([
  ['two corners', 'tooFewCorners', onGrid('0,0 8,0')],
  ['two corners visited twice', 'tooFewCorners', onGrid('0,0 8,0 0,0 8,0')],
  ['a polygon with no ring', 'tooFewCorners', { type: 'Polygon', coordinates: [] }],
  ['an empty ring', 'tooFewCorners', { type: 'Polygon', coordinates: [[]] }],
  ['three corners in line', 'noArea', onGrid('0,0 0,4 0,8')],
  ['a bow tie', 'crossesItself', onGrid('0,0 8,8 8,0 0,8')],
  ['a bow tie with a corner at its knot', 'crossesItself', onGrid('0,0 4,4 8,8 8,0 4,4 0,8')],
  ['a side that doubles back', 'crossesItself', onGrid('0,0 8,0 4,0 4,8')],
  ['a hole outside the plot', 'strayHole', onGrid(SQUARE, '10,2 12,2 12,4')],
  ['a hole across a side', 'strayHole', onGrid(SQUARE, '6,2 10,2 6,4')],
  ['a hole along a side', 'strayHole', onGrid(SQUARE, '2,0 4,0 4,2')],
  ['a hole that leaves through its own corners', 'strayHole', onGrid(SQUARE, '6,4 8,2 10,4 8,6')],
  ['a hole in a hole', 'strayHole', onGrid(SQUARE, '1,1 7,1 7,7 1,7', '3,3 5,3 5,5')],
  ['a plot of 12,100 ha', 'tooLarge', field(square(11000))],
  ['5,001 corners', 'tooManyCorners', field(roundField(Array(5001).fill(500)))],
  ['a plot across the 180th meridian', 'acrossDateLine', fieldAt([179.9995, -16.8], square(100))],
  ['corners in metres', 'offEarth', { type: 'Polygon', coordinates: [ringOf(square(500))] }],
  ['an open ring', 'malformed', { type: 'Polygon', coordinates: [square(0.001)] }],
  ['corners given as text', 'malformed', { type: 'Polygon', coordinates: [[['11', '43']]] }],
])('refuses %s as %s', (_, fault, boundary) => {
  expect(boundaryFault(boundary)).toBe(fault);
});

test('accepts any corners taken in turn round a centre', () => {
  const radiiM = fc.array(fc.integer({ min: 10, max: 500 }), {
    minLength: 3,
    maxLength: 200,
    size: 'max',
  });
  const property = fc.property(radiiM, (radii) => boundaryFault(field(roundField(radii))) === null);
  fc.assert(property, { seed: 1 });
});

test('finds the crossing wherever two neighbouring corners of a round field are swapped', () => {
  const property = fc.property(fc.integer({ min: 4, max: 200 }), fc.nat(), (count, pick) => {
    const corners = roundField(Array(count).fill(300));
    const first = pick % (count - 1);
    const swapped = corners.toSpliced(first, 2, corners[first + 1], corners[first]);
    return boundaryFault(field(swapped)) === 'crossesItself';
  });
  fc.assert(property, { seed: 1 });
});

test('names a fault for any value that is not a polygon', () => {
  const notPolygons = fc.oneof(
    fc.anything(),
    fc.record({ type: fc.constant('Polygon'), coordinates: fc.anything() }),
  );
  fc.assert(
    fc.property(notPolygons, (value) => boundaryFault(value) !== null),
    { seed: 1 },
  );
});
