// One sighting gives two equations, for x and y. Each holds the pixel's derivatives by the camera's
// turn, centre and shift, by the lens and by the point, and then the misfit: seen minus projected.
export const POSE_TERMS = 6;
export const LENS_TERMS_AT = POSE_TERMS + 2;
export const POINT_TERMS_AT = LENS_TERMS_AT + 2;
export const MISFIT_AT = POINT_TERMS_AT + 3;

export const blankEquation = () => new Float64Array(MISFIT_AT + 1);

/**
 * Writes a sighting's equations into `forX` and `forY`, which callers reuse to spare the garbage
 * collector. Returns its weight under a Cauchy loss, which halves at a misfit of `lossPx`.
 */
export function linearise(lens, camera, position, seen, lossPx, forX, forY) {
  const { focalPx, k1 } = lens;
  const right = camera.rotation[0];
  const down = camera.rotation[1];
  const forward = camera.rotation[2];
  const offsetX = position[0] - camera.centre[0];
  const offsetY = position[1] - camera.centre[1];
  const offsetZ = position[2] - camera.centre[2];
  const nearness = 1 / (forward[0] * offsetX + forward[1] * offsetY + forward[2] * offsetZ);
  const u = (right[0] * offsetX + right[1] * offsetY + right[2] * offsetZ) * nearness;
  const v = (down[0] * offsetX + down[1] * offsetY + down[2] * offsetZ) * nearness;
  const radiusSquared = u * u + v * v;
  const stretch = 1 + k1 * radiusSquared;

  const xByU = focalPx * (stretch + 2 * k1 * u * u);
  const yByV = focalPx * (stretch + 2 * k1 * v * v);
  const mixed = focalPx * 2 * k1 * u * v;
  const chain = (term, uByTerm, vByTerm) => {
    forX[term] = xByU * uByTerm + mixed * vByTerm;
    forY[term] = mixed * uByTerm + yByV * vByTerm;
  };
  chain(0, -u * v, -1 - v * v);
  chain(1, 1 + u * u, u * v);
  chain(2, -v, u);
  for (let axis = 0; axis < 3; axis++) {
    const uByPoint = (right[axis] - u * forward[axis]) * nearness;
    const vByPoint = (down[axis] - v * forward[axis]) * nearness;
    chain(3 + axis, -uByPoint, -vByPoint);
    chain(POINT_TERMS_AT + axis, uByPoint, vByPoint);
  }
  forX[POSE_TERMS] = 1;
  forY[POSE_TERMS + 1] = 1;
  forX[LENS_TERMS_AT] = stretch * u;
  forY[LENS_TERMS_AT] = stretch * v;
  forX[LENS_TERMS_AT + 1] = focalPx * radiusSquared * u;
  forY[LENS_TERMS_AT + 1] = focalPx * radiusSquared * v;

  const misfitX = seen.x - camera.shift[0] - focalPx * stretch * u;
  const misfitY = seen.y - camera.shift[1] - focalPx * stretch * v;
  forX[MISFIT_AT] = misfitX;
  forY[MISFIT_AT] = misfitY;
  return nearness > 0 ? 1 / (1 + (misfitX * misfitX + misfitY * misfitY) / (lossPx * lossPx)) : 0;
}

/** Adds a sighting to the normal equations of the unknowns from `firstTerm` on, the rest being fixed. */
export function addToNormals(matrix, rightSide, firstTerm, weight, forX, forY) {
  for (let row = 0; row < rightSide.length; row++) {
    const byX = weight * forX[firstTerm + row];
    const byY = weight * forY[firstTerm + row];
    const values = matrix[row];
    for (let column = 0; column < values.length; column++) {
      values[column] += byX * forX[firstTerm + column] + byY * forY[firstTerm + column];
    }
    rightSide[row] += byX * forX[MISFIT_AT] + byY * forY[MISFIT_AT];
  }
}
