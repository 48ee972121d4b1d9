import { MapProduct } from '@leafwall/backend/models/MapProduct.js';
import { plotPrefix } from '@leafwall/core/records/mediaKeys.js';
import { LAI_MAP, prescription } from '../support/mappedPlots.mjs';
import { addScannedPlot } from '../support/server/scannedPlot.mjs';
import * as server from '../support/server/server.mjs';

async function farmWith(scanCount) {
  const owner = await server.newAccount();
  const { plot } = await addScannedPlot(server, owner, scanCount);
  return {
    owner,
    plot,
    build: (recipe, member = owner) => member.call('buildMap', { plotId: plot.id, ...recipe }),
    storedMaps: () => MapProduct.list(owner.workspaceId),
  };
}

test('an editor builds a prescription of 630, 900 and 1,000 L/ha', async () => {
  const { owner, build, storedMaps } = await farmWith(5);
  await build(prescription(), await server.joinAs('editor', owner));
  const [{ zones }] = await storedMaps();
  expect(zones.map((zone) => Math.round(zone.waterLHa))).toEqual([630, 900, 1000]);
});

test('with 4 ready scans the server refuses, and says that 5 are needed', async () => {
  const { build } = await farmWith(4);
  await expect(build(prescription())).rejects.toMatchObject({
    reason: 'maps.tooFewScans',
    values: { needed: 5, ready: 4 },
  });
});

test('a viewer cannot build a map', async () => {
  const { owner, build } = await farmWith(5);
  const viewer = await server.joinAs('viewer', owner);
  await expect(build(LAI_MAP, viewer)).rejects.toMatchObject({ reason: 'access.viewOnly' });
});

test.each([
  ['no spray', { ...prescription(), spray: null }],
  ['no label dose', prescription({ labelDose: null })],
  ['a label dose out of range', prescription({ labelDose: 101 })],
])('a prescription with %s is refused', async (_, recipe) => {
  const { build } = await farmWith(0);
  await expect(build(recipe)).rejects.toMatchObject({ reason: 'access.invalid' });
});

test('a new prescription replaces the old one and its file', async () => {
  const { owner, plot, build, storedMaps } = await farmWith(5);
  await build(prescription({ name: 'Old' }));
  await build({ ...prescription({ name: 'New' }), variable: 'lai' });

  const maps = await storedMaps();
  expect(maps).toMatchObject([{ spray: { productName: 'New' } }]);
  expect(await server.media.list(plotPrefix(owner.workspaceId, plot.id))).toEqual([
    maps[0].fileKeys.shapes,
  ]);
});
