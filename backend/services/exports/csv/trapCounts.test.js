import { parse } from 'csv-parse/sync';
import { exportOf, recordOf } from '../../../../tests/support/server/exporting.mjs';
import { countsOf, dayAfterPlacing, trapWith } from '../../../../tests/support/trapCounts.mjs';

async function rowsOf(trap, caughtByDay, choices) {
  const traps = [recordOf('traps', trapWith(trap))];
  const trapCounts = countsOf(caughtByDay).map((count) => recordOf('trapCounts', count));
  const { bytes } = await exportOf('csv', ['trapCounts'], { traps, trapCounts, choices });
  return parse(bytes, { columns: true, bom: true });
}

test("each count is a row, with its trap's pest and threshold", async () => {
  expect(await rowsOf({ name: 'Gate' }, { 7: 0, 14: 6 })).toMatchObject([
    { pest: 'codlingMoth', trap: 'Gate', date: '2026-04-08', caught: '0', threshold_reached: 'no' },
    { caught: '6', weekly_threshold: '5', threshold_reached: 'yes' },
  ]);
});

test("a week's catches include a count from before the exported days", async () => {
  expect(await rowsOf({}, { 3: 2, 7: 3 }, { from: dayAfterPlacing(5) })).toMatchObject([
    { caught: '3', caught_in_last_7_days: '5' },
  ]);
});

test('a trap with no threshold neither reaches it nor stays below it', async () => {
  expect(await rowsOf({ threshold: null }, { 7: 9 })).toMatchObject([{ threshold_reached: '' }]);
});
