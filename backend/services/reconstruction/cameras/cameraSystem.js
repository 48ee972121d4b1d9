import { symmetricMatrix } from '../maths/linearSystems.js';
import { dot, invert, transform, zeroMatrix } from '../maths/vectors.js';
import {
  addToNormals,
  blankEquation,
  linearise,
  LENS_TERMS,
  MISFIT_AT,
  POINT_TERMS_AT,
  POSE_TERMS,
} from './linearise.js';

/** The column of a camera or lens that is held still. */
export const FIXED = -1;

const forX = blankEquation();
const forY = blankEquation();

/** Adds the sighting in `forX` and `forY` to the rows of its camera and of the lens. */
function addSighting({ matrix, rightSide, coupling }, poseColumn, lensColumn, weight) {
  const terms = lensColumn === FIXED ? POSE_TERMS : POSE_TERMS + LENS_TERMS;
  const columnOf = (term) =>
    term < POSE_TERMS ? poseColumn + term : lensColumn + term - POSE_TERMS;
  for (let term = poseColumn === FIXED ? POSE_TERMS : 0, first = term; term < terms; term++) {
    const row = columnOf(term);
    const values = matrix[row];
    const byX = weight * forX[term];
    const byY = weight * forY[term];
    for (let other = first; other <= term; other++) {
      values[columnOf(other)] += byX * forX[other] + byY * forY[other];
    }
    rightSide[row] += byX * forX[MISFIT_AT] + byY * forY[MISFIT_AT];
    for (let axis = 0; axis < 3; axis++) {
      coupling[3 * row + axis] +=
        byX * forX[POINT_TERMS_AT + axis] + byY * forY[POINT_TERMS_AT + axis];
    }
  }
}

/** Folds one point's three unknowns into the `columns` that it is coupled to, given in rising order. */
function eliminatePoint({ matrix, rightSide, coupling }, columns, pointMatrix, pointSide) {
  const inverse = invert(pointMatrix);
  for (let index = 0; index < columns.length && Number.isFinite(inverse[0][0]); index++) {
    const row = columns[index];
    const values = matrix[row];
    const gain = transform(inverse, [
      coupling[3 * row],
      coupling[3 * row + 1],
      coupling[3 * row + 2],
    ]);
    rightSide[row] -= dot(gain, pointSide);
    for (let earlier = 0; earlier <= index; earlier++) {
      const at = 3 * columns[earlier];
      values[columns[earlier]] -=
        gain[0] * coupling[at] + gain[1] * coupling[at + 1] + gain[2] * coupling[at + 2];
    }
  }
  for (const column of columns) {
    for (let axis = 0; axis < 3; axis++) coupling[3 * column + axis] = 0;
  }
}

function pushColumns(columns, first, count) {
  if (first === FIXED) return;
  for (let term = 0; term < count; term++) columns.push(first + term);
}

/**
 * The normal equations of the moving cameras and lens, with the points eliminated (the Schur
 * complement). `layout` gives each photo's first column, the lens's, and the number of columns.
 */
export function buildCameraSystem(
  { lens, cameras },
  points,
  { poseColumns, lensColumn, size },
  lossPx,
) {
  const system = {
    matrix: symmetricMatrix(size),
    rightSide: new Float64Array(size),
    coupling: new Float64Array(3 * size),
  };
  for (const { position, sightings } of points) {
    const pointMatrix = zeroMatrix();
    const pointSide = [0, 0, 0];
    const columns = [];
    for (const seen of sightings) {
      const weight = linearise(lens, cameras[seen.photo], position, seen, lossPx, forX, forY);
      addToNormals(pointMatrix, pointSide, POINT_TERMS_AT, weight, forX, forY);
      addSighting(system, poseColumns[seen.photo], lensColumn, weight);
      pushColumns(columns, poseColumns[seen.photo], POSE_TERMS);
    }
    pushColumns(columns, lensColumn, LENS_TERMS);
    eliminatePoint(system, columns, pointMatrix, pointSide);
  }
  return system;
}
