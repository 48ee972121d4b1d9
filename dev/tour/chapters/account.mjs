import { randomUUID } from 'node:crypto';

export async function visit({ t, open, signIn, tap, fill, see, shot }) {
  const email = `grower-${randomUUID().slice(0, 6)}@example.test`;

  await open();
  await see(t('auth.tagline'));
  await shot('sign-in');

  await signIn({ email, password: 'not this one' });
  await see(t('auth.refusal.wrongLogin'));
  await shot('sign-in-refused');

  await tap(t('auth.forgot'));
  await shot('reset');
  await tap(t('auth.sendReset'));
  await see(t('auth.resetSent', { email }));
  await shot('reset-sent');
  await tap(t('auth.backToSignIn'));

  await tap(t('auth.newHere'));
  await tap(t('auth.createAccount'));
  await see(t('forms.checkFields'));
  await shot('sign-up-errors');

  await fill(t('auth.name'), 'New Grower');
  await tap(t('terms.orgType.farmer'));
  await fill(t('forms.email'), email);
  await fill(t('forms.password'), 'a long password');
  await shot('sign-up');
  await tap(t('auth.createAccount'));
  await see(t('auth.firstWorkspace', { name: 'New Grower' }));
  await shot('first-workspace');
}
