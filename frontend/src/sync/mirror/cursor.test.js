import { advanceCursor, fetchSince } from './cursor';

const at = (time) => `2026-06-01T${time}:00.000Z`;
const seenAtNoon = advanceCursor(null, [{ updatedAt: at('10:00') }], at('12:00'));

test('a collection that has only ever been empty is fetched whole', () => {
  expect(fetchSince(advanceCursor(null, [], at('12:00')))).toBeNull();
});

test('a fetch starts five minutes before the newest record, whatever the phone’s clock says', () => {
  expect(fetchSince(seenAtNoon)).toBe(at('09:55'));
});

test('the overlap is dropped once it has passed with nothing newer', () => {
  expect(fetchSince(advanceCursor(seenAtNoon, [], at('12:05')))).toBe(at('10:00'));
});

test('a newer record brings the overlap back', () => {
  const settled = advanceCursor(seenAtNoon, [], at('12:05'));
  const moved = advanceCursor(settled, [{ updatedAt: at('13:00') }], at('13:00'));
  expect(fetchSince(moved)).toBe(at('12:55'));
});
