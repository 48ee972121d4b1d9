/** Contrast, of 255, below which a blob is sensor noise. */
const MIN_CONTRAST = 0.8;
/** Lowe's test: a blob over 8 times longer than wide is an edge, and slides along itself. */
const MAX_EDGE_SCORE = (8 + 1) ** 2 / 8;

function isPeak(response, at, width) {
  const sign = response[at] > 0 ? 1 : -1;
  const strength = sign * response[at];
  return (
    strength > sign * response[at - 1] &&
    strength >= sign * response[at + 1] &&
    strength > sign * response[at - width] &&
    strength >= sign * response[at + width]
  );
}

/** Places a peak between pixels by fitting a quadratic. Null if it is an edge. */
function blobAt(response, x, y, width) {
  const at = y * width + x;
  const slopeX = (response[at + 1] - response[at - 1]) / 2;
  const slopeY = (response[at + width] - response[at - width]) / 2;
  const curveX = response[at + 1] + response[at - 1] - 2 * response[at];
  const curveY = response[at + width] + response[at - width] - 2 * response[at];
  const falling = response[at + width + 1] + response[at - width - 1];
  const rising = response[at + width - 1] + response[at - width + 1];
  const twist = (falling - rising) / 4;
  const determinant = curveX * curveY - twist * twist;
  if ((curveX + curveY) ** 2 >= MAX_EDGE_SCORE * determinant) return null;
  return {
    x: x - (curveY * slopeX - twist * slopeY) / determinant,
    y: y - (curveX * slopeY - twist * slopeX) / determinant,
    isBright: response[at] > 0,
  };
}

function strongestInCell(response, width, left, top, cellPx) {
  let strongest = null;
  let contrast = MIN_CONTRAST;
  for (let y = top; y < top + cellPx; y++) {
    for (let x = left; x < left + cellPx; x++) {
      const at = y * width + x;
      if (Math.abs(response[at]) <= contrast || !isPeak(response, at, width)) continue;
      const blob = blobAt(response, x, y, width);
      if (!blob) continue;
      strongest = blob;
      contrast = Math.abs(response[at]);
    }
  }
  return strongest;
}

/**
 * Difference-of-Gaussians blobs between two blurs of one image. Taking the strongest in each cell
 * of a grid spreads them over shade and soil as well as sunlit leaves.
 */
export function findBlobs(fine, coarse, { cellPx, marginPx }) {
  const { width, height } = fine;
  const response = new Float32Array(width * height);
  for (let at = 0; at < response.length; at++) response[at] = fine.pixels[at] - coarse.pixels[at];

  const blobs = [];
  for (let top = marginPx; top + cellPx <= height - marginPx; top += cellPx) {
    for (let left = marginPx; left + cellPx <= width - marginPx; left += cellPx) {
      const blob = strongestInCell(response, width, left, top, cellPx);
      if (blob) blobs.push(blob);
    }
  }
  return blobs;
}
