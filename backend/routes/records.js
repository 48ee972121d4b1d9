import { areaHa } from '@leafwall/core/geo/area.js';
import { checkNotDoneMeanwhile } from '@leafwall/core/records/checkNotDoneMeanwhile.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { EDITING_ROLES } from '@leafwall/core/records/roles.js';
import { choiceOf, id } from '@leafwall/core/records/schemas/fields.js';
import { WRITABLE } from '@leafwall/core/records/writable.js';
import { mixed, object } from 'yup';
import { validated } from '../middleware/validated.js';
import { cascade } from '../models/cascade.js';
import { PhoneRecord } from '../models/PhoneRecord.js';

const oneRecord = object({ collection: choiceOf(Object.keys(WRITABLE)), id: id() });

/** The rules do not bind the server, so it checks the record as it would stand after the edit. */
async function checkedChanges({ schema, editable }, record, changes) {
  const fields = Object.keys(changes);
  const locked = fields.find((field) => !editable.includes(field));
  if (locked !== undefined) throw new Refusal('access.invalid', { field: locked });
  checkNotDoneMeanwhile(record, changes);
  const edited = await validated(schema, { ...record, ...changes });
  const checked = Object.fromEntries(fields.map((field) => [field, edited[field]]));
  const reshaped = 'boundary' in checked || 'areaHa' in checked;
  return reshaped ? { ...checked, areaHa: areaHa(edited.boundary) } : checked;
}

export const updateRecord = {
  roles: EDITING_ROLES,
  input: oneRecord.shape({
    changes: mixed((value) => typeof value === 'object').required(),
    opId: id(),
  }),
  handle: ({ changes, opId, ...target }, { userId }) =>
    PhoneRecord.updateOnce({ ...target, receiptId: `${userId}_${opId}` }, (record) =>
      checkedChanges(WRITABLE[target.collection], record, changes),
    ),
};

export const deleteRecord = {
  roles: EDITING_ROLES,
  input: oneRecord,
  async handle(target, adapters) {
    const purge = await PhoneRecord.remove(target, adapters.clock.now());
    if (purge) await cascade(purge, adapters);
  },
};
