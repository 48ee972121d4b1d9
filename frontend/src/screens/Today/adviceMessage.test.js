import { todayCards } from '@leafwall/core/advice/todayCards.js';
import { windowFor } from '@leafwall/core/advice/windowFor.js';
import { createFormat } from '@leafwall/core/units/createFormat.js';
import {
  at,
  infectionAt,
  modelWith,
  NOW,
  storedRisk,
  vineyard,
} from '../../../../tests/support/advisedPlots.mjs';
import { createTranslator } from '../../i18n/createTranslator';
import { adviceMessage } from './adviceMessage';
import { windowSpan } from './windowText';

const wording = {
  t: createTranslator('en').t,
  format: createFormat({ language: 'en', units: 'metric' }),
  timeZone: 'UTC',
  now: NOW,
};

function messageFor(...infectionHours) {
  const risk = storedRisk([modelWith({ infections: infectionHours.map(infectionAt) })]);
  const farm = {
    workspace: { id: 'farm', name: 'Hill Farm' },
    complete: true,
    plots: [vineyard()],
    summaries: [{ plotId: 'hill', risk: { ...risk, credit: { name: 'Example Weather' } } }],
    operations: [],
    gaugeReadings: [],
    traps: [],
    trapCounts: [],
  };
  return adviceMessage(
    todayCards([farm], NOW),
    (card) => windowFor({ ...card, now: NOW }),
    wording,
  );
}

test('the message says where, by when, against what and in which window', () => {
  expect(messageFor(58).split('\n\n')[1].split('\n')).toEqual([
    'Spray by Wed 17 Jun, 10:00',
    'Top field',
    'Downy mildew: infection expected',
    'Best window: Tue 16 Jun, 08:00 – Wed 17 Jun, 08:00',
  ]);
});

test('a deadline at midnight is the end of the day before', () => {
  expect(messageFor(48)).toContain('Spray by Tue 16 Jun, midnight');
});

test('an infection outside cover is given with its hours', () => {
  expect(messageFor(-6)).toMatch(/Downy mildew: began 14\sh ago/);
});

test("the message gives the forecast's time and its provider", () => {
  expect(messageFor(58)).toContain('Forecast of 15 Jun, 08:00\nWeather data by Example Weather');
});

test.each([
  ['a week-long window has the date of its end', 22, 168, '22:00 – Mon 22 Jun, 00:00'],
  ['a window that ends at midnight names no other day', 22, 24, '22:00 – midnight'],
  ['a window that has begun starts now', 8, 12, 'Now – 12:00'],
])('%s', (_, from, until, hours) => {
  expect(windowSpan({ startsAt: at(from), endsAt: at(until) }, wording).hours).toBe(hours);
});
