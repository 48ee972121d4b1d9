import { createAccount } from './account';
import { createAlertReads } from './alertReads';
import { createCallables } from './callables';
import { createRecordReads } from './recordReads';
import { createRecordWrites } from './recordWrites';

export const createFirebaseServices = ({ auth, db, writeDb, functions }) => ({
  account: createAccount(auth),
  records: { ...createRecordReads(db), ...createAlertReads(db), ...createRecordWrites(writeDb) },
  callables: createCallables(functions),
});
