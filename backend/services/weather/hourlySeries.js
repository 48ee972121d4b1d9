import { HOUR_MS } from '@leafwall/core/time/hours.js';
import { remembered } from '@leafwall/core/time/remembered.js';
import { isWet } from '@leafwall/core/weather/forecast.js';
import { estimateLeafWetMin } from './leafWetness.js';

const millisecondsOf = remembered(Date.parse);

/**
 * The hours, in time order, as the risk engine and the spraying rule read them: none skipped up to
 * `lastTime`, null for each missing reading, and leaf wetness estimated where it was not measured.
 */
export function hourlySeries(hours, lastTime = hours.at(-1).time) {
  const series = [];
  let nextMs = Date.parse(hours[0].time);

  function add({
    time,
    tempC = null,
    rhPct = null,
    rainMm = null,
    windMs = null,
    gustMs = null,
    leafWetMin,
    night = null,
  }) {
    const wasWet = series.length > 0 && isWet(series.at(-1));
    const hour = { time, tempC, rhPct, rainMm, windMs, gustMs, leafWetMin, night };
    hour.leafWetMin ??= estimateLeafWetMin(hour, wasWet);
    series.push(hour);
    nextMs += HOUR_MS;
  }
  const addBlank = () => add({ time: new Date(nextMs).toISOString() });

  for (const hour of hours.filter(({ time }) => time <= lastTime)) {
    const timeMs = millisecondsOf(hour.time);
    while (nextMs < timeMs) addBlank();
    if (nextMs === timeMs) add(hour);
  }
  while (nextMs <= Date.parse(lastTime)) addBlank();
  return series;
}
