import { screen, waitFor } from '@testing-library/react-native';
import { storedText } from '../support/phone/memoryStorage';
import { openApp, server } from '../support/phone/phone';
import { fill, openPlot, tap } from '../support/phone/user';

const EDIT_CONTROLS =
  /^(Add a plot|Select|Edit plot|Scan|Identify|Scan a row|Add an operation|Mark done.*|Edit: .*|Cancel operation.*)$/;

let owner, plot;

beforeEach(async () => {
  owner = await server.newAccount();
  plot = await server.addPlot(owner);
  await server.addRecord(owner, 'operations', { plotId: plot.id, notes: 'Copper' });
});

const onServer = (collection) => server.collection(collection).list(owner.workspaceId);

async function openSharing(tab) {
  await tap('Settings');
  await tap(/^Sharing and workspaces/);
  if (tab) await tap(tab);
}

async function startDeletingWorkspace() {
  await openApp(owner);
  await openSharing('Workspaces');
  await tap('Delete: Home farm');
}

async function editControlsOfPlot() {
  const seen = new Set();
  async function lookOnceShown(text) {
    await screen.findByText(text);
    screen
      .queryAllByLabelText(EDIT_CONTROLS)
      .forEach(({ props }) => seen.add(props.accessibilityLabel));
  }
  await lookOnceShown(plot.name);
  await openPlot(plot.name);
  await lookOnceShown('About this plot');
  await tap('Scans');
  await lookOnceShown('No scans yet');
  await tap('Operations');
  await lookOnceShown('Copper');
  return [...seen];
}

test('10. Viewer access: a viewer on a shared plot finds the edit controls hidden', async () => {
  await openApp(await server.joinAs('viewer', owner));
  expect(await editControlsOfPlot()).toEqual([]);
});

test('an editor on a shared plot has every edit control', async () => {
  await openApp(await server.joinAs('editor', owner));
  expect(await editControlsOfPlot()).toHaveLength(EDIT_CONTROLS.source.split('|').length);
});

test('an editor’s change to the owner’s record reaches the server', async () => {
  await openApp(await server.joinAs('editor', owner));
  await openPlot(plot.name, 'Operations');
  await tap(/^Cancel operation/);
  await waitFor(async () =>
    expect(await onServer('operations')).toMatchObject([
      { status: 'cancelled', ownerId: owner.uid },
    ]),
  );
});

test('an invitation first names the plots that the person will see', async () => {
  await openApp(owner);
  await openSharing();
  expect(await screen.findByText(/^They will see this plot .*: Top field$/)).toBeVisible();
});

test('someone invited by an address typed in capitals joins the people', async () => {
  const guest = await server.newAccount({ displayName: 'Bruno' });
  await openApp(owner);
  await openSharing();
  await fill('E-mail', ` ${guest.email.toUpperCase()}`);
  await tap('Invite');
  expect(await screen.findByLabelText('Make editor: Bruno')).toBeVisible();
});

test('"now has access" goes when that access is revoked', async () => {
  const guest = await server.newAccount({ displayName: 'Bruno' });
  await openApp(owner);
  await openSharing();
  await fill('E-mail', guest.email);
  await tap('Invite');
  await screen.findByText(/now has access/);

  await tap('Revoke: Bruno');

  await waitFor(() => expect(screen.queryByText(/now has access/)).toBeNull());
});

test('an invited person is told so, and opens the farm from there', async () => {
  const guest = await server.newAccount({ displayName: 'Bruno' });
  await openApp(guest);
  await owner.call('inviteMember', { email: guest.email, role: 'viewer' });

  await screen.findByText('You have access to Home farm (Ada)');
  await tap('Open its plots');

  expect(await screen.findByText(plot.name)).toBeVisible();
});

test('a revoked member’s phone drops that workspace’s data', async () => {
  const viewer = await server.joinAs('viewer', owner);
  const phone = await openApp(viewer);
  await openPlot(plot.name, 'Operations');
  await screen.findByText('Copper');

  await owner.call('revokeMember', { userId: viewer.uid });

  expect(await screen.findByText('This plot is no longer here')).toBeVisible();
  await waitFor(async () =>
    expect(await storedText(phone.services.storage)).not.toMatch(/Top field|Copper/),
  );
});

test('a new workspace becomes the current one', async () => {
  await openApp(owner);
  await openSharing('Workspaces');
  await tap('New workspace');
  await fill('Workspace name', 'Rossi farm');
  await tap('Create');
  await waitFor(() => expect(screen.getByLabelText('Rossi farm, Owner')).toBeChecked());
});

test('deleting a workspace first counts its records', async () => {
  await startDeletingWorkspace();
  expect(await screen.findByLabelText('Operations: 1')).toBeVisible();
});

test('deleting a workspace removes its plots once confirmed', async () => {
  await startDeletingWorkspace();
  await screen.findByLabelText('Operations: 1');

  await tap('Delete workspace');
  await waitFor(async () => expect(await onServer('plots')).toEqual([]));
});

test('the export offered before a deletion includes the spray register', async () => {
  await startDeletingWorkspace();
  expect(await screen.findByLabelText('Export Home farm')).toBeVisible();
  await tap('Export Home farm');
  expect(await screen.findByLabelText(/^Spray register/)).toBeChecked();
});
