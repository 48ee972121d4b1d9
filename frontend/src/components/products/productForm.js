import { NOTES_LENGTH } from '@leafwall/core/records/limits.js';
import { optional, textUpTo } from '@leafwall/core/records/schemas/fields.js';
import { labelUseSchema, productSchema } from '@leafwall/core/records/schemas/product.js';
import { groupsText, readGroups } from '@leafwall/core/spraying/resistanceGroups.js';
import { isKnownTarget, targetNamed } from '@leafwall/core/spraying/targets.js';

const groupsField = (scheme) =>
  optional(textUpTo(40)).test('groups', { key: 'products.notAGroup' }, (text) =>
    Boolean(readGroups(scheme, text ?? '')),
  );

const splitTargets = (text) =>
  (text ?? '')
    .split(/[,;]/)
    .map((target) => target.trim())
    .filter(Boolean);

const otherTargetsField = optional(textUpTo(NOTES_LENGTH)).test(
  'targets',
  { key: 'products.tooManyTargets' },
  (text, { parent }) =>
    labelUseSchema.fields.targets.isValidSync([...parent.targets, ...splitTargets(text)]),
);

const { minWaterLHa, maxPerHa } = labelUseSchema.fields;

const labelUseFormSchema = labelUseSchema.shape({
  otherTargets: otherTargetsField,
  // Without the dilute volume, a low-volume spray would get a fraction of its product.
  minWaterLHa: minWaterLHa.test(
    'dilute',
    { key: 'products.needsDiluteWater' },
    (water, { parent }) =>
      Boolean(water) || !parent.mayConcentrate || parent.basis !== 'concentration',
  ),
  // Such a cap was most likely typed in the wrong unit, and would win over the lowest dose.
  maxPerHa: maxPerHa.test(
    'aboveLowest',
    { key: 'products.capUnderLowest' },
    (cap, { parent }) => !(cap && cap < parent.minDose && ['area', 'fixed'].includes(parent.basis)),
  ),
});

/** A product as it is typed: its groups, and the targets that have no chip, are text. */
export const productFormSchema = productSchema.omit(['resistanceGroups']).shape({
  FRAC: groupsField('FRAC'),
  IRAC: groupsField('IRAC'),
  uses: productSchema.fields.uses.of(labelUseFormSchema),
});

export const BLANK_USE = {
  ...labelUseSchema.getDefault(),
  basis: 'area',
  labelUnit: null,
  labelDose: null,
  otherTargets: '',
};
export const BLANK_PRODUCT = { ...productFormSchema.getDefault(), name: '', uses: [BLANK_USE] };

export const toProductForm = (product) => ({
  ...product,
  FRAC: groupsText('FRAC', product.resistanceGroups),
  IRAC: groupsText('IRAC', product.resistanceGroups),
  uses: product.uses.map((use) => ({
    ...use,
    targets: use.targets.filter(isKnownTarget),
    otherTargets: use.targets.filter((target) => !isKnownTarget(target)).join(', '),
  })),
});

/** `form` has passed `productFormSchema`. */
export function toProduct({ FRAC, IRAC, ...form }, t) {
  const uses = form.uses.map(({ targets, otherTargets, ...use }) => {
    const others = splitTargets(otherTargets).map((text) => targetNamed(t, text));
    return { ...use, targets: [...new Set([...targets, ...others])] };
  });
  const resistanceGroups = [...readGroups('FRAC', FRAC ?? ''), ...readGroups('IRAC', IRAC ?? '')];
  return { ...form, uses, resistanceGroups };
}
