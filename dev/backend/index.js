import { createFunctions } from '@leafwall/backend/createFunctions.js';
import { createForecastSource } from '@leafwall/backend/services/weather/forecastSource.js';
import { beforeUserCreated } from 'firebase-functions/v2/identity';
import { connectAdmin } from '../stack/connectAdmin.mjs';
import { projectId, region, urlOf } from '../stack/environment.mjs';
import { createLocalMedia } from '../stand-ins/localMedia.mjs';
import { createSampleForecast } from '../stand-ins/sampleForecast.mjs';

const { MEDIA_PUBLIC_URL, FORECAST_URL, FORECAST_API_KEY } = process.env;

connectAdmin(projectId);

const clock = { now: () => new Date().toISOString() };
const media = createLocalMedia({
  url: urlOf('media'),
  publicUrl: MEDIA_PUBLIC_URL,
});
const fetchForecast = FORECAST_URL
  ? createForecastSource({ baseUrl: FORECAST_URL, apiKey: FORECAST_API_KEY })
  : createSampleForecast(clock);

/** Stands in for the link in the verification mail, which the emulator does not send. */
export const verifyNewAccount = beforeUserCreated({ region }, () => ({ emailVerified: true }));

export const leafwall = createFunctions({ media, fetchForecast, clock }, { region });
