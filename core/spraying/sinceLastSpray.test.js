import { blank, fair, hoursFrom } from '../../tests/support/weatherHours.mjs';
import { addHours, dayOf } from '../time/days.js';
import { clockTimeOf } from '../time/hours.js';
import { sinceLastSpray } from './sinceLastSpray.js';

const ROME = 'Europe/Rome';
const START = '2026-06-01T00:00:00.000Z';
const DRIZZLE = hoursFrom(START, fair(96, { rainMm: 1 }));

const sprayAt = (hour, fields) => ({
  type: 'spray',
  status: 'done',
  doneOn: dayOf(addHours(START, hour), ROME),
  startTime: clockTimeOf(addHours(START, hour), ROME),
  doneAt: addHours(START, hour + 1),
  ...fields,
});
const atHour50 = (operations, hours = DRIZZLE) =>
  sinceLastSpray(operations, hours, addHours(START, 50), ROME);

test('counts the days and rain from the newest spray until now', () => {
  expect(atHour50([sprayAt(10), sprayAt(2)])).toMatchObject({
    days: 2,
    rainMm: 40,
    atLeast: false,
  });
});

test("a morning spray that was marked done in the evening has had that day's rain", () => {
  expect(atHour50([sprayAt(5, { doneAt: addHours(START, 20) })]).rainMm).toBe(45);
});

test('a spray with no times has had the rain of its whole day', () => {
  expect(atHour50([sprayAt(40, { startTime: null })])).toMatchObject({
    rainMm: 28,
    startKnown: false,
  });
});

test("counts days on the plot's clock", () => {
  expect(atHour50([sprayAt(23)]).days).toBe(1);
});

test('planned sprays and other work are not a last spray', () => {
  expect(atHour50([sprayAt(2, { status: 'planned' }), sprayAt(3, { type: 'harvest' })])).toBeNull();
});

test('rain is a lower bound when the spray is older than the weather held', () => {
  expect(atHour50([sprayAt(-100)])).toMatchObject({ rainMm: 50, atLeast: true });
});

test('rain is a lower bound when an hour since the spray is missing', () => {
  const hours = hoursFrom(START, fair(20), blank(1), fair(60));
  expect(atHour50([sprayAt(10)], hours).atLeast).toBe(true);
});
