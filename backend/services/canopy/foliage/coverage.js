import { greatest, groups, max, mean, quantile, range } from 'd3-array';
import { NO_VOXEL, xOfColumn } from './densityGrid.js';

/** A depth needs another pair to confirm it. */
const MIN_FANS = 2;
const SAMPLED_RAYS = 200;
/** The photos' top edge is judged in pieces of this length, with at least this many rays. */
const EDGE_PIECE = { lengthM: 0.5, minRays: 40 };

/** The x and z at which a ray of a fan, carried on if need be, is `y` across the row. */
function crossingOf({ origin, ends }, ray, y) {
  const share = (y - origin[1]) / (ends[3 * ray + 1] - origin[1]);
  const [x, z] = [0, 2].map((axis) => origin[axis] + share * (ends[3 * ray + axis] - origin[axis]));
  return { x, z };
}

/** The columns that stereo covers. Any other would read as a gap in the row, and is left out. */
export function seenColumnsOf(grid, rowY) {
  const spans = grid.fans.map((fan) => {
    const sampled = range(0, fan.voxels.length, Math.ceil(fan.voxels.length / SAMPLED_RAYS));
    const xs = sampled.map((ray) => crossingOf(fan, ray, rowY).x);
    return [quantile(xs, 0.04), quantile(xs, 0.96)];
  });
  return range(grid.columns).filter((column) => {
    const x = xOfColumn(grid, column);
    return spans.filter(([from, to]) => x >= from && x <= to).length >= MIN_FANS;
  });
}

/** The share of the leafy row where its leaves fill the top edge of even the photo that sees highest. */
export function cutShareOf({ fans, layers }, { rowY, endLayer, seenColumns, leafShares }) {
  const isInRow = (voxel) => voxel !== NO_VOXEL && voxel % layers < endLayer;
  const pieces = fans.flatMap((fan) =>
    groups(fan.atTopEdge, (ray) => Math.floor(crossingOf(fan, ray, rowY).x / EDGE_PIECE.lengthM))
      .filter(([, rays]) => rays.length >= EDGE_PIECE.minRays)
      .map(([place, rays]) => ({
        place,
        z: mean(rays, (ray) => crossingOf(fan, ray, rowY).z),
        filledShare: mean(rays, (ray) => isInRow(fan.voxels[ray])),
      })),
  );
  const highest = groups(pieces, ({ place }) => place)
    .filter(([, ofPlace]) => ofPlace.length >= MIN_FANS)
    .map(([, ofPlace]) => greatest(ofPlace, ({ z }) => z));
  const leafyShare = mean(seenColumns, (column) => max(leafShares[column]));
  return mean(highest, ({ filledShare }) => filledShare) / leafyShare;
}
