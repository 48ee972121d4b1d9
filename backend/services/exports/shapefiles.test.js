import { areaHa } from '@leafwall/core/geo/area.js';
import { contains } from '@leafwall/core/geo/contains.js';
import { sum } from 'd3-array';
import { unzipSync } from 'fflate';
import { readdir } from 'node:fs/promises';
import readShapefile from 'shpjs';
import { AWKWARD_NAME, exportOf, recordOf } from '../../../tests/support/server/exporting.mjs';
import {
  fiveScans,
  inMendoza,
  plotOf,
  prescription,
  scanAt,
  square,
  SQUARE_WITH_POND,
} from '../../../tests/support/mappedPlots.mjs';
import { gdalFolder } from '../gdal.js';
import { makeMap } from '../maps/makeMap.js';

const zipOf = (content, farm) => exportOf('shp', [content], { recipes: [prescription()], ...farm });

async function featuresOf(content, farm) {
  const { features } = await readShapefile((await zipOf(content, farm)).bytes);
  return features.map(({ geometry, properties }) => ({ geometry, ...properties }));
}

const polygonsOf = ({ geometry: { type, coordinates } }) =>
  type === 'Polygon' ? [coordinates] : coordinates;

test('a layer has its reference system and its text encoding', async () => {
  const names = Object.keys(unzipSync((await zipOf('scans')).bytes));
  expect(names.map((name) => name.slice(-4))).toEqual(['.shp', '.shx', '.dbf', '.prj', '.cpg']);
});

test('a prescription has one feature a zone, with numeric rates', async () => {
  expect(await featuresOf('prescription')).toMatchObject([
    { ZONE: 'low', WATER_L_HA: 630, DOSE: 1.26, DOSE_UNIT: 'kg/ha' },
    { ZONE: 'medium', WATER_L_HA: 900, DOSE: 1.8, DOSE_UNIT: 'kg/ha' },
    { ZONE: 'high', WATER_L_HA: 1000, DOSE: 2, DOSE_UNIT: 'kg/ha' },
  ]);
});

test('the zones leave out a pond', async () => {
  const zones = await featuresOf('prescription', { plot: plotOf(SQUARE_WITH_POND) });
  expect(sum(zones.flatMap(polygonsOf), (coordinates) => areaHa({ coordinates }))).toBeCloseTo(
    0.96,
    4,
  );
});

test('a southern-hemisphere plot lands in the right place', async () => {
  const place = inMendoza;
  const zones = await featuresOf('prescription', {
    plot: plotOf([square(100)], { place }),
    scans: fiveScans({ place }),
  });
  expect(zones.filter(({ geometry }) => contains(geometry, place([88, 88])))).toMatchObject([
    { ZONE: 'high' },
  ]);
});

test.each([AWKWARD_NAME, '=1+1', '2019-04-01', '007', 'Ελαιώνας'])(
  'the plot name %s stays text',
  async (name) => {
    const [scan] = await featuresOf('scans', { plot: plotOf([square(100)], { name }) });
    expect(scan.PLOT).toBe(name);
  },
);

test('a failed first scan leaves blanks and all columns', async () => {
  const failed = recordOf('scans', { status: 'failed', capturedAt: '2026-05-01T08:00:00.000Z' });
  const [first, second] = await featuresOf('scans', { scans: [failed, ...fiveScans()] });
  expect([first.TRV_M3_HA, second.TRV_M3_HA]).toEqual([NaN, 7000]);
});

test('exports that run at once do not mix', async () => {
  const exporting = ['North', 'South'].map((name) =>
    featuresOf('scans', { plot: plotOf([square(100)], { name }) }),
  );
  expect((await Promise.all(exporting)).map(([scan]) => scan.PLOT)).toEqual(['North', 'South']);
});

test('an export leaves no working files behind', async () => {
  await zipOf('prescription');
  expect(await readdir(gdalFolder)).toEqual([]);
});

test('a period without scans is refused', async () => {
  await expect(zipOf('scans', { choices: { to: '2020-01-01' } })).rejects.toMatchObject({
    reason: 'exports.nothingToExport',
  });
});

test("the whole workspace's scans make one layer, with their plots and labels", async () => {
  const plots = [plotOf(), plotOf([square(100)], { id: 'low', name: 'Low field' })];
  const scans = [scanAt([1, 1], 7000, { label: 'Row 4' }), scanAt([2, 2], 8000, { plotId: 'low' })];
  const farm = { plots, scans, recipes: [], choices: { plotId: null } };
  expect(await featuresOf('scans', farm)).toMatchObject([
    { PLOT: 'Low field', PLOT_ID: 'low', LABEL: '', TRV_M3_HA: 8000 },
    { PLOT: 'Top field', PLOT_ID: 'plot', LABEL: 'Row 4', TRV_M3_HA: 7000 },
  ]);
});

test('a map cannot be asked for without its plot', () => {
  expect(() => zipOf('prescription', { choices: { plotId: null } })).toThrow(
    expect.objectContaining({ path: 'plotId' }),
  );
});

test('a map of format 1 exports the rates and zones that it was built with', async () => {
  const built = makeMap(prescription(), plotOf(), fiveScans()).fields;
  const { setAside, measuresChecksum, ...basis } = built.basis;
  const scans = fiveScans({ locationSource: 'centroid' });
  const zones = await featuresOf('prescription', { scans, maps: [{ ...built, basis }] });
  expect(zones).toEqual(await featuresOf('prescription'));
});
