import { Plot } from '@leafwall/backend/models/Plot.js';
import { handOver } from '@leafwall/backend/services/exports/handOver.js';
import { workspacePrefix } from '@leafwall/core/records/mediaKeys.js';
import { CONTENTS_BY_FORMAT } from '@leafwall/core/records/schemas/exportRequest.js';
import { addHours } from '@leafwall/core/time/days.js';
import { parse } from 'csv-parse/sync';
import { LAI_MAP, prescription, TRV_MAP } from '../support/mappedPlots.mjs';
import { addScannedPlot } from '../support/server/scannedPlot.mjs';
import * as server from '../support/server/server.mjs';
import { save, toRemove } from '../support/server/writes.mjs';

const { media, clock } = server;
const SCANS_CSV = { format: 'csv', contents: ['scans'] };
const PRESCRIPTION_SHP = { format: 'shp', contents: ['prescription'] };

async function farmWith(...recipes) {
  const owner = await server.newAccount();
  const { plot, scans } = await addScannedPlot(server, owner);
  for (const recipe of recipes) await owner.call('buildMap', { plotId: plot.id, ...recipe });
  return { owner, plotId: plot.id, scans };
}

async function download(member, request) {
  const { url } = await member.call('exportFile', request);
  return (await fetch(url)).text();
}

const rowsOf = async (member, request) =>
  parse(await download(member, { ...SCANS_CSV, ...request }), { columns: true });

describe('with every content', () => {
  let farm;
  beforeAll(async () => {
    farm = await farmWith(LAI_MAP, TRV_MAP, prescription());
  });

  test.each([
    ['pdf', '%PDF'],
    ['csv', '_sprays.csv'],
    ['tiff', '_prescription.tiff'],
    ['shp', '_prescription.shp'],
    ['isoxml', 'TASKDATA/TASKDATA.XML'],
  ])('%s can be downloaded', async (format, mark) => {
    const request = { plotId: farm.plotId, format, contents: CONTENTS_BY_FORMAT[format] };
    expect(await download(farm.owner, request)).toContain(mark);
  });
});

test('a viewer can export', async () => {
  const { owner, plotId } = await farmWith();
  expect(await rowsOf(await server.joinAs('viewer', owner), { plotId })).toHaveLength(5);
});

test('someone outside the workspace cannot export', async () => {
  const { owner } = await farmWith();
  const stranger = server.within(owner.workspaceId, await server.newLogin());
  await expect(rowsOf(stranger)).rejects.toMatchObject({ reason: 'access.notMember' });
});

test("a plot's CSV leaves out the other plots", async () => {
  const { owner, plotId } = await farmWith();
  await addScannedPlot(server, owner, 2);
  expect(await rowsOf(owner, { plotId })).toHaveLength(5);
});

test("a workspace's CSV holds every plot", async () => {
  const { owner } = await farmWith();
  await addScannedPlot(server, owner, 2);
  expect(await rowsOf(owner, { plotId: null })).toHaveLength(7);
});

test.each([
  ['a report without a plot', { format: 'pdf', contents: ['scans'] }],
  ['a content that the format lacks', { format: 'csv', contents: ['prescription'] }],
  ['no content', { format: 'csv', contents: [] }],
  ['a range that ends before it starts', { ...SCANS_CSV, from: '2026-06-02', to: '2026-06-01' }],
])('%s is refused', async (_, request) => {
  const owner = await server.newAccount();
  await expect(download(owner, request)).rejects.toMatchObject({ reason: 'access.invalid' });
});

test('a map built before the row spacing changed is refused', async () => {
  const { owner, plotId } = await farmWith(prescription());
  await Plot.update(owner.workspaceId, plotId, { rowSpacingM: 3 });
  await expect(download(owner, { ...PRESCRIPTION_SHP, plotId })).rejects.toMatchObject({
    reason: 'maps.outdated',
  });
});

test('a map from a scan since deleted is refused', async () => {
  const { owner, plotId, scans } = await farmWith(prescription());
  await save(owner, toRemove('scans', scans[0].id));
  await expect(download(owner, { ...PRESCRIPTION_SHP, plotId })).rejects.toMatchObject({
    reason: 'maps.outdated',
  });
});

describe('an earlier export', () => {
  async function statusAfterNextExport(hoursOld) {
    const owner = await server.newAccount();
    const file = { name: 'earlier.csv', mimeType: 'text/csv', bytes: Buffer.from('plot') };
    const { url } = await handOver(file, owner.workspaceId, {
      media,
      now: addHours(clock.now(), -hoursOld),
    });
    await download(owner, SCANS_CSV);
    return (await fetch(url)).status;
  }

  test('is removed once it is old', async () => {
    expect(await statusAfterNextExport(1)).toBe(404);
  });

  test('stays while someone may still be downloading it', async () => {
    expect(await statusAfterNextExport(0)).toBe(200);
  });
});

test('deleting a plot removes the files of its maps and exports', async () => {
  const { owner, plotId } = await farmWith(LAI_MAP);
  await rowsOf(owner, { plotId });
  await save(owner, toRemove('plots', plotId));
  expect(await media.list(workspacePrefix(owner.workspaceId))).toEqual([]);
});
