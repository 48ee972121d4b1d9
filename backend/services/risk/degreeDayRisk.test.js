import { FIRST_DAY, riskWith } from '../../../tests/support/assessedRisk.mjs';
import { blank, fair } from '../../../tests/support/weatherHours.mjs';

const daysAt = (count, tempC) => fair(24 * count, { tempC });
const daysOf = (id, ...runs) => riskWith({ firstCatches: { [id]: FIRST_DAY } }, id, ...runs).days;
const sumsOf = (...runs) => daysOf('codlingMoth', ...runs).map(({ degreeDays }) => degreeDays);

test.each([
  ['codlingMoth', 21.1],
  ['orientalFruitMoth', 25],
  ['peachTwigBorer', 21.1],
  ['redScale', 28.3],
])('a day at 40 °C gives %s %d degree-days', (id, degreeDays) => {
  expect(daysOf(id, daysAt(1, 40))).toMatchObject([{ degreeDays }]);
});

test.each([
  ['codlingMoth', 121, 20],
  ['codlingMoth', 122, 60],
  ['codlingMoth', 267, 100],
  ['codlingMoth', 444, 60],
  ['codlingMoth', 445, 20],
  ['codlingMoth', 878, 100],
  ['orientalFruitMoth', 277, 20],
  ['orientalFruitMoth', 278, 60],
  ['peachTwigBorer', 222, 60],
  ['peachTwigBorer', 279, 20],
  ['peachTwigBorer', 600 + 222, 60],
  ['redScale', 306, 60],
  ['redScale', 611 + 306, 60],
])('%s at %d degree-days has the index %d', (id, degreeDays, index) => {
  const baseC = { orientalFruitMoth: 7.2, redScale: 11.7 }[id] ?? 10;
  const count = Math.ceil(degreeDays / 20);
  expect(daysOf(id, daysAt(count, baseC + degreeDays / count)).at(-1).index).toBe(index);
});

test('the sum starts on the day of the first catch', () => {
  const settings = { firstCatches: { codlingMoth: '2026-06-02' } };
  const { days } = riskWith(settings, 'codlingMoth', daysAt(3, 20));
  expect(days.map(({ degreeDays }) => degreeDays)).toEqual([null, 10, 20]);
});

test('a first catch from before the weather begins gives no sum', () => {
  const settings = { firstCatches: { codlingMoth: '2026-05-20' } };
  expect(riskWith(settings, 'codlingMoth', daysAt(1, 20)).days).toMatchObject([
    { index: null, degreeDays: null, drivers: [{ code: 'daysMissing' }] },
  ]);
});

describe('missing days', () => {
  test('are estimated from their neighbours when there are two', () => {
    expect(sumsOf(daysAt(1, 20), blank(48), daysAt(1, 23))).toEqual([10, 21, 33, 46]);
  });

  test('are named for the rest of the season', () => {
    const { drivers } = daysOf('codlingMoth', daysAt(1, 20), blank(48), daysAt(5, 20)).at(-1);
    expect(drivers).toContainEqual({ code: 'daysEstimated', days: 2 });
  });

  test('end the sum when there are three', () => {
    expect(sumsOf(daysAt(1, 20), blank(72), daysAt(1, 20))).toEqual([10, null, null, null, null]);
  });

  test('include one that lacks its afternoon', () => {
    expect(sumsOf(daysAt(1, 20), fair(12), blank(5), fair(7))).toEqual([10, null]);
  });
});

test('a week of cold ends the time to treat', () => {
  const days = daysOf('codlingMoth', daysAt(13, 20), daysAt(7, 8));
  expect(days.slice(-2).map(({ index }) => index)).toEqual([62, 20]);
});
