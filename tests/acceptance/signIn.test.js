import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { randomUUID } from 'node:crypto';
import { openApp, server } from '../support/phone/phone';
import { fill, tap } from '../support/phone/user';

async function signIn(email, password) {
  await openApp();
  await fill('E-mail', email);
  await fill('Password', password);
  await tap('Sign in');
}

async function describeYourself() {
  await fill('Your name', 'Grower');
  await tap('Farmer');
}

test('signing up leads to a first workspace, made by the server', async () => {
  await openApp();
  await tap('New here? Create an account');
  await describeYourself();
  await fill('E-mail', `${randomUUID()}@example.test`);
  await fill('Password', 'a long password');
  await tap('Create account');
  expect(await screen.findByText('Add your first plot')).toBeVisible();
});

test('an address typed with capitals and a trailing space signs in', async () => {
  const { email, password } = await server.newAccount();
  await signIn(`${email.toUpperCase()} `, password);
  expect(await screen.findByText('Add your first plot')).toBeVisible();
});

test('a wrong password leaves the address in the form', async () => {
  const { email } = await server.newAccount();
  await signIn(email, 'not this one');
  await screen.findByText('The e-mail address or the password is wrong.');
  expect(screen.getByDisplayValue(email)).toBeVisible();
});

test('a sign-up that was cut off is finished at the next start', async () => {
  await openApp(await server.newLogin());
  await describeYourself();
  await tap('Finish setting up');
  expect(await screen.findByText('Add your first plot')).toBeVisible();
});

test("the app opens in the phone's language", async () => {
  await openApp(null, { locale: { language: 'it', units: 'metric' } });
  expect(await screen.findByLabelText('Accedi')).toBeVisible();
});

test('sign-up links to the privacy policy', async () => {
  await openApp(null, { privacyPolicyUrl: 'https://example.com/our-policy' });
  await tap('New here? Create an account');
  await tap('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/our-policy');
});

test('a phone whose account is deleted on another one says so', async () => {
  const account = await server.newAccount();
  await openApp(account);
  await screen.findByText('Add your first plot');
  await account.call('deleteAccount');
  expect(await screen.findByText('This account has been deleted')).toBeVisible();
});

test('an account that is set up on a US phone starts in US units', async () => {
  await openApp(await server.newLogin(), { locale: { language: 'en', units: 'us' } });
  await describeYourself();
  await tap('Finish setting up');
  await tap('Settings');
  expect(await screen.findByLabelText('US (ac, US gal)')).toBeChecked();
});
