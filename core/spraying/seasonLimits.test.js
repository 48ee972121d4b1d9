import { seasonLimits, worstLimits } from './seasonLimits.js';

const plotAt = (latitude) => ({ boundary: { coordinates: [[[11, latitude]]] } });
const done = (doneOn, ...products) => ({
  id: doneOn,
  type: 'spray',
  status: 'done',
  doneOn,
  products,
});
const inMay = (count, product) =>
  Array.from({ length: count }, (_, index) => done(`2026-05-${10 + index}`, product));

function limitOf(kind, product, operations, { day = '2026-06-15', ...context } = {}) {
  const spray = { plannedFor: day, waterLHa: 250, products: [product].flat() };
  const limits = seasonLimits(spray, { plot: plotAt(43), operations, ...context });
  return limits.find((limit) => limit.kind === kind);
}

describe('sprays a year', () => {
  const product = { name: 'Six a year', dosePerHa: 2.8, maxSpraysPerYear: 6 };

  test.each([
    [6, false],
    [7, true],
  ])('spray %d of 6 is over: %s', (value, broken) => {
    expect(limitOf('sprays', product, inMay(value - 1, product))).toMatchObject({ value, broken });
  });

  test('a cancelled spray does not count', () => {
    const cancelled = { ...done('2026-05-01', product), status: 'cancelled' };
    expect(limitOf('sprays', product, [cancelled]).value).toBe(1);
  });

  test('a spray typed by hand under the same name counts', () => {
    expect(limitOf('sprays', product, inMay(1, { name: 'SIX A YEAR' })).value).toBe(2);
  });

  test.each([
    ['ES-00123', 2],
    ['n/a', 1],
  ])('with another product numbered %s, it is spray %d', (authorisationNumber, value) => {
    const earlier = inMay(1, { name: 'Other', authorisationNumber });
    expect(limitOf('sprays', { ...product, authorisationNumber }, earlier).value).toBe(value);
  });

  test.each([
    [43, 1],
    [-33, 2],
  ])("at latitude %d, January's spray after one in December is number %d", (latitude, value) => {
    const context = { day: '2026-01-10', plot: plotAt(latitude) };
    expect(limitOf('sprays', product, [done('2025-12-20', product)], context).value).toBe(value);
  });
});

test.each([
  [7, false],
  [8, true],
])('spray %d of 2 kg is over 15.1 kg a year: %s', (count, broken) => {
  const product = { name: 'Captan', dosePerHa: 2, maxPerHaPerYear: 15.1 };
  expect(limitOf('amount', product, inMay(count - 1, product)).broken).toBe(broken);
});

describe('the sprays and the amount of a year each bind alone', () => {
  const brokenBy = (count, product) =>
    ['sprays', 'amount'].filter((kind) => limitOf(kind, product, inMay(count - 1, product)).broken);

  test('a seventh spray of 1.2 is over 6 sprays, though far under 19.2 a year', () => {
    const product = {
      name: 'Mancozeb',
      dosePerHa: 1.2,
      maxSpraysPerYear: 6,
      maxPerHaPerYear: 19.2,
    };
    expect(brokenBy(7, product)).toEqual(['sprays']);
  });

  test('six sprays of 3.2 are exactly on both', () => {
    const product = {
      name: 'Mancozeb',
      dosePerHa: 3.2,
      maxSpraysPerYear: 6,
      maxPerHaPerYear: 19.2,
    };
    expect(brokenBy(6, product)).toEqual([]);
  });

  test('a fifth spray of 1.8 kg is within 5 sprays, but over 8 kg a year', () => {
    const product = { name: 'Copper', dosePerHa: 1.8, maxSpraysPerYear: 5, maxPerHaPerYear: 8 };
    expect(brokenBy(5, product)).toEqual(['amount']);
  });
});

