import { aboveDailyMean } from '@leafwall/core/weather/degreeDays.js';
import { ASCOSPORES } from '../../data/seasonModels.js';

/** The standard normal distribution's share below `z`, by a logistic fit that is within 0.0002. */
const normalShare = (z) => 1 / (1 + Math.exp(-1.5976 * z - 0.07056 * z ** 3));

/**
 * The percentage of apple scab's ascospores that is mature, by day, given the weather from green
 * tip on. Drought pauses them, so it ends where missing rain could hide a drought.
 */
export function matureAscospores(dailyWeather) {
  const { slope, intercept, dryDaysToPause } = ASCOSPORES;
  const maturePctOn = new Map();
  let [degreeDays, daysSinceRain, rainIsMissing] = [0, 0, false];
  for (const weather of dailyWeather) {
    const rained = weather.rainMm > 0;
    daysSinceRain = rained ? 0 : daysSinceRain + 1;
    rainIsMissing = !rained && (rainIsMissing || weather.rainMm === null);
    const paused = daysSinceRain > dryDaysToPause;
    if (paused && rainIsMissing) break;
    if (!paused) degreeDays += aboveDailyMean(weather, ASCOSPORES);
    maturePctOn.set(weather.day, Math.round(100 * normalShare(slope * degreeDays + intercept)));
  }
  return maturePctOn;
}
