import { initializeApp } from 'firebase-admin/app';
import { defineSecret } from 'firebase-functions/params';
import { existsSync } from 'node:fs';
import { createFunctions } from './createFunctions.js';
import { createS3Media } from './services/media/s3Media.js';
import { createForecastSource } from './services/weather/forecastSource.js';
import { readSettings } from './settings.js';

// The Firebase CLI passes .env on to deployed functions, but not to this file while it lists them.
if (existsSync('.env')) process.loadEnvFile('.env');

const { region, s3, forecast } = readSettings(process.env);
const s3Secret = defineSecret('S3_SECRET_ACCESS_KEY');

initializeApp();

const adapters = {
  media: createS3Media({ ...s3, readSecretAccessKey: () => s3Secret.value() }),
  fetchForecast: createForecastSource(forecast),
  clock: { now: () => new Date().toISOString() },
};

export const leafwall = createFunctions(adapters, { region, secrets: [s3Secret] });
