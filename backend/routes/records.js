import { PHONE_COLLECTIONS } from '@leafwall/core/records/kinds.js';
import { EDITING_ROLES } from '@leafwall/core/records/roles.js';
import { choiceOf, id, instant } from '@leafwall/core/records/schemas/fields.js';
import { SAVED_TOGETHER } from '@leafwall/core/records/syncLimits.js';
import pMap from 'p-map';
import { array, mixed, object } from 'yup';
import { cascade } from '../models/cascade.js';
import { PhoneRecord } from '../models/PhoneRecord.js';

const CASCADES_AT_ONCE = 4;

// The plot is looked up before the record's own schema checks the other fields.
const namingAPlot = object({ plotId: id().optional() }).strict();

const write = object({
  kind: choiceOf(['create', 'update', 'remove']),
  collection: choiceOf(PHONE_COLLECTIONS),
  id: id(),
  fields: mixed((fields) => namingAPlot.isValidSync(fields)).required(),
  opId: id(),
  queuedAt: instant(),
});

/** Applies all of the writes or none, and answers with each one's record as it now stands. */
export const saveRecords = {
  roles: EDITING_ROLES,
  input: object({ writes: array(write).required().min(1).max(SAVED_TOGETHER.records) }),
  async handle({ workspaceId, writes }, { userId, ...adapters }) {
    const purges = await PhoneRecord.saveAll({ workspaceId, userId, writes }, adapters.clock.now());
    await pMap(purges, (purge) => cascade(purge, adapters), { concurrency: CASCADES_AT_ONCE });
    return { records: await PhoneRecord.findAll(workspaceId, writes) };
  },
};
