// Block matching on census codes. A cell's cost at a disparity is the number of bits in which the
// window of three by three cells around it differs from the right image, that many pixels to the left.
import { CELL_PX, cellCodes, differingBits } from './census.js';

export const UNMATCHED = -1;

const HIGHEST_COST = 0xffff;

/** Fills `costs`, disparity after disparity, with the cost of each cell of a row and its two neighbours. */
function costRow(left, right, disparityCount, costs) {
  const columns = left.length / CELL_PX;
  for (let disparity = 0; disparity < disparityCount; disparity++) {
    const start = disparity * columns;
    let before = 0;
    let own = 0;
    for (let cell = disparity >> 1; cell < columns - 1; cell++) {
      const nextX = 2 * (cell + 1);
      const after = differingBits(left[nextX], right[nextX - disparity]);
      costs[start + cell] = before + own + after;
      before = own;
      own = after;
    }
  }
}

/** The cheapest disparity for each cell of the left image's row, and for each of the right's. */
function cheapestDisparities([above, middle, below], columns) {
  const leftCosts = new Uint16Array(columns).fill(HIGHEST_COST);
  const rightCosts = new Uint16Array(columns).fill(HIGHEST_COST);
  const ofLeft = new Uint16Array(columns);
  const ofRight = new Uint16Array(columns);
  for (let disparity = 0; disparity * columns < middle.length; disparity++) {
    const shift = disparity >> 1;
    for (let cell = shift + 2; cell < columns - 1; cell++) {
      const at = disparity * columns + cell;
      const cost = above[at] + middle[at] + below[at];
      if (cost < leftCosts[cell]) {
        leftCosts[cell] = cost;
        ofLeft[cell] = disparity;
      }
      if (cost < rightCosts[cell - shift]) {
        rightCosts[cell - shift] = cost;
        ofRight[cell - shift] = disparity;
      }
    }
  }
  return { ofLeft, ofRight };
}

/** The lowest point of a V through the costs at the best disparity and on either side of it. */
function betweenPixels([above, middle, below], columns, cell, best) {
  if (best === 0) return 0;
  const costAt = (at) => above[at] + middle[at] + below[at];
  const before = costAt((best - 1) * columns + cell);
  const lowest = costAt(best * columns + cell);
  const after = costAt((best + 1) * columns + cell);
  return best + (before - after) / (2 * (Math.max(before, after) - lowest));
}

/**
 * Matches two rectified images of an even width and height. Returns a disparity in pixels, below
 * `disparityCount`, for each cell of the left one that is `wanted` and on which both images agree.
 * The rest are UNMATCHED.
 */
export function blockMatch(leftImage, rightImage, disparityCount, wanted) {
  const { width, height } = leftImage;
  const columns = width / CELL_PX;
  const [leftCodes, rightCodes] = [cellCodes(leftImage), cellCodes(rightImage)];
  const rowOf = (codes, row) => codes.subarray(row * CELL_PX * width, (row * CELL_PX + 1) * width);
  const disparities = new Float32Array(wanted.length).fill(UNMATCHED);
  const windowRows = [0, 1, 2].map(() => new Uint8Array(disparityCount * columns));

  for (let row = -1; row < height / CELL_PX - 1; row++) {
    windowRows.push(windowRows.shift());
    costRow(rowOf(leftCodes, row + 1), rowOf(rightCodes, row + 1), disparityCount, windowRows[2]);
    if (row < 1) continue;
    const { ofLeft, ofRight } = cheapestDisparities(windowRows, columns);
    for (let cell = 0; cell < columns; cell++) {
      const best = ofLeft[cell];
      if (!wanted[row * columns + cell] || best === disparityCount - 1) continue;
      if (Math.abs(ofRight[cell - (best >> 1)] - best) > 1) continue;
      disparities[row * columns + cell] = betweenPixels(windowRows, columns, cell, best);
    }
  }
  return disparities;
}
