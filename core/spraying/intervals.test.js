import { finishedAt, harvestAhead, harvestClashes, runningIntervals } from './intervals.js';

const ROME = 'Europe/Rome';
const NOW = '2026-09-02T08:00:00.000Z';

const product = (reentryHours, preHarvestDays) => ({ reentryHours, preHarvestDays });
const spray = (products, fields) => ({
  type: 'spray',
  status: 'done',
  plannedFor: '2026-08-30',
  doneOn: '2026-09-01',
  doneAt: '2026-09-01T10:00:00.000Z',
  products,
  ...fields,
});
const notDone = (status) => ({ status, doneOn: null, doneAt: null });
const harvest = (plannedFor) => ({ type: 'harvest', plannedFor, ...notDone('planned') });
const running = (...sprays) => runningIntervals(sprays, ROME, NOW);

describe('the end of the work', () => {
  test("is its end time on the plot's clock", () => {
    expect(finishedAt({ doneOn: '2026-09-01', endTime: '12:00' }, ROME, NOW)).toBe(
      '2026-09-01T10:00:00.000Z',
    );
  });

  test('is the end of an earlier day when no time is given', () => {
    expect(finishedAt({ doneOn: '2026-09-01' }, ROME, NOW)).toBe('2026-09-01T21:59:00.000Z');
  });

  test('is now for today when no time is given', () => {
    expect(finishedAt({ doneOn: '2026-09-02' }, ROME, NOW)).toBe(NOW);
  });

  test('is on the next day for a spray that ran past midnight', () => {
    const night = { doneOn: '2026-09-01', startTime: '22:00', endTime: '03:00' };
    expect(finishedAt(night, ROME, NOW)).toBe('2026-09-02T01:00:00.000Z');
  });
});

describe('running intervals', () => {
  test('done on 1 September with 21 days means harvest from 22 September', () => {
    expect(running(spray([product(24, 21)])).harvest.ends).toBe('2026-09-22');
  });

  test('the longest re-entry interval in a mix wins', () => {
    const mix = spray([product(24, 7), product(48, 7)]);
    expect(running(mix).reentry.ends).toBe('2026-09-03T10:00:00.000Z');
  });

  test("an older spray's longer interval outlasts a newer spray's", () => {
    const older = spray([product(6, 56)], {
      doneOn: '2026-08-01',
      doneAt: '2026-08-01T10:00:00.000Z',
    });
    expect(running(older, spray([product(6, 3)])).harvest.ends).toBe('2026-09-26');
  });

  test('an interval that has run out forbids nothing', () => {
    expect(running(spray([product(6, 21)])).reentry).toEqual({ ends: null, unknownSince: null });
  });

  test('one blank interval in a mix is unknown, not 0', () => {
    const mix = spray([product(6, 21), product(null, 21)]);
    expect(running(mix).reentry.unknownSince).toBe('2026-09-01');
  });

  test('a spray with no products has unknown intervals', () => {
    expect(running(spray([])).harvest).toEqual({ ends: null, unknownSince: '2026-09-01' });
  });

  test('a spray that is only planned forbids nothing', () => {
    expect(running(spray([product(48, 21)], notDone('planned'))).harvest.ends).toBeNull();
  });
});

describe('harvest clashes', () => {
  const clashes = (day, fields) => harvestClashes([spray([product(24, 21)], fields), harvest(day)]);

  test('a harvest on the last day of the interval clashes', () => {
    expect(clashes('2026-09-21')).toMatchObject([{ safeFrom: '2026-09-22' }]);
  });

  test('a harvest on the first safe day does not clash', () => {
    expect(clashes('2026-09-22')).toEqual([]);
  });

  test('a harvest before the spray does not clash', () => {
    expect(clashes('2026-08-31')).toEqual([]);
  });

  test('a planned spray counts from its planned day', () => {
    expect(clashes('2026-09-10', notDone('planned'))).toMatchObject([{ safeFrom: '2026-09-20' }]);
  });

  test('a spray planned to run past midnight counts from the next day', () => {
    const night = { ...notDone('planned'), startTime: '22:00', endTime: '03:00' };
    expect(clashes('2026-09-10', night)).toMatchObject([{ safeFrom: '2026-09-21' }]);
  });

  test('a cancelled spray does not count', () => {
    expect(clashes('2026-09-10', notDone('cancelled'))).toEqual([]);
  });
});

describe('the harvest ahead of a spray', () => {
  test('is the first one planned from its day on', () => {
    const harvests = ['2026-09-30', '2026-08-31', '2026-09-13'].map(harvest);
    expect(harvestAhead(harvests, '2026-09-01')).toEqual({ harvestDay: '2026-09-13', days: 12 });
  });

  test('is not one that is half a year away', () => {
    expect(harvestAhead([harvest('2026-09-30')], '2026-04-01')).toBeNull();
  });
});
