import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as wait } from 'node:timers/promises';
import { createForecastSource } from './forecastSource.js';

const REPLY = JSON.stringify({
  hourly_units: { temperature_2m: '°C' },
  hourly: { time: [0], temperature_2m: [18] },
});

let server;
afterEach(() => server.close().closeAllConnections());

const PLACE = { point: [11.33, 43.47], timeZone: 'Europe/Rome' };

async function sourceOf(answer, settings) {
  server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}/`;
  return createForecastSource({ baseUrl, firstRetryMs: 1, ...settings });
}

const fetchFrom = async (answer, settings) => (await sourceOf(answer, settings))(PLACE);

test('asks for 14 past days and 8 ahead at the given place', async () => {
  const answer = vi.fn((request, response) => response.end(REPLY));
  await fetchFrom(answer, { apiKey: 'a&b' });
  const [path, query] = answer.mock.lastCall[0].url.split('?');
  expect(path).toBe('/v1/forecast');
  expect(Object.fromEntries(new URLSearchParams(query))).toMatchObject({
    latitude: '43.47',
    longitude: '11.33',
    timezone: 'Europe/Rome',
    past_days: '14',
    forecast_days: '8',
    apikey: 'a&b',
  });
});

test("gives the hours with the provider's credit", async () => {
  expect(await fetchFrom((request, response) => response.end(REPLY))).toMatchObject({
    sample: false,
    credit: { name: 'Open-Meteo.com' },
    hours: [{ tempC: 18 }],
  });
});

test.each([
  ['a 429', 429, '{"error":true}', '429'],
  ['a page that is not JSON', 200, '<html>', 'JSON'],
  ['JSON without hours', 200, '{}', 'no hourly values'],
])('%s is a failure', async (_, status, body, message) => {
  const fetching = fetchFrom((request, response) => response.writeHead(status).end(body));
  await expect(fetching).rejects.toThrow(message);
});

test.each([429, 503])('a passing %d is tried again', async (status) => {
  const statuses = [status, 200];
  const fetching = fetchFrom((request, response) =>
    response.writeHead(statuses.shift()).end(REPLY),
  );
  await expect(fetching).resolves.toMatchObject({ hours: [{ tempC: 18 }] });
});

test('a request that the server finds wrong is not sent again', async () => {
  const answer = vi.fn((request, response) => response.writeHead(400).end());
  await expect(fetchFrom(answer)).rejects.toThrow('400');
  expect(answer).toHaveBeenCalledOnce();
});

test('at most five requests are open at once', async () => {
  let [open, mostOpen] = [0, 0];
  const fetchForecast = await sourceOf(async (request, response) => {
    open += 1;
    mostOpen = Math.max(mostOpen, open);
    await wait(20);
    open -= 1;
    response.end(REPLY);
  });
  await Promise.all(Array.from({ length: 12 }, () => fetchForecast(PLACE)));
  expect(mostOpen).toBeLessThanOrEqual(5);
});

test('a server that never answers times out', async () => {
  await expect(fetchFrom(() => {}, { timeoutMs: 50 })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
