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
const REFERENCE_DEPTH = +(process.env.REF ?? 2.6);
const SATURATION_POWER = +(process.env.POW ?? 0.85);

/**
 * A slice's leaf density on the walker's side, in layers counted `outwards` from the centre plane.
 * `squaredDepths` sums the square of the optical depth at each spot of the leaf wall.
 */
function nearHalf(grid, { columns, levels }, plane) {
  const outwards = new Float64Array(grid.layers);
  let squaredDepths = 0;
  for (let column = columns[0]; column < columns[1]; column++) {
    for (let level = levels[0]; level < levels[1]; level++) {
      const centreM = centreY(plane, xOfColumn(grid, column), zOfLevel(level)) - grid.nearY;
      const centre = clamp(centreM / CELL_M, 0, grid.layers - 1);
      const cutLayer = Math.floor(centre);
      const nearPart = centre - cutLayer;
      const densities = across(grid, grid.leaf, column, level);
      let opticalDepth = 0;
      for (let layer = cutLayer; layer > 0; layer--) {
        const density = nearPart * densities[layer] + (1 - nearPart) * densities[layer - 1];
        outwards[cutLayer - layer] += density;
        opticalDepth += density;
      }
      squaredDepths += opticalDepth * opticalDepth;
    }
  }
  return { outwards, squaredDepths, nearTotal: sum(outwards) };
}

function withoutGaps(slices) {
  const totals = slices.map(({ total }) => total);
  const usual = median(totals.filter((total) => total > GAP_SHARE * Math.max(...totals)));
  return slices.filter(({ total, nearTotal }) => total >= GAP_SHARE * usual && nearTotal > 0);
}

/**
 * Measures a row in slices of a quarter of a metre, before the crop's calibration. The far half is
 * mostly hidden, so thickness and leaf area are twice those of the near half.
 */
export function measureFoliage(grid, box, plane) {
  const slices = indices(grid.columns / COLUMNS_PER_SLICE).map((index) => {
    const slice = { ...box, columns: [index * COLUMNS_PER_SLICE, (index + 1) * COLUMNS_PER_SLICE] };
    return { ...profilesOf(grid, grid.leaf, slice), ...nearHalf(grid, slice, plane) };
  });
  const leafy = withoutGaps(slices);
  const nearTotal = sum(slices.map((slice) => slice.nearTotal));
  const opticalDepth = sum(slices.map((slice) => slice.squaredDepths)) / nearTotal;
  const saturation = (opticalDepth / REFERENCE_DEPTH) ** SATURATION_POWER;

  const meanQuantileM = (profile, share) =>
    CELL_M * mean(leafy.map((slice) => histogramQuantile(slice[profile], share)));
  // The thin top and bottom hide nothing, so they are a larger share of what is seen than of what is there.
  const tailShare = TAIL_SHARE * saturation;
  const foliageBaseM = meanQuantileM('byLevel', tailShare);
  return {
    opticalDepth,
    far: sum(slices.map((slice) => slice.total)) / 2 / nearTotal,
    saturation,
    foliageBaseM,
    heightM: meanQuantileM('byLevel', 1 - tailShare) - foliageBaseM,
    thicknessM: 2 * meanQuantileM('outwards', 1 - 2 * TAIL_SHARE),
    leafAreaM2PerM: (2 * saturation * nearTotal * CELL_M) / grid.columns,
    gapShare: 1 - leafy.length / slices.length,
    stretchM: grid.columns * grid.columnM,
  };
}
