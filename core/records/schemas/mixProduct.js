import { array } from 'yup';
import { PRODUCT_UNITS } from '../enums.js';
import { NAME_LENGTH } from '../limits.js';
import { choiceOf, id, numberIn, optional, textUpTo } from './fields.js';
import { doseOfBasis, labelUseSchema, MAX_TARGETS, MAX_USES, productSchema } from './product.js';

/** `canopy` is the formula's dose, `label` the label's highest, `own` the one in `ownDose`. */
export const DOSE_CHOICES = ['canopy', 'label', 'own'];

/** Litres or kilograms. The least is the least label dose, scaled to the least canopy. */
const BY_AREA = { min: 0.0000001, max: 100 };
/** A dose that grows with the water or the leaf wall: 2% of citrus oil in 6,000 L/ha is 120. */
export const MIXED_PER_HA = { ...BY_AREA, max: 2500 };

const amountPerHa = () =>
  optional(numberIn(BY_AREA)).when('basis', {
    is: (basis) => ['concentration', 'leafWall'].includes(basis),
    then: () => optional(numberIn(MIXED_PER_HA)),
  });

/**
 * One entry of an operation's `products`: a copy of the product and of the use that was followed,
 * so that editing a saved product changes no spray. Every field may be blank, and an entry with no
 * `basis` is dosed by area. It takes a dose that breaks the label, because what really happened
 * must be recorded; `labelFaults` is what stops a plan.
 */
export const mixProductSchema = productSchema
  .omit(['uses'])
  .concat(labelUseSchema.omit(['crops']))
  .shape({
    productId: optional(id()),
    name: optional(textUpTo(NAME_LENGTH)),
    // What it was sprayed against, and all that its label names on this crop.
    target: optional(textUpTo(NAME_LENGTH)),
    targets: array(textUpTo(NAME_LENGTH))
      .max(MAX_USES * MAX_TARGETS)
      .required()
      .default([]),
    basis: optional(labelUseSchema.fields.basis),
    labelUnit: optional(labelUseSchema.fields.labelUnit),
    labelDose: doseOfBasis(optional),
    doseChoice: optional(choiceOf(DOSE_CHOICES)),
    ownDose: doseOfBasis(optional),
    unit: optional(choiceOf(PRODUCT_UNITS)),
    // What the label's highest dose comes to on this plot, and what is applied.
    labelDosePerHa: amountPerHa(),
    dosePerHa: amountPerHa(),
  });
