import { MARKER_ROWS } from '@leafwall/core/cloud/marker.js';
import { mean } from 'd3-array';
import { leastSquares } from '../maths/linearSystems.js';
import { sample } from '../photos/greyImage.js';
import { findDarkShapes } from './darkShapes.js';

const CELLS = MARKER_ROWS.flatMap((cells, row) =>
  [...cells].map((cell, column) => ({
    across: (column + 0.5) / cells.length,
    down: (row + 0.5) / cells.length,
    isInk: cell === '#',
  })),
);
const UNIT_SQUARE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];
/** The darkest white cell must outshine the palest black one by this share of their mean contrast. */
const MIN_SEPARATION = 0.3;

/** The homography that takes a place on the unit square to its pixel. Null for a collapsed shape. */
function perspectiveOf(corners) {
  const equations = corners.flatMap(({ x, y }, index) => {
    const [across, down] = UNIT_SQUARE[index];
    return [
      [across, down, 1, 0, 0, 0, -across * x, -down * x],
      [0, 0, 0, across, down, 1, -across * y, -down * y],
    ];
  });
  return leastSquares(
    equations,
    corners.flatMap(({ x, y }) => [x, y]),
  );
}

function showsPattern(image, corners) {
  const terms = perspectiveOf(corners);
  if (!terms) return false;
  const ink = [];
  const paper = [];
  for (const { across, down, isInk } of CELLS) {
    const depth = terms[6] * across + terms[7] * down + 1;
    const x = (terms[0] * across + terms[1] * down + terms[2]) / depth;
    const y = (terms[3] * across + terms[4] * down + terms[5]) / depth;
    (isInk ? ink : paper).push(sample(image, x, y));
  }
  return Math.min(...paper) - Math.max(...ink) > MIN_SEPARATION * Math.abs(mean(paper) - mean(ink));
}

/** The marker's corners to about a pixel, clockwise from its own top left, or null if it is not there. */
export function findMarker(image) {
  const everyWayUp = (corners) =>
    corners.map((_, turn) => [...corners.slice(turn), ...corners.slice(0, turn)]);
  return (
    findDarkShapes(image)
      .flatMap(everyWayUp)
      .find((corners) => showsPattern(image, corners)) ?? null
  );
}
