import { canopyByDay } from './canopyByDay.js';

const scan = (capturedAt, lai = 1, trvM3Ha = 2000) => ({ capturedAt, lai, trvM3Ha });
const daysOf = (scans, timeZone = 'UTC') => canopyByDay(scans, timeZone).map(({ day }) => day);

test('the scans of one day give their mean', () => {
  const scans = [scan('2027-06-01T08:00:00Z', 1, 2000), scan('2027-06-01T09:00:00Z', 2, 3000)];
  expect(canopyByDay(scans, 'UTC')).toEqual([{ day: '2027-06-01', lai: 1.5, trvM3Ha: 2500 }]);
});

test('days run from oldest to newest', () => {
  const scans = [scan('2027-06-01T08:00:00Z'), scan('2027-05-01T08:00:00Z')];
  expect(daysOf(scans)).toEqual(['2027-05-01', '2027-06-01']);
});

test('an evening scan falls on the day of the plot', () => {
  expect(daysOf([scan('2027-01-16T00:30:00Z')], 'America/Santiago')).toEqual(['2027-01-15']);
});

test('a southern season runs on across New Year', () => {
  const scans = [scan('2026-11-01T08:00:00Z'), scan('2027-02-01T08:00:00Z')];
  expect(daysOf(scans)).toEqual(['2026-11-01', '2027-02-01']);
});

test('scans from a year before the newest are left out', () => {
  const scans = [scan('2026-06-01T08:00:00Z'), scan('2027-06-01T08:00:00Z')];
  expect(daysOf(scans)).toEqual(['2027-06-01']);
});
