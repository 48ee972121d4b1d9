import { checkNotDoneMeanwhile } from './checkNotDoneMeanwhile.js';

const planned = { status: 'planned', doneOn: null };
const done = { status: 'done', doneOn: '2026-06-02' };

test('cancelling done work as if it were planned is refused with that cause', () => {
  expect(() => checkNotDoneMeanwhile(done, { status: 'cancelled' })).toThrow('sync.doneMeanwhile');
});

test('done work can be cancelled by someone who knows that it was done', () => {
  expect(() => checkNotDoneMeanwhile(done, { status: 'cancelled', doneOn: null })).not.toThrow();
});

test('done work can have its notes changed', () => {
  expect(() => checkNotDoneMeanwhile(done, { notes: 'Copper' })).not.toThrow();
});

test('planned work can be cancelled', () => {
  expect(() => checkNotDoneMeanwhile(planned, { status: 'cancelled' })).not.toThrow();
});
