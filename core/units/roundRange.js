/** A limit of this many figures, such as a year or 1.625, is stated as it is. */
const EXACT_FIGURES = 4;
const ROUND_FIGURES = 2;
/** Few enough to shed the error of a division. */
const TRUE_FIGURES = 12;

const toFigures = (value, figures) => Number(value.toPrecision(figures));

function rounded(value, round) {
  const exact = toFigures(value, TRUE_FIGURES);
  if (exact === toFigures(exact, EXACT_FIGURES)) return exact;
  const step = 10 ** (Math.floor(Math.log10(Math.abs(exact))) + 1 - ROUND_FIGURES);
  return toFigures(round(exact / step) * step, TRUE_FIGURES);
}

/**
 * A stored range in round figures of a unit of `unitSize`. Both ends are rounded inwards, so that
 * whoever types a stated limit is not refused.
 */
export const roundRange = ({ min, max }, unitSize) => ({
  min: rounded(min / unitSize, Math.ceil),
  max: rounded(max / unitSize, Math.floor),
});
