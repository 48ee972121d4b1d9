import { object } from 'yup';
import { NAME_LENGTH } from '../limits.js';
import { optional, textUpTo } from './fields.js';

const ADDRESS_LENGTH = 200;

/** The person or business in whose name the spray register is kept. */
export const holderSchema = object({
  name: textUpTo(NAME_LENGTH),
  number: optional(textUpTo(NAME_LENGTH)),
  address: optional(textUpTo(ADDRESS_LENGTH)),
});

/** Two people can each enter a holder while offline, and then the newer counts. With none, it is the workspace. */
export const holderOf = (holders, workspace) =>
  [...holders].sort((a, b) => a.createdAt.localeCompare(b.createdAt)).pop() ?? {
    name: workspace.name,
    number: null,
    address: null,
  };
