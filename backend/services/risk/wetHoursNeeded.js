import { ROUNDING_ERROR } from './riskIndex.js';

const isOutside = (tempC, [minC, maxC]) =>
  tempC < minC - ROUNDING_ERROR || tempC > maxC + ROUNDING_ERROR;
const clamp = (tempC, [minC, maxC]) => Math.min(maxC, Math.max(minC, tempC));

function table({ tempsC, hours }, tempC) {
  const range = [tempsC[0], tempsC.at(-1)];
  if (isOutside(tempC, range)) return Infinity;
  const withinC = clamp(tempC, range);
  const above = tempsC.findIndex((rowC, row) => row > 0 && rowC >= withinC);
  const below = above - 1;
  const share = (withinC - tempsC[below]) / (tempsC[above] - tempsC[below]);
  return hours[below] + share * (hours[above] - hours[below]);
}

// The generic infection model of Magarey et al. 2005.
function cardinal({ minC, bestC, maxC, leastHours, mostHours, exponent }, tempC) {
  if (tempC <= minC + ROUNDING_ERROR || tempC >= maxC - ROUNDING_ERROR) return Infinity;
  const rise = ((tempC - minC) / (bestC - minC)) ** ((bestC - minC) / (maxC - bestC));
  const response = (rise * (maxC - tempC)) / (maxC - bestC);
  return Math.min(mostHours, leastHours / response ** exponent);
}

// Solves threshold = intercept + hours × (a + b T + c T²) for the hours.
function logit({ intercept, perHour: [a, b, c], threshold, fittedC, infectsC }, tempC) {
  if (isOutside(tempC, infectsC)) return Infinity;
  const withinC = clamp(tempC, fittedC);
  return (threshold - intercept) / (a + b * withinC + c * withinC ** 2);
}

const CURVES = {
  table,
  cardinal,
  logit,
  degreeHours: ({ degreeHours }, tempC) => degreeHours / tempC,
  fixed: ({ hours }) => hours,
};

/** The wet hours that infection takes at a mean temperature; Infinity where there is none. */
export const wetHoursNeeded = (wetness, tempC) => CURVES[wetness.curve](wetness, tempC);
