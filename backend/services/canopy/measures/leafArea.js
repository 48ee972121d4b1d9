import { sum } from 'd3-array';
import { VOXEL_M } from '../foliage/densityGrid.js';

// These hold for every crop, and were fitted on rendered rows.
/** A spot of the wall with this optical depth counts as wholly leafy. */
const LEAFY_DEPTH = 0.3;
const USUAL_DEPTH = 2;
/** A thick canopy hides more of its inside than a thin one of the same optical depth. */
const THICKNESS_POWER = 0.25;
/** In calm air at least this share is confirmed. Below it, leaves that moved read as gaps. */
export const CALM_CONFIRMED_SHARE = 0.78;
const WIND_POWER = 2.6;

const nearDepthOf = (columns) => sum(columns, ({ nearDepths }) => sum(nearDepths));

/** The share of the leaves' depths that another stereo pair confirmed. */
export const confirmedShareOf = (columns) =>
  sum(columns, ({ confirmedDepth }) => confirmedDepth) / nearDepthOf(columns);

/** The optical depth of the leafy part of the wall, as a multiple of what is usual. */
export function densenessOf(columns) {
  const leafySpots = sum(columns, ({ nearDepths }) =>
    sum(nearDepths, (depth) => Math.min(1, depth / LEAFY_DEPTH)),
  );
  return nearDepthOf(columns) / leafySpots / USUAL_DEPTH;
}

/**
 * Stereo closes small gaps and cannot see deep, so optical depth grows more slowly than leaf area.
 * This is how many times more leaf a row holds than its optical depth says.
 */
export const unseenLeafFactor = ({ denseness, thicknessM, confirmedShare }) =>
  denseness *
  thicknessM ** THICKNESS_POWER *
  Math.max(1, CALM_CONFIRMED_SHARE / confirmedShare) ** WIND_POWER;

/** Gives each leaf column its `leafAreaM2PerM`: `factor` times twice the optical depth of its near half. */
export const withLeafArea = (columns, factor) =>
  columns.map((column) => ({
    ...column,
    leafAreaM2PerM: 2 * VOXEL_M * factor * sum(column.nearDepths),
  }));
