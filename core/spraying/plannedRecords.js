import { TRV_M3_HA } from '../records/limits.js';
import { crownShareOf } from './driving.js';
import { sprayDefaults } from './sprayRecord.js';

/** A plot's part of a plan as an operation. `shared` holds the fields that all its plots share. */
export const plannedOperation = ({ plot, canopy, waterLHa, products }, shared) => ({
  ...sprayDefaults(plot),
  ...shared,
  plotId: plot.id,
  type: 'spray',
  status: 'planned',
  waterLHa,
  crownShare: crownShareOf(plot, canopy),
  products: products.map(({ entry }) => entry),
});

/** The record of the calculation, for the first product. Null if no canopy went into it. */
export function doseRecord(operation, canopy) {
  const trvM3Ha = canopy?.trvM3Ha;
  if (!(trvM3Ha >= TRV_M3_HA.min && trvM3Ha <= TRV_M3_HA.max)) return null;
  const [product] = operation.products;
  return {
    plotId: operation.plotId,
    scanId: canopy.scanId ?? null,
    trvM3Ha,
    trvTypedOn: canopy.typedOn ?? null,
    lwaM2Ha: canopy.lwaM2Ha ?? null,
    sprayerType: operation.sprayer.type,
    disease: operation.target,
    productName: product.name,
    productUnit: product.unit,
    labelDosePerHa: product.labelDosePerHa,
    waterLHa: operation.waterLHa,
    productPerHa: product.dosePerHa,
    tankL: operation.tankL,
  };
}
