import { histogramQuantile } from '../../reconstruction/maths/statistics.js';
import { seenColumnsOf } from './coverage.js';
import { VOXEL_M } from './densityGrid.js';
import { endLayerOfRow, floorsOf, layersOfCrop } from './isolateRow.js';
import { leafSharesOf, wallOf } from './leafWall.js';
import { withShoots } from './shoots.js';

/** Picks out of a grid the foliage of the scanned row, without the ground, weeds, posts or rows behind. */
export function findFoliage(grid) {
  const byLayer = layersOfCrop(grid);
  const endLayer = endLayerOfRow(byLayer);
  const rowY = grid.nearY + VOXEL_M * histogramQuantile(byLayer.slice(0, endLayer), 0.5);
  const wall = wallOf(grid, endLayer);
  const floors = floorsOf(wall);
  return {
    byLayer,
    endLayer,
    rowY,
    seenColumns: seenColumnsOf(grid, rowY),
    wall,
    floors,
    leafShares: withShoots(leafSharesOf(wall, floors), { grid, endLayer, wall, floors }),
  };
}
