import { oncePerObject } from './oncePerObject';

/** Letters that Unicode does not split into a base and an accent, and the iPhone's apostrophe. */
const PLAIN_FORMS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', '’': "'" };

/** Text without its case and accents, so that "cote" finds "Côte". */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđıæœ’]/g, (letter) => PLAIN_FORMS[letter]);

function matching(items, query, foldedTextOf) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = foldedTextOf(item);
    return words.every((word) => text.includes(word));
  });
}

/** The items whose `textOf` holds every word of the query, in any order. */
export const search = (items, query, textOf) =>
  matching(items, query, (item) => fold(textOf(item)));

/** The same for a long list that is searched again and again: each item's text is worked out once. */
export function searchBy(textOf) {
  const foldedTextOf = oncePerObject((item) => fold(textOf(item)));
  return (items, query) => matching(items, query, foldedTextOf);
}
