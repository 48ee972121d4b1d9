import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createMemoryNotifier } from '../../dev/stand-ins/memoryNotifier';
import { openApp, server } from '../support/phone/phone';
import { fill, openPlot, tap } from '../support/phone/user';

const EDIT_CONTROLS =
  /^(Add a plot|Edit plot|Scan|Identify|Scan a row|Add an operation|Mark done.*|Edit: .*|Cancel operation.*)$/;

let owner, plot;

beforeEach(async () => {
  owner = await server.newAccount();
  plot = await server.addPlot(owner);
  await server.addRecord(owner, 'operations', { plotId: plot.id, notes: 'Copper' });
});

const onServer = (collection) => server.collection(collection).list(owner.workspaceId);
const storedText = async ({ services: { storage } }) =>
  (await storage.multiGet(await storage.getAllKeys())).join();

async function openSharing(tab) {
  await tap('Settings');
  await tap(/^Sharing and workspaces/);
  if (tab) await tap(tab);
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

describe('sharing', () => {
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
    const guest = await server.newAccount({ displayName: 'Bruno' });
    await openApp(owner);
    await openSharing();
    expect(await screen.findByText(/^They will see this plot .*: Top field$/)).toBeVisible();

    await fill('E-mail', ` ${guest.email.toUpperCase()}`);
    await tap('Invite');
    expect(await screen.findByLabelText('Make editor: Bruno')).toBeVisible();
  });

  test('a revoked member’s phone drops that workspace’s data', async () => {
    const viewer = await server.joinAs('viewer', owner);
    const phone = await openApp(viewer);
    await openPlot(plot.name, 'Operations');
    await screen.findByText('Copper');

    await owner.call('revokeMember', { userId: viewer.uid });

    expect(await screen.findByText('This plot is no longer here')).toBeVisible();
    await waitFor(async () => expect(await storedText(phone)).not.toMatch(/Top field|Copper/));
  });

  test('a new workspace becomes the current one', async () => {
    await openApp(owner);
    await openSharing('Workspaces');
    await tap('New workspace');
    await fill('Workspace name', 'Rossi farm');
    await tap('Create');
    await waitFor(() => expect(screen.getByLabelText('Rossi farm, Owner')).toBeChecked());
  });

  test('a workspace is deleted after its records are counted and the export is offered', async () => {
    await openApp(owner);
    await openSharing('Workspaces');
    await tap('Delete: Home farm');
    expect(await screen.findByLabelText('Operations: 1')).toBeVisible();
    expect(screen.getByLabelText('Export Home farm')).toBeVisible();

    await tap('Delete workspace');
    await waitFor(async () => expect(await onServer('plots')).toEqual([]));
  });

  test('the export offered before a deletion includes the spray register', async () => {
    await openApp(owner);
    await openSharing('Workspaces');
    await tap('Delete: Home farm');
    await tap('Export Home farm');
    expect(await screen.findByLabelText(/^Spray register/)).toBeChecked();
  });
});

describe('settings', () => {
  test('a language chosen offline holds after a restart', async () => {
    const phone = await openApp(owner);
    await tap('Settings');
    await phone.faults.set({ offline: true });
    await tap('Italiano');
    await screen.findByText('Unità di misura');
    await phone.restart({ offline: true });
    expect(await screen.findByLabelText('Impostazioni')).toBeVisible();
  });

  test('units follow the user to another phone', async () => {
    await openApp(owner);
    await tap('Settings');
    await tap('US (ac, US gal)');
    await openApp(owner);
    expect(await screen.findByText(/^1 plot · [\d.]+\sac$/)).toBeVisible();
  });

  test('with notifications denied, risk alerts link to the phone’s settings', async () => {
    await openApp(owner, { notifier: createMemoryNotifier({ granted: false }) });
    await tap('Settings');
    await tap(/^Disease risk alerts/);
    await waitFor(() => expect(screen.getByLabelText(/^Disease risk alerts/)).not.toBeChecked());
    await tap(/^Disease risk alerts/);
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('sign-out warns about unsent work', async () => {
    const { faults, services } = await openApp(owner);
    await tap('Settings');
    await faults.set({ offline: true });
    await tap('US (ac, US gal)');
    await screen.findByText('1 change is only on this phone');
    services.dialogs.answer = false;
    await tap('Sign out');
    await waitFor(() =>
      expect(services.dialogs.asked[0].message).toMatch(
        '1 change has not been sent and will be lost.',
      ),
    );
  });

  test('the next account on the phone sees nothing of the last', async () => {
    const next = await server.newAccount();
    const phone = await openApp(owner);
    await screen.findByText(plot.name);
    await tap('Settings');
    await tap('Sign out');
    await fill('E-mail', next.email);
    await fill('Password', next.password);
    await tap('Sign in');

    expect(await screen.findByLabelText('Add your first plot')).toBeVisible();
    expect(await storedText(phone)).not.toMatch(
      new RegExp(`${owner.uid}|${owner.email}|${plot.name}`),
    );
  });

  async function deleteAccountWith(password) {
    await openApp(owner);
    await tap('Settings');
    await tap('Delete account');
    await fill('Password', password);
    await tap('Delete my account');
  }

  test('a wrong password deletes nothing', async () => {
    await deleteAccountWith('not this one');
    expect(await screen.findByText('This is not your password.')).toBeVisible();
    expect(await onServer('plots')).toHaveLength(1);
  });

  test('deleting the account removes its plots and its login', async () => {
    await deleteAccountWith(owner.password);
    await fill('E-mail', owner.email);
    await fill('Password', owner.password);
    await tap('Sign in');
    expect(await screen.findByText('The e-mail address or the password is wrong.')).toBeVisible();
    expect(await onServer('plots')).toEqual([]);
  });
});
