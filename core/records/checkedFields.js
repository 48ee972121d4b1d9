import { RECORD_KINDS } from './kinds.js';
import { Refusal } from './Refusal.js';

const acceptAsItIs = (_stored, changes) => changes;

/** A check that trips over a malformed value also means "invalid": no retry would get further. */
function refusingInvalid(check) {
  try {
    return check();
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    throw new Refusal('access.invalid', { field: cause.path ?? '' }, { cause });
  }
}

/** The fields to store in a new record. `context` is `{ userId, plot }`. */
export function checkedNewFields(collection, entered, context) {
  const { schema, checkChange = acceptAsItIs } = RECORD_KINDS[collection];
  return refusingInvalid(() =>
    schema.validateSync(checkChange(null, entered, context), { stripUnknown: true }),
  );
}

/** The fields to change in a `stored` record, which is checked as it would stand afterwards. */
export function checkedChanges(collection, stored, entered, context) {
  const {
    schema,
    editSchema = schema,
    editable,
    checkChange = acceptAsItIs,
  } = RECORD_KINDS[collection];
  const locked = Object.keys(entered).find((field) => !editable.includes(field));
  if (locked !== undefined) throw new Refusal('access.invalid', { field: locked });

  return refusingInvalid(() => {
    const changes = checkChange(stored, entered, context);
    const edited = editSchema.validateSync({ ...stored, ...changes }, { stripUnknown: true });
    return Object.fromEntries(Object.keys(changes).map((field) => [field, edited[field]]));
  });
}
