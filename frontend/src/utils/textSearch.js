import { sort } from 'd3-array';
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

const wordsOf = (text) => fold(text).split(/\s+/).filter(Boolean);

/** A reference such as 13077A018000390000FP runs several numbers together. */
const isLongCode = (word) => /[a-z]/.test(word) && word.replace(/\D/g, '').length >= 6;

/** Numbers are matched whole, so that parcel 17 is not lost among 117 and 170. */
function matcherOf(word) {
  if (isLongCode(word)) return (text) => text.includes(word);
  const pattern = new RegExp(
    word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/0*(\d+)/g, '(?<!\\d)0*$1(?!\\d)'),
  );
  return (text) => pattern.test(text);
}

const plainTexts = (texts) => [texts].flat().map((text) => wordsOf(text ?? '').join(' '));

function matching(items, query, plainTextsOf) {
  const words = wordsOf(query);
  if (words.length === 0) return items;
  const matchers = words.map(matcherOf);
  const found = items.filter((item) =>
    matchers.every((matches) => plainTextsOf(item).some(matches)),
  );

  function rankOf(item) {
    const exactAt = plainTextsOf(item).indexOf(words.join(' '));
    return exactAt === -1 ? Infinity : exactAt;
  }
  return sort(found, rankOf);
}

/**
 * The items whose `textsOf` (one text or a list) hold every word of the query, in any order.
 * Those with a text that is the whole query come first, and an earlier text counts for more.
 */
export const search = (items, query, textsOf) => searchBy(textsOf)(items, query);

/** The same for a long list that is searched again and again: each item's texts are worked out once. */
export function searchBy(textsOf) {
  const plainTextsOf = weakMapMemoize((item) => plainTexts(textsOf(item)));
  return (items, query) => matching(items, query, plainTextsOf);
}
