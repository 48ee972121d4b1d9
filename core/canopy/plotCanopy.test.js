import * as fc from 'fast-check';
import { plotCanopy } from './plotCanopy.js';

const olives = { crop: 'olive', rowSpacingM: 10, plantSpacingM: 10, timeZone: 'Europe/Rome' };
const tape = { heightM: 4, widthM: 5, measuredOn: '2026-06-10' };
const firstEngineScan = {
  id: 'scan',
  capturedAt: '2026-06-10T08:00:00.000Z',
  heightM: 4,
  thicknessM: 4,
  leafAreaM2PerM: 10,
  gapShare: 0.4,
};
const scan = {
  ...firstEngineScan,
  assumedPlantSpacingM: 10,
  byForm: {
    hedge: { thicknessM: 4, leafAreaM2PerM: 10 },
    trees: { thicknessM: 2, leafAreaM2PerM: 8 },
  },
};

describe('by tape', () => {
  test('olives 4 m high and 5 m wide at 10 × 10 m have TRV 7,854', () => {
    expect(plotCanopy({ ...olives, tape }).trvM3Ha).toBeCloseTo(7854, 0);
  });

  test("a hedge's thickness is its width", () => {
    expect(plotCanopy({ ...olives, tape, form: 'hedge' }).thicknessM).toBe(5);
  });

  test('crowns wider than their spacing fill the row, and no more', () => {
    expect(plotCanopy({ ...olives, tape, plantSpacingM: 4 }).thicknessM).toBeCloseTo(3.927, 3);
  });

  test('there is no LAI', () => {
    expect(plotCanopy({ ...olives, tape }).lai).toBeNull();
  });

  test('separate trees never have more volume than a hedge of their size', () => {
    const metres = fc.double({ min: 0.2, max: 15, noNaN: true });
    const holds = fc.property(metres, metres, (widthM, plantSpacingM) => {
      const trvAs = (form) =>
        plotCanopy({ ...olives, form, plantSpacingM, tape: { ...tape, widthM } }).trvM3Ha;
      expect(trvAs('trees')).toBeLessThan(trvAs('hedge'));
    });
    fc.assert(holds, { seed: 25 });
  });
});

describe('by scan', () => {
  test('the gaps between separate trees count as no canopy', () => {
    expect(plotCanopy(olives, scan)).toMatchObject({ trvM3Ha: 8000, lai: 0.8 });
  });

  test('choosing a hedge changes the measures with no new scan', () => {
    expect(plotCanopy({ ...olives, form: 'hedge' }, scan).trvM3Ha).toBe(16000);
  });

  test('one tree follows a corrected plant spacing', () => {
    expect(plotCanopy({ ...olives, plantSpacingM: 8 }, scan).trvM3Ha).toBe(10000);
  });

  test('a walk over whole spacings does not depend on the typed one', () => {
    const whole = { ...scan, assumedPlantSpacingM: null };
    expect(plotCanopy({ ...olives, plantSpacingM: 8 }, whole).trvM3Ha).toBe(8000);
  });

  test('a scan by the first engine keeps its figures', () => {
    expect(plotCanopy(olives, firstEngineScan).trvM3Ha).toBe(16000);
  });

  test('a scan by the first engine loses its gaps once separate trees are chosen', () => {
    expect(plotCanopy({ ...olives, form: 'trees' }, firstEngineScan).trvM3Ha).toBe(9600);
  });

  test('a scan by the first engine gives no dose while separate trees are only suggested', () => {
    expect(plotCanopy(olives, firstEngineScan).fault).toBe('formNotChosen');
  });

  test.each(['hedge', 'trees'])('a scan by the first engine gives a dose as %s', (form) => {
    expect(plotCanopy({ ...olives, form }, firstEngineScan).fault).toBeNull();
  });

  test('a scan by the first engine with few gaps gives a dose with no form chosen', () => {
    expect(plotCanopy(olives, { ...firstEngineScan, gapShare: 0.09 }).fault).toBeNull();
  });

  test('a scan by the present engine gives a dose for the suggested form', () => {
    expect(plotCanopy(olives, scan).fault).toBeNull();
  });
});

test.each([
  ['2026-06-09', 'scan'],
  ['2026-06-10', 'tape'],
  ['2026-06-11', 'tape'],
])('with a scan of 10 June and a tape of %s, the %s is used', (measuredOn, source) => {
  expect(plotCanopy({ ...olives, tape: { ...tape, measuredOn } }, scan).source).toBe(source);
});

test('a plot with no scan and no tape has no canopy', () => {
  expect(plotCanopy(olives, null)).toBeNull();
});

test('a canopy thicker than the row spacing is a fault', () => {
  expect(plotCanopy({ ...olives, rowSpacingM: 1 }, scan).fault).toBe('thickerThanRows');
});

test('a pergola as wide as its rows is no fault', () => {
  expect(plotCanopy({ ...olives, form: 'hedge', rowSpacingM: 5, tape }).fault).toBeNull();
});
