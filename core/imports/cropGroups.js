import { weakMapMemoize } from 'reselect';
import { cropNamed } from './cropNamed.js';
import { textIn } from './labelFields.js';

const cropOf = weakMapMemoize((details, picks) => {
  const label = textIn(details, picks.crop);
  return { label, planting: cropNamed(label) };
});

const rankOf = ({ planting, label }) => [planting, label].filter(Boolean).length;

/**
 * The fields by what their crop column says, since each crop has its own spacings. A group has that
 * text as its `label`, and a `planting` of { crop, species } if it names a crop of ours. Those come first.
 */
export function cropGroups(fields, picks) {
  const groups = new Map();
  for (const field of fields) {
    const { label, planting } = cropOf(field.details, picks);
    const key = JSON.stringify(planting ?? label);
    if (!groups.has(key)) groups.set(key, { label, planting, fields: [] });
    groups.get(key).fields.push(field);
  }
  return [...groups.values()].sort((a, b) => rankOf(b) - rankOf(a));
}
