import {
  clamp,
  histogramQuantile,
  indices,
  mean,
  median,
  sum,
} from '../reconstruction/maths/statistics.js';
import { centreY } from './centrePlane.js';
import { across, CELL_M, COLUMNS_PER_SLICE, xOfColumn, zOfLevel } from './densityGrid.js';
import { profilesOf } from './profiles.js';

/** Foliage spans its 2nd to 98th percentile, which leaves stray shoots out. */
const TAIL_SHARE = 0.02;
/** A slice with less than this share of the usual leaf area is a gap in the row. */
const GAP_SHARE = 0.05;

// These three hold for every crop, and were fitted on rendered rows.
/** Stereo cannot see to the middle of dense foliage, so contact grows more slowly than leaf area. */
const SATURATION = { opticalDepth: 2.6, power: 0.75 };
/** Leaves that move between photos go unmatched and read as gaps. The confirmed share tells how many. */
const UNMATCHED_POWER = 1.35;
/** They also scatter in depth. This is the thickness that it would add if no ray were confirmed. */
const SCATTER_M = 0.18;

/**
 * Sums a slice's `values` on the walker's side, in layers counted `outwards` from the centre plane.
 * `squaredDepths` sums the square of the optical depth at each spot of the leaf wall.
 */
function nearHalf(grid, values, { columns, levels }, plane) {
  const outwards = new Float64Array(grid.layers);
  let squaredDepths = 0;
  for (let column = columns[0]; column < columns[1]; column++) {
    for (let level = levels[0]; level < levels[1]; level++) {
      const centreM = centreY(plane, xOfColumn(grid, column), zOfLevel(level)) - grid.nearY;
      const centre = clamp(centreM / CELL_M, 0, grid.layers - 1);
      const cutLayer = Math.floor(centre);
      const nearPart = centre - cutLayer;
      const densities = across(grid, values, column, level);
      let opticalDepth = 0;
      for (let layer = cutLayer; layer > 0; layer--) {
        const density = nearPart * densities[layer] + (1 - nearPart) * densities[layer - 1];
        outwards[cutLayer - layer] += density;
        opticalDepth += density;
      }
      squaredDepths += opticalDepth * opticalDepth;
    }
  }
  return { outwards, squaredDepths };
}

/** Leaf area from contact frequency. `saturation` is how much it was raised for the foliage's density. */
function leafArea(grid, slices, plane) {
  const halves = slices.map((slice) => nearHalf(grid, grid.likelyLeaf, slice, plane));
  const contact = sum(halves.map(({ outwards }) => sum(outwards)));
  const usualDepth = sum(halves.map(({ squaredDepths }) => squaredDepths)) / contact;
  const saturation = (usualDepth / SATURATION.opticalDepth) ** SATURATION.power;
  return { saturation, m2PerM: (2 * saturation * contact * CELL_M) / grid.columns };
}

/** The profiles `byLevel` and `outwards` of the slices that are not gaps. */
function leafyOutlines(grid, slices, plane) {
  const outlines = slices.map((slice) => ({
    ...profilesOf(grid, grid.leaf, slice),
    ...nearHalf(grid, grid.leaf, slice, plane),
  }));
  const totals = outlines.map(({ total }) => total);
  const usual = median(totals.filter((total) => total > GAP_SHARE * Math.max(...totals)));
  return outlines.filter(({ total, outwards }) => total >= GAP_SHARE * usual && sum(outwards) > 0);
}

/**
 * Measures a row in slices of a quarter of a metre, before the crop's calibration. The far half is
 * mostly hidden, so thickness and leaf area are twice those of the near half.
 */
export function measureFoliage(grid, box, plane, confirmedShare) {
  const slices = indices(grid.columns / COLUMNS_PER_SLICE).map((index) => ({
    ...box,
    columns: [index * COLUMNS_PER_SLICE, (index + 1) * COLUMNS_PER_SLICE],
  }));
  const { saturation, m2PerM } = leafArea(grid, slices, plane);
  const outlines = leafyOutlines(grid, slices, plane);
  const meanQuantileM = (profile, share) =>
    CELL_M * mean(outlines.map((outline) => histogramQuantile(outline[profile], share)));
  // The thin top and bottom hide nothing, so they are more of what is seen than of what is there.
  const tailShare = TAIL_SHARE * saturation;
  const foliageBaseM = meanQuantileM('byLevel', tailShare);
  return {
    heightM: meanQuantileM('byLevel', 1 - tailShare) - foliageBaseM,
    thicknessM:
      2 * meanQuantileM('outwards', 1 - 2 * TAIL_SHARE) - SCATTER_M * (1 - confirmedShare),
    foliageBaseM,
    leafAreaM2PerM: m2PerM / confirmedShare ** UNMATCHED_POWER,
    gapShare: 1 - outlines.length / slices.length,
    stretchM: grid.toX - grid.fromX,
  };
}
