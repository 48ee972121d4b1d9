import { jobHours } from './jobHours.js';

const sprayer = { tankL: 1000, rowsPerPass: 1, speedKmH: null, fillMinutes: 30 };
// 20 km of rows: 4 h at 5 km/h, and 4.8 h with the turns.
const plot = { crop: 'vine', areaHa: 5, rowSpacingM: 2.5, waterLHa: 400 };

test('a job takes its driving, its turns and one filling for each tank', () => {
  expect(jobHours(sprayer, [plot])).toBeCloseTo(4.8 + 1);
});

test('two rows a pass halve the driving', () => {
  expect(jobHours({ ...sprayer, rowsPerPass: 2 }, [plot])).toBeCloseTo(2.4 + 1);
});

test('plots share their tanks', () => {
  const quarter = { ...plot, areaHa: 1.25 };
  expect(jobHours(sprayer, [quarter, quarter])).toBeCloseTo(2.4 + 0.5);
});

test('with unknown water only the first filling counts', () => {
  expect(jobHours(sprayer, [{ ...plot, waterLHa: null }])).toBeCloseTo(4.8 + 0.5);
});

test('without a sprayer the hours are unknown', () => {
  expect(jobHours(null, [plot])).toBeNull();
});
