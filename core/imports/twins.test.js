import { field, metres, square } from '../../tests/support/fieldShapes.mjs';
import { areaHa } from '../geo/area.js';
import { withTwinNames } from './twins.js';

const named = (name, corners) => ({
  name,
  boundary: field(corners),
  areaHa: areaHa(field(corners)),
});
const twinNames = (fields, plots) => withTwinNames(fields, plots).map(({ twinName }) => twinName);

test('a field is known as a plot under another name', () => {
  expect(twinNames([named('export 1', square(100))], [named('Top', square(100))])).toEqual(['Top']);
});

test('a field is still known after a corner of its plot was moved', () => {
  const plot = named('Top', metres('0,0 100,0 106,104 0,100'));
  expect(twinNames([named('Top', square(100))], [plot])).toEqual(['Top']);
});

test('a field that comes twice in one file is the twin of its first', () => {
  expect(twinNames([named('A', square(100)), named('B', square(100))], [])).toEqual([null, 'A']);
});

test('narrow strips side by side are not twins', () => {
  const plot = named('West', metres('0,0 5,0 5,400 0,400'));
  expect(twinNames([named('East', metres('5,0 10,0 10,400 5,400'))], [plot])).toEqual([null]);
});

test('a small block in the middle of a large plot is not its twin', () => {
  expect(twinNames([named('Trial', square(20, [40, 40]))], [named('Top', square(100))])).toEqual([
    null,
  ]);
});
