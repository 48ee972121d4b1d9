import { FETCHED_DAYS, PAST_DAYS } from '@leafwall/core/weather/forecast.js';
import pLimit from 'p-limit';
import pRetry, { AbortError } from 'p-retry';
import { readOpenMeteo } from './readOpenMeteo.js';

/** Open-Meteo's public host refuses more from one address. */
export const MOST_AT_ONCE = 5;
const TIMEOUT_MS = 10_000;
/** With the time-outs, the attempts fit in a callable's minute. */
const RETRIES = 3;
const FIRST_RETRY_MS = 500;
const TOO_MANY_REQUESTS = 429;
const HOURLY =
  'temperature_2m,relative_humidity_2m,precipitation,wind_speed_10m,wind_gusts_10m,is_day';
/** The data's licence, CC BY 4.0, asks for this link wherever it is shown. */
const CREDIT = { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' };

async function fetchJson(url, timeoutMs) {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (response.ok) return response.json();
  const failure = new Error(`The forecast server answered ${response.status}.`);
  const mayPass = response.status === TOO_MANY_REQUESTS || response.status >= 500;
  throw mayPass ? failure : new AbortError(failure);
}

/** Makes `fetchForecast`, which asks the Open-Meteo API at `baseUrl` for one place's hours. */
export function createForecastSource({
  baseUrl,
  apiKey,
  timeoutMs = TIMEOUT_MS,
  firstRetryMs = FIRST_RETRY_MS,
}) {
  const inTurn = pLimit(MOST_AT_ONCE);
  const retry = { retries: RETRIES, minTimeout: firstRetryMs, randomize: true };

  return async function fetchForecast({ point, timeZone, pastDays = PAST_DAYS }) {
    const [longitude, latitude] = point;
    const query = new URLSearchParams({
      latitude,
      longitude,
      hourly: HOURLY,
      wind_speed_unit: 'ms',
      timeformat: 'unixtime',
      timezone: timeZone,
      past_days: pastDays,
      forecast_days: FETCHED_DAYS,
      ...(apiKey && { apikey: apiKey }),
    });
    const url = `${baseUrl.replace(/\/$/, '')}/v1/forecast?${query}`;
    const reply = await inTurn(() => pRetry(() => fetchJson(url, timeoutMs), retry));
    return { sample: false, credit: CREDIT, hours: readOpenMeteo(reply) };
  };
}
