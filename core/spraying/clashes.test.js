import { doneSpray, plannedWork, ROME, withIntervals } from '../../tests/support/sprays.mjs';
import { clashesOf, harvestAhead } from './clashes.js';

const TODAY = '2026-09-02';
const clashes = (operation, ...others) =>
  clashesOf(operation, [operation, ...others], { timeZone: ROME, now: `${TODAY}T08:00:00.000Z` });

const harvest = (day) => plannedWork('harvest', day);
const plannedSpray = (day, fields) =>
  plannedWork('spray', day, { products: [withIntervals(24, 21)], ...fields });

describe('a harvest and a pre-harvest interval', () => {
  const sprayed = doneSpray([withIntervals(24, 21)]);

  test('clash on the last day of the interval', () => {
    expect(clashes(harvest('2026-09-21'), sprayed).harvest.until).toBe('2026-09-22');
  });

  test('do not clash on the first safe day', () => {
    expect(clashes(harvest('2026-09-22'), sprayed).harvest).toBeNull();
  });

  test('do not clash when the harvest was done before the spray', () => {
    const picked = { ...harvest('2026-08-31'), status: 'done', doneOn: '2026-08-31' };
    expect(clashes(picked, sprayed).harvest).toBeNull();
  });

  test('clash when a harvest planned for before the spray is overdue', () => {
    expect(clashes(harvest('2026-08-31'), sprayed).harvest.until).toBe('2026-09-22');
  });

  test('count from the day of a planned spray', () => {
    const { harvest: clash } = clashes(plannedSpray('2026-09-05'), harvest('2026-09-10'));
    expect(clash.until).toBe('2026-09-26');
  });

  test('count from today when the spray is overdue', () => {
    const { harvest: clash } = clashes(plannedSpray('2026-08-01'), harvest('2026-09-10'));
    expect(clash.until).toBe('2026-09-23');
  });

  test('count from the next day when the spray runs past midnight', () => {
    const night = plannedSpray('2026-09-05', { startTime: '22:00', endTime: '03:00' });
    expect(clashes(night, harvest('2026-09-10')).harvest.until).toBe('2026-09-27');
  });

  test('do not clash when the spray is cancelled', () => {
    const cancelled = plannedSpray('2026-09-05', { status: 'cancelled' });
    expect(clashes(harvest('2026-09-10'), cancelled).harvest).toBeNull();
  });
});

describe('planned work and an entry ban', () => {
  const sprayed = doneSpray([withIntervals(72, 1)]);

  test.each(['harvest', 'fertilize', 'other', 'spray'])('clash for the type %s', (type) => {
    const { entry } = clashes(plannedWork(type, '2026-09-03'), sprayed);
    expect(entry.until).toBe('2026-09-04T10:00:00.000Z');
  });

  test('clash on the day on which the ban ends', () => {
    expect(clashes(harvest('2026-09-04'), sprayed).entry).not.toBeNull();
  });

  test('do not clash when the work starts after the ban that day', () => {
    const afternoon = plannedWork('spray', '2026-09-04', { startTime: '12:00' });
    expect(clashes(afternoon, sprayed).entry).toBeNull();
  });

  test('do not clash today when the ban has already ended', () => {
    expect(clashes(harvest(TODAY), doneSpray([withIntervals(18, 0)])).entry).toBeNull();
  });

  test('clash when the work is overdue', () => {
    expect(clashes(plannedWork('other', '2026-08-20'), sprayed).entry).not.toBeNull();
  });

  test('clash on the card of the spray that is being planned', () => {
    const { entry } = clashes(plannedSpray('2026-09-05'), plannedWork('other', '2026-09-06'));
    expect(entry.work.type).toBe('other');
  });

  test('do not clash when the work comes before the planned spray', () => {
    const { entry } = clashes(plannedSpray('2026-09-05'), plannedWork('other', '2026-09-04'));
    expect(entry).toBeNull();
  });
});

describe('the harvest ahead of a spray', () => {
  test('is the first one planned from its day on', () => {
    const harvests = ['2026-09-30', '2026-09-03', '2026-09-17'].map(harvest);
    expect(harvestAhead(harvests, '2026-09-05', TODAY)).toEqual({
      harvestDay: '2026-09-17',
      days: 12,
    });
  });

  test('is today when it is overdue', () => {
    expect(harvestAhead([harvest('2026-08-30')], TODAY, TODAY).days).toBe(0);
  });

  test('is not one that is half a year away', () => {
    expect(harvestAhead([harvest('2027-03-30')], TODAY, TODAY)).toBeNull();
  });
});
