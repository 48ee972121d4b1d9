import { hasReadings, isComplete, totalOf } from './forecast.js';
import { sprayNotes } from './sprayNotes.js';

const WIND_MS = { least: 1, most: 4, marginal: 5 };
const TEMP_C = { least: 8, most: 25, marginal: 28 };
const LEAST_RH_PCT = 50;
const DRY_HOURS_AFTER = 2;

const MARGINAL = ['breezy', 'warm'];

function windReason({ windMs }) {
  if (windMs === null) return null;
  if (windMs < WIND_MS.least) return { code: 'calm', windMs, limitMs: WIND_MS.least };
  if (windMs > WIND_MS.marginal) return { code: 'windy', windMs, limitMs: WIND_MS.marginal };
  if (windMs > WIND_MS.most) return { code: 'breezy', windMs, limitMs: WIND_MS.most };
  return null;
}

function temperatureReason({ tempC }) {
  if (tempC === null) return null;
  if (tempC < TEMP_C.least) return { code: 'cold', tempC, minC: TEMP_C.least };
  if (tempC > TEMP_C.marginal) return { code: 'hot', tempC, maxC: TEMP_C.marginal };
  if (tempC > TEMP_C.most) return { code: 'warm', tempC, maxC: TEMP_C.most };
  return null;
}

const humidityReason = ({ rhPct }) =>
  rhPct !== null && rhPct < LEAST_RH_PCT ? { code: 'dryAir', rhPct, minPct: LEAST_RH_PCT } : null;

export const REASON_BY_READING = {
  tempC: temperatureReason,
  rhPct: humidityReason,
  windMs: windReason,
};

function rainReason(hour, hoursAfter) {
  if (hour.rainMm > 0) return { code: 'rain', rainMm: hour.rainMm };
  const rainMm = totalOf(hoursAfter, 'rainMm');
  return rainMm > 0 ? { code: 'rainSoon', rainMm, hours: DRY_HOURS_AFTER } : null;
}

function gapReason(hour, hoursAfter) {
  const knownAfter = hoursAfter.filter((later) => hasReadings(later, ['rainMm']));
  return isComplete(hour) && knownAfter.length === DRY_HOURS_AFTER ? null : { code: 'incomplete' };
}

function rate(hour, hoursAfter) {
  const reasons = [rainReason, windReason, temperatureReason, humidityReason, gapReason]
    .map((reasonOf) => reasonOf(hour, hoursAfter))
    .filter(Boolean);
  if (reasons.length === 0) return { rating: 'green', reasons };
  if (reasons.some(({ code }) => !MARGINAL.includes(code))) return { rating: 'red', reasons };
  if (reasons.length === 1) return { rating: 'amber', reasons };
  return { rating: 'red', reasons: [...reasons, { code: 'twoMarginals' }] };
}

/** Gives each of consecutive hours its spraying `rating`, the `reasons` for it, and `notes`. */
export const rateHours = (hours) =>
  hours.map((hour, position) => {
    const { rating, reasons } = rate(
      hour,
      hours.slice(position + 1, position + 1 + DRY_HOURS_AFTER),
    );
    return { rating, reasons, notes: sprayNotes(hours, position), ...hour };
  });
