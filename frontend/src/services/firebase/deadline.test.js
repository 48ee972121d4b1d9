import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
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

/** Starts a write, and lets its deadline pass while the server holds its first request. */
async function writePastDeadline() {
  const address = { workspaceId: 'farm', collection: 'plots', id: 'hill' };
  const outcome = createRecordWrites(getFirestore(app))
    .create({ ...address, ownerId: 'ada', queuedAt: '2026-06-01T08:00:00.000Z', fields: {} })
    .catch(({ reason }) => reason);

  const [request, response] = await once(silentServer, 'request');
  jest.advanceTimersByTime(DEADLINE_MS);
  return { reason: await outcome, request, response };
}

test('a transaction whose request gets no answer ends as unreachable', async () => {
  expect((await writePastDeadline()).reason).toBe(UNREACHABLE);
});

test('a transaction that is answered after its deadline writes nothing', async () => {
  const { request, response } = await writePastDeadline();
  const { documents } = await json(request);

  response.end(JSON.stringify([{ missing: documents[0], readTime: '2026-06-01T08:01:00Z' }]));

  const [commit, reply] = await once(silentServer, 'request');
  const { writes } = await json(commit);
  reply.end('{}');
  expect(writes.filter(({ update }) => update)).toEqual([]);
});
