import { asConfirmed, asCorrection } from '@leafwall/core/records/operationChange.js';
import { operationSchema } from '@leafwall/core/records/schemas/operation.js';
import { expectedEnd, finishedAt, operationDay } from '@leafwall/core/spraying/intervals.js';
import { fittedToPlot, sprayDefaults } from '@leafwall/core/spraying/sprayRecord.js';
import { targetsSummary } from '@leafwall/core/spraying/targets.js';
import { addDays, dayOf, instantOf } from '@leafwall/core/time/days.js';
import { toMixProductForm, toMixProducts } from '../../../components/products/mixProductForm';
import { changedFields } from '../../../utils/changedFields';

// The form has one `day`: the real one once the work is done, and until then the planned one.

const SPRAY_FIELDS = [
  'target',
  'products',
  'waterLHa',
  'tankL',
  'treatedAreaHa',
  'startTime',
  'endTime',
  'bbchStage',
  'eppoCode',
  'operator',
  'sprayer',
];
export const STORED_FIELDS = ['type', 'status', 'notes', 'plotWhenDone', ...SPRAY_FIELDS];
const NO_SPRAY = operationSchema.pick(SPRAY_FIELDS).getDefault();

export const pick = (values, fields) =>
  Object.fromEntries(fields.map((field) => [field, values[field]]));

export const blankOperationForm = (plot, now) => ({
  ...NO_SPRAY,
  ...sprayDefaults(plot),
  type: null,
  status: 'planned',
  day: dayOf(now, plot.timeZone),
  notes: null,
  plotWhenDone: null,
});

export const toOperationForm = (operation, plot, units) => ({
  ...pick(operation, STORED_FIELDS),
  ...(operation.type === 'spray' ? {} : sprayDefaults(plot)),
  products: operation.products.map((entry) => toMixProductForm(entry, units)),
  day: operationDay(operation),
});

export const hasBegun = ({ day, startTime }, timeZone, now) =>
  instantOf(day, startTime ?? '00:00', timeZone) <= now;

export const hasEnded = ({ day, startTime, endTime }, timeZone, now) =>
  !endTime || expectedEnd({ doneOn: day, startTime, endTime }, timeZone) <= now;

/** The latest day that fits a plan's times: yesterday for last night's spray. A time yet to come is left out. */
function whenJustDone({ day: plannedFor, startTime, endTime }, timeZone, now) {
  const today = dayOf(now, timeZone);
  const days = plannedFor < today ? [today, addDays(today, -1)] : [today];
  return [
    ...days.map((day) => ({ day, startTime, endTime })),
    ...days.map((day) => ({ day, startTime, endTime: null })),
    { day: today, startTime: null, endTime: null },
  ].find((when) => hasBegun(when, timeZone, now) && hasEnded(when, timeZone, now));
}

/** The form of a plan, as Mark done opens it. */
export const asJustDone = (form, { plot, now, userName }) => ({
  ...form,
  ...whenJustDone(form, plot.timeZone, now),
  ...fittedToPlot(form, plot),
  status: 'done',
  operator: form.operator ?? userName,
});

function dates({ day, status, startTime, endTime }, { saved, plot, now }) {
  if (status !== 'done') return { plannedFor: day, doneOn: null, doneAt: null };
  const when = { doneOn: day, startTime, endTime };
  const unchanged = Object.entries(when).every(([field, value]) => saved?.[field] === value);
  return {
    plannedFor: saved?.plannedFor ?? day,
    doneOn: day,
    doneAt: unchanged ? saved.doneAt : finishedAt(when, plot.timeZone, now),
  };
}

export const eachNamesTarget = (products) =>
  products.length > 0 && products.every(({ target }) => target);

/** `context` holds the `plot`, `now`, `t`, and the `saved` operation if one is being edited. */
export function toOperationFields(values, context) {
  const products = toMixProducts(values.products, values.waterLHa);
  const targets = products.map(({ target }) => target);
  const fields = {
    ...pick(values, STORED_FIELDS),
    products,
    target: eachNamesTarget(products) ? targetsSummary(context.t, targets) : values.target,
    ...(values.type === 'spray' ? {} : NO_SPRAY),
  };
  return { ...fields, ...dates({ ...fields, day: values.day }, context) };
}

/** What the user changed in `context.saved`. A plan's doses hold only with its water, so they go together. */
export function editedFields(values, context) {
  const { saved, plot, units } = context;
  const before = toOperationFields(toOperationForm(saved, plot, units), context);
  const edited = changedFields(before, toOperationFields(values, context));
  if ('waterLHa' in edited) edited.waterSetByUser = edited.waterLHa !== null;
  const changesMix = saved.status !== 'done' && ('products' in edited || 'waterLHa' in edited);
  return changesMix ? { ...pick(saved, ['products', 'waterLHa']), ...edited } : edited;
}

/** An edit as it is sent: a correction of done work, a whole confirmed record, or a change of plan. */
export function toChanges(saved, edited, correction) {
  if (saved.status === 'done') return asCorrection(saved, edited, correction);
  return edited.status === 'done' ? asConfirmed(saved, edited) : edited;
}
