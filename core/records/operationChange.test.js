import { sampleFields } from '../../tests/support/sampleRecords.mjs';
import { doneSpray, plannedWork } from '../../tests/support/sprays.mjs';
import { asConfirmed, asCorrection, checkOperationChange } from './operationChange.js';
import { upgradeOperationEdit } from './upgradeOperation.js';

const NOW = '2026-09-02T08:00:00.000Z';
const [A, B] = [{ name: 'A' }, { name: 'B' }];
const plot = sampleFields('plots', { variety: 'Sangiovese' });
const plan = plannedWork('spray', '2026-09-01', { products: [A] });
const done = doneSpray([A, B]);
const when = { doneOn: done.doneOn, doneAt: done.doneAt };
const ada = { userId: 'ada', userName: 'Ada', now: NOW };
const bob = { ...ada, userId: 'bob' };

const after = (record, changes) => ({
  ...record,
  ...checkOperationChange(record, changes, { userId: 'ada', plot }),
});

describe('marking done', () => {
  test('stores the product that was confirmed, although the plan has changed since', () => {
    expect(after({ ...plan, products: [B] }, asConfirmed(plan, when)).products).toEqual([A]);
  });

  test('records a spray whose plan was cancelled since', () => {
    expect(after({ ...plan, status: 'cancelled' }, asConfirmed(plan, when)).status).toBe('done');
  });

  test("keeps the plot's crop, variety and area", () => {
    expect(after(plan, asConfirmed(plan, when)).plotWhenDone).toMatchObject({
      crop: 'vine',
      variety: 'Sangiovese',
      areaHa: plot.areaHa,
    });
  });

  test('keeps the plot as the phone saw it, although it has changed since', () => {
    const confirmed = asConfirmed(plan, { ...when, plotWhenDone: { crop: 'olive' } });
    expect(after(plan, confirmed).plotWhenDone.crop).toBe('olive');
  });

  test('is refused unless it holds the whole record', () => {
    expect(() => after(plan, { status: 'done', ...when })).toThrow('operations.unconfirmed');
  });

  test('is refused when someone else has already done so', () => {
    expect(() => after(done, asConfirmed(plan, when))).toThrow('sync.doneMeanwhile');
  });
});

test.each([{ products: [A] }, { type: 'fertilize' }, { status: 'cancelled' }, { notes: 'East' }])(
  'the edit %j of a plan is refused once the spray is done',
  (changes) => {
    expect(() => after(done, changes)).toThrow('sync.doneMeanwhile');
  },
);

test('a new operation brings no history of corrections', () => {
  expect(after(null, { ...done, corrections: [{ userId: 'bob' }] }).corrections).toEqual([]);
});

describe('a correction', () => {
  const corrected = after(done, asCorrection(done, { products: [A] }, ada));

  test('records who made it, when, and what it replaced', () => {
    expect(corrected.corrections).toMatchObject([
      { userId: 'ada', userName: 'Ada', at: NOW, before: { products: [A, B] } },
    ]);
  });

  test("is recorded under the caller's id, whichever it names", () => {
    const forged = asCorrection(done, { notes: 'East' }, bob);
    expect(after(done, forged).corrections[0].userId).toBe('ada');
  });

  test('cannot rewrite an earlier one', () => {
    const rewritten = { ...corrected, corrections: [{ ...corrected.corrections[0], before: {} }] };
    const changes = asCorrection(rewritten, { notes: 'East' }, ada);
    expect(after(corrected, changes).corrections[0]).toEqual(corrected.corrections[0]);
  });

  test('is refused after one that its author has not seen', () => {
    const changes = asCorrection(done, { products: [B] }, ada);
    expect(() => after(corrected, changes)).toThrow('operations.correctedMeanwhile');
  });

  test("is refused when it follows the author's own refused correction", () => {
    const onBobsPhone = { ...done, ...asCorrection(done, { notes: 'East' }, bob) };
    const changes = asCorrection(onBobsPhone, { products: [B] }, bob);
    expect(() => after(corrected, changes)).toThrow('operations.correctedMeanwhile');
  });

  test("is refused when someone else's confirmation arrived before the author's", () => {
    const onAdasPhone = after(plan, asConfirmed(plan, when));
    const changes = asCorrection(onAdasPhone, { products: [B] }, ada);
    expect(() => after({ ...done, confirmedBy: 'bob' }, changes)).toThrow(
      'operations.correctedMeanwhile',
    );
  });

  test('is refused when the spray has been cancelled since', () => {
    const cancelled = after(done, asCorrection(done, { status: 'cancelled' }, ada));
    const changes = asCorrection(done, { products: [B] }, ada);
    expect(() => after(cancelled, changes)).toThrow('operations.correctedMeanwhile');
  });
});

describe('an unsent edit of format 1', () => {
  const upgraded = (seen, fields) =>
    upgradeOperationEdit(seen, fields, { userId: 'ada', name: 'Ada', now: NOW });

  test('that marked a plan done confirms the product that its phone showed', () => {
    const changes = upgraded(plan, { status: 'done', ...when });
    expect(after({ ...plan, products: [B] }, changes).products).toMatchObject([A]);
  });

  test('of a done spray arrives as a correction', () => {
    expect(after(done, upgraded(done, { operator: 'Luca' }))).toMatchObject({
      operator: 'Luca',
      corrections: [{ userName: 'Ada' }],
    });
  });

  test('that cancelled a plan is refused once the spray is done', () => {
    const changes = upgraded(done, { status: 'cancelled' });
    expect(() => after(done, changes)).toThrow('sync.doneMeanwhile');
  });
});
