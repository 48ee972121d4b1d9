import { HOUR_MS } from '@leafwall/core/time/hours.js';
import { readingsOf } from '@leafwall/core/weather/forecast.js';
import { groups, mean, median, pairs, sum } from 'd3-array';
import { DateTime } from 'luxon';
import { withoutNoise } from './readings.js';

const MINUTE_MS = 60 * 1000;
/** A logger's clock drifts, so a row this much before the hour belongs to it. */
const MOST_MINUTES_EARLY = 5;
/** Loggers count the minute at both ends of a row. */
const SPARE_WET_MINUTES = 1;

function rowsPerHourOf(rows) {
  const usualGapMs = median(pairs(rows), ([before, after]) => after.timeMs - before.timeMs);
  return Math.max(1, Math.round(HOUR_MS / (usualGapMs ?? HOUR_MS)));
}

function checkRowsOfHour(rows, rowsPerHour) {
  const minutes = Math.round(60 / rowsPerHour);
  const apart = `but the file's rows are ${minutes} minutes apart`;
  const extra = rows[rowsPerHour];
  if (extra) {
    throw new Error(
      `Line ${extra.line}: ${extra.time} is in line ${rows[0].line}'s hour, ${apart}.`,
    );
  }
  const tooWet = rows.find(({ leafWetMin }) => leafWetMin > minutes + SPARE_WET_MINUTES);
  if (tooWet) throw new Error(`Line ${tooWet.line}: leafWetMin is ${tooWet.leafWetMin}, ${apart}.`);
}

/** A reading is missing for the hour unless more than half of its rows have it. */
function readingsOfHour(rows, rowsPerHour) {
  function combined(name, combine) {
    const values = readingsOf(rows, name);
    return values.length > rowsPerHour / 2 ? withoutNoise(combine(values)) : null;
  }
  return {
    tempC: combined('tempC', mean),
    rhPct: combined('rhPct', mean),
    rainMm: combined('rainMm', sum),
    windMs: combined('windMs', mean),
    leafWetMin: combined('leafWetMin', (minutes) => Math.min(60, mean(minutes) * rowsPerHour)),
  };
}

/** A station's `rows`, in time order and an hour or less apart, as the hours of the local clock. */
export function stationHours(rows, timeZone, notes) {
  const rowsPerHour = rowsPerHourOf(rows);
  if (rowsPerHour > 1) notes.push(`Each ${rowsPerHour} rows are combined into one hour.`);
  const earlyMs = Math.min(MOST_MINUTES_EARLY * MINUTE_MS, HOUR_MS / rowsPerHour / 4);
  // Some zones' hours start at half past the hours of UTC.
  const zoneMs = DateTime.fromMillis(rows[0].timeMs, { zone: timeZone }).offset * MINUTE_MS;
  const startOfHour = ({ timeMs }) =>
    Math.floor((timeMs + earlyMs + zoneMs) / HOUR_MS) * HOUR_MS - zoneMs;

  return groups(rows, startOfHour).map(([startMs, ofHour]) => {
    checkRowsOfHour(ofHour, rowsPerHour);
    return { time: new Date(startMs).toISOString(), ...readingsOfHour(ofHour, rowsPerHour) };
  });
}
