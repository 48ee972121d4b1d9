import { contains } from '@leafwall/core/geo/contains.js';
import { sum } from 'd3-array';
import {
  fiveScans,
  inTuscany,
  LAI_MAP,
  plotOf,
  prescription,
  scanAt,
  square,
  SQUARE_WITH_POND,
  TRV_MAP,
} from '../../../tests/support/mappedPlots.mjs';
import { makeMap } from './makeMap.js';

const mapOf = (recipe, { plot = plotOf(), scans = fiveScans() } = {}) =>
  makeMap(recipe, plot, scans);
const warningsWith = (scans) => mapOf(prescription(), { scans }).fields.warnings;
const refusal = (reason) => expect.objectContaining({ reason });

const zonesWith = (scans, recipe = prescription()) => mapOf(recipe, { scans }).fields.zones;
const scansApart = (share) =>
  fiveScans().map((scan, index) => ({ ...scan, thicknessM: 1 + (share * index) / 4 }));

function zonesAt({ shapesFile }, metres) {
  const covering = JSON.parse(shapesFile).filter(({ geometry }) =>
    contains(geometry, inTuscany(metres)),
  );
  return covering.map(({ index }) => index);
}

test('a variability map runs from the weakest scan to the strongest', () => {
  const { zones } = mapOf(LAI_MAP).fields;
  expect([zones[0].from, zones.at(-1).to]).toEqual([
    expect.closeTo(1.75, 1),
    expect.closeTo(2.75, 1),
  ]);
});

test("a map uses the plot's present row spacing", () => {
  const plot = plotOf([square(100)], { rowSpacingM: 5 });
  expect(mapOf(prescription(), { plot }).fields.meanTrvM3Ha).toBeCloseTo(4500);
});

test('the low dose falls where the canopy is weak and the high dose where it is strong', () => {
  const map = mapOf(prescription());
  expect([zonesAt(map, [12, 12]), zonesAt(map, [88, 88])]).toEqual([[0], [2]]);
});

test('each dose covers about a third of the plot', () => {
  const hectares = mapOf(prescription()).fields.zones.map((zone) => zone.areaHa);
  expect(hectares).toEqual([0.33, 0.33, 0.34].map((share) => expect.closeTo(share, 1.5)));
});

test('a uniform plot is all medium', () => {
  const scans = fiveScans({ thicknessM: 0.73 });
  expect(mapOf(prescription(), { scans }).fields.zones).toMatchObject([
    { zone: 'medium', areaHa: expect.closeTo(1, 4) },
  ]);
});

test('a uniform plot has one class of variability', () => {
  expect(mapOf(LAI_MAP, { scans: fiveScans({ leafAreaM2PerM: 3.3 }) }).fields.zones).toHaveLength(
    1,
  );
});

test.each([
  [0.06, 1],
  [0.099, 1],
  [0.1, 3],
])('scans %d apart give %d rates', (share, count) => {
  expect(zonesWith(scansApart(share))).toHaveLength(count);
});

test("a bait has the label's dose and water on the whole plot", () => {
  const bait = prescription({ basis: 'fixed', labelDose: 1.2, minWaterLHa: 10 });
  expect(zonesWith(fiveScans(), bait)).toMatchObject([{ productPerHa: 1.2, waterLHa: 10 }]);
});

test.each([
  ['3 km away', scanAt([3000, 50], 18000)],
  ['60 m outside the plot', scanAt([160, 50], 18000)],
  ['thicker than the rows are apart', scanAt([60, 30], 21000)],
])('a scan %s changes no rate and no zone', (_, scan) => {
  expect(zonesWith([...fiveScans(), scan])).toEqual(zonesWith(fiveScans()));
});

test('a scan 40 m outside the plot counts', () => {
  const scans = [...fiveScans(), scanAt([140, 50], 3000)];
  expect(zonesWith(scans)[1].waterLHa).toBeCloseTo(800);
});

test('three repeats of one spot, a few metres apart by GPS, change no rate', () => {
  const repeats = [
    [15, 12],
    [9, 14],
    [12, 7],
  ].map((metres) => scanAt(metres, 7000));
  const waters = zonesWith([...fiveScans(), ...repeats]).map(({ waterLHa }) => waterLHa);
  expect(waters).toEqual([630, 900, 1000].map((water) => expect.closeTo(water)));
});

