import { hasReadings } from '@leafwall/core/weather/forecast.js';

const MOST_MISSING_SHARE = 0.25;

/** Whether a day lacks `tooMany` hours to be given an index, and the `drivers` that say so. */
export function missingHours(hours, readingNames) {
  const missing = hours.filter((hour) => !hasReadings(hour, readingNames)).length;
  return {
    tooMany: missing > hours.length * MOST_MISSING_SHARE,
    drivers: missing > 0 ? [{ code: 'hoursMissing', hours: missing }] : [],
  };
}
