import { centroid } from '@leafwall/core/geo/centroid.js';
import { addHours } from '@leafwall/core/time/days.js';
import { sampleFields } from '../../../tests/support/sampleRecords.mjs';
import { blank, fair, forecastOf, hoursFrom } from '../../../tests/support/weatherHours.mjs';
import { fetchWeather } from './fetchWeather.js';

const NOW = '2026-06-01T00:00:00.000Z';
const plot = sampleFields('plots', { timeZone: 'UTC' });

const daysLater = (days) => addHours(NOW, 24 * days);
const sourceFrom = (days, ...runs) =>
  vi.fn(async () => forecastOf(hoursFrom(daysLater(days), ...runs)));
/** A whole reply as the provider made it this many days from now. */
const madeOnDay = (days) => sourceFrom(days - 14, fair(22 * 24));
const fetchAt = (now, fetchForecast, held) =>
  fetchWeather(plot, { fetchForecast, clock: { now: () => now } }, held);

test("the forecast is for the plot's own centre", async () => {
  const source = madeOnDay(0);
  await fetchAt(NOW, source);
  const centre = centroid(plot.boundary).coordinates;
  expect(source.mock.lastCall[0].point).toEqual(centre.map((each) => expect.closeTo(each, 3.9)));
});

test('a reply whose wind is all null is refused', async () => {
  const source = sourceFrom(0, fair(48, { windMs: null }));
  await expect(fetchAt(NOW, source)).rejects.toThrow('lacks most');
});

test('a short reply is padded with unknown hours to the end of the eighth day', async () => {
  const { hours } = await fetchAt(NOW, sourceFrom(0, fair(30)));
  expect(hours.at(-1)).toMatchObject({ time: '2026-06-08T23:00:00.000Z', tempC: null });
});

test.each([0, 1, 5])('a reply made %d days ago has that age', async (days) => {
  expect((await fetchAt(NOW, madeOnDay(-days))).fetchedAt).toBe(daysLater(-days));
});

describe('a full forecast', () => {
  const lastDaysBlank = (days) => sourceFrom(days - 14, fair(17 * 24), blank(5 * 24));
  let held;
  beforeAll(async () => {
    held = await fetchAt(NOW, madeOnDay(0));
  });

  test('is not replaced by an older reply', async () => {
    await expect(fetchAt(daysLater(0.1), madeOnDay(-5), held)).rejects.toThrow('older');
  });

  test('is not replaced by a reply with blank days', async () => {
    await expect(fetchAt(daysLater(0.1), lastDaysBlank(0), held)).rejects.toThrow('lacks 120');
  });

  test('gives way to such a reply once it is a day old', async () => {
    expect((await fetchAt(daysLater(1), lastDaysBlank(1), held)).fetchedAt).toBe(daysLater(1));
  });
});

describe("the season's days", () => {
  const heldUpTo = (day) => ({
    fetchedAt: `${day}T12:00:00.000Z`,
    hours: [],
    days: [{ day, minC: 5, maxC: 15, rainMm: 0 }],
  });

  test.each([
    ['nothing', null, 92],
    ['a forecast without days', { fetchedAt: NOW, hours: [] }, 92],
    ['the days up to 1 May', heldUpTo('2026-05-01'), 31],
    ['the days up to yesterday', heldUpTo('2026-05-31'), 14],
  ])('are asked for as far back as needed when %s is held', async (_, held, pastDays) => {
    const source = madeOnDay(0);
    await fetchAt(NOW, source, held);
    expect(source.mock.lastCall[0].pastDays).toBe(pastDays);
  });

  test('run from those kept up to yesterday', async () => {
    const { days } = await fetchAt(NOW, madeOnDay(0), heldUpTo('2026-01-01'));
    expect([days[0].day, days.at(-1).day]).toEqual(['2026-01-01', '2026-05-31']);
  });

  test('leave out those of last season', async () => {
    const { days } = await fetchAt(NOW, madeOnDay(0), heldUpTo('2025-12-31'));
    expect(days[0].day).toBe('2026-05-18');
  });

  test('leave out those that the provider has as null', async () => {
    const { days } = await fetchAt(NOW, sourceFrom(-14, blank(13 * 24), fair(9 * 24)));
    expect(days).toEqual([{ day: '2026-05-31', minC: 18, maxC: 18, rainMm: 0 }]);
  });
});
