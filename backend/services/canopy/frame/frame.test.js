import * as fc from 'fast-check';
import { cameraAt, syntheticWalk } from '../../../../tests/support/engine/syntheticWalk.mjs';
import { rotationAbout } from '../../reconstruction/maths/vectors.js';
import { scaleScene, sceneInFrame } from '../../reconstruction/scene.js';
import { splitIntoSections } from './sections.js';
import { straightenWalk } from './straightenWalk.js';

const walk = syntheticWalk();
const longWalk = syntheticWalk({ photoCount: 61, stepM: 0.25 });
const straighten = (scene, breakAtPhoto) =>
  straightenWalk({ scene, markerCentre: [0, 0, 0], breakAtPhoto });
const lookingAlong = ({ centre }) => cameraAt(centre, [0, 1.2, 0]);

describe('a straightened walk', () => {
  test('is the same however the reconstruction is turned', () => {
    const angle = fc.integer({ min: -30, max: 30 }).map((tenths) => tenths / 10);
    const isSame = fc.property(fc.tuple(angle, angle, angle), (turn) => {
      const { scenes } = straighten(
        sceneInFrame({ axes: rotationAbout(turn), origin: turn }, walk),
      );
      expect(scenes[0].cameras.at(-1).centre).toEqual(
        [3, 0, 1.5].map((metres) => expect.closeTo(metres, 3)),
      );
    });
    fc.assert(isSame, { seed: 1, numRuns: 20 });
  });

  test('loses only the section that looks along the row', () => {
    const cameras = longWalk.cameras.map((camera, photo) =>
      photo > 31 ? lookingAlong(camera) : camera,
    );
    expect(straighten({ ...longWalk, cameras }).scenes).toHaveLength(1);
  });

  test('survives a break if four metres remain', () => {
    expect(straighten(longWalk, 62).row.walkedM).toBeCloseTo(15, 6);
  });

  test('is refused after a break if less remains', () => {
    expect(() => straighten(walk, 17)).toThrow('walk.brokenWalk');
  });

  test('is refused without ground in view', () => {
    const points = walk.points.filter(({ position }) => position[2] > 0);
    expect(() => straighten({ ...walk, points })).toThrow('walk.noGround');
  });

  test('is refused for its top if both that and the ground are out of frame', () => {
    const points = walk.points.filter(({ position }) => position[2] > 0);
    const photos = walk.photos.map(() => ({ image: { width: 600, height: 300 } }));
    expect(() => straighten({ ...walk, points, photos })).toThrow('walk.topOutOfFrame');
  });

  test('is refused if the scale puts the phone 3 m above the ground', () => {
    expect(() => straighten(scaleScene(walk, 2))).toThrow('walk.unlikelyScale');
  });

  test('is refused if the photos look along the row', () => {
    expect(() => straighten({ ...walk, cameras: walk.cameras.map(lookingAlong) })).toThrow(
      'walk.notFacingRow',
    );
  });

  test('is refused if it is one metre long', () => {
    expect(() => straighten(syntheticWalk({ photoCount: 6 }))).toThrow('walk.tooShort');
  });
});

describe('sections', () => {
  const endsOf = ({ photos }) => [photos[0].number, photos.at(-1).number];

  test('of a long walk meet at a shared photo', () => {
    expect(splitIntoSections(longWalk).map(endsOf)).toEqual([
      [1, 31],
      [31, 61],
    ]);
  });

  test('run from left to right when the walk runs leftwards', () => {
    expect(splitIntoSections({ ...walk, cameras: walk.cameras.toReversed() }).map(endsOf)).toEqual([
      [16, 1],
    ]);
  });

  test('leave out the way back', () => {
    const cameras = [...walk.cameras.slice(0, 10), ...walk.cameras.slice(3, 9).reverse()];
    expect(splitIntoSections({ ...walk, cameras }).map(endsOf)).toEqual([[1, 10]]);
  });
});
