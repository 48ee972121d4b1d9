import { sum } from 'd3-array';
import { NO_VOXEL, xOfColumn } from './foliage/densityGrid.js';

/** Keeps the PLY file of the longest walk under 45 MB. */
const MAX_POINTS = 3_000_000;
/** A point is a chance match unless this many rays, and this share of them, end in its voxel. */
const MIN_HITS = 4;
const MIN_DENSITY = 0.08;

/**
 * The coloured points of the row and the ground under it, with x from the middle of what was seen
 * and y from the row's centre.
 */
export function rowCloud(grid, { endLayer, seenColumns }, { footYs, lean }) {
  const { fans, density, reached } = grid;
  const [firstColumn, lastColumn] = [seenColumns[0], seenColumns.at(-1)];
  const middleX = xOfColumn(grid, (firstColumn + lastColumn) / 2);
  const stride = Math.ceil(sum(fans, ({ voxels }) => voxels.length) / MAX_POINTS);
  const positions = new Float32Array(
    3 * sum(fans, ({ voxels }) => Math.ceil(voxels.length / stride)),
  );
  const colors = new Uint8Array(positions.length);
  let filled = 0;
  for (const fan of fans) {
    for (let ray = 0; ray < fan.voxels.length; ray += stride) {
      const voxel = fan.voxels[ray];
      if (voxel === NO_VOXEL || voxel % grid.layers >= endLayer) continue;
      if (density[voxel] < MIN_DENSITY || density[voxel] * reached[voxel] < MIN_HITS) continue;
      const column = Math.floor(voxel / grid.layers / grid.levels);
      if (column < firstColumn || column > lastColumn) continue;
      const z = fan.ends[3 * ray + 2];
      positions[filled] = fan.ends[3 * ray] - middleX;
      positions[filled + 1] = fan.ends[3 * ray + 1] - footYs[column] - lean * z;
      positions[filled + 2] = z;
      for (let channel = 0; channel < 3; channel++)
        colors[filled++] = fan.colors[3 * ray + channel];
    }
  }
  return { positions: positions.slice(0, filled), colors: colors.slice(0, filled) };
}
