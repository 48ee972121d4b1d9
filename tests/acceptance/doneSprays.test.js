import { screen, waitFor } from '@testing-library/react-native';
import { openApp, server } from '../support/phone/phone';
import { fill, tap } from '../support/phone/user';

const clock = { now: () => '2026-09-02T08:00:00.000Z' };
const product = (name) => ({
  name,
  unit: 'kg',
  dosePerHa: 1,
  reentryHours: 48,
  preHarvestDays: 21,
});
const DONE = {
  status: 'done',
  doneOn: '2026-09-01',
  doneAt: '2026-09-01T10:00:00.000Z',
  products: [product('Copper'), product('Sulphur')],
};

/** The Work tab, with a spray of copper on each of the named plots. */
async function openWork(fields, plotNames = ['Top field']) {
  const account = await server.newAccount();
  const operations = server.collection('operations');
  const ids = [];
  for (const name of plotNames) {
    const plot = await server.addPlot(account, { name });
    const plan = {
      plotId: plot.id,
      batchId: 'batch',
      plannedFor: '2026-09-01',
      products: [product('Copper')],
    };
    ids.push((await server.addRecord(account, 'operations', { ...plan, ...fields })).id);
  }
  const phone = await openApp(account, { clock });
  await tap('Work');
  await screen.findByText(/^Copper/);
  return {
    phone,
    account,
    changeOnServer: (changes) => operations.update(account.workspaceId, ids[0], changes),
    stored: () => Promise.all(ids.map((id) => operations.get(account.workspaceId, id))),
  };
}

const expectStored = (stored, expected) =>
  waitFor(async () => expect(await stored()).toMatchObject(expected));

test('a spray marked done offline keeps its product, although the plan was changed meanwhile', async () => {
  const { phone, changeOnServer, stored } = await openWork();
  await phone.faults.set({ offline: true });
  await tap('Mark done');
  await tap('Save');
  await changeOnServer({ products: [product('Sulphur')] });
  await phone.faults.set({ offline: false });
  await expectStored(stored, [{ status: 'done', products: [{ name: 'Copper' }] }]);
});

test('an open edit of a plan is refused and kept once someone has marked it done', async () => {
  const { changeOnServer } = await openWork();
  await tap('Edit: Spray');
  await fill('Notes', 'East rows first');
  await changeOnServer(DONE);
  await screen.findByText(/Sulphur/, { includeHiddenElements: true });
  await tap('Save');
  expect(await screen.findByText(/^Someone has since marked this as done/)).toBeVisible();
  expect(screen.getByDisplayValue('East rows first')).toBeVisible();
});

test('changing the type of a plan offline leaves the spray that was done meanwhile', async () => {
  const { phone, changeOnServer, stored } = await openWork();
  await phone.faults.set({ offline: true });
  await tap('Edit: Spray');
  await tap('Fertilize');
  await tap('Save');
  await changeOnServer(DONE);
  await phone.faults.set({ offline: false });
  await screen.findByText(/^1 change was not accepted/);
  expect(await stored()).toMatchObject([{ type: 'spray', ...DONE }]);
});

test('cancelling a done spray names the bans that it lifts, and records who did it and when', async () => {
  const { phone, account, stored } = await openWork(DONE);
  await tap('Correct: Spray');
  await tap('Cancelled');
  await tap('Save');
  const corrections = [{ userId: account.uid, at: clock.now(), before: { doneOn: '2026-09-01' } }];
  await expectStored(stored, [{ status: 'cancelled', corrections }]);
  expect(phone.services.dialogs.asked[0].message).toMatch(/lifts “Harvest from 22 Sep/);
});

test('some plots of one spray are marked done at once', async () => {
  const { stored } = await openWork({}, ['East', 'North', 'West']);
  await tap('Mark done');
  await tap('Plots: 3 of 3');
  await tap('North');
  await tap('Save');
  await expectStored(stored, [{ status: 'done' }, { status: 'planned' }, { status: 'done' }]);
});
