import { EDITING_ROLES } from '@leafwall/core/records/roles.js';
import { object, string } from 'yup';

/** Stores nothing: the phone saves the fields that the user ticks, as it saves any plot. */
export const readBoundaries = {
  roles: EDITING_ROLES,
  input: object({ fileName: string().required(), base64: string().defined() }),
  async handle({ fileName, base64 }) {
    const { readFields } = await import('../services/imports/readFields.js');
    return readFields(fileName, Buffer.from(base64, 'base64'));
  },
};
