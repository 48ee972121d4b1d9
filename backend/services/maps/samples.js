import { groups, mean } from 'd3-array';
import { GRID_M } from './plotGrid.js';

/** A map of format 1 may list a scan from anywhere, and was drawn without those this far off. */
const REACH_CELLS = 1000 / GRID_M;

const isInReach = (position, cells) => position > -REACH_CELLS && position < cells + REACH_CELLS;

/** One sample for each cell that holds scans: their mean position, in cells, and mean value. */
export function samplesOf(scans, field, grid) {
  const placed = scans
    .map((scan) => {
      const [x, y] = grid.toCells(scan.location.coordinates);
      return { x, y, value: scan[field] };
    })
    .filter(({ x, y }) => isInReach(x, grid.columns) && isInReach(y, grid.rows));

  return groups(placed, ({ x, y }) => `${Math.floor(x)},${Math.floor(y)}`).map(([, inCell]) => ({
    x: mean(inCell, ({ x }) => x),
    y: mean(inCell, ({ y }) => y),
    value: mean(inCell, ({ value }) => value),
  }));
}
