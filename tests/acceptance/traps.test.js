import { screen, waitFor } from '@testing-library/react-native';
import { openApp, server } from '../support/phone/phone';
import { openPlot, pick, tap } from '../support/phone/user';

const clock = { now: () => '2026-05-10T08:00:00.000Z' };

async function orchardWithTrap() {
  const owner = await server.newAccount();
  const plot = await server.addPlot(owner, { crop: 'fruit', species: 'apple' });
  const trap = { plotId: plot.id, pest: 'codlingMoth', threshold: 5, placedOn: '2026-05-03' };
  await server.addRecord(owner, 'traps', trap);
  return { owner, plot };
}

async function openFromPlot(account, plot, link) {
  const phone = await openApp(account, { clock });
  await openPlot(plot.name);
  await tap(link);
  return phone;
}

test("an editor's count made offline sets the first catch of the owner's plot", async () => {
  const { owner, plot } = await orchardWithTrap();
  const phone = await openFromPlot(
    await server.joinAs('editor', owner),
    plot,
    'Traps, Due for a count',
  );
  await phone.faults.set({ offline: true });
  await tap('Count');
  await tap('Save 7');
  await screen.findByText('7 in the week to 10 May');
  await phone.faults.set({ offline: false });
  await waitFor(async () =>
    expect(await server.collection('plots').list(owner.workspaceId)).toMatchObject([
      { firstCatches: { codlingMoth: '2026-05-10' } },
    ]),
  );
});

test('a viewer can neither count nor edit a trap', async () => {
  const { owner, plot } = await orchardWithTrap();
  await openFromPlot(await server.joinAs('viewer', owner), plot, /^Traps, /);
  await screen.findByText('Weekly threshold');
  expect(screen.queryAllByLabelText(/^(Count|Edit: .*|Add a trap)$/)).toEqual([]);
});

test("a bloom date from last season is refused, with this season's first day", async () => {
  const { owner, plot } = await orchardWithTrap();
  await openFromPlot(owner, plot, /^Season and models, Waiting for a date: Fire blight/);
  await tap('Enter the date: Bloom and fire blight');
  await pick('First flowers', '2025-04-20');
  await tap('Save');
  expect(await screen.findByText(/which began on 1 Jan 2026/)).toBeVisible();
});
