const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// One grouping mark throughout, then decimals after a different mark: "6.400,5" or "6 400.5".
const GROUPED = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d*)?$/;

/**
 * Reads a number as people type it, the same in every language: null if blank, NaN if unreadable.
 * A comma or a point is the decimal mark, except that with `thousands` a mark before exactly three
 * digits groups them.
 */
export function parseTyped(text, { thousands = false } = {}) {
  const typed = text.trim();
  if (typed === '') return null;
  const grouped = thousands && GROUPED.exec(typed);
  const plain = grouped ? grouped[1].replace(/\D/g, '') + (grouped[3] ?? '') : typed;
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : NaN;
}

/** "1,500" could mean 1.5 or 1500, so a field says back how it read such text. */
export const readsTwoWays = (text) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim());
