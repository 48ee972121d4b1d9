import {
  adviceAt,
  at,
  infectionAt,
  modelWith,
  NOW,
  riskAt,
  sprayAt,
  vineyard,
} from '../../tests/support/advisedPlots.mjs';
import { dayOf } from '../time/days.js';
import { riskHeadline } from './riskHeadline.js';

test.each([
  ['high risk today', { indexes: [70] }, NOW, 'highToday'],
  ['high risk in four days', { indexes: [0, 0, 0, 0, 70] }, NOW, 'highLater'],
  ['a quiet week', {}, NOW, 'clear'],
  ['five blank days', { indexes: [0, 0, null, null, null, null, null] }, NOW, 'incomplete'],
  ['a four-day-old forecast', {}, at(104), 'old'],
  ['an infection last night', { infections: [infectionAt(-8)] }, NOW, 'missed'],
])('the headline for %s', (_, fields, now, verdict) => {
  const models = [modelWith(fields)];
  const facts = { plot: vineyard(), risk: riskAt(now, models), today: dayOf(now, 'UTC') };
  expect(riskHeadline(models, adviceAt(now, models), facts).verdict).toBe(verdict);
});

test.each([
  ['outlasts', 10, 'highButCovered'],
  ['ends before', 2, 'highLater'],
])('the headline when cover %s the day of high risk', (_, coverDays, verdict) => {
  const models = [modelWith({ indexes: [0, 0, 0, 0, 70] })];
  const advice = adviceAt(NOW, models, { operations: [sprayAt(-16, { coverDays })] });
  const facts = { plot: vineyard(), risk: riskAt(NOW, models), today: dayOf(NOW, 'UTC') };
  expect(riskHeadline(models, advice, facts).verdict).toBe(verdict);
});
