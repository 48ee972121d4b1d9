// How features move between two nearby photos tells what happened, whatever the lens
// (Longuet-Higgins and Prazdny). Each model gives the terms of the shift in x, then in y.
import { quantile } from 'd3-array';
import { leastSquares } from '../maths/linearSystems.js';

const turnOnTheSpot = (x, y) => [
  [1, 0, -y, x * x, x * y],
  [0, 1, x, x * y, y * y],
];

const anyViewOfAPlane = (x, y) => [
  [1, x, y, 0, 0, 0, x * x, x * y],
  [0, 0, 0, 1, x, y, x * y, y * y],
];

function unexplainedPx(matches, model) {
  const equations = matches.flatMap(({ from, to }) =>
    model((from.x + to.x) / 2, (from.y + to.y) / 2),
  );
  const shifts = matches.flatMap(({ from, to }) => [to.x - from.x, to.y - from.y]);
  const fitted = leastSquares(equations, shifts);
  if (!fitted) return 0;
  const misfits = equations.map((terms, row) =>
    Math.abs(terms.reduce((rest, term, column) => rest - term * fitted[column], shifts[row])),
  );
  return quantile(misfits, 0.9);
}

/** Pixels of movement that no turn of the phone explains. Near zero, the walker stood still. */
export const parallaxOf = (matches) => unexplainedPx(matches, turnOnTheSpot);

/** Pixels of movement that no flat scene explains. */
export const reliefOf = (matches) => unexplainedPx(matches, anyViewOfAPlane);
