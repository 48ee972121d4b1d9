// A shoot that stands out of the canopy is as narrow as a post. It differs in that it soon ends, and
// in its hue: the walk's bulky foliage shows that of leaves, and the narrow things below it that of wood.
import { max, mean, range } from 'd3-array';
import { NO_VOXEL, voxelsIn } from './densityGrid.js';
import { around } from './profiles.js';

/** A shoot rises at most this far, and this share of the height of the foliage under it. */
const MAX_SHOOT = { levels: voxelsIn(0.5), share: 0.6 };
/** The optical depths of a spot that holds something, and of one that is solid. */
const MIN_DEPTH = 0.1;
const SOLID_DEPTH = 0.5;
/** Nearer than this, the two hues tell nothing. */
const MIN_HUE_DISTANCE = 0.12;

/** A function from a spot of the wall to its hue, from red to green. Blue is left out: the sky tints thin things. */
function huesOf({ fans, columns, levels, layers }, endLayer) {
  const [reds, greens] = [0, 1].map(() => new Float32Array(columns * levels).fill(1));
  for (const { voxels, colors } of fans) {
    for (let ray = 0; ray < voxels.length; ray++) {
      if (voxels[ray] === NO_VOXEL || voxels[ray] % layers >= endLayer) continue;
      const spot = Math.floor(voxels[ray] / layers);
      reds[spot] += colors[3 * ray];
      greens[spot] += colors[3 * ray + 1];
    }
  }
  return (column, level) =>
    Math.log(greens[column * levels + level] / reds[column * levels + level]);
}

/** For each column, the levels from the base to the top of its bulky foliage, and the narrow things below. */
function partsOf(wall, leafShares, floors) {
  return wall.map((depths, column) => {
    const solid = range(floors[column], depths.length).filter(
      (level) => depths[level] > SOLID_DEPTH,
    );
    const bulk = solid.filter((level) => leafShares[column][level] > 0.5);
    return { bulk, stem: solid.filter((level) => level < bulk[0]) };
  });
}

/** The levels of what rises without a break from a column's bulk. None if it rises too far for a shoot. */
function shootLevelsOf(wall, column, bulk) {
  if (bulk.length === 0) return [];
  const holdsSomething = (level) =>
    max(around(wall, column, 1), (depths) => depths[level]) > MIN_DEPTH;
  const first = bulk.at(-1) + 1;
  let end = first;
  while (holdsSomething(end)) end++;
  const limit = Math.min(MAX_SHOOT.levels, MAX_SHOOT.share * (first - bulk[0]));
  return end - first <= limit ? range(first, end) : [];
}

/** The `leafShares` of a wall, with the shoots that rise from its bulky foliage added. */
export function withShoots(leafShares, { grid, endLayer, wall, floors }) {
  const hueAt = huesOf(grid, endLayer);
  const parts = partsOf(wall, leafShares, floors);
  const [leaf, wood] = ['bulk', 'stem'].map((part) =>
    mean(parts.flatMap((ofColumn, column) => ofColumn[part].map((level) => hueAt(column, level)))),
  );
  const looksLikeWood = (hue) =>
    Math.abs(leaf - wood) > MIN_HUE_DISTANCE && Math.abs(hue - wood) < Math.abs(hue - leaf);

  return leafShares.map((ofBulk, column) => {
    const shares = ofBulk.slice();
    for (const level of shootLevelsOf(wall, column, parts[column].bulk)) {
      if (!looksLikeWood(hueAt(column, level))) shares[level] = 1;
    }
    return shares;
  });
}
