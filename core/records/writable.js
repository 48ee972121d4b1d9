import { observationSchema, scanSchema } from './schemas/captures.js';
import { doseSchema } from './schemas/dose.js';
import { operationSchema } from './schemas/operation.js';
import { plotFieldsSchema } from './schemas/plot.js';

const fieldsOf = (schema) => Object.keys(schema.fields);

/**
 * The collections that a phone writes. It sets the fields of `schema` on a new record, beside
 * `ownerId`, `createdAt` and `updatedAt`, and may later change those in `editable`.
 * Every other field and collection is the server's.
 */
export const WRITABLE = {
  plots: { schema: plotFieldsSchema, editable: fieldsOf(plotFieldsSchema) },
  scans: { schema: scanSchema, editable: [] },
  observations: {
    schema: observationSchema,
    editable: ['location', 'locationSource', 'locationAccuracyM', 'ownDiagnosis', 'notes'],
  },
  doses: { schema: doseSchema, editable: [] },
  operations: {
    schema: operationSchema,
    editable: fieldsOf(operationSchema.omit(['plotId', 'doseCalcId'])),
  },
};
