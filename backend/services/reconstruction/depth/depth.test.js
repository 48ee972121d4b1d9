import * as fc from 'fast-check';
import { median, range } from 'd3-array';
import { syntheticWalk } from '../../../../tests/support/engine/syntheticWalk.mjs';
import { seededRandom } from '../maths/ransac.js';
import { distance, IDENTITY } from '../maths/vectors.js';
import { blur, sample } from '../photos/greyImage.js';
import { blockMatch, UNMATCHED } from './blockMatch.js';
import { differingBits } from './census.js';
import { choosePairs } from './choosePairs.js';
import { confirmRays } from './confirmRays.js';
import { paintSky, SKY } from './sky.js';
import { removeSpeckles } from './speckles.js';

test('the bit count agrees with counting ones in the binary text', () => {
  const code = fc.nat(2 ** 30 - 1);
  const agrees = fc.property(code, code, (first, second) => {
    expect(differingBits(first, second)).toBe(
      (first ^ second).toString(2).replaceAll('0', '').length,
    );
  });
  fc.assert(agrees, { seed: 1 });
});

test('block matching finds a shift that falls between pixels', () => {
  const [width, height] = [120, 40];
  const left = blur({
    width,
    height,
    pixels: Float32Array.from({ length: width * height }, seededRandom()),
  });
  const right = {
    ...left,
    pixels: left.pixels.map((_, at) => sample(left, (at % width) + 7.4, Math.floor(at / width))),
  };
  const wanted = new Uint8Array(60 * 20).fill(1, 10 * 60 + 12, 10 * 60 + 55);
  const matched = blockMatch(left, right, 20, wanted).filter(
    (disparity) => disparity !== UNMATCHED,
  );
  expect(Math.abs(median(matched) - 7.4)).toBeLessThan(0.1);
});

test('a lone disparity is removed and the surface around it stays', () => {
  const disparities = new Float32Array(25).fill(10).with(12, 30);
  removeSpeckles(disparities, 5);
  expect(disparities).toEqual(new Float32Array(25).fill(10).with(12, UNMATCHED));
});

describe('confirming a ray', () => {
  const view = { axes: IDENTITY, focalPx: 100, left: 0, top: 0 };
  const mapOf = (x, depths) => ({
    origin: [x, 0, 0],
    view,
    columns: depths.length,
    rows: 1,
    depths,
    colors: [],
    atTopEdge: [],
  });
  const isConfirmedBy = (depths) =>
    confirmRays({ map: mapOf(0, [2]), others: [mapOf(-0.08, depths)] }).confirmed[0];

  test('succeeds if another map has a surface at its end', () => {
    expect(isConfirmedBy([5, 5, 2.05, 5])).toBe(1);
  });

  test('fails if the other map sees through its end', () => {
    expect(isConfirmedBy([2, 2, 5, 2])).toBe(0);
  });
});

test.each([
  ['blue', [120, 170, 250]],
  ['golden', [255, 210, 150]],
])('a %s sky is told from leaves above the horizon', (_, sky) => {
  const leaf = [90, 110, 50];
  const rgb = [...Array(6).fill(sky), ...Array(12).fill(leaf)].flat();
  const column = { width: 1, height: 18, pixels: new Float32Array(18), sources: range(18) };
  paintSky(column, rgb, { axes: IDENTITY, focalPx: 100, left: 0, top: -9 }, [0, -1, 0]);
  expect([...column.pixels]).toEqual([...Array(6).fill(SKY), ...Array(12).fill(0)]);
});

describe('stereo pairs', () => {
  const pairsOf = (walk) => choosePairs(walk, { forward: [0, 1, 0], up: [0, 0, 1], distanceM: 2 });

  test('keep their base when the photos are four times as dense', () => {
    const [{ left, right }] = pairsOf(syntheticWalk({ stepM: 0.04 }));
    expect(distance(left.camera.centre, right.camera.centre)).toBeCloseTo(0.16, 6);
  });

  test('have the left photo on the left when the walk runs leftwards', () => {
    const walk = syntheticWalk();
    const [{ left, right }] = pairsOf({ ...walk, cameras: walk.cameras.toReversed() });
    expect(left.camera.centre[0]).toBeLessThan(right.camera.centre[0]);
  });
});
