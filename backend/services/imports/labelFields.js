import { NAME_LENGTH } from '@leafwall/core/records/limits.js';
import { parse } from 'node:path';

/** Columns that hold a field's name, best first, in lower case and without punctuation. */
const NAME_COLUMNS = [
  /^(field|plot|block|parcel)name$/,
  /^(name|nome|nombre|nom)$/,
  /^(nome|nombre|nom)(campo|appez|parc)/,
  /^(field|plot|block|parcel|parcela|parcelle|appezzamento|campo|title|label|denominazione)$/,
];
/** KML's drawing instructions and balloon text, which togeojson lists among the data. */
const STYLE_COLUMN = /^(style|stroke|fill|icon|label-|description$)/;
const MOST_DETAILS = 4;

function textOf(value) {
  if (typeof value !== 'string' && !Number.isFinite(value)) return '';
  return String(value).normalize().replace(/\s+/g, ' ').trim();
}

function nameIn(properties) {
  const filled = Object.keys(properties).filter((column) => textOf(properties[column]));
  for (const pattern of NAME_COLUMNS) {
    const found = filled.find((column) => pattern.test(column.toLowerCase().replace(/[\W_]/g, '')));
    if (found) return textOf(properties[found]);
  }
  return null;
}

// Words that differ between fields, such as the crop, help the user to choose among them.
function tellingColumns(features) {
  const wordsIn = (column) =>
    new Set(
      features
        .map(({ properties }) => textOf(properties[column]))
        .filter((text) => /\p{L}{2}/u.test(text)),
    );
  return Object.keys(features[0].properties)
    .filter((column) => !STYLE_COLUMN.test(column))
    .map((column) => ({ column, variety: wordsIn(column).size }))
    .filter(({ variety }) => variety > 1)
    .sort((a, b) => b.variety - a.variety)
    .map(({ column }) => column);
}

/** " 1", " 2"... for each name that occurs more than once, and "" for the others. */
function numberingOf(names) {
  const counts = new Map();
  const ordinals = names.map((name) => {
    counts.set(name, (counts.get(name) ?? 0) + 1);
    return counts.get(name);
  });
  return names.map((name, index) => (counts.get(name) > 1 ? ` ${ordinals[index]}` : ''));
}

const cutTo = (length, text) => text.slice(0, length).toWellFormed().trim();

/** One { name, details, crs, rings } for each part of each feature. The nameless take their file's name. */
export function labelFields(features, fileName) {
  const manyLayers = features.some(({ path }) => path !== features[0].path);
  const names = features.map(
    ({ properties, path }) =>
      nameIn(properties) ?? textOf(parse(manyLayers ? path : fileName).name),
  );
  const numbering = numberingOf(names);
  const columns = tellingColumns(features);

  return features.flatMap(({ properties, crs, parts }, index) => {
    const words = new Set(columns.map((column) => textOf(properties[column])));
    const details = [...words]
      .filter((text) => text && text !== names[index])
      .slice(0, MOST_DETAILS)
      .map((text) => cutTo(NAME_LENGTH, text));
    return parts.map((rings, part) => {
      const ending = numbering[index] + (parts.length > 1 ? ` (${part + 1}/${parts.length})` : '');
      return {
        name: cutTo(NAME_LENGTH - ending.length, names[index]) + ending,
        details,
        crs,
        rings,
      };
    });
  });
}
