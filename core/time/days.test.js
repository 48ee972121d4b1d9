import { DateTime } from 'luxon';
import { addDays, dayOf, daysBetween, instantOf, isDay } from './days.js';

test("an instant's day is the one on the plot's clock", () => {
  expect(dayOf('2027-01-16T01:00:00.000Z', 'America/Santiago')).toBe('2027-01-15');
});

test('a clock change does not shorten a count of days', () => {
  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('adding days runs into the next year', () => {
  expect(addDays('2026-12-25', 21)).toBe('2027-01-15');
});

test('a time of day follows summer time', () => {
  expect(instantOf('2027-07-01', '06:00', 'Europe/Rome')).toBe('2027-07-01T04:00:00.000Z');
});

test.each(['2027-02-30', '15/01/2027', '2027-01-15T00:00'])('%s is not a day', (text) => {
  expect(isDay(text)).toBe(false);
});

test.each([
  ['Europe/Rome', '2027-03-28'],
  ['Europe/Rome', '2027-10-31'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Asia/Kathmandu', '2027-06-01'],
])("in %s, times around %s are the time zone library's", (zone, middle) => {
  const moments = [-1, 0, 1].flatMap((days) =>
    ['00:00', '02:30', '12:00', '23:59', '24:00'].map((time) => [addDays(middle, days), time]),
  );
  expect(moments.map(([day, time]) => instantOf(day, time, zone))).toEqual(
    moments.map(([day, time]) => DateTime.fromISO(`${day}T${time}`, { zone }).toUTC().toISO()),
  );
});
