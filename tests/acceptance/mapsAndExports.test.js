import { screen, waitFor } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { openApp, server } from '../support/phone/phone';
import { addScannedPlot } from '../support/server/scannedPlot.mjs';
import { fill, openPlot, pick, tap } from '../support/phone/user';

const PRESCRIPTION = {
  kind: 'prescription',
  variable: 'trv',
  spray: { sprayerType: 'axial', product: { basis: 'area', labelUnit: 'kg/ha', labelDose: 2 } },
};

async function farmWith(scanCount, recipe) {
  const owner = await server.newAccount();
  const { plot } = await addScannedPlot(server, owner, scanCount);
  if (recipe) await owner.call('buildMap', { plotId: plot.id, ...recipe });
  return { owner, plot };
}

async function openPrescription(plot) {
  await openPlot(plot.name, 'Maps');
  await tap('Prescription');
}

async function openCsvExport(plot) {
  await openPlot(plot.name);
  await tap('Export and report');
  await tap('CSV');
}

async function sharedFile({ services }) {
  await waitFor(() => expect(services.files.shared).toHaveLength(1));
  return services.files.shared[0];
}

test('9. Prescription map minimum: with 4 ready scans the app blocks it and states that 5 ready scans are needed', async () => {
  const { owner, plot } = await farmWith(4);
  await openApp(owner);
  await openPrescription(plot);

  expect(await screen.findByText(/^5 ready scans are needed.* has 4\.$/)).toBeVisible();
  expect(screen.getByLabelText('Build map')).toBeDisabled();
});

test('11. CSV export: the share sheet opens with one row per scan and the canopy columns', async () => {
  const { owner, plot } = await farmWith(2);
  const phone = await openApp(owner);
  await openCsvExport(plot);
  await tap('Export CSV');

  const rows = parse(readFileSync((await sharedFile(phone)).uri), { bom: true, columns: true });
  expect(rows).toHaveLength(2);
  expect(rows).toContainEqual(
    expect.objectContaining({
      height_m: '2',
      thickness_m: '1',
      volume_m3_per_m: '2',
      lai_m2_per_m2: '1.6',
      lwa_m2_per_ha: '16000',
      trv_m3_per_ha: '8000',
    }),
  );
});

test('a period without records cannot be exported', async () => {
  const { owner, plot } = await farmWith(2);
  await openApp(owner);
  await openCsvExport(plot);
  await pick('From', '2026-06-02');

  expect(await screen.findByText('These choices leave nothing to export.')).toBeVisible();
  expect(screen.getByLabelText('Export CSV')).toBeDisabled();
});

test('a prescription for 2,000 g/ha with an axial sprayer shows 630, 900 and 1,000 L/ha', async () => {
  const { owner, plot } = await farmWith(5);
  await openApp(owner);
  await openPrescription(plot);
  await tap('Build map');
  await tap('Axial');
  await tap('g/ha');
  await fill('Label dose', '2000');
  await tap('Build map');

  const rates = await screen.findAllByText(/^Water .* L\/ha$/);
  expect(rates.map((rate) => rate.props.children)).toEqual([
    'Water 1000 L/ha',
    'Water 900 L/ha',
    'Water 630 L/ha',
  ]);
});

test('a viewer can export a map', async () => {
  const { owner, plot } = await farmWith(5, PRESCRIPTION);
  const phone = await openApp(await server.joinAs('viewer', owner));
  await openPrescription(plot);
  await tap('TIFF');

  expect(await sharedFile(phone)).toMatchObject({ mimeType: 'image/tiff' });
});

test('a viewer gets no button to build a map', async () => {
  const { owner, plot } = await farmWith(5, PRESCRIPTION);
  await openApp(await server.joinAs('viewer', owner));
  await openPrescription(plot);
  await screen.findByText('Water 900 L/ha');
  expect(screen.queryByLabelText(/^Build/)).toBeNull();
});

test('a change of row spacing withdraws the rates and says why', async () => {
  const { owner, plot } = await farmWith(5, PRESCRIPTION);
  await openApp(owner);
  await openPrescription(plot);
  await screen.findByText('Water 900 L/ha');
  await server.addPlot(owner, { id: plot.id, rowSpacingM: 3 });

  expect(await screen.findByText(/^The row spacing has changed/)).toBeVisible();
  expect(screen.queryByText('Water 900 L/ha')).toBeNull();
});

test('an outdated prescription is built again with nothing typed', async () => {
  const { owner, plot } = await farmWith(5, PRESCRIPTION);
  await server.addPlot(owner, { id: plot.id, rowSpacingM: 3 });
  await openApp(owner);
  await openPrescription(plot);
  await tap('Build map');
  await screen.findByLabelText('Base dose: 1.5 kg/ha in 750 L/ha');
  await tap('Build map');

  expect(await screen.findByText('Water 750 L/ha')).toBeVisible();
});

test('a built map opens after a restart with no signal', async () => {
  const { owner, plot } = await farmWith(5, PRESCRIPTION);
  const MapSurface = jest.fn(() => null);
  const zonesAreDrawn = () =>
    waitFor(() => expect(MapSurface.mock.lastCall[0].areas).toHaveLength(3));
  const phone = await openApp(owner, { MapSurface });
  await openPrescription(plot);
  await zonesAreDrawn();

  await phone.restart({ offline: true });
  await openPrescription(plot);

  await zonesAreDrawn();
  expect(screen.getByText('Water 900 L/ha')).toBeVisible();
});
