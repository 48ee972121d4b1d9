import { getAuth } from 'firebase-admin/auth';
import assert from 'node:assert/strict';
import { addPlot, newAccount } from '../../../tests/support/server/server.mjs';

async function verifyAddress({ t, text, tap, see, shot }, account) {
  await tap(`${t('settings.checkVerified')}: ${account.email}`);
  await see(t('settings.refusal.notVerified'));
  await tap(`${t('settings.resend')}: ${account.email}`);
  await see(t('settings.resent'));
  await shot('unverified');

  await getAuth().updateUser(account.uid, { emailVerified: true });
  await tap(`${t('settings.checkVerified')}: ${account.email}`);
  await text(t('settings.verifyTitle')).waitFor({ state: 'hidden' });
}

async function changePreferences({ t, text, tap, fill, see, shot }) {
  await tap(t('settings.editProfile'));
  await fill(t('auth.name'), 'Ada Moretti');
  await tap(t('terms.orgType.technician'));
  await shot('profile');
  await tap(t('common.save'));
  await see('Ada Moretti');

  await shot('notifications-off', text(t('settings.riskAlerts')));
  await tap(t('settings.allowNotifications'));
  await shot('main', text(/^AM$/));

  await tap(t('settings.unitSystem.us'));
  await tap('Español');
  await see('Unidades');
  await shot('spanish');
  await tap('El del teléfono');
  await see(t('sync.allSentTitle'));
}

async function deleteAccount({ t, tap, fill, see, shot }, account) {
  await tap(t('settings.deleteAccount'));
  await fill(t('forms.password'), 'not this one');
  await tap(t('settings.deleteForGood'));
  await see(t('settings.refusal.wrongPassword'));
  await shot('delete-account');

  await fill(t('forms.password'), account.password);
  await tap(t('settings.deleteForGood'));
  await see(t('auth.tagline'));
  await assert.rejects(getAuth().getUser(account.uid), { code: 'auth/user-not-found' });
}

export async function visit(visitor) {
  const { t, signIn, tap } = visitor;
  const account = await newAccount();
  await addPlot(account);

  await signIn(account);
  await tap(t('navigation.title.Settings'));
  await changePreferences(visitor);
  await tap(t('settings.signOut'));

  // The dev backend has marked the address verified, as it does for every new account.
  await getAuth().updateUser(account.uid, { emailVerified: false });
  await signIn(account);
  await tap(t('navigation.title.Settings'));
  await verifyAddress(visitor, account);
  await deleteAccount(visitor, account);
}
