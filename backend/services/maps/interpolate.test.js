import { interpolate } from './interpolate.js';

test('each cell weighs the samples by one over their distance squared', () => {
  const samples = [
    { x: 0.5, y: 0.5, value: 10 },
    { x: 3.5, y: 0.5, value: 20 },
  ];
  expect([...interpolate(samples, { columns: 4, rows: 1 })]).toEqual([10, 12, 18, 20]);
});
