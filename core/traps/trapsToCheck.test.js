import { countsOf, dayAfterPlacing, trapWith } from '../../tests/support/trapCounts.mjs';
import { trapsToCheck } from './trapsToCheck.js';

test.each([
  ['hung six days ago', {}, {}, 6, []],
  ['hung a week ago and never counted', {}, {}, 7, ['due']],
  ['with a low count six days ago', {}, { 7: 1 }, 13, []],
  ['with a high count six days ago', {}, { 7: 9 }, 13, ['overThreshold']],
  ['with a high count a week ago', {}, { 7: 9 }, 14, ['due']],
  ['that was taken down', { takenDown: true }, { 7: 9 }, 60, []],
])('a trap %s', (_, fields, caughtByDay, today, reasons) => {
  const toCheck = trapsToCheck([trapWith(fields)], countsOf(caughtByDay), dayAfterPlacing(today));
  expect(toCheck.map(({ reason }) => reason)).toEqual(reasons);
});
