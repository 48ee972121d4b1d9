import { boundsOf } from '@leafwall/core/geo/bounds.js';
import { centroid } from '@leafwall/core/geo/centroid.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import proj4 from 'proj4';
import { forEachRunInside } from './cellRuns.js';

export const GRID_M = 5;
/** 5,000 ha. The grid covers the rectangle round the plot. */
const MAX_CELLS = 2_000_000;

/** The EPSG code of the WGS 84 UTM zone that holds a position. */
function utmCodeOf([lng, lat]) {
  const zone = Math.min(Math.floor((lng + 180) / 6) + 1, 60);
  return (lat >= 0 ? 32600 : 32700) + zone;
}

/**
 * The 5 m grid over a boundary, in its UTM zone. Cells run row by row from the north-west corner,
 * and their edges lie on multiples of 5 m, so that maps of different dates line up.
 * `inside` is 1 for each cell whose centre is in the plot.
 */
export function plotGrid(boundary) {
  const epsg = utmCodeOf(centroid(boundary).coordinates);
  const utm = proj4(`EPSG:${epsg}`);
  const corners = boundary.coordinates.flat().map((position) => utm.forward(position));
  const [west, south, east, north] = boundsOf(corners);
  const westM = Math.floor(west / GRID_M) * GRID_M;
  const northM = Math.ceil(north / GRID_M) * GRID_M;
  const columns = Math.ceil((east - westM) / GRID_M);
  const rows = Math.ceil((northM - south) / GRID_M);
  if (columns * rows > MAX_CELLS) throw new Refusal('maps.plotTooLarge');

  function toCells(position) {
    const [eastingM, northingM] = utm.forward(position);
    return [(eastingM - westM) / GRID_M, (northM - northingM) / GRID_M];
  }
  const toPosition = ([column, row]) =>
    utm.inverse([westM + column * GRID_M, northM - row * GRID_M]);

  const inside = new Uint8Array(columns * rows);
  const rings = boundary.coordinates.map((ring) => ring.map(toCells));
  forEachRunInside(rings, { columns, rows }, (start, end) => inside.fill(1, start, end));
  if (!inside.includes(1)) throw new Refusal('maps.plotTooSmall');

  return { epsg, westM, northM, columns, rows, inside, toCells, toPosition };
}
