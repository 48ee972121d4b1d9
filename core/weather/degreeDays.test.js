import * as fc from 'fast-check';
import { singleSine } from './degreeDays.js';

const celsius = (tempF) => (tempF - 32) / 1.8;

test.each([
  [38, 55, 1.19],
  [41, 50, 0],
  [54, 67, 10.5],
  [46, 81, 11.37],
  [63, 89, 18.41],
  [71, 103, 20],
])("%d to %d °F give UC IPM's %d degree-days between 50 and 70 °F", (minF, maxF, degreeDaysF) => {
  const day = { minC: celsius(minF), maxC: celsius(maxF) };
  const limits = { baseC: celsius(50), cutOffC: celsius(70) };
  expect(1.8 * singleSine(day, limits)).toBeCloseTo(degreeDaysF, 2);
});

test('the formula agrees with summing the sine wave minute by minute', () => {
  const minutes = Array.from({ length: 1440 }, (_, minute) => (2 * Math.PI * minute) / 1440);
  const property = fc.property(fc.integer({ min: -10, max: 40 }), fc.nat(15), (meanC, swingC) => {
    const heat = (angle) => Math.min(21, Math.max(0, meanC + swingC * Math.sin(angle) - 10));
    const summed = minutes.reduce((total, angle) => total + heat(angle), 0) / minutes.length;
    const day = { minC: meanC - swingC, maxC: meanC + swingC };
    return Math.abs(singleSine(day, { baseC: 10, cutOffC: 31 }) - summed) < 0.001;
  });
  fc.assert(property, { seed: 18 });
});
