import { doneSpray, plannedWork, ROME, withIntervals } from '../../tests/support/sprays.mjs';
import { finishedAt, liftedBans, runningBans, workPeriod } from './intervals.js';

const NOW = '2026-09-02T08:00:00.000Z';
const running = (...sprays) => runningBans(sprays, ROME, NOW);

describe('the end of the work', () => {
  const endOf = (work) => finishedAt({ doneOn: '2026-09-01', ...work }, ROME, NOW);

  test("is its end time on the plot's clock", () => {
    expect(endOf({ endTime: '12:00' })).toBe('2026-09-01T10:00:00.000Z');
  });

  test('is the end of an earlier day when no time is given', () => {
    expect(endOf({})).toBe('2026-09-01T21:59:00.000Z');
  });

  test('is now for today when no time is given', () => {
    expect(endOf({ doneOn: '2026-09-02' })).toBe(NOW);
  });

  test('is on the next day for a spray that ran past midnight', () => {
    expect(endOf({ startTime: '22:00', endTime: '01:00' })).toBe('2026-09-01T23:00:00.000Z');
  });

  test('is after midnight for a night spray with no end time', () => {
    expect(endOf({ startTime: '22:00' })).toBe('2026-09-02T04:00:00.000Z');
  });
});

describe('the period of a done spray', () => {
  test('runs from its start time to its end', () => {
    expect(workPeriod(doneSpray([], { startTime: '07:00' }), ROME)).toEqual({
      start: '2026-09-01T05:00:00.000Z',
      end: '2026-09-01T10:00:00.000Z',
      startKnown: true,
    });
  });

  test('starts at midnight when no time was given', () => {
    expect(workPeriod(doneSpray([]), ROME)).toMatchObject({
      start: '2026-08-31T22:00:00.000Z',
      startKnown: false,
    });
  });
});

describe('running bans', () => {
  test('done on 1 September with 21 days means harvest from 22 September', () => {
    const { harvestFrom } = running(doneSpray([withIntervals(24, 21)]));
    expect(harvestFrom).toEqual({ day: '2026-09-22', time: null });
  });

  test('the harvest waits for an entry ban that outlasts the pre-harvest interval', () => {
    const { harvestFrom } = running(doneSpray([withIntervals(72, 1)]));
    expect(harvestFrom).toEqual({ day: '2026-09-04', time: '12:00' });
  });

  test('the harvest waits for the hour at which an entry ban ends on its first day', () => {
    const { harvestFrom } = running(doneSpray([withIntervals(72, 3)]));
    expect(harvestFrom).toEqual({ day: '2026-09-04', time: '12:00' });
  });

  test('an entry ban gives no harvest day while the pre-harvest interval is unknown', () => {
    expect(running(doneSpray([withIntervals(48, null)])).harvestFrom).toBeNull();
  });

  test('a ban lasts its full hours over the night when the clocks go forward', () => {
    const when = { doneOn: '2026-03-28', startTime: '22:00', endTime: '01:00' };
    const now = '2026-03-29T08:00:00.000Z';
    const spray = doneSpray([withIntervals(24, 7)], {
      ...when,
      doneAt: finishedAt(when, ROME, now),
    });
    expect(runningBans([spray], ROME, now).noEntryUntil).toBe('2026-03-30T00:00:00.000Z');
  });

  test('the longest re-entry interval in a mix wins', () => {
    const mix = doneSpray([withIntervals(24, 7), withIntervals(48, 7)]);
    expect(running(mix).noEntryUntil).toBe('2026-09-03T10:00:00.000Z');
  });

  test("an older spray's longer interval outlasts a newer spray's", () => {
    const inAugust = { doneOn: '2026-08-01', doneAt: '2026-08-01T10:00:00.000Z' };
    const older = doneSpray([withIntervals(6, 56)], inAugust);
    expect(running(older, doneSpray([withIntervals(6, 3)])).harvestFrom.day).toBe('2026-09-26');
  });

  test('intervals that have run out forbid nothing', () => {
    expect(running(doneSpray([withIntervals(6, 1)]))).toEqual({
      noEntryUntil: null,
      harvestFrom: null,
      entryUnknownSince: null,
      harvestUnknownSince: null,
    });
  });

  test('one blank interval in a mix is unknown, not 0', () => {
    const mix = doneSpray([withIntervals(6, 21), withIntervals(null, 21)]);
    expect(running(mix).entryUnknownSince).toBe('2026-09-01');
  });

  test('a spray with no products has unknown intervals', () => {
    expect(running(doneSpray([])).harvestUnknownSince).toBe('2026-09-01');
  });

  test('a spray that is only planned forbids nothing', () => {
    const plan = plannedWork('spray', '2026-09-01', { products: [withIntervals(48, 21)] });
    expect(running(plan).harvestFrom).toBeNull();
  });
});

describe('the bans that a correction lifts', () => {
  const spray = doneSpray([withIntervals(48, 21), withIntervals(24, 7)]);
  const liftedBy = (changes) => liftedBans(spray, { ...spray, ...changes }, ROME, NOW);

  test.each([{ status: 'cancelled' }, { type: 'fertilize' }])('are both after %o', (changes) => {
    expect(liftedBy(changes)).toEqual([
      { ban: 'noEntryUntil', before: '2026-09-03T10:00:00.000Z', after: null },
      { ban: 'harvestFrom', before: { day: '2026-09-22', time: null }, after: null },
    ]);
  });

  test('end with the product that remains', () => {
    expect(liftedBy({ products: [withIntervals(48, 7)] })).toMatchObject([
      { ban: 'harvestFrom', after: { day: '2026-09-08' } },
    ]);
  });

  test('are none when an interval grows', () => {
    expect(liftedBy({ products: [withIntervals(72, 28)] })).toEqual([]);
  });
});
