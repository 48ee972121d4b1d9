import { advisedSpeeds, crownShareOf, speedOfTimedRun } from './driving.js';

const olives = { crop: 'olive', plantSpacingM: 10, tape: { widthM: 5 } };

test('100 m in 60 s is 6 km/h', () => {
  expect(speedOfTimedRun(60)).toBe(6);
});

test.each([
  [{ crop: 'vine' }, 5],
  [{ crop: 'citrus' }, 2],
  [olives, 2.5],
  [{ ...olives, form: 'hedge' }, 5],
])('the usual speed in %j is %d km/h', (plot, speedKmH) => {
  expect(advisedSpeeds(plot).usual).toBe(speedKmH);
});

test.each([
  ['by tape', olives, { source: 'tape' }, 0.5],
  ['by a scan', olives, { source: 'scan', crownWidthM: 4 }, 0.4],
  ['that overlap', olives, { source: 'scan', crownWidthM: 11 }, 1],
  ['of a typed canopy', olives, { trvM3Ha: 7000 }, null],
  ['of a hedge', { ...olives, form: 'hedge' }, { source: 'tape' }, null],
])('the share of the row filled by crowns %s', (_, plot, canopy, share) => {
  expect(crownShareOf(plot, canopy)).toBe(share);
});
