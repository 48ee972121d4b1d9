import { openSimulatedPhone, settle } from '../../../../tests/support/simulation/simulatedPhone';
import { createSimulatedServer } from '../../../../tests/support/simulation/simulatedServer';
import { selectWorkspaces } from '../selectors';

let server, phone;

beforeEach(async () => {
  server = createSimulatedServer();
  phone = await openSimulatedPhone(server);
  server.set({
    workspaces: [...server.workspaces, { id: 'other', name: 'Home farm', role: 'viewer' }],
  });
  await settle();
});

test('a shared workspace keeps its owner’s name after a restart with no signal', async () => {
  server.set({ online: false });
  await phone.restart();
  expect(selectWorkspaces(phone.state()).map(({ name }) => name)).toEqual([
    'Home farm',
    'Home farm (Bruno)',
  ]);
});

test('the owner’s name and address leave the phone with the workspace', async () => {
  server.set({ workspaces: server.workspaces.slice(0, 1) });
  await settle();
  expect(await phone.storedText()).not.toMatch(/bruno/i);
});
