import { deleteApp, initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createServer } from 'node:http';
import { TemporaryFailure } from '../TemporaryFailure';
import { createCallables } from './callables';

/** What a call through Firebase's own SDK comes to when the server does `respond`. */
async function outcomeWhen(respond) {
  const server = createServer((_request, response) => respond(response));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const app = initializeApp({ projectId: 'demo-leafwall' });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, '127.0.0.1', server.address().port);

  const failure = await createCallables(functions)
    .call('anything', {})
    .catch((error) => error);
  server.close();
  await deleteApp(app);
  return { reason: failure.reason, mayPass: failure instanceof TemporaryFailure };
}

const answer = (httpStatus, error) => (response) =>
  response.writeHead(httpStatus).end(JSON.stringify({ error }));

test('a dropped connection is unreachable, and may pass', async () => {
  const outcome = await outcomeWhen((response) => response.destroy());
  expect(outcome).toEqual({ reason: 'common.unreachable', mayPass: true });
});

test('a crash on the server is not taken for a lost signal', async () => {
  const outcome = await outcomeWhen(answer(500, { status: 'INTERNAL' }));
  expect(outcome).toEqual({ reason: 'common.unexpected', mayPass: true });
});

test('a refusal is final and keeps its reason', async () => {
  const details = { reason: 'access.viewOnly' };
  const outcome = await outcomeWhen(answer(403, { status: 'PERMISSION_DENIED', details }));
  expect(outcome).toEqual({ reason: 'access.viewOnly', mayPass: false });
});

test('a rate limit may pass', async () => {
  const details = { reason: 'access.tooOften' };
  const outcome = await outcomeWhen(answer(429, { status: 'RESOURCE_EXHAUSTED', details }));
  expect(outcome).toEqual({ reason: 'access.tooOften', mayPass: true });
});

test('a call that went out without its token may pass', async () => {
  const details = { reason: 'access.signedOut' };
  const outcome = await outcomeWhen(answer(401, { status: 'UNAUTHENTICATED', details }));
  expect(outcome.mayPass).toBe(true);
});
