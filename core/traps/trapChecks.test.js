import * as fc from 'fast-check';
import { countsOf, trapWith } from '../../tests/support/trapCounts.mjs';
import { USUAL_THRESHOLDS } from './pests.js';
import { trapChecks } from './trapChecks.js';

const lastCheck = (caughtByDay, trap) => trapChecks(trapWith(trap), countsOf(caughtByDay)).at(-1);

test.each([
  ['a weekly count', { 7: 3, 14: 6 }, 6],
  ['a count after two weeks', { 14: 8 }, 4],
  ['a count after a winter', { 200: 8 }, 4],
  ['two counts in one week', { 3: 2, 7: 3 }, 5],
  ['one moth a day after an empty trap', { 7: 0, 8: 1 }, 1],
])('%s gives the catches of the last seven days', (_, caughtByDay, weekly) => {
  expect(lastCheck(caughtByDay).weekly).toBe(weekly);
});

test.each([
  ['codlingMoth', { 7: 4 }, false],
  ['codlingMoth', { 7: 5 }, true],
  ['peachTwigBorer', { 7: 6, 14: 3 }, false],
  ['peachTwigBorer', { 7: 6, 14: 4 }, true],
  ['lobesia', { 7: 500 }, false],
])('%s with the counts %j is at its threshold: %s', (pest, caughtByDay, atThreshold) => {
  const trap = { pest, threshold: USUAL_THRESHOLDS[pest] };
  expect(lastCheck(caughtByDay, trap).atThreshold).toBe(atThreshold);
});

test('a later count on the same day replaces the earlier one', () => {
  const [count] = countsOf({ 7: 9 });
  const counts = [
    { ...count, count: 2, createdAt: '2026-04-08T10:00:00.000Z' },
    { ...count, createdAt: '2026-04-08T09:00:00.000Z' },
  ];
  expect(trapChecks(trapWith(), counts)).toMatchObject([{ count: 2 }]);
});

test("another trap's counts are left out", () => {
  expect(trapChecks(trapWith({ id: 'other' }), countsOf({ 7: 3 }))).toEqual([]);
});

test('a steady flight gives the same weekly catches however often the trap is counted', () => {
  const countDays = fc.uniqueArray(fc.integer({ min: 1, max: 13 }));
  const property = fc.property(countDays, fc.nat(20), (someDays, perDay) => {
    const days = [...someDays, 14].sort((a, b) => a - b);
    const caught = days.map((day, position) => [day, perDay * (day - (days[position - 1] ?? 0))]);
    return lastCheck(Object.fromEntries(caught)).weekly === 7 * perDay;
  });
  fc.assert(property, { seed: 18 });
});
