import { doseOfBasis } from '@leafwall/core/records/schemas/product.js';
import { productLines, toMixProduct } from '@leafwall/core/spraying/labelUses.js';
import { targetNamed } from '@leafwall/core/spraying/targets.js';
import { max } from 'd3-array';
import { toProduct } from '../../components/products/productForm';
import { fold } from '../../utils/textSearch';
import { typedProductSchema } from './doseForm';
import { earlierEntries, rememberedChoice } from './earlierEntries';

const OWN_DOSE = doseOfBasis();

/** A label for apples says nothing about peaches, while one for oranges is one for citrus. */
const labelCropOf = ({ crop, species }) =>
  (['fruit', 'tropical'].includes(crop) && species) || crop;

/** While any field of a typed label is wrong it gives no dose: that field might be its cap. */
function typedLine(form, { plots, products, t }) {
  const isNameTaken = products.some(({ name }) => fold(name) === fold(form.name?.trim() ?? ''));
  const line = { key: form.key, name: form.name || null, isNameTaken, entry: null };
  if (!typedProductSchema.isValidSync(form)) return line;

  const {
    key,
    repeatedName,
    target: text,
    saveProduct,
    ...fields
  } = typedProductSchema.cast(form, { stripUnknown: true });
  const target = text && targetNamed(t, text);
  const product = toProduct(fields, t);
  const [use] = product.uses;
  const crops = [...new Set(plots.map(labelCropOf))];
  product.uses = [
    { ...use, crops, targets: [...new Set([target, ...use.targets])].filter(Boolean) },
  ];
  const entry = toMixProduct(product, [0], { useIndex: 0, target });
  return { ...line, key, entry, toSave: saveProduct && !isNameTaken ? product : null };
}

/** The dose that the user has picked here or, for the same label, at its last spray. */
function withDoseChoice(line, choices, sites) {
  const { entry, earlier, plotIds } = line;
  if (!entry) return line;
  // A dose typed in one unit says nothing about a label that has since been given another.
  const picked = choices[line.key]?.labelUnit === entry.labelUnit ? choices[line.key] : null;
  const onItsPlots = sites.filter(({ plot }) => !plotIds || plotIds.has(plot.id));
  const largestTrvM3Ha = max(onItsPlots, ({ canopy }) => canopy?.trvM3Ha);
  const choice = picked ?? rememberedChoice(entry, earlier, largestTrvM3Ha);
  const isOwnValid = OWN_DOSE.resolve({ parent: entry }).isValidSync(choice?.ownDose);
  const ownDose = choice?.doseChoice === 'own' && isOwnValid ? choice.ownDose : null;
  return { ...line, entry: { ...entry, doseChoice: choice?.doseChoice ?? null, ownDose } };
}

/** The form's products as `planSpray` takes them. */
export function formLines({ productIds, typedProducts, choices }, { sites, planner, request, t }) {
  const { products, sprays, doses } = planner;
  const { target, repeated } = request;
  const plots = sites.map(({ plot }) => plot);
  const saved = products
    .filter(({ id }) => productIds.includes(id))
    .flatMap((product) => {
      const entriesIn = (some) => earlierEntries(some, doses, 'productId', product.id);
      const earlier = [...entriesIn(repeated), ...entriesIn(sprays)];
      return productLines(product, plots, { choices, target, earlier });
    });
  const typed = typedProducts.map((form) => {
    const line = typedLine(form, { plots, products, t });
    return { ...line, earlier: earlierEntries(repeated, doses, 'name', form.repeatedName) };
  });
  return [...saved, ...typed].map((line) => withDoseChoice(line, choices, sites));
}
