import { boundsOf } from '@leafwall/core/geo/bounds.js';
import { localPlane } from '@leafwall/core/geo/localPlane.js';
import { forEachRunInside } from '../maps/cellRuns.js';

export const NO_RATE_CODE = 0;
export const codeOf = (zone) => zone.index + 1;

/** ISOXML holds degrees to nine places. */
export const DEGREE_DIGITS = 9;
/** One byte each. Past 400 ha the cells grow, to stay within a terminal's memory. */
const MAX_CELLS = 4_000_000;

const toNinePlaces = (degrees) => Number(degrees.toFixed(DEGREE_DIGITS));

/**
 * The zones as an ISOXML grid: one zone code a cell, in longitude and latitude, row by row from
 * the south-west. Its cells are 1 m, because with 5 m a row near the boundary could get no spray.
 */
export function taskGrid(zones, boundary) {
  const [minLng, minLat, maxLng, maxLat] = boundsOf(boundary.coordinates[0]);
  const plane = localPlane([minLng, minLat]);
  const [widthM, heightM] = plane.toMetres([maxLng, maxLat]);
  const cellM = Math.ceil(Math.sqrt((widthM * heightM) / MAX_CELLS));
  const [nextLng, nextLat] = plane.toDegrees([cellM, cellM]);

  const [west, south] = [minLng, minLat].map(toNinePlaces);
  const [cellEast, cellNorth] = [nextLng - minLng, nextLat - minLat].map(toNinePlaces);
  const toCells = ([lng, lat]) => [(lng - west) / cellEast, (lat - south) / cellNorth];
  const [columns, rows] = toCells([maxLng, maxLat]).map(Math.ceil);

  const codes = Buffer.alloc(columns * rows, NO_RATE_CODE);
  for (const zone of zones) {
    const rings = zone.geometry.coordinates.flat().map((ring) => ring.map(toCells));
    forEachRunInside(rings, { columns, rows }, (start, end) =>
      codes.fill(codeOf(zone), start, end),
    );
  }
  return { west, south, cellEast, cellNorth, columns, rows, codes };
}
