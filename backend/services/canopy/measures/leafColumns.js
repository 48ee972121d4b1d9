// A leaf column is the foliage of one column of the grid, a twentieth of a metre of row:
//
//   x          its place along the row
//   upwards    its confirmed density in bins of BIN_M, from the ground up
//   outwards   that of its near half, from the row's centre towards the walker
//   density    the sum of `upwards`
//   nearDepths the optical depth of its near half at each level. This counts unconfirmed rays too,
//              since a leaf deep inside shows to one pair only; `confirmedDepth` sums the confirmed ones
import { range, sum } from 'd3-array';
import { NO_VOXEL, VOXEL_M, voxelsIn, xOfColumn } from '../foliage/densityGrid.js';

/** The rays' own ends are binned, as a voxel is too coarse for a young plant. */
export const BIN_M = 0.01;
/** The tips of weeds in the alley rise this far over the floor, so what is lower counts less in thickness. */
const WEED_TIP_LEVELS = voxelsIn(0.35);

/** The leaf columns of all that stereo covered, from left to right. */
export function leafColumnsOf(
  grid,
  { endLayer, floors, leafShares, seenColumns },
  { footYs, lean },
) {
  const bins = Math.ceil((grid.levels * VOXEL_M) / BIN_M);
  const columns = range(grid.columns).map((column) => ({
    x: xOfColumn(grid, column),
    upwards: new Float32Array(bins),
    outwards: new Float32Array(bins),
    nearDepths: new Float32Array(grid.levels),
    confirmedDepth: 0,
  }));

  for (const { voxels, ends, confirmed } of grid.fans) {
    for (let ray = 0; ray < voxels.length; ray++) {
      const voxel = voxels[ray];
      if (voxel === NO_VOXEL || voxel % grid.layers >= endLayer) continue;
      const column = Math.floor(voxel / grid.layers / grid.levels);
      const level = Math.floor(voxel / grid.layers) % grid.levels;
      if (leafShares[column][level] === 0) continue;

      const { upwards, outwards, nearDepths } = columns[column];
      const density = leafShares[column][level] / grid.reached[voxel];
      const z = ends[3 * ray + 2];
      if (confirmed[ray]) upwards[Math.floor(z / BIN_M)] += density;
      const outwardsM = footYs[column] + lean * z - ends[3 * ray + 1];
      if (outwardsM < 0) continue;
      nearDepths[level] += density;
      if (!confirmed[ray]) continue;
      columns[column].confirmedDepth += density;
      const clearOfWeeds = Math.min(1, (level - floors[column]) / WEED_TIP_LEVELS);
      outwards[Math.floor(outwardsM / BIN_M)] += density * clearOfWeeds * clearOfWeeds;
    }
  }
  return seenColumns.map((column) => ({
    ...columns[column],
    density: sum(columns[column].upwards),
  }));
}