test("the year's amount counts a later plan of this year, and none of the next", () => {
  const product = { name: 'Captan', dosePerHa: 2, maxPerHaPerYear: 15.1 };
  const planned = (plannedFor) => ({ ...done(null, product), status: 'planned', plannedFor });
  expect(limitOf('amount', product, ['2026-12-31', '2027-01-01'].map(planned)).value).toBe(4);
});

test.each([
  ['2026-06-05', false],
  ['2026-06-06', true],
  ['2026-06-20', true],
])('with 10 days between sprays, one on %s is too near to 15 June: %s', (day, broken) => {
  const product = { name: 'Copper', minIntervalDays: 10 };
  expect(limitOf('interval', product, [done(day, product)]).broken).toBe(broken);
});

test("a low-volume spray outside the label's water range is noted", () => {
  expect(limitOf('water', { minWaterLHa: 1000, mayConcentrate: true }, []).broken).toBe(true);
});

describe('copper', () => {
  const copper = (dosePerHa) => ({ dosePerHa, copperPct: 50 });
  const sixYears = [2020, 2021, 2022, 2023, 2024, 2025].map((year) => ({ year, kgHa: 4.5 }));

  test('1.8 kg of a 50% product is 0.9 kg of metal', () => {
    expect(limitOf('copper', copper(1.8), []).value).toBeCloseTo(0.9);
  });

  test.each([
    [2, false],
    [2.2, true],
  ])('after six years of 4.5 kg, %d kg of a 50% product is over: %s', (dose, broken) => {
    expect(limitOf('copper', copper(dose), [], { copperBalances: sixYears }).broken).toBe(broken);
  });

  test('a spray with no copper content takes that of the same product in the plan', () => {
    const earlier = inMay(1, { name: 'Bordeaux', dosePerHa: 4 });
    expect(limitOf('copper', { name: 'Bordeaux', ...copper(2) }, earlier).value).toBe(3);
  });

  test('a copper content that is saved later counts for the sprays already done', () => {
    const earlier = inMay(1, { productId: 'b', dosePerHa: 5 });
    const products = [{ id: 'b', name: 'Bordeaux', copperPct: 20 }];
    expect(limitOf('copper', copper(2), earlier, { products }).value).toBe(2);
  });

  test('all products add up, and the eighth year back drops out', () => {
    const earlier = [done('2019-12-31', copper(10)), done('2020-01-01', copper(4))];
    expect(limitOf('copper', copper(2), earlier).value).toBe(3);
  });
});

describe('a resistance group', () => {
  const of = (...resistanceGroups) => ({ resistanceGroups });
  const repeated = (product, ...earlier) => {
    const operations = earlier.map((one, index) => done(`2026-06-0${index + 1}`, one));
    return limitOf('resistance', product, operations)?.group;
  };

  test('is noted when 7 + 11 follows 11', () => {
    expect(repeated(of('FRAC 7', 'FRAC 11'), of('FRAC 11'))).toBe('FRAC 11');
  });

  test('is not noted when it is multi-site', () => {
    expect(repeated(of('FRAC M1'), of('FRAC M1'))).toBeUndefined();
  });

  test('is not noted after another fungicide', () => {
    expect(repeated(of('FRAC 11'), of('FRAC 11'), of('FRAC M1'))).toBeUndefined();
  });

  test('is noted when only an insecticide came between', () => {
    expect(repeated(of('FRAC 3'), of('FRAC 3'), of('IRAC 28'))).toBe('FRAC 3');
  });

  test('is noted across its subgroups', () => {
    expect(repeated(of('IRAC 4C'), of('IRAC 4A'))).toBe('IRAC 4');
  });
});

test('of several plots the worst is shown, with those that break the limit', () => {
  const on = (plot, value) => ({ plot, limits: [{ kind: 'copper', value, broken: value > 28 }] });
  expect(worstLimits([on('a', 29), on('b', 30), on('c', 3)])).toMatchObject([
    { value: 30, plots: ['a', 'b'] },
  ]);
});
