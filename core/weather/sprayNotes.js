import { hasReadings, isWet } from './forecast.js';

const GUSTY_ABOVE_MS = 7;
/** Below this range droplets linger and drift; above it they evaporate. */
const GOOD_DELTA_T_C = { least: 2, most: 8 };
const INVERSION_HOURS = { beforeSunset: 2, afterSunrise: 1 };

/** Air temperature less the wet bulb temperature, by Stull's (2011) formula. */
export function deltaTC({ tempC, rhPct }) {
  const wetBulbC =
    tempC * Math.atan(0.151977 * Math.sqrt(rhPct + 8.313659)) +
    Math.atan(tempC + rhPct) -
    Math.atan(rhPct - 1.676331) +
    0.00391838 * rhPct ** 1.5 * Math.atan(0.023101 * rhPct) -
    4.686035;
  return Math.max(0, tempC - wetBulbC);
}

function deltaTNote(hour) {
  const deltaC = deltaTC(hour);
  if (deltaC < GOOD_DELTA_T_C.least) return { code: 'lowDeltaT', deltaC };
  return { code: deltaC > GOOD_DELTA_T_C.most ? 'highDeltaT' : 'goodDeltaT', deltaC };
}

/** What else a sprayer should know about one of consecutive hours. Notes never change a rating. */
export function sprayNotes(hours, position) {
  const hour = hours[position];
  const hoursAround = hours.slice(
    Math.max(0, position - INVERSION_HOURS.afterSunrise),
    position + INVERSION_HOURS.beforeSunset + 1,
  );
  const notes = [];
  if (hoursAround.some(({ night }) => night)) notes.push({ code: 'inversion' });
  if (hour.gustMs > GUSTY_ABOVE_MS) notes.push({ code: 'gusts', windMs: hour.gustMs });
  if (isWet(hour)) notes.push({ code: 'wetLeaves' });
  if (hasReadings(hour, ['tempC', 'rhPct'])) notes.push(deltaTNote(hour));
  return notes;
}
