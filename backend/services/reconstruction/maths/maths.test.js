import * as fc from 'fast-check';
import { range } from 'd3-array';
import { leastSquares, nullVector, solveSymmetric } from './linearSystems.js';
import { ransac } from './ransac.js';
import { histogramQuantile } from './statistics.js';
import { distance, invert, length, rotationAbout, transform } from './vectors.js';

const coordinate = fc.integer({ min: -300, max: 300 }).map((hundredths) => hundredths / 100);
const vector = fc.tuple(coordinate, coordinate, coordinate);
const fitLine = (points) =>
  leastSquares(
    points.map(([x]) => [1, x]),
    points.map(([, y]) => y),
  );

describe('rotations', () => {
  test('a quarter turn about z takes x to y', () => {
    expect(
      distance(transform(rotationAbout([0, 0, Math.PI / 2]), [1, 0, 0]), [0, 1, 0]),
    ).toBeCloseTo(0, 9);
  });

  test('keep lengths', () => {
    const keepsLength = fc.property(vector, vector, (turn, point) => {
      expect(length(transform(rotationAbout(turn), point))).toBeCloseTo(length(point), 9);
    });
    fc.assert(keepsLength, { seed: 1 });
  });

  test('are undone by their inverse', () => {
    const isUndone = fc.property(vector, vector, (turn, point) => {
      const rotation = rotationAbout(turn);
      expect(distance(transform(invert(rotation), transform(rotation, point)), point)).toBeCloseTo(
        0,
        9,
      );
    });
    fc.assert(isUndone, { seed: 2 });
  });
});

describe('linear systems', () => {
  test('a banded system is solved exactly', () => {
    const solution = solveSymmetric([[2], [-1, 2], [0, -1, 2], [0, 0, -1, 2]], [0, 0, 0, 5]);
    expect(solution).toEqual([1, 2, 3, 4].map((value) => expect.closeTo(value, 9)));
  });

  test('a matrix that is not positive definite gives no solution', () => {
    expect(solveSymmetric([[1], [2, 1]], [1, 1])).toBeNull();
  });

  test('the null vector is square to every equation', () => {
    const [x, y, z] = nullVector([
      [1, -1, 0],
      [0, 2, -1],
    ]);
    expect([y / x, z / x]).toEqual([expect.closeTo(1, 6), expect.closeTo(2, 6)]);
  });
});

test('RANSAC finds a line although a third of the points are far off it', () => {
  const points = range(30).map((x) => [x, x % 3 === 0 ? 500 - x * x : 4 + 2 * x]);
  const agrees = ([start, slope], [x, y]) => Math.abs(start + slope * x - y) < 0.1;
  const { model } = ransac(points, { sampleSize: 2, maxDraws: 50, fit: fitLine, agrees });
  expect(model).toEqual([expect.closeTo(4, 6), expect.closeTo(2, 6)]);
});

test("a histogram's quantile falls part of the way through a bin", () => {
  expect(histogramQuantile([0, 2, 0, 6], 0.625)).toBe(3.5);
});
