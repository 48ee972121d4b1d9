import { plannedWork } from '../../../tests/support/sprays.mjs';
import { groupIntoJobs } from './jobs';

const ofBatch = (id, fields) =>
  plannedWork('spray', '2026-09-05', { id, batchId: 'batch', ...fields });
const idsOf = (jobs) => jobs.map(({ operations }) => operations.map(({ id }) => id));

test('a spray over several plots is one job', () => {
  expect(idsOf(groupIntoJobs([ofBatch('a'), ofBatch('b')]).planned)).toEqual([['a', 'b']]);
});

test('the plots that are done leave the job for the log', () => {
  const { planned, logged } = groupIntoJobs([ofBatch('a'), ofBatch('b', { status: 'done' })]);
  expect([idsOf(planned), idsOf(logged)]).toEqual([[['a']], [['b']]]);
});

test('a plot that was given another product has a job of its own', () => {
  const { planned } = groupIntoJobs([ofBatch('a'), ofBatch('b', { products: [{ name: 'Oil' }] })]);
  expect(idsOf(planned)).toEqual([['a'], ['b']]);
});

test('the plan starts with the next job', () => {
  const { planned } = groupIntoJobs([
    ofBatch('late'),
    ofBatch('soon', { plannedFor: '2026-09-03' }),
  ]);
  expect(idsOf(planned)).toEqual([['soon'], ['late']]);
});
