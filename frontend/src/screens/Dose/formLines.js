import { doseOfBasis } from '@leafwall/core/records/schemas/product.js';
import { productLines, toMixProduct } from '@leafwall/core/spraying/labelUses.js';
import { targetNamed } from '@leafwall/core/spraying/targets.js';
import { toProduct } from '../../components/products/productForm';
import { fold } from '../../utils/textSearch';
import { typedProductSchema } from './doseForm';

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

const sameLabel = (a, b) =>
  ['basis', 'labelUnit', 'labelDose', 'minDose'].every((field) => a[field] === b[field]);

/** The dose that the user has picked here or, for the same label, at its last spray. */
function withDoseChoice(line, choices, earlierEntries = []) {
  const { entry } = line;
  if (!entry) return line;
  // A dose typed in one unit says nothing about a label that has since been given another.
  const picked = choices[line.key]?.labelUnit === entry.labelUnit ? choices[line.key] : null;
  const choice = picked ?? earlierEntries.find((earlier) => sameLabel(earlier, entry));
  const isOwnValid = OWN_DOSE.resolve({ parent: entry }).isValidSync(choice?.ownDose);
  const ownDose = choice?.doseChoice === 'own' && isOwnValid ? choice.ownDose : null;
  return { ...line, entry: { ...entry, doseChoice: choice?.doseChoice ?? null, ownDose } };
}

/**
 * The form's products as `planSpray` takes them. `entriesOf(productId)` gives a product's entries
 * in earlier sprays, the one to follow first.
 */
export function formLines(values, { plots, products, entriesOf, target, t }) {
  const { choices } = values;
  const saved = products
    .filter(({ id }) => values.productIds.includes(id))
    .flatMap((product) => {
      const earlier = entriesOf(product.id);
      const preferredTargets = [...new Set([target, ...earlier.map((entry) => entry.target)])];
      return productLines(product, plots, { choices, preferredTargets }).map((line) =>
        withDoseChoice(line, choices, earlier),
      );
    });
  const typed = values.typedProducts.map((form) =>
    withDoseChoice(typedLine(form, { plots, products, t }), choices),
  );
  return [...saved, ...typed];
}
