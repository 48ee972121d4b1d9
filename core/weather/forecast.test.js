import { fair, hoursFrom } from '../../tests/support/weatherHours.mjs';
import { splitIntoDays } from '../time/hours.js';
import { isFresh, shownDays } from './forecast.js';

const ROME = 'Europe/Rome';

test.each([
  ['forward', '2026-03-25T23:00:00.000Z', 23],
  ['back', '2026-10-21T22:00:00.000Z', 25],
])('a week in which the clocks go %s has 7 dates', (_, midnight, sundayHours) => {
  const days = splitIntoDays(hoursFrom(midnight, fair(6 * 24 + sundayHours)), ROME);
  expect(days.map(({ day }) => day)).toEqual(shownDays(midnight, ROME));
  expect(days.map(({ hours }) => hours.length)).toEqual([24, 24, 24, sundayHours, 24, 24, 24]);
});

test('a forecast is fresh for one hour and no longer', () => {
  const weather = { fetchedAt: '2026-06-01T10:00:00.000Z' };
  expect(isFresh(weather, '2026-06-01T11:00:00.000Z', ROME)).toBe(true);
  expect(isFresh(weather, '2026-06-01T11:00:01.000Z', ROME)).toBe(false);
});

test("a forecast from before the plot's midnight is not fresh", () => {
  expect(isFresh({ fetchedAt: '2026-06-01T21:55:00.000Z' }, '2026-06-01T22:05:00.000Z', ROME)).toBe(
    false,
  );
});
