import { heldRisk } from '@leafwall/core/advice/heldRisk.js';
import { todaysRisk } from '@leafwall/core/advice/todaysRisk.js';
import { addHours } from '@leafwall/core/time/days.js';
import { sampleFields } from '../../../tests/support/sampleRecords.mjs';
import {
  fair,
  forecastOf,
  hoursFrom,
  movedEast,
  wet,
} from '../../../tests/support/weatherHours.mjs';
import { hourlySeries } from '../weather/hourlySeries.js';
import { weekOutlook } from './weekOutlook.js';

const YESTERDAY = '2026-05-31T00:00:00.000Z';
const NOW = '2026-06-01T09:00:00.000Z';
const orchard = sampleFields('plots', { crop: 'fruit', species: 'apple', timeZone: 'UTC' });

/** From yesterday on, each day has this many wet hours. Six make apple scab high. */
function outlookOf(wetHoursByDay) {
  const days = wetHoursByDay.map((count) => [...wet(count, 20), ...fair(24 - count)]);
  return weekOutlook(
    orchard,
    { ...forecastOf(hoursFrom(YESTERDAY, ...days)), fetchedAt: NOW },
    NOW,
  );
}

test('the risks hold seven days back and seven from today, unknown outside the forecast', () => {
  const [{ days }] = outlookOf([6, 1, 2, 3]).risks.models;
  const unknown = (count) => Array(count).fill(null);
  expect(days.map(({ index }) => index)).toEqual([...unknown(6), 60, 10, 20, 30, ...unknown(4)]);
});

test('the risks keep an infection that has ended', () => {
  const [{ infections }] = outlookOf([6, 0]).risks.models;
  expect(infections).toMatchObject([{ startsAt: YESTERDAY, endsAt: addHours(YESTERDAY, 6) }]);
});

test('a day whose rain is null has no index, though its air is dry', () => {
  const hours = hourlySeries(
    hoursFrom(YESTERDAY, fair(24), fair(48, { rainMm: null, leafWetMin: null })),
  );
  const [{ days }] = weekOutlook(orchard, forecastOf(hours), NOW).risks.models;
  expect(days).toContainEqual({ day: '2026-06-01', index: null, drivers: [{ code: 'noData' }] });
});

describe('degree-days', () => {
  const days = ['2026-05-29', '2026-05-30'].map((day) => ({ day, minC: 15, maxC: 25, rainMm: 0 }));
  const weather = { ...forecastOf(hoursFrom(YESTERDAY, fair(72))), days };

  function codlingMothFrom(codlingMoth) {
    const { models } = weekOutlook(
      { ...orchard, firstCatches: { codlingMoth } },
      weather,
      NOW,
    ).risks;
    return models.find(({ id }) => id === 'codlingMoth');
  }

  test('run on from the days kept into the hours of the forecast', () => {
    const today = codlingMothFrom('2026-05-29').days.find(({ day }) => day === '2026-06-01');
    expect(today.degreeDays).toBe(10 + 10 + 8 + 8);
  });

  test("are not summed from last season's first catch", () => {
    expect(codlingMothFrom('2025-05-29')).toBeUndefined();
  });
});

describe('alerts', () => {
  test('come on a high day and on the day before it, and name its date', () => {
    const warnings = [
      { model: 'appleScab', firstDay: '2026-06-04', lastDay: '2026-06-04', isNew: true },
    ];
    expect(outlookOf([0, 0, 0, 0, 6, 0]).alerts).toMatchObject([
      { showAt: '2026-06-03T06:00:00.000Z', warnings },
      { showAt: '2026-06-04T06:00:00.000Z', warnings },
    ]);
  });

  test('do not come below 60', () => {
    expect(outlookOf([5, 5, 5]).alerts).toEqual([]);
  });

  test('mark a risk that was already high yesterday as continuing', () => {
    expect(outlookOf([6, 6, 0]).alerts).toMatchObject([{ warnings: [{ isNew: false }] }]);
  });
});

describe('the badge', () => {
  const { summary } = outlookOf([0, 6, 2]);
  const badgeOf = (plot, now) => todaysRisk(heldRisk(summary, plot, now));

  test("is today's highest risk", () => {
    expect(badgeOf(orchard, NOW)).toMatchObject({ index: 60, model: 'appleScab' });
  });

  test('moves on at midnight without a new forecast', () => {
    expect(badgeOf(orchard, '2026-06-02T00:00:00.000Z').index).toBe(20);
  });

  test.each([3, 30])('is absent %d days on, beyond the forecast', (days) => {
    expect(badgeOf(orchard, addHours(NOW, days * 24))).toBeNull();
  });

  test.each([
    ['crop', 'vine'],
    ['species', 'pear'],
    ['growthStage', 'dormant'],
    ['boundary', movedEast(orchard.boundary, 1)],
  ])("is absent once the plot's %s has changed", (field, value) => {
    expect(badgeOf({ ...orchard, [field]: value }, NOW)).toBeNull();
  });
});
