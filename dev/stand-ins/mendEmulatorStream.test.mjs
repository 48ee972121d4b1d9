import { vi } from 'vitest';
import { mendEmulatorStream } from './mendEmulatorStream.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Watches a record whose server gives each new listener the next of `answers`. */
function watchAnswers(answers) {
  const received = [];
  function watchRecord(address, onRecord) {
    onRecord(answers.shift());
    return () => {};
  }
  const { records } = mendEmulatorStream({ records: { watchRecord } });
  return { received, stop: records.watchRecord({}, (record) => received.push(record)) };
}

test('a missing record is asked for again until it comes', () => {
  const { received } = watchAnswers([null, null, { id: 'forecast' }]);
  vi.runAllTimers();
  expect(received).toEqual([null, null, { id: 'forecast' }]);
});

test('a listener that has stopped is not started again', () => {
  const { received, stop } = watchAnswers([null, { id: 'forecast' }]);
  stop();
  vi.runAllTimers();
  expect(received).toEqual([null]);
});

test('a missing profile is asked for again only once nobody listens to it', () => {
  let listeners = 0;
  const othersAtEachStart = [];
  function listen() {
    listeners++;
    return () => listeners--;
  }
  function watchProfile(userId, onProfile) {
    othersAtEachStart.push(listeners);
    onProfile(null);
    return listen();
  }
  const { records } = mendEmulatorStream({ records: { watchProfile, watchReachable: listen } });
  records.watchProfile('grower', vi.fn());
  records.watchReachable('grower', vi.fn());
  vi.runOnlyPendingTimers();
  expect(othersAtEachStart).toEqual([0, 0]);
});

test('losing sight of the members opens a new connection', () => {
  const reconnect = vi.fn();
  const watchMembers = (workspaceId, onMembers, onFailure) => onFailure(new Error('denied'));
  const { records } = mendEmulatorStream({ records: { watchMembers, reconnect } });
  records.watchMembers('farm', vi.fn(), vi.fn());
  expect(reconnect).toHaveBeenCalledOnce();
});
