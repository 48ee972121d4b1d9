import { addHours } from '@leafwall/core/time/days.js';
import { sampleFields } from '../../../tests/support/sampleRecords.mjs';
import { fair, forecastOf, hoursFrom, movedEast } from '../../../tests/support/weatherHours.mjs';
import { fetchWeather } from './fetchWeather.js';

const NOW = '2026-06-01T00:00:00.000Z';
const plot = sampleFields('plots', { timeZone: 'UTC' });

const eastBy = (degrees) => ({ ...plot, boundary: movedEast(plot.boundary, degrees) });
const sourceOf = (run) => vi.fn(async () => forecastOf(hoursFrom(NOW, run)));
const fetchFor = (somePlot, fetchForecast, hoursLater = 0) =>
  fetchWeather(somePlot, { fetchForecast, clock: { now: () => addHours(NOW, hoursLater) } });

test('only neighbouring plots share a fetch', async () => {
  const source = sourceOf(fair(48));
  await Promise.all([plot, eastBy(0.002), eastBy(0.1)].map((each) => fetchFor(each, source)));
  expect(source.mock.calls.map(([{ point }]) => point)).toEqual([
    [11.33, 43.47],
    [11.43, 43.47],
  ]);
});

test('a shared forecast keeps the time at which it was fetched', async () => {
  const source = sourceOf(fair(48));
  await fetchFor(plot, source);
  expect((await fetchFor(eastBy(0.002), source, 0.25)).fetchedAt).toBe(NOW);
});

test('an hour later the forecast is fetched again', async () => {
  const source = sourceOf(fair(48));
  await fetchFor(plot, source);
  await fetchFor(plot, source, 1);
  expect(source).toHaveBeenCalledTimes(2);
});

test('a failed fetch is not remembered', async () => {
  const source = sourceOf(fair(48)).mockRejectedValueOnce(new Error('429'));
  await expect(fetchFor(plot, source)).rejects.toThrow('429');
  await expect(fetchFor(plot, source)).resolves.toMatchObject({ fetchedAt: NOW });
});

test('a reply whose wind is all null is refused', async () => {
  await expect(fetchFor(plot, sourceOf(fair(48, { windMs: null })))).rejects.toThrow('lacks most');
});

test('a short reply is padded with unknown hours to the end of the eighth day', async () => {
  const { hours } = await fetchFor(plot, sourceOf(fair(30)));
  expect(hours.at(-1)).toMatchObject({ time: '2026-06-08T23:00:00.000Z', tempC: null });
});
