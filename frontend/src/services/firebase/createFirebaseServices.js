import { createAccount } from './account';
import { createCallables } from './callables';
import { createRecordReads } from './recordReads';
import { createRecordWrites } from './recordWrites';

export const createFirebaseServices = ({ auth, db, functions }) => ({
  account: createAccount(auth),
  records: { ...createRecordReads(db), ...createRecordWrites(db) },
  callables: createCallables(functions),
});
