import { at, NOW, riskAt, sprayAt, vineyard } from '../../tests/support/advisedPlots.mjs';
import { sampleFields } from '../../tests/support/sampleRecords.mjs';
import { jobHours } from '../spraying/jobHours.js';
import { windowFor } from './windowFor.js';

const sprayer = (id, fields) => sampleFields('sprayers', { id, ...fields });
const row = (fields, weather) => ({
  plot: vineyard(),
  risk: riskAt(NOW, [], weather),
  operations: [],
  ...fields,
});
const offerFor = (rows, sprayers) => windowFor({ rows, sprayers, now: NOW });

test('a large plot passes over a window that a small one can use', () => {
  const startFor = (areaHa) =>
    offerFor([row({ plot: vineyard({ areaHa }) }, { 10: { windMs: 8 } })], [sprayer('only')]).window
      .startsAt;
  expect([startFor(0.5), startFor(10)]).toEqual([at(8), at(11)]);
});

test('of two sprayers, the one last used on the plot times the job', () => {
  const slow = sprayer('slow', { fillMinutes: 90 });
  const operations = [sprayAt(-100, {}, { sprayer: { id: 'slow' } })];
  expect(offerFor([row({ operations })], [sprayer('quick'), slow]).jobHours).toBe(
    jobHours(slow, [vineyard()]),
  );
});

test('with two sprayers and neither used, the job has no known length', () => {
  expect(offerFor([row()], [sprayer('one'), sprayer('other')]).jobHours).toBeNull();
});

test('a forecast over a day old offers no window', () => {
  expect(offerFor([row({ risk: riskAt(at(33), []) })])).toEqual({ window: null, none: 'old' });
});

test('a plot in bloom with only daylight windows is told of the bees', () => {
  expect(offerFor([row({ inBloom: true })])).toEqual({ window: null, none: 'bees' });
});
