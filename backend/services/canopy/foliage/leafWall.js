// The wall is the row as seen from the side: for each column and level, the density summed across
// the row. That is its optical depth, or how many things a ray would meet on its way through.
import { range } from 'd3-array';
import { voxelsIn } from './densityGrid.js';
import { across } from './profiles.js';

/** Posts, stakes and trunks are narrower than this, and wires and hoses thinner, as stereo sees them. */
const STEM_WIDTH = voxelsIn(0.2);
const WIRE_THICKNESS = voxelsIn(0.15);
/** Among leaves, a spot is at most this many times as dense as is usual around it. */
const MAX_CONTRAST = 6;

export function wallOf(grid, endLayer) {
  return range(grid.columns).map((column) =>
    new Float32Array(grid.levels).map((_, level) => {
      const densities = across(grid, grid.density, column, level);
      let depth = 0;
      for (let layer = 0; layer < endLayer; layer++) depth += densities[layer];
      return depth;
    }),
  );
}

/** Limits each spot by the median of `2 * reach + 1` in a line, which erases what is narrower than `reach`. */
function eraseNarrow(wall, reach, [columnStep, levelStep]) {
  const line = new Float32Array(2 * reach + 1);
  return wall.map((depths, column) =>
    depths.map((depth, level) => {
      if (depth === 0) return 0;
      for (let step = -reach; step <= reach; step++) {
        line[reach + step] = wall[column + step * columnStep]?.[level + step * levelStep] ?? 0;
      }
      return Math.min(depth, MAX_CONTRAST * line.sort()[reach]);
    }),
  );
}

/**
 * For each spot of the wall, the share of it that is foliage. Foliage is known by its shape alone, so
 * that light, season and spray residue do not matter: it stands clear of the ground, and it is bulky.
 */
export function leafSharesOf(wall, floors) {
  const bulky = eraseNarrow(eraseNarrow(wall, STEM_WIDTH, [1, 0]), WIRE_THICKNESS, [0, 1]);
  return bulky.map((depths, column) =>
    depths.map((depth, level) =>
      depth > 0 && level >= floors[column] ? depth / wall[column][level] : 0,
    ),
  );
}
