import * as fc from 'fast-check';
import { at, metres, placed, roundField } from '../../tests/support/fieldShapes.mjs';
import { areaHa } from './area.js';
import { boundaryFault } from './boundaryFault.js';
import { polygonOf } from './edges.js';
import { isNewStep, shortOfStartM, stretchesOf, walkedCorners } from './walk.js';

const STEPS_A_SIDE = 25;
const ROUND_A_HECTARE = '0,0 100,0 100,100 0,100 0,0';

/** Evenly spaced steps, in metres, from each waypoint to the next. */
function stepsAlong(waypoints) {
  return metres(waypoints)
    .slice(1)
    .flatMap(([east, north], index) => {
      const [fromEast, fromNorth] = metres(waypoints)[index];
      return Array.from({ length: STEPS_A_SIDE }, (_, step) => [
        fromEast + ((east - fromEast) * step) / STEPS_A_SIDE,
        fromNorth + ((north - fromNorth) * step) / STEPS_A_SIDE,
      ]);
    });
}

const fix = (place, accuracyM) => ({ point: { type: 'Point', coordinates: at(place) }, accuracyM });
const boundaryOf = (steps) => polygonOf(walkedCorners(placed(steps)));

test.each([
  ['a good fix a few paces on is a step', fix([4, 0], 5), true],
  ['a poor fix is no step', fix([40, 0], 60), false],
  ['a fix of unknown accuracy is no step', fix([4, 0], null), false],
  ['wander while standing still is no step', fix([1.5, 0], 5), false],
])('%s', (_, newFix, expected) => {
  expect(isNewStep([at([0, 0])], newFix)).toBe(expected);
});

test('a long jump between steps splits the track', () => {
  const stretches = stretchesOf(placed(metres('0,0 4,0 8,0 60,0 64,0')));
  expect(stretches.map((stretch) => stretch.length)).toEqual([3, 2]);
});

test('a walk round a square has four corners', () => {
  expect(walkedCorners(placed(stepsAlong(ROUND_A_HECTARE)))).toHaveLength(4);
});

test.each([0, 1, 2])('a walk of %i steps has as many corners', (count) => {
  expect(walkedCorners(placed(metres('0,0 9,0').slice(0, count)))).toHaveLength(count);
});

test('a figure of eight is left crossing, since half of it would be a wrong area', () => {
  expect(boundaryFault(boundaryOf(stepsAlong('0,0 100,100 100,0 0,90 0,0')))).toBe('crossesItself');
});

test.each([
  ['an L', '0,0 100,0 100,50 50,50 50,100 0,100 0,0', 0.75],
  ['a garden of 9 by 5 m', '0,0 9,0 9,5 0,5 0,0', 0.0045],
  ['a terrace 4 m wide', '0,0 200,0 200,4 0,4 0,0', 0.08],
])('%s keeps its area', (_, waypoints, hectares) => {
  expect(areaHa(boundaryOf(stepsAlong(waypoints))) / hectares).toBeCloseTo(1, 2);
});

test('a round plot keeps its area within 1%', () => {
  const boundary = boundaryOf(roundField(Array(100).fill(50)));
  expect(Math.abs(areaHa(boundary) / (Math.PI / 4) - 1)).toBeLessThan(0.01);
});

test('a walk that stops halfway is short of its start', () => {
  expect(shortOfStartM(placed(metres('0,0 150,0 150,100')))).toBeCloseTo(180, 0);
});

/** The boundaries of many walks, each step of which is up to `mostM` off. */
function wanderingBoundaries(steps, mostM) {
  const wanderM = fc
    .noBias(fc.integer({ min: -100 * mostM, max: 100 * mostM }))
    .map((cm) => cm / 100);
  const wanders = fc.array(fc.tuple(wanderM, wanderM), {
    minLength: steps.length,
    maxLength: steps.length,
  });
  return fc
    .sample(wanders, { seed: 1, numRuns: 100 })
    .map((offsets) =>
      boundaryOf(
        steps.map(([east, north], index) => [east + offsets[index][0], north + offsets[index][1]]),
      ),
    );
}

const mostCornersOf = (boundaries) =>
  Math.max(...boundaries.map(({ coordinates }) => coordinates[0].length - 1));

test.each([
  ['a small rectangle', '0,0 20,0 20,15 0,15 0,0'],
  ['a narrow strip', '0,0 200,0 200,6 0,6 0,0'],
])('%s walked with 2 m of wander has at most twice its corners', (_, waypoints) => {
  expect(mostCornersOf(wanderingBoundaries(stepsAlong(waypoints), 2))).toBeLessThanOrEqual(8);
});

describe('a walk with 3 m of wander that passes its start', () => {
  const lap = stepsAlong(ROUND_A_HECTARE);
  const boundaries = wanderingBoundaries([...lap, ...lap.slice(0, 8)], 3);

  test('is a valid boundary', () => {
    expect(boundaries.filter(boundaryFault)).toEqual([]);
  });

  test('is a hectare within 3%', () => {
    expect(Math.max(...boundaries.map((boundary) => Math.abs(areaHa(boundary) - 1)))).toBeLessThan(
      0.03,
    );
  });

  test('has at most twice the corners of the square', () => {
    expect(mostCornersOf(boundaries)).toBeLessThanOrEqual(8);
  });
});
