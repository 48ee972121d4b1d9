import { NAME_LENGTH } from '../records/limits.js';
import { saysSomething } from './guessColumns.js';

/** What a field's `details` say in the picked columns, such as "12/45/3". */
export const textIn = (details, picked) =>
  picked
    .map((column) => details[column])
    .filter(saysSomething)
    .join('/');

/** Never through the middle of an emoji. */
export const cutTo = (length, text) =>
  text
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();

/** For each field, which of the shapes with its name it is part of, or null if there is only one. */
function ordinalsOf(fields, names) {
  const counts = new Map();
  const ordinals = names.map((name, index) => {
    if (fields[index].part === 1) counts.set(name, (counts.get(name) ?? 0) + 1);
    return counts.get(name);
  });
  return names.map((name, index) => (counts.get(name) > 1 ? ordinals[index] : null));
}

/**
 * Gives each field the `name`, `parcelRef` and `variety` in the columns that `picks` lists for them.
 * A field with no name takes that of its `source` file.
 */
export function labelFields(fields, picks) {
  const references = fields.map(({ details }) => textIn(details, picks.parcelRef));
  const names = fields.map(
    ({ details, source }, index) => textIn(details, picks.name) || references[index] || source,
  );
  const ordinals = ordinalsOf(fields, names);

  return fields.map((field, index) => {
    const { details, part, parts } = field;
    // In "45 2", our count would pass for a part of the register's number.
    const mark = /\d$/.test(names[index]) ? '#' : '';
    const ending = [
      ordinals[index] ? ` ${mark}${ordinals[index]}` : '',
      parts > 1 ? ` (${part}/${parts})` : '',
    ].join('');
    return {
      ...field,
      name: cutTo(NAME_LENGTH - ending.length, names[index]) + ending,
      parcelRef: cutTo(NAME_LENGTH, references[index]) || null,
      variety: cutTo(NAME_LENGTH, textIn(details, picks.variety)) || null,
    };
  });
}
