import { workOutMix } from './workOutMix.js';

const mixOf = (labels, { trvM3Ha = 6400, lwaM2Ha = 16000, ...rest } = {}) =>
  workOutMix({ canopy: { trvM3Ha, lwaM2Ha }, sprayerType: 'axial', labels, ...rest });
const productOf = (label, given) => mixOf([label], given).products[0];
const perHa = (label, given) => productOf(label, given).perHa;

const area = { basis: 'area', dose: 2 };
const captan = {
  basis: 'concentration',
  dose: 0.16,
  minDose: 0.15,
  maxPerHa: 2,
  minWaterLHa: 800,
  maxWaterLHa: 1500,
};
const leafWall = { basis: 'leafWall', dose: 1.3, maxPerHa: 2 };
const bait = { basis: 'fixed', dose: 1.2, minWaterLHa: 4, maxWaterLHa: 10 };

describe('water', () => {
  test.each([
    ['axial', 640],
    ['tower', 512],
    ['tunnel', 320],
    ['pneumatic', 384],
  ])('a TRV of 6,400 with the %s sprayer takes %d L/ha', (sprayerType, waterLHa) => {
    expect(mixOf([area], { sprayerType }).waterLHa).toBeCloseTo(waterLHa);
  });

  test.each([
    [400, 100, 'min'],
    [20000, 1500, 'max'],
  ])('at a TRV of %d it is clamped to %d L/ha', (trvM3Ha, waterLHa, waterSetBy) => {
    expect(mixOf([area], { trvM3Ha })).toMatchObject({ waterLHa, waterSetBy });
  });

  test('is known before any product is', () => {
    expect(mixOf([]).waterLHa).toBe(640);
  });

  test("is raised to the label's least", () => {
    expect(mixOf([captan]).waterLHa).toBe(800);
  });

  test("follows a label past the formula's 1,500 L/ha", () => {
    expect(mixOf([{ ...area, minWaterLHa: 2000 }]).waterLHa).toBe(2000);
  });

  test('is inside the range of every label', () => {
    expect(mixOf([captan, { ...area, maxWaterLHa: 1000 }], { trvM3Ha: 20000 }).waterLHa).toBe(1000);
  });

  test('is not raised for a product that may be concentrated', () => {
    expect(mixOf([{ ...captan, mayConcentrate: true }]).waterLHa).toBe(640);
  });

  test("is the user's own, if typed", () => {
    expect(mixOf([captan], { waterLHa: 500 }).waterLHa).toBe(500);
  });

  test('labels whose ranges share no volume cannot be mixed', () => {
    expect(() => mixOf([captan, bait])).toThrow('dose.noSharedWater');
  });
});

describe('a dose per area', () => {
  test.each([
    [400, 0.08],
    [2600, 0.52],
    [6400, 1.28],
    [20000, 2],
  ])('of 2 kg/ha is, at a TRV of %d, %d kg/ha', (trvM3Ha, kilograms) => {
    expect(perHa(area, { trvM3Ha })).toBeCloseTo(kilograms, 9);
  });

  test("is raised to the label's minimum, and the canopy dose is still given", () => {
    expect(productOf({ ...area, minDose: 1.5 })).toMatchObject({
      perHa: 1.5,
      canopyPerHa: 1.28,
      limitedBy: 'minimum',
    });
  });

  test('does not change with the water', () => {
    expect(perHa(area, { waterLHa: 200 })).toBe(1.28);
  });

  test.each([
    [4999, true],
    [5000, false],
  ])('with no minimum, at a TRV of %d, must be confirmed: %s', (trvM3Ha, underHalf) => {
    expect(productOf(area, { trvM3Ha }).underHalf).toBe(underHalf);
  });

  test('needs no confirming once the minimum is known', () => {
    expect(productOf({ ...area, minDose: 0.5 }, { trvM3Ha: 400 }).underHalf).toBe(false);
  });
});

describe('a concentration', () => {
  test('of 0.3% in 600 L is 1.8 kg/ha', () => {
    expect(perHa({ basis: 'concentration', dose: 0.3 }, { waterLHa: 600 })).toBeCloseTo(1.8);
  });

  test('of 1.5% stays 1.5% in a large citrus canopy', () => {
    expect(perHa({ basis: 'concentration', dose: 1.5 }, { trvM3Ha: 30000 })).toBe(22.5);
  });

  test('of 160 g/hL in 1,500 L stops at the cap of 2 kg/ha', () => {
    expect(productOf(captan, { waterLHa: 1500 })).toMatchObject({ perHa: 2, limitedBy: 'cap' });
  });

  test.each([
    [true, 2],
    [false, 0.5],
  ])('of 200 g/hL in 250 L of 1,000, concentrated: %s, is %d kg/ha', (mayConcentrate, kg) => {
    const label = { basis: 'concentration', dose: 0.2, minWaterLHa: 1000, mayConcentrate };
    expect(perHa(label, { waterLHa: 250 })).toBe(kg);
  });
});

describe('a dose per leaf wall', () => {
  test('of 1.3 L on a wall 2.5 m high in 4 m rows is 1.625 L/ha', () => {
    expect(perHa(leafWall, { lwaM2Ha: 12500 })).toBe(1.625);
  });

  test('on a wall 3 m high in 3.5 m rows stops at the cap of 2 L/ha', () => {
    expect(perHa(leafWall, { lwaM2Ha: 17143 })).toBe(2);
  });

  test('is unknown without the leaf wall area', () => {
    expect(perHa(leafWall, { lwaM2Ha: null })).toBeNull();
  });
});

describe('a fixed dose', () => {
  test.each([400, 20000, null])('keeps its dose and water at a TRV of %s', (trvM3Ha) => {
    expect(mixOf([bait], { trvM3Ha })).toMatchObject({ waterLHa: 10, products: [{ perHa: 1.2 }] });
  });

  test('is bound by the cap too', () => {
    expect(perHa({ ...bait, maxPerHa: 1 })).toBe(1);
  });
});
