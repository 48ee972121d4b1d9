// A symmetric matrix is an array of rows holding only the lower triangle: row i has i + 1 values.

export const symmetricMatrix = (size) =>
  Array.from({ length: size }, (_, row) => new Float64Array(row + 1));

/**
 * Cholesky factor, in place. Zeros at the start of a row stay zeros and are skipped (the envelope
 * method), so a banded matrix costs time in proportion to its size. False if not positive definite.
 */
function factorise(matrix) {
  const starts = matrix.map((values) => values.findIndex((value) => value !== 0));
  return matrix.every((values, row) => {
    if (starts[row] < 0) return false;
    for (let column = starts[row]; column <= row; column++) {
      const above = matrix[column];
      let rest = values[column];
      for (let k = Math.max(starts[row], starts[column]); k < column; k++) {
        rest -= values[k] * above[k];
      }
      values[column] = column === row ? Math.sqrt(rest) : rest / above[column];
    }
    return values[row] > 0;
  });
}

function substitute(factor, rightSide) {
  const solution = Array.from(rightSide);
  factor.forEach((values, row) => {
    for (let column = 0; column < row; column++) solution[row] -= values[column] * solution[column];
    solution[row] /= values[row];
  });
  for (let row = factor.length - 1; row >= 0; row--) {
    solution[row] /= factor[row][row];
    for (let column = 0; column < row; column++) {
      solution[column] -= factor[row][column] * solution[row];
    }
  }
  return solution;
}

/** Solves matrix · x = rightSide, overwriting the matrix. Null if it is not positive definite. */
export const solveSymmetric = (matrix, rightSide) =>
  factorise(matrix) ? substitute(matrix, rightSide) : null;

function normalMatrix(equations) {
  const matrix = symmetricMatrix(equations[0].length);
  for (const terms of equations) {
    for (let row = 0; row < terms.length; row++) {
      for (let column = 0; column <= row; column++) {
        matrix[row][column] += terms[row] * terms[column];
      }
    }
  }
  return matrix;
}

/** The x that brings each `equations[i] · x` closest to `targets[i]`. Null if they do not fix it. */
export function leastSquares(equations, targets) {
  const rightSide = equations[0].map((_, column) =>
    equations.reduce((total, terms, row) => total + terms[column] * targets[row], 0),
  );
  return solveSymmetric(normalMatrix(equations), rightSide);
}

const INVERSE_ITERATIONS = 8;
/** Keeps a matrix with an exact null vector invertible. */
const DIAGONAL_SHIFT = 1e-12;

/** The unit x that brings each `equations[i] · x` closest to zero, by inverse iteration. */
export function nullVector(equations) {
  const matrix = normalMatrix(equations);
  for (let row = 0; row < matrix.length; row++) matrix[row][row] += DIAGONAL_SHIFT;
  if (!factorise(matrix)) return null;
  let vector = matrix.map((_, row) => 1 / (row + 1));
  for (let step = 0; step < INVERSE_ITERATIONS; step++) {
    const next = substitute(matrix, vector);
    const size = Math.hypot(...next);
    vector = next.map((value) => value / size);
  }
  return vector;
}
