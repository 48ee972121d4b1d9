import { sampleFields } from '../../../../../tests/support/sampleRecords.mjs';
import { asJustDone, editedFields, toOperationForm } from './operationForm';
import { operationFormSchema } from './operationFormSchema';

/** 10:00 in Rome. */
const NOW = '2026-09-02T08:00:00.000Z';
const plot = sampleFields('plots', { areaHa: 1.256 });

const formOf = (fields) => toOperationForm(sampleFields('operations', fields), plot, 'metric');
const markedDone = (plan) => asJustDone(formOf(plan), { plot, now: NOW, userName: 'Ada' });
const edits = (fields, values) =>
  editedFields(values, {
    saved: sampleFields('operations', fields),
    plot,
    units: 'metric',
    t: String,
    now: NOW,
  });

describe('Mark done', () => {
  const lastNight = { plannedFor: '2026-09-01', startTime: '22:00', endTime: '01:00' };

  test('keeps a start that was planned for another day', () => {
    expect(markedDone({ plannedFor: '2026-08-30', startTime: '06:00' })).toMatchObject({
      day: '2026-09-02',
      startTime: '06:00',
    });
  });

  test("opens last night's spray on yesterday, with its times", () => {
    expect(markedDone(lastNight)).toMatchObject({
      day: '2026-09-01',
      startTime: '22:00',
      endTime: '01:00',
    });
  });

  test("ends last night's spray this morning", () => {
    expect(edits(lastNight, markedDone(lastNight)).doneAt).toBe('2026-09-01T23:00:00.000Z');
  });

  test('leaves out a planned end that has not come yet', () => {
    expect(
      markedDone({ plannedFor: '2026-09-02', startTime: '07:00', endTime: '12:00' }),
    ).toMatchObject({ startTime: '07:00', endTime: null });
  });

  test("does not move this evening's plan to yesterday", () => {
    expect(markedDone({ plannedFor: '2026-09-02', startTime: '18:00' })).toMatchObject({
      day: '2026-09-02',
      startTime: null,
    });
  });

  test('offers the user as the operator', () => {
    expect(markedDone().operator).toBe('Ada');
  });
});

describe('the form of a done spray', () => {
  const validate = (values) =>
    operationFormSchema(plot, () => NOW).validate({ ...markedDone(), ...values });

  test.each([
    ['doneAhead', { day: '2026-09-03' }],
    ['begunAhead', { startTime: '22:00' }],
    ['endedAhead', { endTime: '10:01' }],
    ['endedAhead', { startTime: '09:00', endTime: '08:00' }],
    ['nightNeedsStart', { day: '2026-09-01', endTime: '01:00' }],
    ['overPlotArea', { treatedAreaHa: 126 }],
  ])('says %s for %j', async (fault, values) => {
    await expect(validate(values)).rejects.toMatchObject({
      errors: [{ key: `operations.${fault}` }],
    });
  });

  test.each([{ treatedAreaHa: 1.26 }, { endTime: '10:00' }])('takes %j', async (values) => {
    await expect(validate(values)).resolves.toMatchObject(values);
  });
});

describe('an edit of a plan', () => {
  const plan = { products: [{ name: 'Copper', unit: 'kg', dosePerHa: 1.5 }], waterLHa: 500 };

  test('holds only what the user changed', () => {
    expect(edits(plan, { ...formOf(plan), notes: 'East' })).toEqual({ notes: 'East' });
  });

  test("drops a removed product's target from those of the spray", () => {
    const mix = { products: [{ target: 'Mites' }, { target: 'Moth' }], target: 'Mites, Moth' };
    const form = formOf(mix);
    expect(edits(mix, { ...form, products: form.products.slice(1) }).target).toBe('Moth');
  });

  test('sends the products that new water was checked against', () => {
    expect(edits(plan, { ...formOf(plan), waterLHa: 400 }).products).toEqual(plan.products);
  });
});
