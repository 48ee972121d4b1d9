import { object } from 'yup';
import { LABEL_DOSE_PER_HA } from '../limits.js';
import { doseSchema } from './dose.js';
import { choiceOf, id, numberIn } from './fields.js';

export const MAP_KINDS = ['variability', 'prescription'];
/** Each variable that can be mapped, and the scan's field that holds it. */
export const MAPPED_FIELD = { lai: 'lai', trv: 'trvM3Ha' };
export const MAP_VARIABLES = Object.keys(MAPPED_FIELD);

/** A plot holds at most one map in each layer, so there is never a choice of prescriptions. */
export const MAP_LAYERS = [...MAP_VARIABLES, 'prescription'];
export const layerOf = ({ kind, variable }) => (kind === 'prescription' ? kind : variable);

export const spraySchema = doseSchema
  .pick(['sprayerType', 'productName', 'productUnit'])
  .shape({ labelDosePerHa: numberIn(LABEL_DOSE_PER_HA) });

/** What a user chooses about a map. The server works out the rest. */
export const mapRecipeSchema = object({
  plotId: id(),
  kind: choiceOf(MAP_KINDS),
  variable: choiceOf(MAP_VARIABLES),
  spray: spraySchema.default(null).when('kind', {
    is: 'prescription',
    then: (spray) => spray.required(),
    otherwise: (spray) => spray.nullable().transform(() => null),
  }),
});
