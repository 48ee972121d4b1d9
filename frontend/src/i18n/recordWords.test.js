import { PHONE_COLLECTIONS, RECORD_KINDS } from '@leafwall/core/records/kinds.js';
import records from './en/records.json';

test.each(PHONE_COLLECTIONS)('%s have a name, and words for when they are unsent', (collection) => {
  const isEditable = RECORD_KINDS[collection].editable.length > 0;
  const needed = ['name', 'create', ...(isEditable ? ['update'] : [])];
  expect(Object.keys(records.kind[collection])).toEqual(expect.arrayContaining(needed));
});
