// Walks whose every camera and point is known. x runs along the row, y towards it and z up, in metres.
import { project } from '@leafwall/backend/services/reconstruction/cameras/lens.js';
import { seededRandom } from '@leafwall/backend/services/reconstruction/maths/ransac.js';
import { range } from 'd3-array';
import {
  multiply,
  rotationAbout,
} from '@leafwall/backend/services/reconstruction/maths/vectors.js';

export const LENS = { focalPx: 560, k1: 0.03 };
const IMAGE = { width: 600, height: 800 };
const FACING_ROW = [
  [1, 0, 0],
  [0, 0, -1],
  [0, 1, 0],
];

export const cameraAt = (centre, turn = [0, 0, 0]) => ({
  centre,
  rotation: multiply(rotationAbout(turn), FACING_ROW),
  shift: [0, 0],
});

function sightingsOf(position, cameras) {
  return cameras
    .map((camera, photo) => ({ photo, ...project(LENS, camera, position) }))
    .filter(({ x, y }) => Math.abs(x) < IMAGE.width / 2 && Math.abs(y) < IMAGE.height / 2);
}

/** A hand-held walk at a height of 1.5 m, past foliage that starts 2 m away, over level ground. */
export function syntheticWalk({ photoCount = 16, stepM = 0.2 } = {}) {
  const random = seededRandom();
  const between = (low, high) => low + (high - low) * random();
  const cameras = range(photoCount).map((photo) =>
    cameraAt(
      [photo * stepM, 0, 1.5],
      [between(0.1, 0.2), between(-0.08, 0.08), between(-0.03, 0.03)],
    ),
  );
  const points = range(60 * photoCount).map((index) => {
    const x = between(-1, photoCount * stepM + 1);
    const position = index % 2 ? [x, between(2, 2.5), between(0.8, 2)] : [x, between(1.5, 4), 0];
    return { position, sightings: sightingsOf(position, cameras) };
  });
  return {
    lens: LENS,
    cameras,
    photos: cameras.map((_, photo) => ({ number: photo + 1, image: IMAGE })),
    points: points.filter(({ sightings }) => sightings.length >= 2),
  };
}
