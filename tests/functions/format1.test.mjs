import { decodeCloud } from '@leafwall/core/cloud/phoneCloud.js';
import { parse } from 'csv-parse/sync';
import { format1For } from '../support/format1.mjs';
import { collection, media, newFormat1Account } from '../support/server/server.mjs';

const plotId = 'vineyard';
const rowsOf = (csv) => parse(csv, { columns: true, bom: true });
let owner;

async function exported(format, contents) {
  const { url } = await owner.call('exportFile', { plotId, format, contents });
  return (await fetch(url)).text();
}

/** The stored map was built from the measured scan and these four copies of it. */
async function addMappedScans() {
  const scans = collection('scans');
  const { id, workspaceId, ...measured } = await scans.get(owner.workspaceId, 'measured');
  const spots = [
    [11.3307, 43.4709],
    [11.3317, 43.4709],
    [11.3307, 43.4715],
    [11.3317, 43.4715],
  ];
  for (const [index, coordinates] of spots.entries()) {
    const location = { type: 'Point', coordinates };
    const heightM = measured.heightM * (1.2 + index / 5);
    await scans.set(workspaceId, `copy-${index}`, { ...measured, location, heightM });
  }
}

beforeEach(async () => {
  owner = await newFormat1Account();
});

test.each(['scans', 'observations', 'operations', 'sprays'])(
  'the CSV of format 1’s %s keeps its columns and values',
  async (content) => {
    const rowsThen = rowsOf(format1For(owner).exports[content]);
    const rowsNow = rowsOf(await exported('csv', [content]));
    expect(rowsNow.filter(({ scan_id }) => scan_id !== 'half-sent')).toMatchObject(rowsThen);
  },
);

test('format 1’s records make a whole report', async () => {
  await addMappedScans();
  const contents = ['prescription', 'scans', 'risk', 'observations', 'doses', 'operations'];
  expect(await exported('pdf', contents)).toMatch(/^%PDF/);
});

test.each(['shp', 'isoxml'])('format 1’s prescription map exports as %s', async (format) => {
  await addMappedScans();
  expect(await exported(format, ['prescription'])).toMatch(/^PK/);
});

test('format 1’s point cloud opens', async () => {
  const { modelKey } = await collection('scans').get(owner.workspaceId, 'measured');
  expect(decodeCloud(await media.read(modelKey)).count).toBe(1112);
});

test('format 1’s forecast is refreshed', async () => {
  const fetchedAt = '2020-01-01T00:00:00.000Z';
  await collection('weather').update(owner.workspaceId, plotId, { fetchedAt });
  await owner.call('refreshForecast', { plotId });
  expect(await collection('weather').get(owner.workspaceId, plotId)).not.toMatchObject({
    fetchedAt,
  });
});
