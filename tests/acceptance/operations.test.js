import { screen, waitFor } from '@testing-library/react-native';
import { openApp, server } from '../support/phone/phone';
import { fill, openPlot, pick, tap } from '../support/phone/user';

const clock = { now: () => '2026-09-02T08:00:00.000Z' };
const copper = {
  name: 'Copper',
  authorisationNumber: null,
  unit: 'kg',
  labelDosePerHa: 2,
  dosePerHa: 1.28,
  reentryHours: 48,
  preHarvestDays: 21,
};
const plannedSpray = { plannedFor: '2026-08-30', products: [copper] };

async function openOperations(fields) {
  const account = await server.newAccount();
  const plot = await server.addPlot(account);
  const saved =
    fields && (await server.addRecord(account, 'operations', { plotId: plot.id, ...fields }));
  const phone = await openApp(account, { clock });
  await openPlot(plot.name, 'Operations');
  return { phone, saved, stored: () => server.collection('operations').list(account.workspaceId) };
}

test('a plain operation needs only a type', async () => {
  const { stored } = await openOperations();
  await tap('Add an operation');
  await tap('Fertilize');
  await tap('Save');
  await waitFor(async () =>
    expect(await stored()).toMatchObject([{ type: 'fertilize', plannedFor: '2026-09-02' }]),
  );
});

test('marking a spray done on its real day starts the pre-harvest interval from that day', async () => {
  await openOperations(plannedSpray);
  await tap('Mark done');
  await pick('Done on', '2026-09-01');
  await tap('Save');
  expect(await screen.findByText(/^Harvest from 22 Sep/)).toBeVisible();
});

test('a time picker sets no time until one is chosen', async () => {
  await openOperations(plannedSpray);
  await tap('Mark done');
  await tap('Start time: Not set');
  expect(screen.getByLabelText('Start time: Not set')).toBeVisible();
  await tap('Use 08:00');
  expect(screen.getByLabelText('Start time: 08:00')).toBeVisible();
});

test('a cancelled plan comes back with Undo', async () => {
  await openOperations(plannedSpray);
  await tap('Cancel operation: Spray');
  await tap('Undo');
  expect(await screen.findByLabelText('Mark done')).toBeVisible();
});

test('a blank pre-harvest interval does not clear a spray for a harvest just ahead', async () => {
  await openOperations({ type: 'harvest', plannedFor: '2026-09-07' });
  await screen.findByText('Harvest');
  await tap('Add an operation');
  await tap('Spray');
  expect(await screen.findByText(/^A harvest is planned 5 days later/)).toBeVisible();
});

test('planning a harvest inside a pre-harvest interval warns before it is saved', async () => {
  await openOperations(plannedSpray);
  await screen.findByText(/^Copper/);
  await tap('Add an operation');
  await tap('Harvest');
  expect(await screen.findByText(/too soon after the spray of 2 Sep/)).toBeVisible();
});

test('an edit keeps what a teammate changed while the form was open', async () => {
  const { saved, stored } = await openOperations(plannedSpray);
  await tap('Edit: Spray');
  await server
    .collection('operations')
    .update(saved.workspaceId, saved.id, { plannedFor: '2026-09-05' });
  await fill('Notes', 'East rows first');
  await tap('Save');
  await waitFor(async () =>
    expect(await stored()).toMatchObject([{ plannedFor: '2026-09-05', notes: 'East rows first' }]),
  );
});

test('a changed form stays open when the user declines to discard it', async () => {
  const { phone } = await openOperations();
  phone.services.dialogs.answer = false;
  await tap('Add an operation');
  await fill('Notes', 'Half written');
  await tap('Close');
  expect(screen.getByDisplayValue('Half written')).toBeVisible();
});
