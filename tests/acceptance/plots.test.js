import { screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { feature, field, geoJsonText, square } from '../support/fieldShapes.mjs';
import { selectCopy } from '../../frontend/src/sync/selectors';
import { openApp, server } from '../support/phone/phone';
import { openPlot, tap } from '../support/phone/user';

let account;
beforeEach(async () => {
  account = await server.newAccount();
});

const savedPlots = () => server.collection('plots').list(account.workspaceId);

test('1. New account: Plots shows the empty state, with "Add your first plot"', async () => {
  await openApp(account);
  expect(await screen.findByRole('button', { name: 'Add your first plot' })).toBeOnTheScreen();
});

test('a viewer of an empty workspace is offered no way to add a plot', async () => {
  const viewer = await server.joinAs('viewer', account);
  await openApp(viewer);
  await tap(/switch workspace$/);
  await tap('Home farm (Ada), Viewer · owned by Ada');

  await screen.findByText(/once the owner or an editor adds them/);
  expect(screen.queryByLabelText(/^(Add|Import)/)).toBeNull();
});

test('a card gives the crop, the area and the latest LAI', async () => {
  const { id } = await server.addPlot(account, { crop: 'fruit', species: 'apple' });
  const latestScan = { heightM: 2, thicknessM: 0.8, leafAreaM2PerM: 5 };
  await server.Summary.set(account.workspaceId, id, { plotId: id, latestScan });
  await openApp(account);
  expect(await screen.findByLabelText(/^Top field, Apple, 1.26.ha, LAI 2.00/)).toBeOnTheScreen();
});

test('a card drops the LAI of a scan that is deleted offline', async () => {
  const { id: plotId } = await server.addPlot(account);
  const measures = { heightM: 2, thicknessM: 0.8, leafAreaM2PerM: 5 };
  const scan = await server.addRecord(account, 'scans', { plotId, status: 'ready', ...measures });
  const latestScan = { id: scan.id, ...measures };
  await server.Summary.set(account.workspaceId, plotId, { plotId, latestScan });
  const { faults, stores } = await openApp(account);
  await screen.findByLabelText(/LAI 2.00/);
  const { store, writer } = stores.session.getState().data;
  await waitFor(() => expect(selectCopy(store.getState(), 'scans').status).toBe('fresh'));

  await faults.set({ offline: true });
  await writer.remove({ ...scan, collection: 'scans' });

  await waitFor(() => expect(screen.queryByLabelText(/LAI 2.00/)).toBeNull());
});

describe('deleting a plot', () => {
  beforeEach(async () => {
    const { id: plotId } = await server.addPlot(account);
    await server.addRecord(account, 'operations', { plotId });
    await server.addRecord(account, 'operations', {
      plotId,
      status: 'done',
      doneAt: '2026-06-02T06:00:00.000Z',
    });
    await openApp(account);
    await openPlot('Top field');
    await tap('Edit plot');
    await tap('Delete plot');
  });

  test('first counts the sprays that would go with it', async () => {
    expect(await screen.findByLabelText('Logged sprays: 1')).toBeOnTheScreen();
  });

  test('removes it once confirmed', async () => {
    await tap('Delete for good');
    await screen.findByText('Add your first plot');
    await waitFor(async () => expect(await savedPlots()).toHaveLength(0));
  });
});

describe('importing boundaries', () => {
  const vineyard = feature(field(square(100)), { name: 'Côte', use: 'Vite' });
  const grove = feature(field(square(50, [200, 0])), { name: 'Low', use: 'Olivo' });

  async function chooseFile(text) {
    const { folder, services } = await openApp(account);
    writeFileSync(path.join(folder, 'FARM.GEOJSON'), text);
    services.files.willPick(path.join(folder, 'FARM.GEOJSON'));
    await tap(/^Import/);
    await tap('Choose a file');
  }

  test('leaves a field unticked that is already a plot', async () => {
    await server.addPlot(account, { boundary: vineyard.geometry, areaHa: 1 });
    await chooseFile(geoJsonText([vineyard, grove]));

    await screen.findByText('Same ground as Top field');
    expect(screen.getByRole('checkbox', { name: /^Côte/ })).not.toBeChecked();
  });

  test('says why a file cannot be read', async () => {
    await chooseFile('name;area');
    expect(await screen.findByText(/^This kind of file cannot be read/)).toBeOnTheScreen();
  });
});
