import { Refusal } from '@leafwall/core/records/Refusal.js';
import { createMemoryStorage } from '../../../tests/support/phone/memoryStorage';
import { createErrorLog, MOST_ERRORS } from './createErrorLog';
import { TemporaryFailure } from './TemporaryFailure';

let storage, log;

beforeEach(() => {
  storage = createMemoryStorage();
  log = createErrorLog({ storage, clock: { now: () => 'noon' }, about: 'Leafwall' });
});

test('an error is kept with its time, place and stack', async () => {
  const error = new TypeError('No such field');
  await log.record(error, 'queue');
  expect(await log.asText()).toBe(`Leafwall\n\nnoon queue\n${error.stack}`);
});

test.each([new Refusal('access.viewOnly'), new TemporaryFailure()])(
  '%s is not kept',
  async (failure) => {
    await log.record(failure, 'queue');
    expect(await log.read()).toEqual([]);
  },
);

test('the error behind a refusal is kept', async () => {
  const cause = new Error('The disk is full');
  await log.record(new Refusal('sync.cannotSave', {}, { cause }), 'screen');
  expect(await log.asText()).toMatch('The disk is full');
});

test('an error that repeats is kept once', async () => {
  const error = new Error('Again');
  await Promise.all([log.record(error, 'queue'), log.record(error, 'screen')]);
  expect(await log.read()).toHaveLength(1);
});

test('the oldest error makes room for the newest', async () => {
  for (let number = 0; number <= MOST_ERRORS; number += 1) await log.record(new Error(number));
  expect((await log.read())[0].trace).toMatch(/^Error: 1\n/);
});

test('full storage causes no second error', async () => {
  storage.setItem = () => Promise.reject(new Error('The disk is full'));
  await expect(log.record(new Error('First'), 'queue')).resolves.toBeUndefined();
});
