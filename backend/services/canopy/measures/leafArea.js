import { sum } from 'd3-array';
import { VOXEL_M } from '../foliage/densityGrid.js';

// These hold for every crop, and were fitted on rendered rows.
/** A spot of the wall with this optical depth counts as wholly leafy. */
const LEAFY_DEPTH = 0.3;
const USUAL_DEPTH = 2;
/** Stereo closes small gaps and cannot see deep, so optical depth grows more slowly than leaf area. */
const SATURATION_POWER = 1.6;
/** Leaves that move between photos go unmatched and read as gaps. */
const UNCONFIRMED_POWER = 2;

const nearDepthOf = (columns) => sum(columns, ({ nearDepths }) => sum(nearDepths));

/** The share of the leaves' depths that another stereo pair confirmed. Wind lowers it. */
export const confirmedShareOf = (columns) =>
  sum(columns, ({ confirmedDepth }) => confirmedDepth) / nearDepthOf(columns);

/** How many times more leaf this foliage holds, for its optical depth, than foliage of the usual density. */
export function saturationOf(columns) {
  const leafySpots = sum(columns, ({ nearDepths }) =>
    sum(nearDepths, (depth) => Math.min(1, depth / LEAFY_DEPTH)),
  );
  return (nearDepthOf(columns) / leafySpots / USUAL_DEPTH) ** SATURATION_POWER;
}

/** Gives each leaf column its `leafAreaM2PerM`, from twice the optical depth of its near half. */
export function withLeafArea(columns, { leafAreaFactor, saturation, confirmedShare }) {
  const factor = (2 * VOXEL_M * leafAreaFactor * saturation) / confirmedShare ** UNCONFIRMED_POWER;
  return columns.map((column) => ({ ...column, leafAreaM2PerM: factor * sum(column.nearDepths) }));
}
