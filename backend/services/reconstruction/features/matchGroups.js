import { descriptorDistance } from './descriptors.js';
import { distanceToLine, epipolarLine } from './epipolar.js';

/** Squared descriptor distance beyond which two patches are unrelated. */
const UNRELATED = 45_000;
/** Lowe's ratio test, squared: the best candidate must be clearly nearer than the second. */
const MAX_RATIO = 0.8 ** 2;
/** Wide enough for lens distortion and a rolling shutter, which the epipolar line ignores. */
const LINE_TOLERANCE_PX = 3;
/** The phone may tilt by about 15 degrees from one photo to the next. */
const MAX_TILT_PX = 170;

function firstAtLeast(sorted, value) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The features of a group that lie at about a point's height. */
function levelCandidates({ ys }, y) {
  const candidates = [];
  const end = firstAtLeast(ys, y + MAX_TILT_PX);
  for (let index = firstAtLeast(ys, y - MAX_TILT_PX); index < end; index++) candidates.push(index);
  return candidates;
}

/** The features of a group that lie on a point's epipolar line, within the range of known shifts. */
function guidedCandidates({ xs, ys }, x, y, { fundamental, shiftX, shiftY }) {
  const line = epipolarLine(fundamental, x, y);
  const left = x + shiftX.min;
  const right = x + shiftX.max;
  const leftY = -(line.offset + line.perX * left) / line.perY;
  const rightY = -(line.offset + line.perX * right) / line.perY;
  const slack = LINE_TOLERANCE_PX / Math.abs(line.perY);
  const top = Math.max(y + shiftY.min, Math.min(leftY, rightY) - slack);
  const bottom = Math.min(y + shiftY.max, Math.max(leftY, rightY) + slack);

  const candidates = [];
  for (let index = firstAtLeast(ys, top); index < ys.length && ys[index] <= bottom; index++) {
    if (xs[index] < left || xs[index] > right) continue;
    if (distanceToLine(line, xs[index], ys[index]) < LINE_TOLERANCE_PX) candidates.push(index);
  }
  return candidates;
}

const featureOf = (group, index) => ({
  id: group.firstId + index,
  x: group.xs[index],
  y: group.ys[index],
});

/** Pairs the features that are each other's clear best: where a `guide`, if given, allows. */
export function matchGroups(first, second, guide) {
  const backIndex = new Int32Array(second.xs.length).fill(-1);
  const backDistance = new Int32Array(second.xs.length).fill(UNRELATED);
  const proposals = [];

  for (let index = 0; index < first.xs.length; index++) {
    const candidates = guide
      ? guidedCandidates(second, first.xs[index], first.ys[index], guide)
      : levelCandidates(second, first.ys[index]);
    let best = -1;
    let bestDistance = UNRELATED;
    let nextDistance = UNRELATED;
    for (const candidate of candidates) {
      const distance = descriptorDistance(
        first.descriptors,
        index,
        second.descriptors,
        candidate,
        nextDistance,
      );
      if (distance >= nextDistance) continue;
      nextDistance = Math.max(distance, bestDistance);
      if (distance < bestDistance) best = candidate;
      bestDistance = Math.min(distance, bestDistance);
    }
    if (best < 0 || bestDistance >= backDistance[best]) continue;
    backIndex[best] = index;
    backDistance[best] = bestDistance;
    if (bestDistance < MAX_RATIO * nextDistance) proposals.push({ index, best });
  }
  return proposals
    .filter(({ index, best }) => backIndex[best] === index)
    .map(({ index, best }) => ({ from: featureOf(first, index), to: featureOf(second, best) }));
}
