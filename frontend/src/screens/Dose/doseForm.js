import { APPLIED_WATER_L_HA, NAME_LENGTH } from '@leafwall/core/records/limits.js';
import { doseSchema, LWA_M2_HA } from '@leafwall/core/records/schemas/dose.js';
import {
  day,
  numberIn,
  optional,
  textUpTo,
  timeOfDay,
} from '@leafwall/core/records/schemas/fields.js';
import { array, boolean, mixed, string } from 'yup';
import { BLANK_PRODUCT, productFormSchema } from '../../components/products/productForm';

export const TYPED_CANOPY = { trvM3Ha: doseSchema.fields.trvM3Ha, lwaM2Ha: numberIn(LWA_M2_HA) };

export const productCount = ({ productIds, typedProducts }) =>
  productIds.length + typedProducts.length;

export const typedProductSchema = productFormSchema.shape({
  key: string(),
  // Its name in the spray that is repeated, so that renaming it keeps its dose.
  repeatedName: string().nullable(),
  name: optional(textUpTo(NAME_LENGTH)),
  target: optional(textUpTo(NAME_LENGTH)),
  saveProduct: boolean(),
});

// A product alone in the tank may go unnamed. In a mix, the driver has to tell them apart.
const namedWhereNeeded = typedProductSchema.fields.name.test(
  'named',
  { key: 'forms.required' },
  (name, { parent, from }) =>
    Boolean(name) || (!parent.saveProduct && productCount(from.at(-1).value) === 1),
);

/**
 * `canopies` holds each plot's `{ source, trvM3Ha, lwaM2Ha }` where the user has set one, and
 * `choices` each line's `{ option, doseChoice, ownDose, labelUnit }`. Their fields check themselves.
 */
export const doseFormSchema = doseSchema.pick(['sprayerType', 'tankL']).shape({
  plotIds: array().min(1, { key: 'dose.choosePlots' }),
  canopies: mixed(),
  sprayerId: optional(string()),
  waterLHa: optional(numberIn(APPLIED_WATER_L_HA)),
  productIds: array().test(
    'any',
    { key: 'dose.chooseProducts' },
    (_, { parent }) => productCount(parent) > 0,
  ),
  choices: mixed(),
  typedProducts: array(typedProductSchema.shape({ name: namedWhereNeeded })),
  plannedFor: day(),
  startTime: optional(timeOfDay()),
});

/** The form's values for a saved sprayer. Without one, the type and tank stay as they are. */
export const sprayerValues = (saved) =>
  saved
    ? { sprayerId: saved.id, sprayerType: saved.type, tankL: saved.tankL }
    : { sprayerId: null };

let typedSoFar = 0;

export function typedProduct(fields) {
  typedSoFar += 1;
  return { ...BLANK_PRODUCT, target: '', saveProduct: false, ...fields, key: `typed${typedSoFar}` };
}
