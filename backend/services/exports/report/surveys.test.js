import { surveysOf } from './surveys.js';

const inJune = (...days) => days.map((day) => ({ day: `2026-06-${day}` }));

test('a survey holds the scans of the three days before its last', () => {
  expect(surveysOf(inJune(10, 16, 17, 19, 20))).toEqual([
    inJune(10),
    inJune(16),
    inJune(17, 19, 20),
  ]);
});
