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

/** As many as a double holds exactly. */
const EXACT_FIGURES = 15;

/** A typed number in stored units. Multiplied bare, 700 g would be a hair over a label's 0.7 kg. */
export const toStoredUnits = (number, unitSize) =>
  Number((number * unitSize).toPrecision(EXACT_FIGURES));

/** Text typed in a unit of this `size`, in stored units: null if blank, NaN if unreadable. */
export function readTyped(text, { size, thousands }) {
  const number = parseTyped(text, { thousands });
  return number === null ? null : toStoredUnits(number, size);
}
