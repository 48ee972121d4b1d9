/** Letters that Unicode does not split into a base and an accent, and the iPhone's apostrophe. */
const PLAIN_FORMS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', '’': "'" };

/** Text without its case and accents, so that "cote" finds "Côte". */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđıæœ’]/g, (letter) => PLAIN_FORMS[letter]);

/** The items whose `textOf` holds every word of the query, in any order. */
export function search(items, query, textOf) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = fold(textOf(item));
    return words.every((word) => text.includes(word));
  });
}
