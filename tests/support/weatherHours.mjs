import { HOUR_MS } from '@leafwall/core/time/hours.js';

/** Dry leaves, and good for spraying. */
const FAIR_HOUR = {
  tempC: 18,
  rhPct: 60,
  rainMm: 0,
  windMs: 2,
  gustMs: 3,
  leafWetMin: 0,
  night: false,
};

export const fair = (count, readings) => Array(count).fill({ ...FAIR_HOUR, ...readings });
export const wet = (count, tempC, readings) => fair(count, { tempC, leafWetMin: 60, ...readings });
export const blank = (count) =>
  fair(count, Object.fromEntries(Object.keys(FAIR_HOUR).map((name) => [name, null])));

/** Runs of hours, one after another from the instant `start`. */
export const hoursFrom = (start, ...runs) =>
  runs.flat().map((hour, position) => ({
    ...hour,
    time: new Date(Date.parse(start) + position * HOUR_MS).toISOString(),
  }));

/** What `fetchForecast` gives for these hours. */
export const forecastOf = (hours) => ({
  sample: false,
  credit: { name: 'Example Weather', url: 'https://example.test/' },
  hours,
});

export const movedEast = (boundary, degrees) => ({
  ...boundary,
  coordinates: boundary.coordinates.map((ring) => ring.map(([lng, lat]) => [lng + degrees, lat])),
});
