import { openSimulatedPhone, settle } from '../../../../tests/support/simulation/simulatedPhone';
import { createSimulatedServer } from '../../../../tests/support/simulation/simulatedServer';
import { catchUp } from './catchUp';
import { selectOnline } from '../selectors';

let server, phone, account;

beforeEach(async () => {
  server = createSimulatedServer();
  server.put('plots', { id: 'plot', name: 'Hill' });
  phone = await openSimulatedPhone(server);
  ({ account } = phone.services);
  server.set({ online: false });
  await phone.scan('scan', 2);
});

test('plots open before Firebase Auth has finished checking the session', async () => {
  account.silent = true;
  await phone.restart();
  expect(phone.list('plots')).toMatchObject([{ name: 'Hill' }]);
});

test('a server that stays silent counts as offline although the phone has bars', async () => {
  phone.services.records.watchReachable = () => () => {};
  await phone.restart();
  expect(selectOnline(phone.state())).toBe(true);
  await phone.passTime();
  expect(selectOnline(phone.state())).toBe(false);
});

test('sign-out leaves nothing of the user on the phone', async () => {
  await phone.stores.actions.signOut();
  expect(await phone.storedText()).toBe('');
  expect(phone.services.files.paths.size).toBe(0);
});

test('sign-out withdraws the user’s notifications', async () => {
  const { notifier } = phone.services;
  await notifier.post({ id: 'risk', title: 'Hill' });
  await phone.stores.actions.signOut();
  expect(notifier.shown).toEqual([]);
});

test('queued work is not sent as another account, even before the stores hear of it', async () => {
  account.silent = true;
  account.become({ uid: 'bruno' });
  server.set({ online: true });
  await phone.passTime();
  expect(server.applied).toEqual([]);
});

describe('when a session ends unasked', () => {
  beforeEach(async () => {
    account.become(null);
    await settle();
  });

  test('the copy of the server’s records goes', async () => {
    expect(await phone.storedText()).not.toMatch('/mirror/');
  });

  test('unsent work is sent after the same user signs in again', async () => {
    server.set({ online: true });
    account.become({ uid: 'ada' });
    await settle();
    expect(server.applied.at(-1)).toMatchObject({ kind: 'start', id: 'scan' });
  });
});

describe('the background task', () => {
  test('sends waiting work while the app is closed', async () => {
    await phone.stop();
    server.set({ online: true });
    await catchUp(phone.services, phone.stores);
    expect(server.applied.at(-1)).toMatchObject({ kind: 'start', id: 'scan' });
  });

  test('reads no records while the app is closed', async () => {
    await phone.stop();
    server.set({ online: true, recordsRead: 0 });
    await catchUp(phone.services, phone.stores);
    expect(server.recordsRead).toBe(0);
  });

  test('logs an unexpected error', async () => {
    phone.services.notifier.permission = () => Promise.reject(new TypeError('a bug'));
    await catchUp(phone.services, phone.stores).catch(() => {});
    expect(await phone.services.errorLog.read()).toMatchObject([{ where: 'background' }]);
  });

  test('leaves the stores running for an app that is open', async () => {
    server.set({ online: true });
    await catchUp(phone.services, phone.stores);
    expect(phone.list('plots')).toHaveLength(1);
  });
});
