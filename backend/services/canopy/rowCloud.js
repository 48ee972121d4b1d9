import { sum } from '../reconstruction/maths/statistics.js';
import { centreY } from './centrePlane.js';
import { CELL_M, cellAt } from './densityGrid.js';

/** A point is a chance match unless this many rays, and this share of them, end in its cell. */
const MIN_HITS = 4;
const MIN_CONTACT = 0.12;
const GROUND_BAND_M = 0.05;
/** Ground is kept this far beyond the foliage, on both sides. */
const VERGE_M = 0.25;

/**
 * The coloured points of the row and the ground under it, thinned evenly to at most `maxPoints`,
 * with x from the start of the stretch and y from the centre plane.
 */
export function rowCloud({ grid, box, plane, fans }, maxPoints) {
  const halfWidthM = grid.nearY + box.layers[1] * CELL_M - plane.y;
  const stride = Math.ceil(sum(fans.map(({ ends }) => ends.length / 3)) / maxPoints);
  const positions = new Float32Array(
    3 * sum(fans.map(({ ends }) => Math.floor(ends.length / 3 / stride))),
  );
  const colors = new Uint8Array(positions.length);
  let filled = 0;
  for (const fan of fans) {
    for (let at = 3 * (stride - 1); at < fan.ends.length; at += 3 * stride) {
      const x = fan.ends[at];
      const z = fan.ends[at + 2];
      const y = fan.ends[at + 1] - centreY(plane, x, z);
      if (Math.abs(y) > halfWidthM + VERGE_M || x < grid.fromX || x > grid.toX) continue;
      const cell = cellAt(grid, x, fan.ends[at + 1], z);
      const isSolid =
        cell >= 0 &&
        y < halfWidthM &&
        grid.hits[cell] >= MIN_HITS &&
        grid.solid[cell] >= MIN_CONTACT;
      if (!isSolid && Math.abs(z) > GROUND_BAND_M) continue;
      positions[filled] = x - grid.fromX;
      positions[filled + 1] = y;
      positions[filled + 2] = z;
      for (let channel = 0; channel < 3; channel++) colors[filled++] = fan.colors[at + channel];
    }
  }
  return { positions: positions.slice(0, filled), colors: colors.slice(0, filled) };
}

/** Lays the clouds of sections, given from left to right, end to end with x = 0 at the middle. */
export function joinClouds(sections) {
  const positions = new Float32Array(sum(sections.map(({ cloud }) => cloud.positions.length)));
  const colors = new Uint8Array(positions.length);
  let startX = -sum(sections.map(({ stretchM }) => stretchM)) / 2;
  let filled = 0;
  for (const { cloud, stretchM } of sections) {
    positions.set(cloud.positions, filled);
    colors.set(cloud.colors, filled);
    for (const end = filled + cloud.positions.length; filled < end; filled += 3) {
      positions[filled] += startX;
    }
    startX += stretchM;
  }
  return { positions, colors };
}
