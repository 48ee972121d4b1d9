import { FETCHED_DAYS, PAST_DAYS } from '@leafwall/core/weather/forecast.js';
import { readOpenMeteo } from './readOpenMeteo.js';

const TIMEOUT_MS = 10_000;
const HOURLY =
  'temperature_2m,relative_humidity_2m,precipitation,wind_speed_10m,wind_gusts_10m,is_day';
/** The data's licence, CC BY 4.0, asks for this link wherever it is shown. */
const CREDIT = { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' };

/** Makes `fetchForecast`, which asks the Open-Meteo API at `baseUrl` for one place's hours. */
export function createForecastSource({ baseUrl, apiKey, timeoutMs = TIMEOUT_MS }) {
  return async function fetchForecast({ point: [longitude, latitude], timeZone }) {
    const query = new URLSearchParams({
      latitude,
      longitude,
      hourly: HOURLY,
      wind_speed_unit: 'ms',
      timeformat: 'unixtime',
      timezone: timeZone,
      past_days: PAST_DAYS,
      forecast_days: FETCHED_DAYS,
      ...(apiKey && { apikey: apiKey }),
    });
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/v1/forecast?${query}`, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`The forecast server answered ${response.status}.`);
    return { sample: false, credit: CREDIT, hours: readOpenMeteo(await response.json()) };
  };
}
