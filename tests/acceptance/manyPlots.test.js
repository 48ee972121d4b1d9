import { screen, waitFor } from '@testing-library/react-native';
import { openApp, server } from '../support/phone/phone';
import { fill, tap } from '../support/phone/user';

const DONE = { status: 'done', doneOn: '2026-06-02', doneAt: '2026-06-02T06:00:00.000Z' };

let owner, phone;

const savedPlots = () => server.collection('plots').list(owner.workspaceId);

// An editor selects two of the owner's three plots, each of which has been sprayed once.
beforeEach(async () => {
  owner = await server.newAccount();
  for (const [id, parcelRef] of Object.entries({ a: '12/45', b: '12/46', c: '112/3' })) {
    await server.addPlot(owner, { id, parcelRef, rowSpacingM: 2.5 });
    await server.addRecord(owner, 'operations', { plotId: id, ...DONE });
  }
  phone = await openApp(await server.joinAs('editor', owner));
  await fill('Search plots', '12');
  await tap('Select');
  await tap('All (2)');
});

test('a spacing that is set offline reaches the selected plots and no other', async () => {
  await phone.faults.set({ offline: true });
  await tap('Change');
  await fill('Row spacing', '3');
  await tap('Save');
  await screen.findByText('2 plots changed');

  await phone.restart();

  await waitFor(async () =>
    expect((await savedPlots()).map(({ rowSpacingM }) => rowSpacingM)).toEqual([3, 3, 2.5]),
  );
});

test('deleting first counts the sprays of the selected plots', async () => {
  await tap('Delete');
  expect(await screen.findByLabelText('Logged sprays: 2')).toBeVisible();
});

test('deleting removes the selected plots and no other', async () => {
  await tap('Delete');
  await tap('Delete for good');
  await waitFor(async () => expect(await savedPlots()).toMatchObject([{ id: 'c' }]));
});
