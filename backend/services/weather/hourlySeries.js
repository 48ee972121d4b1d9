import { HOUR_MS } from '@leafwall/core/time/hours.js';
import { isWet } from '@leafwall/core/weather/forecast.js';
import { estimateLeafWetMin } from './leafWetness.js';

/**
 * The hours, in time order, as the risk engine and the spraying rule read them: none skipped up to
 * `lastTime`, null for each missing reading, and leaf wetness estimated where it was not measured.
 */
export function hourlySeries(hours, lastTime = hours.at(-1).time) {
  const given = new Map(hours.map((hour) => [Date.parse(hour.time), hour]));
  const lastMs = Date.parse(lastTime);
  const series = [];
  let wasWet = false;
  for (let timeMs = Date.parse(hours[0].time); timeMs <= lastMs; timeMs += HOUR_MS) {
    const known = given.get(timeMs) ?? { time: new Date(timeMs).toISOString() };
    const { time, tempC = null, rhPct = null, rainMm = null, windMs = null } = known;
    const { gustMs = null, night = null } = known;
    const leafWetMin = known.leafWetMin ?? estimateLeafWetMin({ tempC, rhPct, rainMm }, wasWet);
    series.push({ time, tempC, rhPct, rainMm, windMs, gustMs, leafWetMin, night });
    wasWet = isWet(series.at(-1));
  }
  return series;
}
