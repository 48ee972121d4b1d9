// Each check refuses a scan whose measures would look plausible and be wrong.
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { CELL_M } from './densityGrid.js';
import { profilesOf } from './profiles.js';

/** Bare canes against grass pick up some green at their edges, but less than this share. */
const MIN_LEAF_SHARE = 0.55;
const MIN_LEAF_M2_PER_M = 0.2;
/** A cell is in frame if this many rays reached it. */
const MIN_RAYS = 3;
/** The row is cut off if the frame's edge holds this share of the leaf at the row's densest level. */
const MAX_CUT_SHARE = 0.1;
/** Nothing that grows in a row is thinner than this; a wall or a fence is. */
const MIN_THICKNESS_M = 0.15;

export function checkLeaves(grid, box) {
  const leaf = profilesOf(grid, grid.leaf, box).total;
  const leafShare =
    profilesOf(grid, grid.leafHits, box).total / profilesOf(grid, grid.hits, box).total;
  globalThis.diag = { leafShare };
  if (!(leafShare >= MIN_LEAF_SHARE && (leaf * CELL_M) / grid.columns >= MIN_LEAF_M2_PER_M)) {
    throw new Refusal('walk.noFoliage');
  }
}

/** The leaf density summed over the last cells in frame, met by coming from `firstLevel` by `step`. */
function leafAtFrameEdge(grid, box, firstLevel, step) {
  let total = 0;
  for (let column = 0; column < grid.columns; column++) {
    for (let layer = box.layers[0]; layer < box.layers[1]; layer++) {
      for (let level = firstLevel; level >= 0 && level < grid.levels; level += step) {
        const cell = (column * grid.levels + level) * grid.layers + layer;
        if (grid.reached[cell] < MIN_RAYS) continue;
        if (level >= box.levels[0]) total += grid.leaf[cell];
        break;
      }
    }
  }
  return total;
}

export function checkFraming(grid, box) {
  const allowed = MAX_CUT_SHARE * Math.max(...profilesOf(grid, grid.leaf, box).byLevel);
  Object.assign(globalThis.diag, {
    top: leafAtFrameEdge(grid, box, grid.levels - 1, -1) / allowed,
    bot: leafAtFrameEdge(grid, box, 0, 1) / allowed,
  });
  if (leafAtFrameEdge(grid, box, grid.levels - 1, -1) > allowed)
    throw new Refusal('walk.topOutOfFrame');
  if (leafAtFrameEdge(grid, box, 0, 1) > allowed) throw new Refusal('walk.noGround');
}

export function checkThickness({ thicknessM }) {
  if (!(thicknessM >= MIN_THICKNESS_M)) throw new Refusal('walk.flatSurface');
}
