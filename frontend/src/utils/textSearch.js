import { weakMapMemoize } from 'reselect';

/** Letters that Unicode does not split into a base and an accent, and the iPhone's apostrophe. */
const PLAIN_FORMS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', '’': "'" };

/** Text without its case and accents, so that "cote" finds "Côte". */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđıæœ’]/g, (letter) => PLAIN_FORMS[letter]);

const NUMBERS = /^\d+([/:-]\d+)*$/;

/** "17" and "12/45" are matched whole, so that parcel 17 is not lost among 117 and 170. */
function matcherOf(word) {
  if (!NUMBERS.test(word)) return (text) => text.includes(word);
  const whole = new RegExp(`(^|\\D)0*${word}(\\D|$)`);
  return (text) => whole.test(text);
}

function matching(items, query, foldedTextOf) {
  const matchers = fold(query).split(/\s+/).filter(Boolean).map(matcherOf);
  if (matchers.length === 0) return items;
  return items.filter((item) => {
    const text = foldedTextOf(item);
    return matchers.every((matches) => matches(text));
  });
}

/** The items whose `textOf` holds every word of the query, in any order. */
export const search = (items, query, textOf) =>
  matching(items, query, (item) => fold(textOf(item)));

/** The same for a long list that is searched again and again: each item's text is worked out once. */
export function searchBy(textOf) {
  const foldedTextOf = weakMapMemoize((item) => fold(textOf(item)));
  return (items, query) => matching(items, query, foldedTextOf);
}