describe('a scan with no GPS position', () => {
  const scans = [...fiveScans(), scanAt([50, 50], 3000, { locationSource: 'centroid' })];

  test.each([prescription(), LAI_MAP])('shapes no zone of a $kind map', (recipe) => {
    expect(mapOf(recipe, { scans }).shapesFile).toEqual(mapOf(recipe).shapesFile);
  });

  test('counts towards the base dose', () => {
    expect(zonesWith(scans)[1].waterLHa).toBeCloseTo(800);
  });
});

test.each([
  ['no GPS position', { scans: fiveScans({ locationSource: 'centroid' }) }],
  ['positions 300 m from the plot', { plot: plotOf([square(100, [400, 0])]) }],
])('scans that all have %s give the whole plot the rate of their mean', (_, farm) => {
  expect(mapOf(prescription(), farm).fields.zones).toMatchObject([
    { waterLHa: expect.closeTo(900) },
  ]);
});

test('scans that are all thicker than the rows are apart give no prescription', () => {
  expect(() => zonesWith(fiveScans({ thicknessM: 3 }))).toThrow(refusal('maps.tooThick'));
});

describe('a scan by the first engine with many gaps, where separate trees are only suggested', () => {
  const [first, ...others] = fiveScans({ gapShare: 0 });
  const scans = [{ ...first, gapShare: 0.4 }, ...others];
  const plot = plotOf([square(100)], { crop: 'olive', plantSpacingM: 6 });

  test('holds up the prescription', () => {
    expect(() => mapOf(prescription(), { plot, scans })).toThrow(refusal('canopy.formNotChosen'));
  });

  test('does not hold up a variability map', () => {
    expect(mapOf(TRV_MAP, { plot, scans }).fields.basis.scanIds).toHaveLength(5);
  });
});

describe('a 100 m square with a 20 m square pond', () => {
  const map = mapOf(prescription(), { plot: plotOf(SQUARE_WITH_POND) });

  test('is 0.96 ha', () => {
    expect(sum(map.fields.zones, (zone) => zone.areaHa)).toBeCloseTo(0.96, 4);
  });

  test('has no rate on the pond', () => {
    const inPond = [
      [40.5, 40.5],
      [50, 50],
      [59.5, 59.5],
    ];
    expect(inPond.flatMap((metres) => zonesAt(map, metres))).toEqual([]);
  });
});

test('five recent scans spread over the plot need no warning', () => {
  expect(warningsWith(fiveScans())).toEqual([]);
});

describe('a map warns of', () => {
  const [, ...fourScans] = fiveScans();

  test('scans more than 14 days apart', () => {
    const old = scanAt([12, 12], 7000, { capturedAt: '2026-05-17T08:00:00.000Z' });
    expect(warningsWith([...fourScans, old])).toEqual(['longSpan']);
  });

  test('scans at fewer than five different spots', () => {
    const { location } = fourScans[0];
    expect(warningsWith(fiveScans({ location, locationSource: 'centroid' }))).toEqual([
      'fewPositions',
    ]);
  });

  test('classes of variability that may be noise', () => {
    expect(mapOf(TRV_MAP, { scans: scansApart(0.06) }).fields.warnings).toEqual(['littleSpread']);
  });

  test('a zone under half the label dose', () => {
    expect(warningsWith(fiveScans({ heightM: 1 }))).toEqual(['underHalf']);
  });

  test('sample scans', () => {
    expect(warningsWith(fiveScans({ sample: true }))).toEqual(['sampleScans']);
  });
});

test('a plot that holds no centre of a cell is refused', () => {
  expect(() => mapOf(LAI_MAP, { plot: plotOf([square(0.5)]) })).toThrow(
    refusal('maps.plotTooSmall'),
  );
});

test('a plot of over 5,000 ha is refused', () => {
  expect(() => mapOf(LAI_MAP, { plot: plotOf([square(7200)]) })).toThrow(
    refusal('maps.plotTooLarge'),
  );
});

test('scans that were all taken far from the plot are refused', () => {
  const plot = plotOf([square(100, [5000, 0])]);
  expect(() => mapOf(LAI_MAP, { plot })).toThrow(refusal('maps.scansElsewhere'));
});
