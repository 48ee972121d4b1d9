// A shoot that stands out of the canopy is as narrow as a post. The walk's own colours tell them
// apart: its bulky foliage shows the hue of leaves, and the narrow things below it that of wood.
import { mean, range } from 'd3-array';
import { NO_VOXEL, voxelsIn } from './densityGrid.js';
import { around } from './profiles.js';

/** Where leaves and wood look alike, this limits how much of a post can pass for a shoot. */
const SHOOT_LEVELS = voxelsIn(0.35);
/** Nearer than this, the two hues tell nothing. */
const MIN_HUE_DISTANCE = 0.025;

/** A function from a spot of the wall to its hue: the shares of red and of blue in its colour. */
function huesOf({ fans, columns, levels, layers }, endLayer) {
  const sums = new Float32Array(3 * columns * levels);
  for (const { voxels, colors } of fans) {
    for (let ray = 0; ray < voxels.length; ray++) {
      if (voxels[ray] === NO_VOXEL || voxels[ray] % layers >= endLayer) continue;
      const spot = Math.floor(voxels[ray] / layers);
      for (let channel = 0; channel < 3; channel++)
        sums[3 * spot + channel] += colors[3 * ray + channel];
    }
  }
  return (column, level) => {
    const at = 3 * (column * levels + level);
    const total = 1 + sums[at] + sums[at + 1] + sums[at + 2];
    return { red: sums[at] / total, blue: sums[at + 2] / total };
  };
}

const meanHueOf = (spots) => ({
  red: mean(spots, ({ red }) => red),
  blue: mean(spots, ({ blue }) => blue),
});
const hueDistance = (a, b) => Math.hypot(a.red - b.red, a.blue - b.blue);

/** The `leafShares` of a wall, with the shoots that rise from its bulky foliage added. */
export function withShoots(leafShares, { grid, endLayer, wall, floors }) {
  const hueAt = huesOf(grid, endLayer);
  const spots = wall.flatMap((depths, column) =>
    range(floors[column], grid.levels)
      .filter((level) => depths[level] > 0)
      .map((level) => ({ column, level, ...hueAt(column, level) })),
  );
  const isBulky = (share) => share > 0.5;
  const bulkBases = leafShares.map((shares) => shares.findIndex(isBulky));
  const bulkTops = leafShares.map((shares) => shares.findLastIndex(isBulky));
  const isSolid = ({ column, level }) => wall[column][level] > 0.5;
  const leaf = meanHueOf(spots.filter(({ column, level }) => isBulky(leafShares[column][level])));
  const wood = meanHueOf(
    spots.filter((spot) => spot.level < bulkBases[spot.column] && isSolid(spot)),
  );

  const isWoodDistinct = hueDistance(leaf, wood) > MIN_HUE_DISTANCE;
  const shares = leafShares.map((ofColumn) => ofColumn.slice());
  for (const spot of spots) {
    const { column, level } = spot;
    const risesFromBulk =
      bulkTops[column] >= 0 &&
      level > (bulkBases[column] + bulkTops[column]) / 2 &&
      level <= Math.max(...around(bulkTops, column, 1)) + SHOOT_LEVELS;
    const looksLikeWood = isWoodDistinct && hueDistance(spot, wood) < hueDistance(spot, leaf);
    if (risesFromBulk && !looksLikeWood) shares[column][level] = 1;
  }
  return shares;
}
