import { solveSymmetric, symmetricMatrix } from '../maths/linearSystems.js';
import {
  add,
  dot,
  invert,
  multiply,
  rotationAbout,
  scale,
  subtract,
  transform,
  zeroMatrix,
} from '../maths/vectors.js';
import { addToNormals, blankEquation, linearise, POINT_TERMS_AT, POSE_TERMS } from './linearise.js';

/** The loss starts wide, to pull a camera in from its neighbour's place, and narrows to shed outliers. */
const NARROWING_LOSSES_PX = [100, 50, 20, 8, 4, 2, 1, 1];
/** One step puts a point at most this many times as far away. */
const MAX_RECESSION = 20;

const forX = blankEquation();
const forY = blankEquation();

/** A camera after a step of six values: a small turn, then a shift of its centre. */
export const moveCamera = ({ rotation, centre, shift }, step) => ({
  rotation: multiply(rotationAbout(step.slice(0, 3)), rotation),
  centre: add(centre, step.slice(3, POSE_TERMS)),
  shift: shift.map((pixels, axis) => pixels + (step[POSE_TERMS + axis] ?? 0)),
});

/** Places a camera by robust Gauss-Newton steps. `targets` are { position, seen } of known points. */
export function refineCamera(lens, start, targets) {
  return NARROWING_LOSSES_PX.reduce((camera, lossPx) => {
    const matrix = symmetricMatrix(POSE_TERMS);
    const rightSide = new Float64Array(POSE_TERMS);
    for (const { position, seen } of targets) {
      const weight = linearise(lens, camera, position, seen, lossPx, forX, forY);
      addToNormals(matrix, rightSide, 0, weight, forX, forY);
    }
    const step = solveSymmetric(matrix, rightSide);
    return step ? moveCamera(camera, step) : camera;
  }, start);
}

/**
 * Takes the part of a step that lies along the ray from a camera as a change of 1 / distance. Pixels
 * move in proportion to that, so a far point arrives in one step where it would overshoot.
 */
function stepInNearness(position, step, centre) {
  const ray = subtract(position, centre);
  const alongShare = dot(step, ray) / dot(ray, ray);
  const sideways = subtract(step, scale(ray, alongShare));
  return add(centre, scale(add(ray, sideways), 1 / Math.max(1 - alongShare, 1 / MAX_RECESSION)));
}

/** A point's position after one robust Gauss-Newton step, the cameras being fixed. */
export function refinePoint({ lens, cameras }, position, sightings, lossPx) {
  const matrix = zeroMatrix();
  const rightSide = [0, 0, 0];
  for (const seen of sightings) {
    const weight = linearise(lens, cameras[seen.photo], position, seen, lossPx, forX, forY);
    addToNormals(matrix, rightSide, POINT_TERMS_AT, weight, forX, forY);
  }
  const step = transform(invert(matrix), rightSide);
  if (!Number.isFinite(step[0])) return position;
  return stepInNearness(position, step, cameras[sightings[0].photo].centre);
}
