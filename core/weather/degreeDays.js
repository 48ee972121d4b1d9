/** The mean excess over `thresholdC` of a day whose temperature is one sine wave. */
function heatAbove({ minC, maxC }, thresholdC) {
  const meanC = (minC + maxC) / 2;
  if (maxC <= thresholdC) return 0;
  if (minC >= thresholdC) return meanC - thresholdC;
  const swingC = (maxC - minC) / 2;
  const angle = Math.asin((thresholdC - meanC) / swingC);
  return ((meanC - thresholdC) * (Math.PI / 2 - angle) + swingC * Math.cos(angle)) / Math.PI;
}

/** A day's degree-days by the single sine method with a horizontal cut-off, as UC IPM has it. */
export const singleSine = (day, { baseC, cutOffC = Infinity }) =>
  heatAbove(day, baseC) - heatAbove(day, cutOffC);

/** A day's degree-days from the mean of its lowest and highest temperature. */
export const aboveDailyMean = ({ minC, maxC }, { baseC }) => Math.max(0, (minC + maxC) / 2 - baseC);
