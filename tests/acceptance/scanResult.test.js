import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { encodeCloud } from '@leafwall/core/cloud/phoneCloud.js';
import { recordPrefix } from '@leafwall/core/records/mediaKeys.js';
import { openApp, server } from '../support/phone/phone';
import { fill, openPlot, tap } from '../support/phone/user';

const MEASURES = { heightM: 2, thicknessM: 0.8, leafAreaM2PerM: 5, gapShare: 0 };
const PLACEMENT = { foliageBaseM: 0.6, stretchM: 6, points: 1, photosSkipped: 0 };
const ONE_POINT = { positions: [0, 0, 1], colors: [0, 128, 0] };

async function addScan(fields) {
  const account = await server.newAccount();
  const plot = await server.addPlot(account, { rowSpacingM: 2.5 });
  const scan = await server.addUploadedScan(account, { plotId: plot.id, ...fields });
  return { account, plot, scan };
}

async function finishOnServer({ account, scan }, measures) {
  const modelKey = `${recordPrefix('scans', scan)}cloud.bin`;
  const plyKey = `${recordPrefix('scans', scan)}cloud.ply`;
  await server.addFile(modelKey, Buffer.from(encodeCloud(ONE_POINT)));
  await server.addFile(plyKey, Buffer.from('ply'));
  const results = { status: 'ready', ...MEASURES, ...PLACEMENT, modelKey, plyKey, ...measures };
  const { id, plotId, photoCount } = scan;
  await server.addRecord(account, 'scans', { id, plotId, photoCount, ...results });
}

async function openScan({ account, plot }, status) {
  const phone = await openApp(account);
  await openPlot(plot.name, 'Scans');
  await tap(new RegExp(`, ${status}, `));
  return phone;
}

async function openReadyScan(measures) {
  const farm = await addScan();
  await finishOnServer(farm, measures);
  return { ...farm, phone: await openScan(farm, 'Ready') };
}

test('3. Canopy formulas: a scan that finishes 2.0 m high and 0.8 m thick on 2.5 m rows shows LWA 16,000 m²/ha and TRV 6,400 m³/ha', async () => {
  const farm = await addScan({ status: 'processing' });
  await openScan(farm, 'Processing');

  await finishOnServer(farm, { heightM: 2, thicknessM: 0.8 });

  expect(await screen.findByLabelText('LWA: 16,000 m²/ha')).toBeVisible();
  expect(screen.getByLabelText('TRV: 6,400 m³/ha')).toBeVisible();
});

test('a scan being processed shows the stage that it has reached', async () => {
  await openScan(await addScan({ status: 'processing', stage: 'depth' }), 'Processing');

  expect(await screen.findByRole('progressbar', { name: 'Building the 3D model' })).toBeVisible();
});

test('correcting the row spacing corrects the measures of a finished scan', async () => {
  const { account, plot } = await openReadyScan();

  await server.addPlot(account, { id: plot.id, rowSpacingM: 4 });

  expect(await screen.findByLabelText('TRV: 4,000 m³/ha')).toBeVisible();
});

test('a row with many gaps warns that TRV counts them as canopy', async () => {
  await openReadyScan({ gapShare: 0.25 });

  expect(await screen.findByText(/Gaps make up 25% of this row/)).toBeVisible();
});

test('saying that they are separate trees takes the gaps out of TRV', async () => {
  await openReadyScan({ gapShare: 0.25 });

  await tap('These are separate trees');

  expect(await screen.findByLabelText('TRV: 4,800 m³/ha')).toBeVisible();
});

test('an earlier scan of wide-set olives leads to a dose once their shape is chosen', async () => {
  const { account, plot } = await openReadyScan({ gapShare: 0.25 });
  await server.addPlot(account, { id: plot.id, crop: 'olive', plantSpacingM: 6 });
  await screen.findByText(/no dose until the shape of the rows is chosen/);
  expect(screen.queryByLabelText('Calculate the dose')).toBeNull();

  await tap('Separate trees');

  expect(await screen.findByLabelText('Calculate the dose')).toBeVisible();
});

test('a canopy thicker than the row spacing leads to no dose', async () => {
  await openReadyScan({ thicknessM: 3 });

  await screen.findByText(/the rows are only 2.50.m apart/);
  expect(screen.queryByLabelText('Calculate the dose')).toBeNull();
});

test('a scan by the earlier method keeps its figures when measuring again fails', async () => {
  await openReadyScan();

  await tap('Measure again');

  await screen.findByText(/because measuring again failed/);
  expect(screen.getByLabelText('TRV: 6,400 m³/ha')).toBeVisible();
});

test('a finished scan takes a label', async () => {
  const { scan } = await openReadyScan();

  await tap('Name this scan');
  await fill('Name (optional)', 'Row 12');
  await tap('Save the name');

  const stored = () => server.collection('scans').get(scan.workspaceId, scan.id);
  await waitFor(async () => expect((await stored()).label).toBe('Row 12'));
});

test('a row that cannot be scanned is measured by tape, with no signal', async () => {
  const farm = await addScan({ status: 'failed', error: 'scans.stalled' });
  const phone = await openScan(farm, 'Failed');
  await phone.faults.set({ offline: true });

  await tap('Measure by tape');
  await fill('Height', '2');
  await fill('Width', '0,8');
  await tap('Save the measures');
  await waitFor(() => expect(screen.queryByLabelText('Save the measures')).toBeNull());
  await phone.restart({ offline: true });
  await openPlot(farm.plot.name);

  expect(await screen.findByLabelText('TRV: 6,400 m³/ha')).toBeVisible();
});

test('a cloud that has been seen opens again with no connection', async () => {
  const { phone, plot } = await openReadyScan();
  await screen.findByLabelText('3D model of the row');

  await phone.restart({ offline: true });
  await openPlot(plot.name, 'Scans');
  await tap(/, Ready, /);

  expect(await screen.findByLabelText('3D model of the row')).toBeVisible();
});

test('the full cloud goes to the share sheet', async () => {
  const { phone } = await openReadyScan();
  const { shared } = phone.services.files;

  await tap('Share 3D model (PLY)');

  await waitFor(() => expect(shared).toHaveLength(1));
  expect(readFileSync(shared[0].uri, 'utf8')).toBe('ply');
});

test('Retry has the server process a failed scan again', async () => {
  await openScan(await addScan({ status: 'failed', error: 'scans.stalled' }), 'Failed');

  await tap('Retry');

  // The scan holds two photos, so the new attempt ends with a reason of its own.
  expect(await screen.findByText(/at least 30/)).toBeVisible();
});

test('a deleted scan leaves the list', async () => {
  await openReadyScan();

  await tap('Delete scan');

  expect(await screen.findByText('No scans yet')).toBeVisible();
});

test('a viewer cannot retry, repeat or delete a scan', async () => {
  const farm = await addScan({ status: 'failed', error: 'scans.stalled' });
  await openScan({ ...farm, account: await server.joinAs('viewer', farm.account) }, 'Failed');

  await screen.findByText('Scan failed');
  expect(screen.queryByLabelText(/^(Retry|Scan again|Delete scan)$/)).toBeNull();
});
