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

const expectStored = ({ workspaceId }, collection, records) =>
  waitFor(async () =>
    expect(await server.collection(collection).list(workspaceId)).toMatchObject(records),
  );

test('4. Dose calculation: a TRV of 6,400 and an axial sprayer give 640 L/ha of water', async () => {
  await openCalculator();
  await fill('Tree row volume (TRV)', '6,400');
  expect(await screen.findByLabelText('Water: 640 L/ha')).toBeVisible();
});

test('5. Dose clamp: at a TRV of 20,000 water is clamped to 1,500 L/ha', async () => {
  await openCalculator();
  await fill('Tree row volume (TRV)', '20000');
  expect(await screen.findByLabelText('Water: 1500 L/ha')).toBeVisible();
});

test('"1.500" typed before choosing grams is 1500 g', async () => {
  await openCalculator({ scan: readyScan });
  await fill('Label dose', '1.500');
  await tap('g/ha');
  expect(await screen.findByLabelText('Product: 960 g/ha')).toBeVisible();
});

test('a dose typed in US units is scaled and shown in US units', async () => {
  await openCalculator({ scan: readyScan, units: 'us' });
  await tap('lb/ac');
  await fill('Label dose', '5');
  expect(await screen.findByLabelText('Product: 3.2 lb/ac')).toBeVisible();
});

test('the figure for a full tank follows a dose that the user has raised', async () => {
  await openCalculator({ scan: readyScan });
  await enterLabel();
  await tap('My own');
  await fill('Your dose', '1,6');
  expect(await screen.findByLabelText('Per full tank: 2.5 kg')).toBeVisible();
});

test('a dose above the label gives no amounts to mix', async () => {
  await openCalculator({ scan: readyScan });
  await enterLabel();
  await tap('My own');
  await fill('Your dose', '2.1');
  expect(await screen.findByLabelText('Per full tank: –')).toBeVisible();
});

test('saving stores the spray, its calculation and, if asked, its product', async () => {
  const account = await openCalculator({ scan: readyScan });
  await enterLabel();
  await fill('Product name', 'Copper');
  await tap(/^Save this product too/);
  await tap('Save as planned operation');
  await expectStored(account, 'operations', [
    { status: 'planned', waterLHa: 640, products: [{ unit: 'kg', dosePerHa: 1.28 }] },
  ]);
  await expectStored(account, 'doses', [{ trvM3Ha: 6400, labelDosePerHa: 2, productPerHa: 1.28 }]);
  await expectStored(account, 'products', [{ name: 'Copper', uses: [{ crops: ['vine'] }] }]);
});

test('correcting the row spacing warns that a planned dose stays as it is', async () => {
  await openCalculator({ scan: readyScan });
  await enterLabel();
  await tap('Save as planned operation');
  await tap('Edit plot');
  await fill('Row spacing', '3');
  expect(await screen.findByText(/^A planned spray keeps the dose/)).toBeVisible();
});
