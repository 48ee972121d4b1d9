import { Refusal } from '@leafwall/core/records/Refusal.js';

/** The value as the schema casts it, without the fields that the schema does not name. */
export async function validated(schema, value) {
  try {
    return await schema.validate(value, { stripUnknown: true });
  } catch (error) {
    // A check that trips over a malformed value also means "invalid": no retry would get further.
    throw new Refusal('access.invalid', { field: error.path ?? '' });
  }
}
