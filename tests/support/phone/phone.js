import { render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { doc, getDocFromServer, terminate } from 'firebase/firestore';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connectEmulators } from '../../../dev/stand-ins/connectEmulators';
import { createFaults, withFaults } from '../../../dev/stand-ins/faults';
import { mendEmulatorStream } from '../../../dev/stand-ins/mendEmulatorStream';
import App from '../../../frontend/App';
import { createFirebaseServices } from '../../../frontend/src/services/firebase/createFirebaseServices';
import { storedSession } from '../../../frontend/src/services/firebase/storedSession';
import { createSignedUrlStore } from '../../../frontend/src/services/media/createSignedUrlStore';
import { userKeys } from '../../../frontend/src/sync/userKeys';
import { createStores } from '../../../frontend/src/sync/session/createStores';
import { createTestDevice } from './testDevice';

/** Everything that server.mjs exports. */
export const server = globalThis.serverSide;

const phones = [];

afterEach(async () => {
  for (const phone of phones.splice(0)) {
    await phone.close();
    rmSync(phone.folder, { recursive: true, maxRetries: 3 });
  }
});

/**
 * Mounts the whole App on the emulators, signed in as `account` if given. `overrides` replace
 * parts of the device. The phone that it returns has `services`, `stores`, `faults` and `restart`.
 */
export async function openApp(account, overrides, { offline: startsOffline } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'leafwall-phone-'));
  const device = { ...createTestDevice(folder), ...overrides };
  const phone = { folder, restart };

  async function start({ login, offline = false }) {
    const persistence = storedSession(device.storage);
    const firebase = connectEmulators({ persistence, name: path.basename(folder) });
    if (login) await signInWithEmailAndPassword(firebase.auth, login.email, login.password);

    const backend = mendEmulatorStream(createFirebaseServices(firebase));
    const media = createSignedUrlStore({ callables: backend.callables, files: device.files });
    phone.faults = createFaults(firebase);
    if (offline) await phone.faults.set({ offline });
    phone.services = withFaults({ ...device, ...backend, media }, phone.faults);
    phone.stores = createStores(phone.services);

    const app = render(<App services={phone.services} stores={phone.stores} />);
    phone.close = async () => {
      app.unmount();
      await phone.stores.restored();
      // A last round trip carries the unsubscribes out. Listeners left behind slow the emulator.
      await getDocFromServer(doc(firebase.db, 'users/nobody')).catch(() => {});
      await terminate(firebase.db);
      await deleteApp(firebase.app);
    };
  }

  /** Closes the app and opens it again, as a cold start does. */
  async function restart({ offline } = {}) {
    await phone.close();
    await start({ offline });
  }

  if (account?.workspaceId) {
    await userKeys(device.storage, account.uid).write('chosenWorkspaceId', account.workspaceId);
  }
  await start({ login: account, offline: startsOffline });
  phones.push(phone);
  return phone;
}
