import { plotOf, scanAt } from '../../../tests/support/mappedPlots.mjs';
import { plotGrid } from './plotGrid.js';
import { samplesOf } from './samples.js';

const grid = plotGrid(plotOf().boundary);
const scanWith = (lai, metres) => scanAt(metres, 0, { lai });
const valuesOf = (...scans) => samplesOf(scans, 'lai', grid).map(({ value }) => value);

test('scans at one spot are averaged, so that the spot does not count twice', () => {
  expect(valuesOf(scanWith(1, [50, 50]), scanWith(2, [50, 50]), scanWith(3, [10, 10]))).toEqual([
    1.5, 3,
  ]);
});

test('a scan placed kilometres away gives no sample', () => {
  expect(valuesOf(scanWith(1, [50, 50]), scanWith(2, [3000, 50]))).toEqual([1]);
});
