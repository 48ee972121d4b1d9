import { boolean, object } from 'yup';
import { BLIGHT_NEARBY, FIRST_CATCH_PESTS, MODEL_IDS } from '../../advice/modelChoice.js';
import { choiceOf, day, optional } from './fields.js';

const oneForEach = (names, field) =>
  optional(object(Object.fromEntries(names.map((name) => [name, optional(field)]))));

/** The fields of a plot that start its season models and switch its models on or off. */
export const seasonFields = {
  firstCatches: oneForEach(FIRST_CATCH_PESTS, day()),
  greenTipOn: optional(day()),
  bloomFrom: optional(day()),
  bloomTo: optional(day()),
  blightNearby: optional(choiceOf(BLIGHT_NEARBY)),
  modelSwitches: oneForEach(MODEL_IDS, boolean()),
};
