import { boolean, object } from 'yup';
import { TRAP_PESTS } from '../../traps/pests.js';
import { NAME_LENGTH } from '../limits.js';
import { choiceOf, day, id, integerIn, numberIn, optional, textUpTo } from './fields.js';

/** A red scale card can hold tens of thousands of males. */
const MOST_CAUGHT = 100_000;

export const trapSchema = object({
  plotId: id(),
  pest: choiceOf(TRAP_PESTS),
  // For a pest that is not listed, the name is all that says which it is.
  name: textUpTo(NAME_LENGTH).when('pest', { is: 'otherPest', otherwise: optional }),
  threshold: optional(numberIn({ min: 0.1, max: MOST_CAUGHT })),
  placedOn: day(),
  takenDown: boolean().required().default(false),
});

/** What a trap has caught since it was last emptied. */
export const trapCountSchema = object({
  plotId: id(),
  trapId: id(),
  day: day(),
  count: integerIn({ min: 0, max: MOST_CAUGHT }),
});
