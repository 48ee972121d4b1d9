import { array, boolean, mixed, object } from 'yup';
import { CROPS, OPERATION_STATUSES, OPERATION_TYPES, SPECIES, SPRAYERS } from '../enums.js';
import * as limits from '../limits.js';
import {
  choiceOf,
  day,
  id,
  instant,
  integerIn,
  INVALID,
  numberIn,
  optional,
  point,
  textUpTo,
  timeOfDay,
} from './fields.js';
import { mixProductSchema } from './mixProduct.js';

const shortText = () => optional(textUpTo(limits.NAME_LENGTH));

// Required of done work, and null for any other.
const onceDone = (field) =>
  field.when('status', {
    is: 'done',
    otherwise: (unwanted) => optional(unwanted).oneOf([null], INVALID),
  });

/** A copy, so that editing or deleting a saved sprayer changes no record. */
const sprayerCopy = object({
  id: optional(id()),
  name: shortText(),
  type: choiceOf(SPRAYERS),
  registration: shortText(),
});

const plotCopy = object({
  crop: choiceOf(CROPS),
  species: optional(choiceOf(SPECIES)),
  variety: shortText(),
  parcelRef: shortText(),
  areaHa: numberIn(limits.AREA_HA),
  centre: point(),
});

/** `status` is the one that the correction left, and `before` holds the values that it replaced. */
export const correctionSchema = object({
  at: instant(),
  userId: id(),
  userName: shortText(),
  reason: optional(textUpTo(limits.NOTES_LENGTH)),
  status: choiceOf(OPERATION_STATUSES),
  before: mixed().default({}),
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
  products: array(mixProductSchema).max(limits.MAX_PRODUCTS_IN_MIX).required().default([]),
  waterLHa: optional(numberIn(limits.APPLIED_WATER_L_HA)),
  waterSetByUser: boolean().required().default(false),
  // Among separate trees, the share of the row that crowns filled when the spray was planned.
  crownShare: optional(numberIn({ min: 0, max: 1 })),
  tankL: optional(numberIn(limits.TANK_L)),
  treatedAreaHa: optional(numberIn(limits.AREA_HA)),
  startTime: optional(timeOfDay()),
  endTime: optional(timeOfDay()),
  bbchStage: optional(integerIn(limits.BBCH_STAGE)),
  eppoCode: shortText(),
  operator: shortText(),
  batchId: optional(id()),
  sprayer: optional(sprayerCopy),
  confirmedBy: optional(id()),
  plotWhenDone: optional(plotCopy),
  corrections: array(correctionSchema).required().default([]),
});
