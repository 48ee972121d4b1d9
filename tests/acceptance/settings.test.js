import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Linking } from 'react-native';
import { createMemoryNotifier } from '../../dev/stand-ins/memoryNotifier';
import { storedText } from '../support/phone/memoryStorage';
import { openApp, server } from '../support/phone/phone';
import { fill, tap } from '../support/phone/user';

let owner, plot;

beforeEach(async () => {
  owner = await server.newAccount();
  plot = await server.addPlot(owner);
  await server.addRecord(owner, 'operations', { plotId: plot.id });
});

const onServer = (collection) => server.collection(collection).list(owner.workspaceId);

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
  expect(await storedText(phone.services.storage)).not.toMatch(
    new RegExp(`${owner.uid}|${owner.email}|${plot.name}`),
  );
});

test('the error log is shared as a file', async () => {
  const { services } = await openApp(owner);
  await services.errorLog.record(new TypeError('No such field'), 'queue');
  await tap('Settings');
  await tap(/^Share the error log/);
  await waitFor(() =>
    expect(readFileSync(services.files.shared[0].uri, 'utf8')).toMatch('TypeError: No such field'),
  );
});

test('an unverified address can be invited once its mailed link is opened', async () => {
  const guest = await server.newAccount();
  await server.unverify(guest);
  const { stores } = await openApp(guest);

  await stores.actions.sendVerification();
  await server.openMailedLink(guest.email);
  await owner.call('inviteMember', { email: guest.email, role: 'viewer' });

  expect(await onServer('members')).toHaveLength(2);
});

test('a password reset signs the phone out, and its unsent work waits for the new one', async () => {
  const phone = await openApp(owner);
  await screen.findByText(plot.name);
  await phone.faults.set({ offline: true });
  const { writer } = phone.stores.session.getState().data;
  await writer.update({ ...plot, collection: 'plots' }, { variety: 'Sangiovese' });

  await server.resetPassword(owner.email, 'a new password');
  await phone.restart();
  await fill('E-mail', owner.email);
  await fill('Password', 'a new password');
  await tap('Sign in');

  await waitFor(async () =>
    expect(await onServer('plots')).toMatchObject([{ variety: 'Sangiovese' }]),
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
