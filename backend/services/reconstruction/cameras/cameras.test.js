import * as fc from 'fast-check';
import { cameraAt, LENS, syntheticWalk } from '../../../../tests/support/engine/syntheticWalk.mjs';
import { packMatches, unpackMatches } from '../features/packedMatches.js';
import { add, distance, rotationAbout, scale, transform } from '../maths/vectors.js';
import { project } from './lens.js';
import { blankEquation, linearise, POSE_TERMS } from './linearise.js';
import { pathError } from './pathError.js';
import { placeCameras } from './placeCameras.js';
import { moveCamera } from './refine.js';
import { triangulate } from './triangulate.js';

const centimetres = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
const pointInView = fc.tuple(centimetres(-80, 80), centimetres(180, 500), centimetres(50, 250));
const centresOf = ({ cameras }) => cameras.map(({ centre }) => centre);

/** Links each photo to the next. `slipOf(id)` is how many pixels off a point is matched. */
function linksOf({ photos, points }, slipOf = () => 0) {
  return photos.slice(1).map((_, from) => {
    const matches = points.flatMap(({ sightings }, id) => {
      const [first, second] = [from, from + 1].map((index) =>
        sightings.find(({ photo }) => photo === index),
      );
      return first && second
        ? [{ from: { ...first, id }, to: { ...second, id, x: second.x + slipOf(id) } }]
        : [];
    });
    return { from, to: from + 1, matches: packMatches(matches), parallaxPx: 10 };
  });
}

test('a point seen from two places is triangulated back to where it was', () => {
  const cameras = [cameraAt([0, 0, 1.5], [0.1, 0.05, 0]), cameraAt([0.3, 0.02, 1.48])];
  const returns = fc.property(pointInView, (point) => {
    const sightings = cameras.map((camera, photo) => ({ photo, ...project(LENS, camera, point) }));
    expect(distance(triangulate({ lens: LENS, cameras }, sightings), point)).toBeLessThan(1e-4);
  });
  fc.assert(returns, { seed: 1 });
});

test('the derivatives by a pose predict what a small step of it does', () => {
  const camera = cameraAt([0, 0, 1.5], [0.1, -0.2, 0.05]);
  const predicts = fc.property(pointInView, fc.nat(POSE_TERMS - 1), (point, term) => {
    const [forX, forY] = [blankEquation(), blankEquation()];
    const before = project(LENS, camera, point);
    linearise(LENS, camera, point, before, 1, forX, forY);
    const after = project(
      LENS,
      moveCamera(camera, Array(POSE_TERMS).fill(0).with(term, 1e-7)),
      point,
    );
    expect((after.x - before.x) / 1e-7).toBeCloseTo(forX[term], 2);
    expect((after.y - before.y) / 1e-7).toBeCloseTo(forY[term], 2);
  });
  fc.assert(predicts, { seed: 2 });
});

describe('the error of a path', () => {
  const square = [
    [1, 1, 0],
    [1, -1, 0],
    [-1, -1, 0],
    [-1, 1, 0],
  ];

  test('ignores shift, turn and scale', () => {
    const moved = square.map((corner) =>
      add(scale(transform(rotationAbout([1, 2, 3]), corner), 7), [4, 5, 6]),
    );
    expect(pathError(moved, square)).toBeCloseTo(0, 6);
  });

  test('counts a twist that none of those removes', () => {
    const twisted = square.map(([x, y]) => [x, y, 0.1 * x * y]);
    expect(pathError(square, twisted)).toBeCloseTo(0.1, 6);
  });
});

describe('placing cameras', () => {
  const walk = syntheticWalk();
  const placeRun = (links) => placeCameras({ photos: walk.photos, links, repeats: [] }, null);
  const place = (links) => placeRun(links).scene;

  test('recovers the walk to a millimetre', () => {
    expect(pathError(centresOf(place(linksOf(walk))), centresOf(walk))).toBeLessThan(0.001);
  });

  test('finds the lens without being told of it', () => {
    expect(place(linksOf(walk)).lens).toEqual({
      focalPx: expect.closeTo(LENS.focalPx, 0),
      k1: expect.closeTo(LENS.k1, 3),
    });
  });

  test('is not misled when one match in seven is false', () => {
    const links = linksOf(walk, (id) => (id % 7 === 0 ? (id % 50) - 25 : 0));
    expect(pathError(centresOf(place(links)), centresOf(walk))).toBeLessThan(0.003);
  });

  test('keeps the photos before one that has too few known points', () => {
    expect(place(linksOf(walk).filter(({ to }) => to !== 15)).photos).toHaveLength(15);
  });

  test('names the photo that it could not place', () => {
    expect(placeRun(linksOf(walk).filter(({ to }) => to !== 15)).breakAtPhoto).toBe(16);
  });

  test('puts a repeated photo where the first was taken', () => {
    const links = linksOf(walk);
    const matches = packMatches(
      unpackMatches(links[3].matches).map(({ from }) => ({ from, to: from })),
    );
    const repeats = [{ photo: { number: 4.5 }, of: 3, matches }];
    const centres = centresOf(placeCameras({ photos: walk.photos, links, repeats }, null).scene);
    expect(distance(centres[3], centres[4])).toBeCloseTo(0, 3);
  });

  test('finds the lens although a stabiliser shifted each photo', () => {
    const points = walk.points.map(({ sightings }) => ({
      sightings: sightings.map(({ photo, x, y }) => ({
        photo,
        x: x + 20 * Math.sin(7 * photo ** 2),
        y: y + 20 * Math.cos(5 * photo ** 2),
      })),
    }));
    const { focalPx } = place(linksOf({ ...walk, points })).lens;
    expect(Math.abs(focalPx / LENS.focalPx - 1)).toBeLessThan(0.1);
  });

  test('refuses a walker who stood still', () => {
    expect(() => place([])).toThrow('walk.standingStill');
  });

  test('refuses a wall that fills the frame', () => {
    const onWall = walk.points.map(({ position: [x, , z], sightings }) => ({
      sightings: sightings.map(({ photo }) => ({
        photo,
        ...project(LENS, walk.cameras[photo], [x, 2.5, z]),
      })),
    }));
    expect(() => place(linksOf({ ...walk, points: onWall }))).toThrow('walk.flatSurface');
  });
});
