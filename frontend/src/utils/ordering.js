import { weakMapMemoize } from 'reselect';
import { fold } from './textSearch';

/** For long lists, in place of `localeCompare`: Hermes builds a native collator for every pair. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);

// Padding puts "Block 2" before "Block 10".
const sortNameOf = weakMapMemoize(({ name }) =>
  fold(name).replace(/\d+/g, (digits) => digits.padStart(12, '0')),
);

export const sortedByName = (items) =>
  items
    .map((item) => ({ item, sortName: sortNameOf(item) }))
    .sort((a, b) => compareText(a.sortName, b.sortName))
    .map(({ item }) => item);
