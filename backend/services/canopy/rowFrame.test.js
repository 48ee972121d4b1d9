import * as fc from 'fast-check';
import { cameraAt, syntheticWalk } from '../../../tests/support/engine/syntheticWalk.mjs';
import {
  multiply,
  rotationAbout,
  scale,
  transform,
  transpose,
} from '../reconstruction/maths/vectors.js';
import { toRowFrame } from './rowFrame.js';
import { combineSections, splitIntoSections } from './sections.js';

const walk = syntheticWalk();

function turnedAndScaled(turn, factor) {
  const matrix = rotationAbout(turn);
  const move = (point) => scale(transform(matrix, point), factor);
  return {
    ...walk,
    cameras: walk.cameras.map(({ rotation, centre }) => ({
      rotation: multiply(rotation, transpose(matrix)),
      centre: move(centre),
    })),
    points: walk.points.map((point) => ({ ...point, position: move(point.position) })),
  };
}

describe("the row's frame", () => {
  test('is the same however the reconstruction is turned', () => {
    const angle = fc.integer({ min: -30, max: 30 }).map((tenths) => tenths / 10);
    const isSame = fc.property(fc.tuple(angle, angle, angle), (turn) => {
      const { cameras } = toRowFrame(turnedAndScaled(turn, 1));
      expect(cameras[0].centre).toEqual([-1.5, 0, 1.5].map((metres) => expect.closeTo(metres, 3)));
    });
    fc.assert(isSame, { seed: 1, numRuns: 20 });
  });

  test('is refused without ground in view', () => {
    const points = walk.points.filter(({ position }) => position[2] > 0);
    expect(() => toRowFrame({ ...walk, points })).toThrow('walk.noGround');
  });

  test('is refused if the scale puts the phone 3 m above the ground', () => {
    expect(() => toRowFrame(turnedAndScaled([0, 0, 0], 2))).toThrow('walk.unlikelyScale');
  });

  test('is refused if the photos look along the row', () => {
    const cameras = walk.cameras.map(({ centre }) => cameraAt(centre, [0, 1.2, 0]));
    expect(() => toRowFrame({ ...walk, cameras })).toThrow('walk.notFacingRow');
  });

  test('is refused for a walk of one metre', () => {
    expect(() => toRowFrame(syntheticWalk({ photoCount: 6 }))).toThrow('walk.tooShort');
  });
});

describe('sections', () => {
  const endsOf = ({ photos }) => [photos[0].number, photos.at(-1).number];

  test('of a long walk meet at a shared photo', () => {
    const sections = splitIntoSections(syntheticWalk({ photoCount: 61, stepM: 0.25 }));
    expect(sections.map(endsOf)).toEqual([
      [1, 31],
      [31, 61],
    ]);
  });

  test('leave out the way back', () => {
    const cameras = [...walk.cameras.slice(0, 10), ...walk.cameras.slice(3, 9).reverse()];
    expect(splitIntoSections({ ...walk, cameras }).map(endsOf)).toEqual([[1, 10]]);
  });

  const full = { stretchM: 6, gapShare: 0, heightM: 2, leafAreaM2PerM: 4 };
  const halfGaps = { stretchM: 6, gapShare: 0.5, heightM: 1.1, leafAreaM2PerM: 1 };

  test('count towards height by their leafy length', () => {
    expect(combineSections([full, halfGaps]).heightM).toBeCloseTo(1.7, 9);
  });

  test('count towards leaf area by their whole length', () => {
    expect(combineSections([full, halfGaps]).leafAreaM2PerM).toBe(2.5);
  });
});
