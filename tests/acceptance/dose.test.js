import { screen, waitFor } from '@testing-library/react-native';
import { openApp, server } from '../support/phone/phone';
import { fill, openPlot, tap } from '../support/phone/user';

const readyScan = { status: 'ready', heightM: 2, thicknessM: 0.8, leafAreaM2PerM: 4 };

async function openCalculator({ scan, units } = {}) {
  const account = await server.newAccount({ units });
  const plot = await server.addPlot(account, { rowSpacingM: 2.5, areaHa: 4 });
  if (scan) await server.addRecord(account, 'scans', { plotId: plot.id, ...scan });
  await openApp(account);
  await openPlot(plot.name);
  await tap('Dose');
  await tap('Axial');
  return account;
}

async function enterLabel() {
  await fill('Tank size', '1.000');
  await tap('kg/ha');
  await fill('Label dose', '2');
}

test('4. Dose calculation: a TRV of 6,400 and an axial sprayer give 640 L/ha of water', async () => {
  await openCalculator();
  await fill('Tree row volume (TRV)', '6,400');
  expect(await screen.findByLabelText('Water: 640 L/ha')).toBeVisible();
});

test('5. Dose clamp: at a TRV of 20,000 water is clamped to 1,500 L/ha', async () => {
  await openCalculator();
  await fill('Tree row volume (TRV)', '20000');
  expect(await screen.findByLabelText('Water: 1,500 L/ha')).toBeVisible();
});

test('a TRV that cannot be read takes the last result away', async () => {
  await openCalculator();
  await fill('Tree row volume (TRV)', '6400');
  await fill('Tree row volume (TRV)', '6,4,00');
  expect(await screen.findByLabelText('Water: – L/ha')).toBeVisible();
});

test('choosing the unit after the number keeps the number as typed', async () => {
  await openCalculator({ scan: readyScan });
  await fill('Label dose', '500');
  await tap('g/ha');
  expect(await screen.findByLabelText('Product: 320 g/ha')).toBeVisible();
});

test('a dose typed in US units is scaled and shown in US units', async () => {
  await openCalculator({ scan: readyScan, units: 'us' });
  await tap('lb/ac');
  await fill('Label dose', '5');
  expect(await screen.findByLabelText('Product: 3.2 lb/ac')).toBeVisible();
});

test('the tanks follow a dose that the user has raised', async () => {
  await openCalculator({ scan: readyScan });
  await enterLabel();
  await fill('Dose to apply (optional)', '1,6');
  expect(await screen.findByLabelText('2 full tanks, each: 2.5 kg in 1,000 L')).toBeVisible();
});

test('a dose above the label gives no amounts to mix', async () => {
  await openCalculator({ scan: readyScan });
  await enterLabel();
  await fill('Dose to apply (optional)', '2.1');
  expect(screen.queryByLabelText(/full tanks/)).toBeNull();
});

test('saving plans a spray with the dose from the latest scan', async () => {
  const { workspaceId } = await openCalculator({ scan: readyScan });
  await enterLabel();
  await tap('Save as planned operation');
  await waitFor(async () =>
    expect(await server.collection('operations').list(workspaceId)).toMatchObject([
      { status: 'planned', waterLHa: 640, products: [{ unit: 'kg', dosePerHa: 1.28 }] },
    ]),
  );
});

test('correcting the row spacing warns that a planned dose stays as it is', async () => {
  await openCalculator({ scan: readyScan });
  await enterLabel();
  await tap('Save as planned operation');
  await tap('Edit plot');
  await fill('Row spacing', '3');
  expect(await screen.findByText(/^A planned spray keeps the dose/)).toBeVisible();
});
