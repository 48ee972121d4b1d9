// One step of bundle adjustment solves for the cameras and the points together:
//
//   | cameras    coupling | · | camera step | = | camera side |
//   | couplingᵀ  points   |   | point step  |   | point side  |
//
// No point is coupled to another, so each can be eliminated on its own (the Schur complement).
// What remains is a small system in the cameras and the lens alone.
import { range } from 'd3-array';
import { symmetricMatrix } from '../maths/linearSystems.js';
import { dot, invert, transform, zeroMatrix } from '../maths/vectors.js';
import {
  addToNormals,
  blankEquation,
  LENS_TERMS_AT,
  linearise,
  MISFIT_AT,
  POINT_TERMS_AT,
  POSE_TERMS,
} from './linearise.js';

/** Keeps a point that only one sighting still holds from making the system singular. */
const POINT_DAMPING = 1e-7;

const forX = blankEquation();
const forY = blankEquation();

/**
 * The unknowns when the cameras of `photos` move, and perhaps their shifts and the lens. Each has
 * its `row` in the system, its `term` in a sighting's equations and its `coupling` to the current point.
 */
export function listUnknowns(cameraCount, photos, { movesLens, movesShifts }) {
  let count = 0;
  const newUnknown = (term) => ({ row: count++, term, coupling: new Float64Array(3) });
  const ofCamera = range(cameraCount).map((photo) =>
    photos.includes(photo) ? range(movesShifts ? LENS_TERMS_AT : POSE_TERMS).map(newUnknown) : [],
  );
  const ofLens = movesLens ? range(LENS_TERMS_AT, POINT_TERMS_AT).map(newUnknown) : [];
  return { count, ofCamera, ofLens, ofPhoto: ofCamera.map((camera) => [...camera, ...ofLens]) };
}

/** Adds the sighting in `forX` and `forY` to the rows of the `unknowns` that it depends on. */
function addSighting({ matrix, rightSide }, unknowns, weight) {
  for (let index = 0; index < unknowns.length; index++) {
    const { row, term, coupling } = unknowns[index];
    const values = matrix[row];
    const byX = weight * forX[term];
    const byY = weight * forY[term];
    for (let earlier = 0; earlier <= index; earlier++) {
      const other = unknowns[earlier];
      values[other.row] += byX * forX[other.term] + byY * forY[other.term];
    }
    rightSide[row] += byX * forX[MISFIT_AT] + byY * forY[MISFIT_AT];
    for (let axis = 0; axis < 3; axis++) {
      coupling[axis] += byX * forX[POINT_TERMS_AT + axis] + byY * forY[POINT_TERMS_AT + axis];
    }
  }
}

/** Folds one point into the `unknowns` that it is coupled to, and clears their coupling for the next. */
function eliminatePoint({ matrix, rightSide }, unknowns, pointMatrix, pointSide) {
  for (let axis = 0; axis < 3; axis++) pointMatrix[axis][axis] *= 1 + POINT_DAMPING;
  const inverse = invert(pointMatrix);
  for (let index = 0; index < unknowns.length && Number.isFinite(inverse[0][0]); index++) {
    const { row, coupling } = unknowns[index];
    const values = matrix[row];
    const gain = transform(inverse, [coupling[0], coupling[1], coupling[2]]);
    rightSide[row] -= dot(gain, pointSide);
    for (let earlier = 0; earlier <= index; earlier++) {
      const other = unknowns[earlier];
      values[other.row] -=
        gain[0] * other.coupling[0] + gain[1] * other.coupling[1] + gain[2] * other.coupling[2];
    }
  }
  for (const { coupling } of unknowns) coupling[0] = coupling[1] = coupling[2] = 0;
}

/** The normal equations of the `unknowns`, as a `matrix` and a `rightSide`, with the points eliminated. */
export function buildCameraSystem({ lens, cameras }, points, unknowns, lossPx) {
  const system = {
    matrix: symmetricMatrix(unknowns.count),
    rightSide: new Float64Array(unknowns.count),
  };
  for (const { position, sightings } of points) {
    const pointMatrix = zeroMatrix();
    const pointSide = [0, 0, 0];
    const coupled = [];
    for (const seen of sightings) {
      const weight = linearise(lens, cameras[seen.photo], position, seen, lossPx, forX, forY);
      addToNormals(pointMatrix, pointSide, POINT_TERMS_AT, weight, forX, forY);
      addSighting(system, unknowns.ofPhoto[seen.photo], weight);
      coupled.push(...unknowns.ofCamera[seen.photo]);
    }
    coupled.push(...unknowns.ofLens);
    eliminatePoint(system, coupled, pointMatrix, pointSide);
  }
  return system;
}
