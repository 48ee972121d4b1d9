import { SingularValueDecomposition } from 'ml-matrix';
import { greatest } from 'd3-array';
import { fitFundamental } from '../features/epipolar.js';
import { cross, IDENTITY, multiply, scale, transpose } from '../maths/vectors.js';
import { project } from './lens.js';
import { triangulate } from './triangulate.js';

export const FIRST_CAMERA = { rotation: IDENTITY, centre: [0, 0, 0], shift: [0, 0] };

const QUARTER_TURN = [
  [0, -1, 0],
  [1, 0, 0],
  [0, 0, 1],
];
const MATCHES_TO_TEST = 100;

function rightHandedColumns(matrix) {
  const [first, second] = [matrix.getColumn(0), matrix.getColumn(1)];
  return [first, second, cross(first, second)];
}

/** The four poses that one essential matrix allows (Hartley and Zisserman, result 9.19). */
function posesOf(essential) {
  const decomposition = new SingularValueDecomposition(essential);
  const left = transpose(rightHandedColumns(decomposition.leftSingularVectors));
  const right = rightHandedColumns(decomposition.rightSingularVectors);
  return [QUARTER_TURN, transpose(QUARTER_TURN)].flatMap((turn) =>
    [1, -1].map((sign) => ({
      rotation: multiply(multiply(left, turn), right),
      centre: scale(right[2], sign),
      shift: [0, 0],
    })),
  );
}

/** The second camera of a pair, one unit away from FIRST_CAMERA, with the scene in front of both. */
export function relativePose(lens, matches) {
  const units = [lens.focalPx, lens.focalPx, 1];
  const essential = fitFundamental(matches).map((values, row) =>
    values.map((value, column) => value * units[row] * units[column]),
  );
  const isInFront = (cameras, { from, to }) => {
    const point = triangulate(
      { lens, cameras },
      [from, to].map(({ x, y }, photo) => ({ photo, x, y })),
    );
    return cameras.every((camera) => project(lens, camera, point).depth > 0);
  };
  const tested = matches.slice(0, MATCHES_TO_TEST);
  return greatest(
    posesOf(essential),
    (pose) => tested.filter((match) => isInFront([FIRST_CAMERA, pose], match)).length,
  );
}
