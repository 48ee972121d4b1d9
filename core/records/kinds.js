import { checkOperationChange } from './operationChange.js';
import { observationSchema, scanSchema } from './schemas/captures.js';
import { copperBalanceSchema } from './schemas/copperBalance.js';
import { doseSchema } from './schemas/dose.js';
import { holderSchema } from './schemas/holder.js';
import { gaugeReadingSchema } from './schemas/gaugeReading.js';
import { operationSchema } from './schemas/operation.js';
import { plotFieldsSchema } from './schemas/plot.js';
import { productSchema } from './schemas/product.js';
import { sprayerSchema } from './schemas/sprayer.js';
import { trapCountSchema, trapSchema } from './schemas/trap.js';
import { withMeasuredArea } from './withMeasuredArea.js';

const fieldsOf = (schema, except = []) => Object.keys(schema.omit(['plotId', ...except]).fields);

/**
 * Every kind of record in a workspace, by the name of its collection.
 *
 * - `scope`: 'workspace', or 'plot' if it has a `plotId` and is deleted with that plot.
 * - `writtenBy`: 'editors' (through the saveRecords function), 'owner' (the same, and its owner may
 *   also write it directly, as the rules allow) or 'server'.
 * - `schema`: the fields that a phone sets. `editable`: those that it may change later.
 * - `editSchema`: checks an edit in place of `schema`, if the server changes one of its fields.
 * - `checkChange(stored, changes, { userId, plot })`: returns the changes to store, or throws a
 *   Refusal. It runs on the phone and again on the server. `stored` is null for a new record.
 * - `sendsUnchanged`: an edit also sends the fields that it sets to the value they have.
 * - `permanent`: only deleting its plot removes it.
 * - `hasFiles`: it has files of its own in the MediaStore.
 * - `copied`: when phones fetch it. 'first' is for the home screen, and 'whenOpened' for one large
 *   document a plot. The rest follow the first.
 */
export const RECORD_KINDS = {
  plots: {
    scope: 'workspace',
    writtenBy: 'owner',
    schema: plotFieldsSchema,
    editable: fieldsOf(plotFieldsSchema),
    checkChange: withMeasuredArea,
    copied: 'first',
  },
  scans: {
    scope: 'plot',
    writtenBy: 'owner',
    schema: scanSchema,
    editable: ['label'],
    editSchema: scanSchema.omit(['status']),
    hasFiles: true,
  },
  observations: {
    scope: 'plot',
    writtenBy: 'owner',
    schema: observationSchema,
    editable: fieldsOf(observationSchema, ['capturedAt', 'organ']),
    hasFiles: true,
  },
  products: {
    scope: 'workspace',
    writtenBy: 'editors',
    schema: productSchema,
    editable: fieldsOf(productSchema),
  },
  sprayers: {
    scope: 'workspace',
    writtenBy: 'editors',
    schema: sprayerSchema,
    editable: fieldsOf(sprayerSchema),
  },
  copperBalances: {
    scope: 'plot',
    writtenBy: 'editors',
    schema: copperBalanceSchema,
    editable: ['kgHa'],
  },
  doses: { scope: 'plot', writtenBy: 'editors', schema: doseSchema, editable: [] },
  operations: {
    scope: 'plot',
    writtenBy: 'editors',
    schema: operationSchema,
    editable: fieldsOf(operationSchema, ['doseCalcId']),
    checkChange: checkOperationChange,
    sendsUnchanged: true,
    permanent: true,
  },
  holders: {
    scope: 'workspace',
    writtenBy: 'editors',
    schema: holderSchema,
    editable: fieldsOf(holderSchema),
  },
  traps: {
    scope: 'plot',
    writtenBy: 'editors',
    schema: trapSchema,
    editable: fieldsOf(trapSchema, ['pest']),
  },
  trapCounts: { scope: 'plot', writtenBy: 'owner', schema: trapCountSchema, editable: [] },
  gaugeReadings: { scope: 'plot', writtenBy: 'editors', schema: gaugeReadingSchema, editable: [] },

  summaries: { scope: 'plot', writtenBy: 'server', copied: 'first' },
  maps: { scope: 'plot', writtenBy: 'server' },
  weather: { scope: 'plot', writtenBy: 'server', copied: 'whenOpened' },
  risks: { scope: 'plot', writtenBy: 'server', copied: 'whenOpened' },
};

/** The collections of the kinds that pass `test`. */
export const collectionsWhere = (test) =>
  Object.keys(RECORD_KINDS).filter((collection) => test(RECORD_KINDS[collection]));

export const PHONE_COLLECTIONS = collectionsWhere(({ writtenBy }) => writtenBy !== 'server');
export const PLOT_COLLECTIONS = collectionsWhere(({ scope }) => scope === 'plot');
/** What people have made, and are told about before they delete it. */
export const COUNTED_COLLECTIONS = [...PHONE_COLLECTIONS, 'maps'];
export const COUNTED_PLOT_COLLECTIONS = PLOT_COLLECTIONS.filter((collection) =>
  COUNTED_COLLECTIONS.includes(collection),
);
