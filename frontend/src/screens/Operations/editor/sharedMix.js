import { mixProductSchema } from '@leafwall/core/records/schemas/mixProduct.js';
import { array, boolean } from 'yup';
import { changedFields } from '../../../utils/changedFields';

// The plots of one job have the same products in the same order, each at its own dose.

export const sharedMixField = array(
  mixProductSchema
    .pick(['name', 'authorisationNumber', 'reentryHours', 'preHarvestDays'])
    .shape({ used: boolean().default(true) }),
);

export const toSharedMix = (products) => sharedMixField.cast(products, { stripUnknown: true });

/** One plot's products, with what the user changed between the shared mixes `before` and `after`. */
export const withSharedChanges = (products, before, after) =>
  products.flatMap((product, index) => {
    if (product.name !== before[index]?.name) return product;
    const { used = true, ...changes } = changedFields(before[index], after[index]);
    return used ? { ...product, ...changes } : [];
  });
