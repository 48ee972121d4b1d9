import { cutTo } from '@leafwall/core/imports/labelFields.js';

/** As many as a Shapefile can have, and as long. They keep the reply within what a callable may send. */
const MOST_COLUMNS = 255;
const LONGEST_TEXT = 254;
/** Drops the noise in 0.8521000000000001. */
const SIGNIFICANT_DIGITS = 10;

export function cellText(value) {
  if (Number.isInteger(value) || typeof value === 'boolean') return String(value);
  if (Number.isFinite(value)) return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  if (typeof value !== 'string') return '';
  return cutTo(LONGEST_TEXT, value.normalize().replace(/\s+/g, ' ').trim());
}

/**
 * The features' properties as `columns` (their names) and `rows` of text. Empty columns are left
 * out, and "Name" in one layer is the same column as "NAME" in the next.
 */
export function columnTable(features) {
  const names = new Map();
  const cells = features.map(({ properties = {} }) => {
    const texts = new Map();
    for (const [name, value] of Object.entries(properties)) {
      const [key, text] = [name.toLowerCase(), cellText(value)];
      if (text === '') continue;
      if (!names.has(key)) names.set(key, cellText(name));
      texts.set(key, text);
    }
    return texts;
  });
  const keys = [...names.keys()].slice(0, MOST_COLUMNS);
  return {
    columns: keys.map((key) => names.get(key)),
    rows: cells.map((texts) => keys.map((key) => texts.get(key) ?? '')),
  };
}
