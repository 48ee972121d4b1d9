import { productTexts } from '@leafwall/core/units/product.js';
import { extent } from 'd3-array';

/** One line a product, with its dose or, where the plots differ, its lowest and highest. */
export function mixText(operations, format) {
  const lines = operations[0].products.map(({ name, unit }, index) => {
    const doses = extent(operations, ({ products }) => products[index]?.dosePerHa).filter(Boolean);
    const texts = new Set(productTexts(format, doses, unit, 'perArea'));
    return [name, [...texts].join(' – ')].filter(Boolean).join(' · ');
  });
  return lines.join('\n');
}
