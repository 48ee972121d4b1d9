import { createFunctions } from '@leafwall/backend/createFunctions.js';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const SETTINGS = {
  GCLOUD_PROJECT: 'demo-leafwall',
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_REGION: 'europe-west1',
  S3_ENDPOINT: 'https://store.invalid',
  S3_REGION: 'anywhere',
  S3_BUCKET: 'leafwall',
  S3_ACCESS_KEY_ID: 'key',
  FORECAST_URL: 'https://forecast.invalid',
};
const HEAVY_PACKAGE =
  /node_modules\/(sharp|piscina|@tensorflow|gdal3|geotiff|pdfmake|isoxml|@aws-sdk)/;
const HEAVY_SERVICE = /backend\/services\/(reconstruction|canopy|diagnosis|imports|maps)\//;

const urlOf = (file) => JSON.stringify(new URL(`../../${file}`, import.meta.url));

/** Starts an entry point in a process of its own, and lists what it loads and exports. */
async function start(entry, env = SETTINGS) {
  const script = `
    import { register } from 'node:module';
    register(${urlOf('tests/support/server/logImports.mjs')});
    console.log(Object.keys((await import(${urlOf(entry)})).leafwall).sort().join());`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', script],
    { env },
  );
  const lines = stdout.trim().split('\n');
  return { modules: lines.slice(0, -1), names: lines.at(-1).split(',') };
}

vi.stubEnv('GCLOUD_PROJECT', SETTINGS.GCLOUD_PROJECT);
const functions = createFunctions({}, { region: 'europe-west8' });
const NAMES = Object.keys(functions).sort();
const production = await start('backend/index.js');

test('the production entry exports every function', () => {
  expect(production.names).toEqual(NAMES);
});

test('the development entry exports the same', async () => {
  const { names } = await start('dev/backend/index.js');
  expect(names).toEqual(NAMES);
});

test('starting a function loads no scan, model, map, report or S3 code', () => {
  const isHeavy = (url) => HEAVY_PACKAGE.test(url) || HEAVY_SERVICE.test(url);
  expect(production.modules).toContainEqual(expect.stringContaining('routes/scanJobs.js'));
  expect(production.modules.filter(isHeavy)).toEqual([]);
});

test('a missing setting stops start-up and is named', async () => {
  const starting = start('backend/index.js', { ...SETTINGS, S3_BUCKET: '' });
  await expect(starting).rejects.toThrow('Missing settings: S3_BUCKET');
});

test.each(NAMES)('%s states its region, memory, time-out and limits', (name) => {
  const endpoint = functions[name].__endpoint;
  expect(endpoint).toMatchObject({
    region: ['europe-west8'],
    availableMemoryMb: expect.any(Number),
    timeoutSeconds: expect.any(Number),
    maxInstances: expect.any(Number),
    ...(endpoint.platform === 'gcfv2' && { concurrency: expect.any(Number) }),
  });
});

test.each([
  ['cpu', 20],
  ['availableMemoryMb', 40 * 1024],
])('every instance together takes less %s than a new project’s quota', (resource, quota) => {
  const total = Object.values(functions)
    .map(({ __endpoint }) => __endpoint)
    .filter(({ platform }) => platform === 'gcfv2')
    .reduce((sum, endpoint) => sum + endpoint[resource] * endpoint.maxInstances, 0);
  expect(total).toBeLessThan(quota);
});
