// A match is { from: { x, y }, to: { x, y } }: one feature in two photos, in pixels from their middles.
import { nullVector } from '../maths/linearSystems.js';
import { ransac } from '../maths/ransac.js';

/** Dividing pixels by this brings them near 1, as the eight-point method needs (Hartley). */
const NORMALISING_PX = 400;
const MAX_DRAWS = 400;

/** The fundamental matrix by the eight-point method. Null if the matches do not define one. */
export function fitFundamental(matches) {
  const values = nullVector(
    matches.map(({ from, to }) => {
      const x = from.x / NORMALISING_PX;
      const y = from.y / NORMALISING_PX;
      const toX = to.x / NORMALISING_PX;
      const toY = to.y / NORMALISING_PX;
      return [toX * x, toX * y, toX, toY * x, toY * y, toY, x, y, 1];
    }),
  );
  if (!values) return null;
  const units = [NORMALISING_PX, NORMALISING_PX, 1];
  return units.map((rowUnit, row) =>
    units.map((columnUnit, column) => values[3 * row + column] / rowUnit / columnUnit),
  );
}

/** The line of the second photo on which a point of the first must lie. */
export function epipolarLine(fundamental, x, y) {
  const perX = fundamental[0][0] * x + fundamental[0][1] * y + fundamental[0][2];
  const perY = fundamental[1][0] * x + fundamental[1][1] * y + fundamental[1][2];
  const offset = fundamental[2][0] * x + fundamental[2][1] * y + fundamental[2][2];
  const size = Math.sqrt(perX * perX + perY * perY);
  return { perX: perX / size, perY: perY / size, offset: offset / size };
}

export const distanceToLine = (line, x, y) => Math.abs(line.perX * x + line.perY * y + line.offset);

/** The fundamental matrix that most matches agree with, as `model`, and those `inliers`. */
export function findEpipolarGeometry(matches, tolerancePx) {
  return ransac(matches, {
    sampleSize: 8,
    maxDraws: MAX_DRAWS,
    fit: fitFundamental,
    agrees: (fundamental, { from, to }) =>
      distanceToLine(epipolarLine(fundamental, from.x, from.y), to.x, to.y) < tolerancePx,
  });
}
