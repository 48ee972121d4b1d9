import * as fc from 'fast-check';
import { CROPS } from '../records/enums.js';
import { ROWS_PER_PASS, sprayerSchema } from '../records/schemas/sprayer.js';
import { coloursOf, flowAt, pressureRange } from './nozzles.js';
import { sprayerSettings } from './sprayerSettings.js';

const orchard = { crop: 'fruit', form: 'hedge', rowSpacingM: 4 };
const sprayerOf = (fields) =>
  sprayerSchema.validateSync({
    name: 'Blower',
    type: 'axial',
    tankL: 1000,
    speedKmH: 6,
    ...fields,
  });
const ATR = { nozzleSeries: 'atr', nozzleCount: 20 };

function settingsOf(fields, waters, spray) {
  const sprayer = sprayerOf(fields);
  return sprayerSettings(
    waters.map((waterLHa) => ({ sprayer, plot: orchard, waterLHa, ...spray })),
  );
}
const settingOf = (fields, waterLHa = 500, spray = {}) => settingsOf(fields, [waterLHa], spray)[0];

test.each([
  [1, 20],
  [2, 40],
  [0.5, 10],
])('500 L/ha at 6 km/h on 4 m rows, %d a pass, is %d L/min', (rowsPerPass, totalLMin) => {
  expect(settingOf({ rowsPerPass }).totalLMin).toBe(totalLMin);
});

test('a sprayer with no nozzles gets a speed and a flow, and no pressure', () => {
  expect(settingOf({})).toMatchObject({ speedKmH: 6, pressureBar: null, fault: null });
});

test.each([
  ['atr', 'yellow', 9.4],
  ['iso', 'green', 8.33],
])('1 L/min from a nozzle of series %s takes %s at %d bar', (nozzleSeries, colour, bar) => {
  expect(settingOf({ ...ATR, nozzleSeries })).toMatchObject({
    nozzle: { colour },
    pressureBar: expect.closeTo(bar),
  });
});

test('only the colours that the farm has are chosen', () => {
  expect(settingOf({ ...ATR, nozzleColours: ['orange', 'grey'] }).nozzle.colour).toBe('orange');
});

test('one colour serves all the plots that it can, though each alone would take another', () => {
  const colours = settingsOf(ATR, [380, 680]).map(({ nozzle }) => nozzle.colour);
  expect(colours).toEqual(['yellow', 'yellow']);
});

describe('with yellow nozzles alone', () => {
  const yellow = { ...ATR, nozzleColours: ['yellow'] };

  test('more water than the highest pressure gives slows the tractor', () => {
    expect(settingOf(yellow, 1000).speedKmH).toBe(4.7);
  });

  test('less water than the lowest pressure gives speeds it up', () => {
    expect(settingOf(yellow, 330).speedKmH).toBe(6.8);
  });

  test("the pump's own limit binds", () => {
    expect(settingOf({ ...yellow, maxBar: 12 }, 700).pressureBar).toBeLessThanOrEqual(12);
  });

  test.each([
    [2000, 'nozzlesTooSmall'],
    [200, 'nozzlesTooLarge'],
  ])('%d L/ha gets no pressure: %s', (waterLHa, fault) => {
    expect(settingOf(yellow, waterLHa)).toMatchObject({ pressureBar: null, fault });
  });
});

describe('among separate trees', () => {
  const trees = { plot: { ...orchard, form: 'trees' }, crownShare: 0.5 };

  test('nozzles that are open along half the row give twice the flow', () => {
    expect(settingOf({}, 500, trees)).toMatchObject({ betweenTrees: 'shut', totalLMin: 40 });
  });

  test.each([
    ['the sprayer cannot shut them', { shutsBetweenTrees: false }, trees],
    ['the crowns were not measured', {}, { ...trees, crownShare: null }],
  ])('the nozzles stay open if %s', (_, fields, spray) => {
    expect(settingOf(fields, 500, spray)).toMatchObject({ betweenTrees: 'open', totalLMin: 20 });
  });
});

describe('any setting that has a pressure', () => {
  const anySprayer = fc.constantFrom('iso', 'atr').chain((nozzleSeries) =>
    fc.record({
      nozzleSeries: fc.constant(nozzleSeries),
      nozzleColours: fc.subarray(coloursOf(nozzleSeries), { maxLength: 3 }),
      nozzleCount: fc.integer({ min: 2, max: 40 }),
      rowsPerPass: fc.constantFrom(...ROWS_PER_PASS),
      speedKmH: fc.option(fc.integer({ min: 1, max: 10 })),
    }),
  );
  const anySpray = fc.record({
    sprayer: anySprayer.map(sprayerOf),
    plot: fc.record({
      crop: fc.constantFrom(...CROPS),
      rowSpacingM: fc.integer({ min: 2, max: 8 }),
    }),
    waterLHa: fc.integer({ min: 100, max: 1500 }),
  });
  function holds(check) {
    const property = fc.property(anySpray, (spray) => {
      const [setting] = sprayerSettings([spray]);
      fc.pre(!setting.fault);
      check(setting, spray);
    });
    fc.assert(property, { seed: 1 });
  }

  test('applies the planned water', () => {
    holds(({ nozzle, pressureBar, speedKmH }, { sprayer, plot, waterLHa }) => {
      const litresAnHour = 60 * sprayer.nozzleCount * flowAt(nozzle, pressureBar);
      const hectaresAnHour = (speedKmH * plot.rowSpacingM * sprayer.rowsPerPass) / 10;
      expect(litresAnHour / hectaresAnHour).toBeCloseTo(waterLHa);
    });
  });

  test("keeps to the nozzles' range", () => {
    holds(({ pressureBar }, { sprayer }) => {
      const { min, max } = pressureRange(sprayer);
      expect(Math.min(Math.max(pressureBar, min), max)).toBeCloseTo(pressureBar, 6);
    });
  });
});
