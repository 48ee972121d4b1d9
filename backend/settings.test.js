import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings } from './settings.js';

const example = parseEnv(readFileSync(new URL('.env.example', import.meta.url), 'utf8'));
const filledIn = Object.fromEntries(
  Object.keys(example).map((name) => [name, 'https://a.invalid']),
);

test('the example file lists every setting that is needed', () => {
  expect(() => readSettings(filledIn)).not.toThrow();
});

test('every missing or blank setting is named', () => {
  const settings = { ...filledIn, S3_BUCKET: '', FORECAST_URL: undefined };
  expect(() => readSettings(settings)).toThrow('Missing settings: S3_BUCKET, FORECAST_URL.');
});

test('the forecast key may be left out', () => {
  expect(() => readSettings({ ...filledIn, FORECAST_API_KEY: '' })).not.toThrow();
});

test('an address without its scheme is named', () => {
  expect(() => readSettings({ ...filledIn, S3_ENDPOINT: 'a.invalid:9000' })).toThrow('S3_ENDPOINT');
});
