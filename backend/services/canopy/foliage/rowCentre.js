// The centre of the row is a sheet that may lean, and may bend at knots a few metres apart. It is
// fitted to the middles of those parts that the photos see through or past: trunks, the thin top and
// the rims of crowns. The middle of a dense part reads too near, because its far side is hidden.
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { range, sum } from 'd3-array';
import { leastSquares } from '../../reconstruction/maths/linearSystems.js';
import { clamp, weightedMean } from '../../reconstruction/maths/statistics.js';
import { xOfColumn } from './densityGrid.js';
import { blocksOf } from './wallBlocks.js';

const KNOT_SPACING_M = 3.5;
/** What is usual, as slopes: the row's angle to the walk, its change at a knot, and the row's lean. */
const USUAL = { yaw: 0.05, bend: 0.02, lean: 0.025 };
/** A block counts half as much as a clear one if this share of the rays get behind it. */
const HALF_CLEAR = 0.1;
/** With fewer clear blocks than this, nothing shows where the middle is. */
const MIN_CLEAR_BLOCKS = 2;
/** A middle reads too near by this much for bark and leaves, and this share of its depth if hidden. */
const SURFACE_M = 0.015;
const HIDDEN_SHARE = 0.15;
/** A block is a trunk or post if it has under this share of leaf, or is low and this much shallower. */
const STEM = { share: 0.25, maxZ: 0.8 };
/** How far a middle strays from the centre, as a share of the usual depth. */
const STEM_SPREAD = 0.1;
const FOLIAGE_SPREAD = 0.25;
const MIN_SPREAD_M = 0.04;
/** The marker's stake stands within this distance of the marker. */
const STAKE_REACH_M = 0.3;
const REWEIGHTINGS = 6;

/** How much each knot, and then the lean, counts towards the centre's y at a place. */
function termsAt({ knots, knotSpacingM }, x, z) {
  const before = clamp(Math.floor(x / knotSpacingM), 0, knots - 2);
  const share = x / knotSpacingM - before;
  return [
    ...Array(knots)
      .fill(0)
      .toSpliced(before, 2, 1 - share, share),
    z,
  ];
}

const yOfSheet = (shape, sheet, x, z) =>
  sum(termsAt(shape, x, z), (term, index) => term * sheet[index]);

/** Equations, each with a target of zero, that hold the sheet to what is usual. */
function priorEquations({ knots, knotSpacingM }) {
  const blank = Array(knots + 1).fill(0);
  const equation = (first, terms, spread) =>
    blank.toSpliced(first, terms.length, ...terms.map((term) => term / spread));
  return [
    ...range(knots - 1).map((knot) => equation(knot, [-1, 1], USUAL.yaw * knotSpacingM)),
    ...range(knots - 2).map((knot) => equation(knot, [1, -2, 1], USUAL.bend * knotSpacingM)),
    equation(knots, [1], USUAL.lean),
  ];
}

/** Weighted least squares. Readings far from the `previous` sheet count less (a Cauchy weight). */
function fitSheet(shape, readings, previous) {
  const equations = priorEquations(shape);
  const targets = equations.map(() => 0);
  for (const { x, y, z, clearness, spreadM } of readings) {
    const missM = previous ? y - yOfSheet(shape, previous, x, z) : 0;
    const weight = clearness / Math.hypot(spreadM, missM / 1.5);
    equations.push(termsAt(shape, x, z).map((term) => weight * term));
    targets.push(weight * y);
  }
  return leastSquares(equations, targets);
}

function readingOf({ x, y, z, depthM, leafShare, seenThrough }, usualDepthM) {
  const clearness = seenThrough / (seenThrough + HALF_CLEAR);
  const isStem = leafShare < STEM.share || (z < STEM.maxZ && depthM < STEM.share * usualDepthM);
  return {
    x,
    y: y + SURFACE_M + HIDDEN_SHARE * depthM * (1 - clearness),
    z,
    clearness,
    spreadM: Math.max(MIN_SPREAD_M, (isStem ? STEM_SPREAD : FOLIAGE_SPREAD) * usualDepthM),
  };
}

/** The row's centre: its y on the ground at each column, as `footYs`, and its `lean` in y for each metre up. */
export function findCentre(grid, foliage, { walkedM, markerCentre }) {
  const isStake = ({ x, y, z }) =>
    markerCentre &&
    z < markerCentre[2] &&
    Math.hypot(x - markerCentre[0], y - markerCentre[1]) < STAKE_REACH_M;
  const blocks = blocksOf(grid, foliage).filter((block) => !isStake(block));
  const usualDepthM = weightedMean(
    blocks,
    ({ depthM }) => depthM,
    ({ opticalDepth }) => opticalDepth,
  );
  const readings = blocks.map((block) => readingOf(block, usualDepthM));
  if (sum(readings, ({ clearness }) => clearness ** 2) < MIN_CLEAR_BLOCKS) {
    throw new Refusal('walk.tooDense');
  }

  const spans = Math.max(1, Math.round(walkedM / KNOT_SPACING_M));
  const shape = { knots: spans + 1, knotSpacingM: walkedM / spans };
  // Stems count for more only once the foliage has shown which of them stand in the row.
  const alike = readings.map((reading) => ({ ...reading, spreadM: FOLIAGE_SPREAD * usualDepthM }));
  let sheet = fitSheet(shape, alike, null);
  for (let round = 0; round < REWEIGHTINGS; round++) sheet = fitSheet(shape, readings, sheet);
  return {
    footYs: range(grid.columns).map((column) => yOfSheet(shape, sheet, xOfColumn(grid, column), 0)),
    lean: sheet.at(-1),
  };
}
