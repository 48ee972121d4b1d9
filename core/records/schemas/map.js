import { object } from 'yup';
import { SPRAYERS } from '../enums.js';
import { APPLIED_WATER_L_HA } from '../limits.js';
import { choiceOf, id, numberIn, optional } from './fields.js';
import { mixProductSchema } from './mixProduct.js';
import { labelUseSchema } from './product.js';

export const MAP_KINDS = ['variability', 'prescription'];
/** Each variable that can be mapped, and the scan's field that holds it. */
export const MAPPED_FIELD = { lai: 'lai', trv: 'trvM3Ha' };
export const MAP_VARIABLES = Object.keys(MAPPED_FIELD);

/** A plot holds at most one map in each layer, so there is never a choice of prescriptions. */
export const MAP_LAYERS = [...MAP_VARIABLES, 'prescription'];
export const layerOf = ({ kind, variable }) => (kind === 'prescription' ? kind : variable);

/** A spray of format 1 has no `product`, only a name, a unit and a dose by area. */
function withProduct(spray) {
  if (!spray?.productUnit || spray.product) return spray;
  const { productName: name, productUnit, labelDosePerHa: labelDose } = spray;
  return { ...spray, product: { name, basis: 'area', labelUnit: `${productUnit}/ha`, labelDose } };
}

const { basis, labelUnit, labelDose } = labelUseSchema.fields;

/** `product` is a copy of one use of a label, as in a mix. `waterLHa` is the user's own, if any. */
export const spraySchema = object({
  sprayerType: choiceOf(SPRAYERS),
  waterLHa: optional(numberIn(APPLIED_WATER_L_HA)),
  product: mixProductSchema.shape({ basis, labelUnit, labelDose }),
}).transform(withProduct);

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
