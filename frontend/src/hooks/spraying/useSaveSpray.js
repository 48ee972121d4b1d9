import { doseRecord } from '@leafwall/core/spraying/plannedRecords.js';
import { useRecordWriter } from '../data/useRecordWriter';

/** Saves a plan's operations, their dose records and any new products: all of them or none. */
export function useSaveSpray() {
  const { newId, saveTogether } = useRecordWriter();
  const creation = (collection, fields) => ({ kind: 'create', collection, id: newId(), fields });

  return function saveSpray({ plots, operations, lines }) {
    const batchId = newId();
    const newProducts = new Map(
      lines
        .filter(({ toSave }) => toSave)
        .map(({ key, toSave }) => [key, creation('products', toSave)]),
    );

    const sprays = operations.flatMap((operation, index) => {
      const { canopy, products } = plots[index];
      const entries = products.map(({ key, entry }) => ({
        ...entry,
        productId: newProducts.get(key)?.id ?? entry.productId,
      }));
      const doseFields = doseRecord(operation, canopy);
      const dose = doseFields && creation('doses', doseFields);
      const fields = { ...operation, products: entries, batchId, doseCalcId: dose?.id ?? null };
      return [dose, creation('operations', fields)].filter(Boolean);
    });
    return saveTogether([...newProducts.values(), ...sprays]);
  };
}
