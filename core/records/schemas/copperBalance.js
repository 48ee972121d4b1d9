import { object } from 'yup';
import { id, integerIn, numberIn } from './fields.js';

/** The copper metal that a plot got in one year from sprays that the app does not hold. */
export const copperBalanceSchema = object({
  plotId: id(),
  year: integerIn({ min: 2000, max: 2100 }),
  kgHa: numberIn({ min: 0, max: 100 }),
});
