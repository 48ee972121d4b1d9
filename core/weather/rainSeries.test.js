import { blank, fair, hoursFrom } from '../../tests/support/weatherHours.mjs';
import { addHours } from '../time/days.js';
import { rainBetween, rainSeries, rainUntil, whenRainReaches, withGauge } from './rainSeries.js';

const START = '2026-06-01T00:00:00.000Z';
const at = (hour) => addHours(START, hour);
const rain = (count, rainMm) => fair(count, { rainMm });
const seriesOf = (...runs) => rainSeries(hoursFrom(START, ...runs));
const reading = (rainMm, readAt = at(30)) => ({ day: '2026-06-01', rainMm, readAt });
const totalOf = (series, from, until) => rainBetween(series, at(from), at(until)).totalMm;

test('every hour that touches the stretch counts', () => {
  expect(totalOf(seriesOf(rain(10, 1)), 2.5, 4.5)).toBe(3);
});

test.each([
  ['an hour with no reading', seriesOf(fair(3), blank(1), fair(9)), 0, at(3)],
  ['the time after the last hour', seriesOf(fair(5)), 0, at(5)],
  ['the time before the first hour', seriesOf(fair(12)), -2, at(-2)],
  ['the time that was cut off', rainUntil(seriesOf(fair(12)), at(6)), 0, at(6)],
])('%s is unknown, not dry', (_, series, from, unknownFrom) => {
  expect(rainBetween(series, at(from), at(10)).unknownFrom).toBe(unknownFrom);
});

test('ten showers of 0.2 mm reach 2 mm', () => {
  expect(whenRainReaches(seriesOf(rain(10, 0.2)), 2, at(0), at(10))).toBe(at(9));
});

describe('a gauge reading', () => {
  const showers = seriesOf(fair(6), rain(1, 1), fair(11), rain(1, 3), fair(5), rain(24, 1));
  const gauged = (series, ...readings) => withGauge(series, readings, 'UTC');

  test('is shared among the hours in which the forecast had rain', () => {
    expect(totalOf(gauged(showers, reading(20)), 0, 12)).toBe(5);
  });

  test('of nothing makes the day dry', () => {
    expect(totalOf(gauged(showers, reading(0)), 0, 24)).toBe(0);
  });

  test('leaves other days alone', () => {
    expect(totalOf(gauged(showers, reading(20)), 24, 48)).toBe(24);
  });

  test('taken at noon leaves the rain forecast for the evening', () => {
    expect(totalOf(gauged(showers, reading(20, at(12))), 0, 24)).toBe(23);
  });

  test('of rain that the forecast missed comes at the end of the day', () => {
    expect(totalOf(gauged(seriesOf(fair(48)), reading(20)), 23, 24)).toBe(20);
  });

  test('of a storm is not put into a trace of drizzle forecast for dawn', () => {
    const drizzle = seriesOf(fair(4), rain(1, 0.1), fair(43));
    expect(totalOf(gauged(drizzle, reading(25)), 8, 24)).toBe(25);
  });

  test('fills in the hours that have no reading', () => {
    const series = gauged(seriesOf(blank(24), fair(24)), reading(4));
    expect(rainBetween(series, at(0), at(48))).toEqual({ totalMm: 4, unknownFrom: null });
  });

  test('gives way to a newer one of its day', () => {
    expect(totalOf(gauged(showers, reading(8, at(40)), reading(20)), 0, 24)).toBe(8);
  });

  test("belongs to the day on the plot's clock", () => {
    const series = withGauge(seriesOf(fair(48)), [reading(9, at(47))], 'America/Lima');
    expect(whenRainReaches(series, 9, at(0), at(48))).toBe(at(28));
  });
});
