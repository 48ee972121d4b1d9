import { MODEL_IDS } from '@leafwall/core/advice/modelChoice.js';
import { CROPS } from '@leafwall/core/records/enums.js';
import * as fc from 'fast-check';
import { assess, indexesOf, riskOf } from '../../../tests/support/assessedRisk.mjs';
import { blank, fair, wet } from '../../../tests/support/weatherHours.mjs';
import { RISK_MODELS } from '../../data/riskModels.js';

describe('wet periods', () => {
  test.each([
    ['downyMildew', 4, 10, 48],
    ['downyMildew', 5, 10, 60],
    ['downyMildew', 4, 15, 62],
    ['downyMildew', 2, 25, 60],
    ['downyMildew', 10, 20, 100],
    ['downyMildew', 24, 9.9, 0],
    ['downyMildew', 24, 25.1, 0],
    ['botrytis', 12, 20, 57],
    ['botrytis', 13, 20, 61],
    ['botrytis', 24, 9.9, 0],
    ['blackRot', 5, 26.5, 50],
    ['blackRot', 23, 10, 57],
    ['blackRot', 48, 7, 0],
    ['peacockSpot', 11, 15, 55],
    ['peacockSpot', 12, 5, 40],
    ['peacockSpot', 12, 25, 30],
    ['appleScab', 10, 10, 54],
    ['appleScab', 5, 20, 50],
    ['appleScab', 12, 20, 100],
    ['pearScab', 10, 22, 60],
    ['brownRot', 10, 20, 60],
    ['brownRot', 10, 15, 50],
    ['brownRot', 24, 10, 0],
    ['alternariaBrownSpot', 8, 25, 60],
    ['alternariaBrownSpot', 8, 20, 49],
    ['citrusBlackSpot', 12, 25, 60],
    ['citrusBlackSpot', 12, 20, 48],
    ['coffeeRust', 12, 21.4, 60],
    ['coffeeRust', 12, 18, 51],
    ['blackSigatoka', 12, 27.2, 30],
    ['blackSigatoka', 24, 27.2, 60],
    ['mangoAnthracnose', 12, 25, 60],
  ])('%s: %d wet hours at %d °C give %d', (id, hours, tempC, index) => {
    expect(indexesOf(id, wet(hours, tempC)).at(-1)).toBe(index);
  });

  const tabled = RISK_MODELS.filter(({ wetness }) => wetness?.curve === 'table');
  test.each(tabled)('every row of the table for $id gives 60', ({ id, wetness }) => {
    const indexes = wetness.tempsC.map((tempC, row) =>
      indexesOf(id, wet(wetness.hours[row], tempC)).at(-1),
    );
    expect(new Set(indexes)).toEqual(new Set([60]));
  });

  test.each([
    [7, 60],
    [8, 30],
  ])('apple scab: two spells of 3 wet hours, %d dry hours apart, give %d', (dryHours, index) => {
    expect(indexesOf('appleScab', wet(3, 20), fair(dryHours), wet(3, 20))).toEqual([index]);
  });

  test.each([
    [10, 3, 61],
    [10, 2, 59],
    [17, 3, 0],
  ])('leaf curl: 13 wet hours at %d °C with %d mm give %d', (tempC, rainMm, index) => {
    expect(indexesOf('peachLeafCurl', wet(1, tempC, { rainMm }), wet(12, tempC))).toEqual([index]);
  });

  test('a wet spell runs on across midnight', () => {
    expect(indexesOf('appleScab', fair(21), wet(6, 20), fair(21))).toEqual([30, 60]);
  });

  test("days are those of the plot's time zone", () => {
    const [{ days }] = assess({ crop: 'vine', timeZone: 'America/Lima' }, wet(5, 10), fair(24));
    expect(days[0]).toMatchObject({ day: '2026-05-31', index: 60 });
  });

  test('an hour is wet from 30 minutes', () => {
    const hours = [wet(3, 20, { leafWetMin: 30 }), wet(3, 20, { leafWetMin: 29 })];
    expect(indexesOf('appleScab', ...hours)).toEqual([30]);
  });

  test('an infection runs from the first wet hour to the end of the last', () => {
    expect(riskOf('appleScab', fair(2), wet(8, 20), fair(14)).infections).toEqual([
      {
        startsAt: '2026-06-01T02:00:00.000Z',
        metAt: '2026-06-01T07:00:00.000Z',
        endsAt: '2026-06-01T10:00:00.000Z',
      },
    ]);
  });

  test('10 mm of rain on a mild day adds the primary infection driver', () => {
    const [{ drivers }] = riskOf('downyMildew', wet(2, 12, { rainMm: 5 }), fair(22)).days;
    expect(drivers).toContainEqual({ code: 'primaryInfection', rainMm: 10 });
  });
});

