import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore/lite';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { UNREACHABLE } from '../TemporaryFailure';
import { connectFirebase } from './connectFirebase';
import { DEADLINE_MS } from './deadline';
import { createRecordWrites } from './recordWrites';

const NEW_PLOT = {
  workspaceId: 'farm',
  collection: 'plots',
  id: 'hill',
  ownerId: 'ada',
  queuedAt: '2026-06-01T08:00:00.000Z',
  fields: {},
};

// The SDK logs every failed request.
setLogLevel('silent');

let server, firebase;

beforeEach(async () => {
  server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  firebase = connectFirebase({
    config: { projectId: 'demo-leafwall', apiKey: 'any' },
    persistence: inMemoryPersistence,
  });
  connectFirestoreEmulator(firebase.writeDb, '127.0.0.1', server.address().port);
  jest.useFakeTimers({ advanceTimers: true });
});

afterEach(async () => {
  jest.useRealTimers();
  server.close();
  await deleteApp(firebase.app);
});

const sendPlot = () =>
  createRecordWrites(firebase.writeDb)
    .create(NEW_PLOT)
    .then(
      () => 'sent',
      ({ reason }) => reason,
    );

async function nextRequest() {
  const [request, response] = await once(server, 'request');
  return { ...(await json(request)), response };
}

const answerRead = ({ documents: [name], response }) =>
  response.end(JSON.stringify([{ missing: name, readTime: '2026-06-01T08:01:00Z' }]));

function passDeadline(sending) {
  jest.advanceTimersByTime(DEADLINE_MS);
  return sending;
}

test('a transaction whose request gets no answer ends as unreachable', async () => {
  const sending = sendPlot();
  await nextRequest();
  expect(await passDeadline(sending)).toBe(UNREACHABLE);
});

test('a transaction whose connection drops ends as unreachable', async () => {
  const sending = sendPlot();
  (await nextRequest()).response.destroy();
  expect(await sending).toBe(UNREACHABLE);
});

test('a transaction that is answered after its deadline writes nothing', async () => {
  const sending = sendPlot();
  const read = await nextRequest();
  await passDeadline(sending);

  answerRead(read);

  const { writes } = await nextRequest();
  expect(writes.filter(({ update }) => update)).toEqual([]);
});

test('a commit that gets no answer does not hold up the next try', async () => {
  const firstTry = sendPlot();
  answerRead(await nextRequest());
  await nextRequest();
  await passDeadline(firstTry);

  const secondTry = sendPlot();
  answerRead(await nextRequest());
  (await nextRequest()).response.end('{}');

  expect(await secondTry).toBe('sent');
});
