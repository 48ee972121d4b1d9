import { weakMapMemoize } from 'reselect';
import { RECORD_KINDS } from './kinds.js';

/** Gives a value the fields that its schema has gained since it was stored, also inside lists. */
const completerOf = weakMapMemoize((schema) => {
  if (schema.innerType) {
    const completeItem = completerOf(schema.innerType);
    return (list) => (Array.isArray(list) ? list.map((item) => completeItem(item)) : list);
  }
  if (!schema.fields) return (value) => value;

  const fields = Object.entries(schema.fields).map(([name, field]) => ({
    name,
    complete: completerOf(field),
    blank: field.describe().default ?? null,
  }));
  return (stored) => {
    if (!stored) return stored;
    const completed = { ...stored };
    for (const { name, complete, blank } of fields) {
      completed[name] = name in stored ? complete(stored[name]) : blank;
    }
    return completed;
  };
});

/**
 * A record that any release has stored, as today's code expects it: a field that it lacks reads as
 * its schema's default, or null. Every record from Firestore or the phone's storage passes here.
 */
export function upgraded(collection, record) {
  const schema = RECORD_KINDS[collection]?.schema;
  return schema ? completerOf(schema)(record) : record;
}
