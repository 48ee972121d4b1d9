import { openSimulatedPhone, settle } from '../../../../tests/support/simulation/simulatedPhone';
import { createSimulatedServer } from '../../../../tests/support/simulation/simulatedServer';
import { FILES_AT_ONCE } from './uploadQueue';

let server, phone;

beforeEach(async () => {
  server = createSimulatedServer();
  server.addPlot();
  phone = await openSimulatedPhone(server);
});

const stepsOnServer = () => server.applied.map(({ kind }) => kind);
const filesOnPhone = () => phone.services.files.paths.size;

test('a scan goes as its record, then its photos, then the call that starts it', async () => {
  await phone.scan('scan', 2);
  expect(stepsOnServer()).toEqual(['create', 'put', 'put', 'start']);
});

test('photos leave the phone once the server has accepted the batch', async () => {
  await phone.scan('scan', 2);
  expect(filesOnPhone()).toBe(0);
});

test('photos that are all sent stay until the server has accepted the batch', async () => {
  server.set({ outcomes: ['ok', 'ok', 'ok', 'refused'] });
  await phone.scan('scan', 2);
  expect(filesOnPhone()).toBe(2);
});

test('after a restart only the photos that had not arrived are sent', async () => {
  const put = jest.spyOn(phone.services.media, 'put');
  put.mockResolvedValueOnce().mockReturnValueOnce(new Promise(() => {}));
  await phone.scan('scan', 3);
  put.mockClear();
  await phone.restart();
  expect(put.mock.calls.map(([key]) => key.split('/').at(-1))).toEqual(['002.jpg']);
});

test('several photos travel at a time', async () => {
  const put = jest.spyOn(phone.services.media, 'put').mockReturnValue(new Promise(() => {}));
  await phone.scan('scan', 40);
  expect(put).toHaveBeenCalledTimes(FILES_AT_ONCE);
});

test('a scan is not started while one of its photos is missing', async () => {
  server.set({ outcomes: ['ok', 'ok', 'refused'] });
  await phone.scan('scan', 3);
  expect(stepsOnServer()).toEqual(['create', 'put', 'put']);
});

test('a stuck upload does not hold up other writes', async () => {
  phone.services.media.put = () => new Promise(() => {});
  await phone.scan('scan', 40);
  await phone.create('operations', {});
  expect(server.list('operations')).toHaveLength(1);
});

test('a batch that was turned down at its end is sent whole on retry', async () => {
  server.set({ outcomes: ['ok', 'ok', 'ok', 'refused'] });
  await phone.scan('scan', 2);
  const put = jest.spyOn(phone.services.media, 'put');
  await phone.data().uploads.retry(phone.state().uploads);
  await settle();
  expect(put).toHaveBeenCalledTimes(2);
});

test('a scan deleted before it was sent uploads nothing and leaves no photos', async () => {
  server.set({ online: false });
  await phone.scan('scan', 2);
  await phone.remove('scans', 'scan');
  server.set({ online: true });
  await settle();
  expect(stepsOnServer()).toEqual(['create', 'remove']);
  expect(filesOnPhone()).toBe(0);
});

test('a refused scan keeps its photos until it is discarded', async () => {
  server.set({ outcomes: ['refused'] });
  await phone.scan('scan', 2);
  expect(filesOnPhone()).toBe(2);
  await phone.data().writes.discard(phone.state().writes);
  expect(filesOnPhone()).toBe(0);
});

test('finishing the same scan twice queues it once', async () => {
  server.set({ online: false });
  await phone.scan('scan', 2);
  await phone.scan('scan', 2);
  expect(phone.state().writes).toHaveLength(1);
});
