import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { UNREACHABLE } from '../TemporaryFailure';
import { DEADLINE_MS } from './deadline';
import { createRecordWrites } from './recordWrites';

let silentServer, app;

beforeEach(async () => {
  silentServer = createServer();
  await once(silentServer.listen(0, '127.0.0.1'), 'listening');
  app = initializeApp({ projectId: 'demo-leafwall' });
  connectFirestoreEmulator(getFirestore(app), '127.0.0.1', silentServer.address().port);
  jest.useFakeTimers({ advanceTimers: true });
});

afterEach(async () => {
  jest.useRealTimers();
  silentServer.close();
  await deleteApp(app);
});

test('a transaction whose request gets no answer ends as unreachable', async () => {
  const write = { workspaceId: 'farm', collection: 'plots', id: 'hill', fields: {} };
  const outcome = createRecordWrites(getFirestore(app))
    .create(write)
    .catch(({ reason }) => reason);

  await once(silentServer, 'request');
  jest.advanceTimersByTime(DEADLINE_MS);

  expect(await outcome).toBe(UNREACHABLE);
});
