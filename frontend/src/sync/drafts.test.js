import { openSimulatedPhone, settle } from '../../../tests/support/simulation/simulatedPhone';
import { createSimulatedServer } from '../../../tests/support/simulation/simulatedServer';

let server, phone;

const draftNames = () => phone.data().keys.within('drafts').names();

beforeEach(async () => {
  server = createSimulatedServer();
  server.addPlot();
  phone = await openSimulatedPhone(server);
  const { keys, folder } = phone.data();
  await keys.write('drafts/walk-plot', { photoCount: 1 });
  await keys.write('drafts/boundary-home', { corners: [] });
  await phone.services.files.keep('camera', `${folder}/drafts/walk-plot/1.jpg`);
});

describe('when a colleague deletes a plot', () => {
  beforeEach(() => {
    server.remove('plots', { id: 'plot' });
    return settle();
  });

  test('its drafts go, and the others stay', async () => {
    expect(await draftNames()).toEqual(['boundary-home']);
  });

  test('its drafts’ photos go', () => {
    expect(phone.services.files.paths.size).toBe(0);
  });
});

test('all of a workspace’s drafts go when the user no longer belongs to it', async () => {
  server.set({ workspaces: [] });
  await settle();
  expect(await draftNames()).toEqual([]);
});

test('a refused plot’s draft goes when that plot is discarded', async () => {
  server.set({ outcomes: ['refused'] });
  await phone.create('plots', { id: 'new' });
  await phone.data().keys.write('drafts/walk-new', { photoCount: 1 });
  await phone.data().writes.discard(phone.state().writes);
  expect(await draftNames()).not.toContain('walk-new');
});

test('the draft of a plot that was deleted offline is no longer unfinished work', async () => {
  server.set({ online: false });
  await phone.remove('plots', 'plot');
  expect(await phone.stores.actions.countWorkOnPhone()).toMatchObject({ drafts: 1 });
});
