import { checkFieldCount } from '@leafwall/core/imports/importLimits.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { sum } from 'd3-array';

// A parsed file takes up to 30 times the memory of its text, so its bulk is checked before parsing.

/** Tags in XML, values in JSON. The most fields and corners that we take need about a million. */
const MOST_ITEMS = 2000000;
const MOST_FEATURES = 50000;
const BYTES_PER_CORNER = 16;

function refuse() {
  throw new Refusal('imports.tooMuchElse');
}

function countOf(mark, bytes) {
  const code = mark.charCodeAt(0);
  let count = 0;
  for (let at = bytes.indexOf(code); at >= 0 && count <= MOST_ITEMS; count += 1) {
    at = bytes.indexOf(code, at + 1);
  }
  return count;
}

const itemsIn = ({ bytes, format: { itemMarks } }) =>
  itemMarks ? sum(itemMarks.map((mark) => countOf(mark, bytes))) : bytes.length / BYTES_PER_CORNER;

export function checkBulk(sources) {
  if (sum(sources.map(itemsIn)) > MOST_ITEMS) refuse();
}

/** A layer of another type than polygons may be mostly pins and paths. */
export function checkFeatureCount(count, geometryType) {
  if (geometryType.includes('Polygon')) checkFieldCount(count);
  if (count > MOST_FEATURES) refuse();
}
