import { groups, sum } from 'd3-array';

const BINS = 10;

/** Expected calibration error: how far, on average, a stated `probability` is from the share that was `right`. */
export function calibrationError(answers) {
  const bins = groups(answers, ({ probability }) =>
    Math.min(BINS - 1, Math.floor(probability * BINS)),
  );
  const excessOf = (bin) => sum(bin, ({ probability, right }) => probability - Number(right));
  return sum(bins, ([, bin]) => Math.abs(excessOf(bin))) / answers.length;
}
