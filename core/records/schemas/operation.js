import { array, object } from 'yup';
import { OPERATION_STATUSES, OPERATION_TYPES, PRODUCT_UNITS } from '../enums.js';
import * as limits from '../limits.js';
import {
  choiceOf,
  day,
  id,
  instant,
  integerIn,
  INVALID,
  notAboveLabel,
  numberIn,
  optional,
  textUpTo,
  timeOfDay,
} from './fields.js';

const shortText = () => optional(textUpTo(limits.NAME_LENGTH));

export const productSchema = object({
  name: shortText(),
  authorisationNumber: shortText(),
  unit: optional(choiceOf(PRODUCT_UNITS)),
  labelDosePerHa: optional(numberIn(limits.LABEL_DOSE_PER_HA)),
  dosePerHa: notAboveLabel(optional(numberIn(limits.APPLIED_DOSE_PER_HA))),
  reentryHours: optional(numberIn(limits.REENTRY_HOURS)),
  preHarvestDays: optional(integerIn(limits.PRE_HARVEST_DAYS)),
});

// Only done work has these. So a cancellation from a phone that has not yet heard that the spray
// was done is refused, and cannot take it out of the register or end its intervals.
const onceDone = (field) =>
  field.when('status', {
    is: 'done',
    otherwise: (unwanted) => optional(unwanted).oneOf([null], INVALID),
  });

// Days and times of day are on the plot's clock, so they read the same on every phone.
export const operationSchema = object({
  plotId: id(),
  type: choiceOf(OPERATION_TYPES),
  status: choiceOf(OPERATION_STATUSES),
  plannedFor: day(),
  doneOn: onceDone(day()),
  doneAt: onceDone(instant()),
  notes: optional(textUpTo(limits.NOTES_LENGTH)),
  doseCalcId: optional(id()),
  target: shortText(),
  products: array(productSchema).max(limits.MAX_PRODUCTS_IN_MIX).required().default([]),
  waterLHa: optional(numberIn(limits.APPLIED_WATER_L_HA)),
  tankL: optional(numberIn(limits.TANK_L)),
  treatedAreaHa: optional(numberIn(limits.AREA_HA)),
  startTime: optional(timeOfDay()),
  endTime: optional(timeOfDay()),
  bbchStage: optional(integerIn(limits.BBCH_STAGE)),
  eppoCode: shortText(),
  operator: shortText(),
});
