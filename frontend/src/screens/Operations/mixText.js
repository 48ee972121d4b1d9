import { doseRange } from '../Dose/planText';

/** One line a product, with its dose or, where the plots differ, its lowest and highest. */
export function mixText(operations, format) {
  const lines = operations[0].products.map(({ name, unit }, index) => {
    const doses = operations.map(({ products }) => products[index]?.dosePerHa).filter(Boolean);
    return [name, doses.length > 0 && doseRange(format, unit, doses)].filter(Boolean).join(' · ');
  });
  return lines.join('\n');
}
