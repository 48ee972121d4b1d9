import { day, id } from '@leafwall/core/records/schemas/fields.js';
import { correctionSchema, operationSchema } from '@leafwall/core/records/schemas/operation.js';
import { dayOf } from '@leafwall/core/time/days.js';
import { array } from 'yup';
import { mixProductsField } from '../../../components/products/mixProductForm';
import { hasBegun, hasEnded, STORED_FIELDS } from './operationForm';
import { sharedMixField } from './sharedMix';

/** An area is shown to two decimals, and may be typed back as shown. */
const AREA_ROUNDING_HA = 0.005;
/** Work that ends before this time most likely began on the day before. */
const DAWN = '06:00';

const checked = (field, key, holds) =>
  field.test({
    name: key,
    message: { key },
    skipAbsent: true,
    test: (_value, { parent }) => holds(parent),
  });

/** `now` is a function, since the form can stay open for long. */
export function operationFormSchema({ timeZone, areaHa }, now) {
  const { startTime, endTime, treatedAreaHa } = operationSchema.fields;
  const ifDone = (holds) => (form) => form.status !== 'done' || holds(form, timeZone, now());
  const isNotAhead = (form) => form.day <= dayOf(now(), timeZone);
  const fitsPlot = (form) =>
    form.status === 'cancelled' ||
    form.treatedAreaHa <= Math.max(areaHa, form.plotWhenDone?.areaHa ?? 0) + AREA_ROUNDING_HA;
  const pastEnd = checked(endTime, 'operations.endedAhead', ifDone(hasEnded));

  return operationSchema.pick(STORED_FIELDS).shape({
    plotIds: array(id()).min(1, { key: 'operations.tickAPlot' }),
    products: mixProductsField,
    sharedMix: sharedMixField,
    day: checked(day(), 'operations.doneAhead', ifDone(isNotAhead)),
    startTime: checked(startTime, 'operations.begunAhead', ifDone(hasBegun)),
    endTime: checked(
      pastEnd,
      'operations.nightNeedsStart',
      (form) => Boolean(form.startTime) || form.endTime >= DAWN,
    ),
    treatedAreaHa: checked(treatedAreaHa, 'operations.overPlotArea', fitsPlot),
    reason: correctionSchema.fields.reason,
  });
}