describe('powdery mildew', () => {
  const DAYS = {
    good: [...fair(6, { tempC: 25 }), ...fair(18)],
    miss: [...fair(5, { tempC: 25 }), ...fair(1), ...fair(5, { tempC: 25 }), ...fair(13)],
    goodAndHot: [...fair(6, { tempC: 25 }), ...fair(18, { tempC: 35 })],
    missAndHot: fair(24, { tempC: 35 }),
    unknown: blank(24),
  };
  test.each([
    ['good good good', [20, 40, 60]],
    ['good good miss', [20, 40, 0]],
    ['good good good goodAndHot', [20, 40, 60, 70]],
    ['good good good miss', [20, 40, 60, 50]],
    ['good good good missAndHot', [20, 40, 60, 50]],
    ['good good good unknown good', [20, 40, 60, null, 80]],
  ])('the dry days "%s" give %j', (story, indexes) => {
    expect(indexesOf('powderyMildew', ...story.split(' ').map((name) => DAYS[name]))).toEqual(
      indexes,
    );
  });
});

test.each([
  ['oliveFly', 6, {}, 60],
  ['oliveFly', 3, {}, 30],
  ['oliveFly', 6, { tempC: 35 }, 30],
  ['oliveFly', 6, { rhPct: 20 }, 30],
  ['medfly', 8, {}, 60],
  ['medfly', 8, { tempC: 35 }, 30],
])('%s: %d mild hours, then %j, give %d', (id, hours, rest, index) => {
  expect(indexesOf(id, fair(hours, { tempC: 24 }), fair(24 - hours, rest))).toEqual([index]);
});

describe('the choice of models', () => {
  const inSeason = (plot) =>
    assess(plot, fair(24))
      .filter(({ outOfSeason }) => !outOfSeason)
      .map(({ id }) => id);

  test.each([
    [{ crop: 'fruit', species: 'peach' }, ['peachLeafCurl', 'brownRot']],
    [{ crop: 'fruit', species: null }, ['appleScab', 'pearScab', 'peachLeafCurl', 'brownRot']],
    [{ crop: 'fruit', growthStage: 'dormant' }, ['peachLeafCurl']],
    [{ crop: 'fruit', species: 'pear', growthStage: 'bloom' }, ['pearScab', 'fireBlight']],
    [{ crop: 'citrus' }, ['medfly']],
    [{ crop: 'citrus', firstCatches: { redScale: '2026-06-01' } }, ['medfly', 'redScale']],
    [
      { crop: 'citrus', modelSwitches: { citrusBlackSpot: true, medfly: false } },
      ['citrusBlackSpot'],
    ],
    [{ crop: 'olive', growthStage: 'dormant' }, ['peacockSpot', 'oliveFly']],
  ])('%j runs %j', (plot, ids) => {
    expect(inSeason(plot)).toEqual(ids);
  });

  test('every model that a plot can get has parameters', () => {
    expect(new Set(RISK_MODELS.map(({ id }) => id))).toEqual(new Set(MODEL_IDS));
  });

  test('an unverified model is marked experimental', () => {
    expect(riskOf('mangoAnthracnose', fair(24)).experimental).toBe(true);
  });
});

test('any weather gives whole indexes from 0 to 100', () => {
  const tempC = fc.double({ min: -10, max: 45, noNaN: true });
  const spell = fc.tuple(
    fc.integer({ min: 1, max: 30 }),
    tempC,
    fc.record({ leafWetMin: fc.nat(60) }),
  );
  const crops = fc.constantFrom(...CROPS);
  const property = fc.property(crops, fc.array(spell, { minLength: 1 }), (crop, spells) =>
    assess({ crop }, ...spells.map((each) => wet(...each)))
      .flatMap(({ days }) => days)
      .every(({ index }) => Number.isInteger(index) && index >= 0 && index <= 100),
  );
  fc.assert(property, { seed: 4 });
});
