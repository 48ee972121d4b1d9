import { addDays } from '@leafwall/core/time/days.js';
import { sampleFields } from '../../../tests/support/sampleRecords.mjs';
import { consecutiveDays } from '../weather/dailyWeather.js';
import { seasonProgress } from './seasonProgress.js';

const orchard = sampleFields('plots', { crop: 'fruit', species: 'apple' });
const vineyard = sampleFields('plots');

const days = (count, meanC, rainMm = 1) => Array(count).fill({ minC: meanC, maxC: meanC, rainMm });

/** The progress on the last day of runs of days that start on `firstDay`. */
function progressOf(plot, firstDay, ...runs) {
  const dated = runs.flat().map((day, position) => ({ ...day, day: addDays(firstDay, position) }));
  return seasonProgress(plot, consecutiveDays(dated), dated.at(-1).day);
}

describe('scab ascospores', () => {
  const maturePct = (...runs) =>
    progressOf({ ...orchard, greenTipOn: '2026-03-10' }, '2026-03-10', ...runs).ascosporesPct;

  test.each([
    [250, 50],
    [420, 95],
    [490, 99],
  ])('at %d degree-days are within a point of the published %d%%', (degreeDays, publishedPct) => {
    expect(Math.abs(maturePct(days(degreeDays / 10, 10)) - publishedPct)).toBeLessThanOrEqual(1);
  });

  test('pause after seven rainless days, until it rains', () => {
    expect(maturePct(days(17, 10), days(30, 10, 0), days(1, 10))).toBe(50);
  });

  test('are unknown when missing rain could hide a pause', () => {
    expect(maturePct(days(17, 10), days(8, 10, null))).toBeNull();
  });

  test('are unknown without a green tip date', () => {
    expect(progressOf(orchard, '2026-03-10', days(25, 10)).ascosporesPct).toBeNull();
  });
});

describe('bloom', () => {
  const bloomOf = (...given) => progressOf(...given).stages.find(({ stage }) => stage === 'bloom');

  test('of apples is suggested at 192 degree-days from 1 January', () => {
    expect(bloomOf(orchard, '2026-01-01', days(40, 16.1)).day).toBe('2026-01-20');
  });

  test.each([
    ['Chardonnay', '2026-04-30'],
    ['Sangiovese', '2026-05-03'],
    ['Cabernet Sauvignon', '2026-05-04'],
  ])('of %s at a steady 20 °C is suggested for %s', (variety, day) => {
    expect(bloomOf({ ...vineyard, variety }, '2026-03-01', days(80, 20)).day).toBe(day);
  });

  test('is counted from 1 July south of the equator', () => {
    const south = { ...orchard, boundary: { coordinates: [[[19, -34]]] } };
    expect(bloomOf(south, '2026-06-01', days(70, 16.1)).day).toBe('2026-07-20');
  });

  test('has no date yet while the sum falls short', () => {
    expect(bloomOf(orchard, '2026-01-01', days(5, 16))).toMatchObject({
      day: null,
      unknown: false,
    });
  });

  test('is unknown when the weather kept starts after the season did', () => {
    expect(bloomOf(orchard, '2026-02-01', days(90, 16))).toMatchObject({
      day: null,
      unknown: true,
    });
  });
});
