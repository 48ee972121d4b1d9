import { census, columnCodes, differingBits, WINDOW_RADIUS_PX } from './census.js';

export const UNMATCHED = -1;
/** Neighbouring pixels share most of their window, so only every second one each way is matched. */
export const STRIDE_PX = 2;

const HIGHEST_COST = 255;

function windowCost(left, right, x, disparity) {
  let cost = 0;
  for (let column = x - WINDOW_RADIUS_PX; column <= x + WINDOW_RADIUS_PX; column++) {
    cost += differingBits(left[column], right[column - disparity]);
  }
  return cost;
}

/** The lowest point of a V through the costs on either side of the best disparity. */
function betweenLevels(left, right, x, best, bestCost) {
  if (best === 0) return 0;
  const before = windowCost(left, right, x, best - 1);
  const after = windowCost(left, right, x, best + 1);
  return best + (before - after) / (2 * (Math.max(before, after) - bestCost));
}

/** Slides the window along a row at each disparity, noting the cheapest for the pixels of both images. */
function cheapestDisparities(left, right, levels) {
  const width = left.length;
  const leftCosts = new Uint8Array(width).fill(HIGHEST_COST);
  const rightCosts = new Uint8Array(width).fill(HIGHEST_COST);
  const leftChoices = new Uint16Array(width);
  const rightChoices = new Uint16Array(width);
  for (let disparity = 0; disparity < levels; disparity++) {
    let first = differingBits(left[disparity], right[0]);
    let second = differingBits(left[disparity + 1], right[1]);
    let third = differingBits(left[disparity + 2], right[2]);
    let fourth = differingBits(left[disparity + 3], right[3]);
    for (let x = disparity + 2, rightX = 2; x < width - 2; x++, rightX++) {
      const fifth = differingBits(left[x + 2], right[rightX + 2]);
      const cost = first + second + third + fourth + fifth;
      if (cost < leftCosts[x]) {
        leftCosts[x] = cost;
        leftChoices[x] = disparity;
      }
      if (cost < rightCosts[rightX]) {
        rightCosts[rightX] = cost;
        rightChoices[rightX] = disparity;
      }
      first = second;
      second = third;
      third = fourth;
      fourth = fifth;
    }
  }
  return { leftCosts, leftChoices, rightChoices };
}

/**
 * Block matching of two rectified images on census codes, with a left-right check. Returns a map,
 * STRIDE_PX times smaller than the left image, of disparities below `levels` or UNMATCHED.
 * `wanted` marks the cells of that map to match; they must be over `levels` from the left edge.
 */
export function blockMatch(leftImage, rightImage, levels, wanted) {
  const { width } = leftImage;
  const [leftCodes, rightCodes] = [census(leftImage), census(rightImage)];
  const disparities = new Float32Array(wanted.cells.length).fill(UNMATCHED);
  for (let row = 0; row < wanted.rows; row++) {
    const cells = wanted.cells.subarray(row * wanted.columns, (row + 1) * wanted.columns);
    const [firstCell, lastCell] = [cells.indexOf(1), cells.lastIndexOf(1)];
    if (firstCell < 0) continue;
    const start = firstCell * STRIDE_PX - levels - WINDOW_RADIUS_PX;
    const end = lastCell * STRIDE_PX + WINDOW_RADIUS_PX + 1;
    const left = columnCodes(leftCodes, width, row * STRIDE_PX).subarray(start, end);
    const right = columnCodes(rightCodes, width, row * STRIDE_PX).subarray(start, end);
    const { leftCosts, leftChoices, rightChoices } = cheapestDisparities(left, right, levels);
    for (let cell = firstCell; cell <= lastCell; cell++) {
      const x = cell * STRIDE_PX - start;
      const best = leftChoices[x];
      if (!cells[cell] || best === levels - 1 || Math.abs(rightChoices[x - best] - best) > 1) {
        continue;
      }
      disparities[row * wanted.columns + cell] = betweenLevels(left, right, x, best, leftCosts[x]);
    }
  }
  return disparities;
}
