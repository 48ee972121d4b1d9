const REQUIRED = [
  'FUNCTIONS_REGION',
  'S3_ENDPOINT',
  'S3_REGION',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'FORECAST_URL',
];
const ADDRESSES = ['S3_ENDPOINT', 'FORECAST_URL'];

const isWebAddress = (text) => URL.canParse(text) && /^https?:$/.test(new URL(text).protocol);

export function readSettings(environment) {
  const missing = REQUIRED.filter((name) => !environment[name]);
  if (missing.length > 0) {
    throw new Error(`Missing settings: ${missing.join(', ')}. See backend/.env.example.`);
  }
  const malformed = ADDRESSES.find((name) => !isWebAddress(environment[name]));
  if (malformed) throw new Error(`${malformed} must be an http:// or https:// address.`);

  return {
    region: environment.FUNCTIONS_REGION,
    s3: {
      endpoint: environment.S3_ENDPOINT,
      region: environment.S3_REGION,
      bucket: environment.S3_BUCKET,
      accessKeyId: environment.S3_ACCESS_KEY_ID,
    },
    forecast: { baseUrl: environment.FORECAST_URL, apiKey: environment.FORECAST_API_KEY },
  };
}
