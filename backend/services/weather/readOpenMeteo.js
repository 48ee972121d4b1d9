import { converterOf, isPlausible } from './readings.js';

const VARIABLES = {
  tempC: 'temperature_2m',
  rhPct: 'relative_humidity_2m',
  rainMm: 'precipitation',
  windMs: 'wind_speed_10m',
  gustMs: 'wind_gusts_10m',
};

// Older servers write `windspeed_10m`. With several weather models each name ends in its
// model's, and the first model is read.
function keyOf(hourly, name) {
  const keys = Object.keys(hourly);
  const temperature = VARIABLES.tempC;
  const model = keys.find((key) => key.startsWith(temperature))?.slice(temperature.length) ?? '';
  return keys.find((key) => key.replaceAll('_', '') === `${name}${model}`.replaceAll('_', ''));
}

function columnOf({ hourly, hourly_units: units }, reading) {
  const key = keyOf(hourly, VARIABLES[reading]);
  if (!key) return [];
  const convert = converterOf(reading, units[key]);
  if (!convert) throw new Error(`The forecast gives ${key} in an unknown unit, "${units[key]}".`);
  if (hourly[key]?.length !== hourly.time.length) {
    throw new Error(`The forecast does not give one ${key} for each hour.`);
  }
  return hourly[key].map((value) => {
    if (!Number.isFinite(value)) return null;
    const metric = convert(value);
    return isPlausible(reading, metric) ? metric : null;
  });
}

// Local times all carry the reply's one offset, even past a clock change.
function instantOf(time, offsetSeconds) {
  const seconds = typeof time === 'number' ? time : Date.parse(`${time}Z`) / 1000 - offsetSeconds;
  return new Date(seconds * 1000).toISOString();
}

/** The hours of an Open-Meteo reply in metric units, each stamped with its start. */
export function readOpenMeteo(reply) {
  if (!Array.isArray(reply?.hourly?.time) || !reply.hourly_units) {
    throw new Error('The forecast has no hourly values with units.');
  }
  const [tempC, rhPct, rainMm, windMs, gustMs] = Object.keys(VARIABLES).map((reading) =>
    columnOf(reply, reading),
  );
  const isDay = reply.hourly[keyOf(reply.hourly, 'is_day')] ?? [];

  return reply.hourly.time.map((time, row) => ({
    time: instantOf(time, reply.utc_offset_seconds),
    tempC: tempC[row] ?? null,
    rhPct: rhPct[row] ?? null,
    windMs: windMs[row] ?? null,
    // The provider stamps rain and gusts with the end of their hour.
    rainMm: rainMm[row + 1] ?? null,
    gustMs: gustMs[row + 1] ?? null,
    night: Number.isFinite(isDay[row]) ? isDay[row] === 0 : null,
  }));
}
