import * as fc from 'fast-check';
import {
  at,
  hoursWith,
  infectionAt,
  sprayAt,
  vineyard,
} from '../../tests/support/advisedPlots.mjs';
import { rainSeries } from '../weather/rainSeries.js';
import { coverAt, coverOfInfection, coverPeriods, periodsAgainst } from './cover.js';

/** `rain` is in millimetres, by hour. */
function mildewPeriods(operations, rain = {}) {
  const changes = Object.entries(rain).map(([hour, rainMm]) => [hour, { rainMm }]);
  const series = rainSeries(hoursWith(Object.fromEntries(changes)));
  return periodsAgainst(
    coverPeriods({ plot: vineyard(), operations, rain: series }),
    'downyMildew',
  );
}
const stateAt = (hour, spray, rain) => coverAt(mildewPeriods([spray], rain), at(hour)).state;

const SYSTEMIC = { action: 'systemic' };

test.each([
  ['a contact product holds 19 mm on day 3', {}, { 60: 19 }, 72, 'covered'],
  ['a contact product is washed off by 20 mm', {}, { 30: 12, 60: 8 }, 72, 'washedOff'],
  ['a contact product lasts 7 days', {}, {}, 167, 'covered'],
  ['a contact product then expires', {}, {}, 168, 'expired'],
  ['a systemic product lasts 10 days', SYSTEMIC, {}, 239, 'covered'],
  ['a systemic product then expires', SYSTEMIC, {}, 240, 'expired'],
  ['a systemic product holds 40 mm on day 2', SYSTEMIC, { 36: 40 }, 72, 'covered'],
  ['a systemic product is washed off before it is taken up', SYSTEMIC, { 10: 20 }, 72, 'washedOff'],
  ['a translaminar product lasts 7 days', { action: 'translaminar' }, { 36: 40 }, 168, 'expired'],
  ['copper is washed off by 10 mm', { copperPct: 20 }, { 60: 10 }, 72, 'washedOff'],
  ['an unknown product is washed off by 10 mm', { action: null }, { 60: 10 }, 72, 'washedOff'],
  ['2 mm within two hours void any spray', SYSTEMIC, { 2: 2 }, 5, 'washedOff'],
  ['2 mm after two hours do not', {}, { 3: 2 }, 5, 'covered'],
  ['rain before the spray does not count', {}, { '-1': 50 }, 5, 'covered'],
  ["a product's own days replace the rule's", { coverDays: 3 }, {}, 72, 'expired'],
  ["a product's own rain replaces the rule's", { washOffMm: 60 }, { 60: 59 }, 72, 'covered'],
  ['an hour with no rain reading makes cover unknown', {}, { 60: null }, 72, 'unknown'],
  ['known rain washes off whatever else fell', {}, { 30: null, 60: 20 }, 72, 'washedOff'],
  ['an insecticide covers no mildew', { target: 'Leafhoppers' }, {}, 5, 'none'],
  [
    'a product covers all that its label names',
    { target: 'blackRot', targets: ['downyMildew'] },
    {},
    5,
    'covered',
  ],
  ['a product with no target leaves cover unknown', { target: null }, {}, 5, 'unknown'],
])('%s', (_, product, rain, hour, state) => {
  expect(stateAt(hour, sprayAt(0, product), rain)).toBe(state);
});

test('a planned spray covers nothing', () => {
  expect(stateAt(5, sprayAt(0, {}, { status: 'planned' }))).toBe('none');
});

test('a spray on a corner of the plot leaves cover unknown', () => {
  expect(stateAt(5, sprayAt(0, {}, { treatedAreaHa: 0.2 }))).toBe('unknown');
});

describe('a spray with no times', () => {
  const untimed = sprayAt(22, {}, { startTime: null, endTime: null });

  test('covers after a dry day', () => {
    expect(stateAt(48, untimed)).toBe('covered');
  });

  test('is unknown after a wet day, since it may have come before the rain', () => {
    expect(stateAt(48, untimed, { 9: 25 })).toBe('unknown');
  });
});

test('cover ends when the forecast rain will have washed it off', () => {
  const { period } = coverAt(mildewPeriods([sprayAt(0)], { 100: 15, 101: 15 }), at(5));
  expect(period).toMatchObject({ until: at(101), ending: 'washedOff' });
});

test('of two sprays, the one that lasts longer decides', () => {
  const periods = mildewPeriods([sprayAt(-48, SYSTEMIC), sprayAt(0)]);
  expect(coverAt(periods, at(5)).period.until).toBe(at(192));
});

test.each([
  ['inside cover is covered', 0, {}, 'covered'],
  ['that began before the spray is not', 31, {}, 'uncovered'],
  ['whose own rain first washes the spray off is not', 0, { 31: 20 }, 'uncovered'],
  ['after unknown rain may be', 0, { 10: null }, 'unknown'],
])('an infection %s', (_, sprayHour, rain, cover) => {
  expect(coverOfInfection(mildewPeriods([sprayAt(sprayHour)], rain), infectionAt(30))).toBe(cover);
});

test('more rain never makes cover last longer', () => {
  const hour = fc.integer({ min: 0, max: 170 });
  const mm = fc.integer({ min: 1, max: 25 });
  const action = fc.constantFrom('contact', 'translaminar', 'systemic', null);
  const property = fc.property(action, hour, mm, hour, mm, (kind, first, firstMm, second, more) => {
    const until = (rain) => mildewPeriods([sprayAt(0, { action: kind })], rain)[0].until;
    const rain = { [first]: firstMm };
    return until({ ...rain, [second]: (rain[second] ?? 0) + more }) <= until(rain);
  });
  expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
});
