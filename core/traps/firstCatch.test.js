import { sampleFields } from '../../tests/support/sampleRecords.mjs';
import { countsOf, dayAfterPlacing, trapWith } from '../../tests/support/trapCounts.mjs';
import { firstCatchesAfter, firstSustainedCatch } from './firstCatch.js';

const TODAY = dayAfterPlacing(60);
const plot = sampleFields('plots');
const counted = (caughtByDay) => ({ traps: [trapWith()], counts: countsOf(caughtByDay) });

test.each([
  ['two catches in a row', { 7: 0, 14: 1, 21: 2 }, dayAfterPlacing(14)],
  ['a stray moth before the flight', { 7: 1, 14: 0, 21: 2, 28: 3 }, dayAfterPlacing(21)],
  ['one heavy catch', { 7: 6 }, dayAfterPlacing(7)],
  ['one light catch', { 7: 0, 14: 2 }, null],
])('the first catch after %s', (_, caughtByDay, day) => {
  expect(firstSustainedCatch(plot, 'codlingMoth', counted(caughtByDay), TODAY)).toBe(day);
});

test("last season's catches start nothing", () => {
  expect(firstSustainedCatch(plot, 'codlingMoth', counted({ 7: 6 }), '2027-03-01')).toBeNull();
});

describe("a plot's first catch", () => {
  const changed = (firstCatches, before, after) =>
    firstCatchesAfter(
      { ...plot, firstCatches },
      'codlingMoth',
      { before: counted(before), after: counted(after) },
      TODAY,
    );

  test("is set by the count that sustains it, and keeps the other pests' dates", () => {
    expect(changed({ redScale: '2026-03-01' }, { 7: 1 }, { 7: 1, 14: 1 })).toEqual({
      redScale: '2026-03-01',
      codlingMoth: dayAfterPlacing(7),
    });
  });

  test('is cleared when the mistaken count that set it is corrected', () => {
    expect(changed({ codlingMoth: dayAfterPlacing(7) }, { 7: 9 }, { 7: 0 })).toEqual({
      codlingMoth: null,
    });
  });

  test('stays as the grower typed it', () => {
    expect(changed({ codlingMoth: dayAfterPlacing(3) }, {}, { 7: 9 })).toBeNull();
  });

  test("replaces last season's", () => {
    expect(changed({ codlingMoth: '2025-05-01' }, {}, { 7: 9 })).toEqual({
      codlingMoth: dayAfterPlacing(7),
    });
  });
});
