import { object } from 'yup';
import { PRODUCT_UNITS, SPRAYERS } from '../enums.js';
import { APPLIED_WATER_L_HA, NAME_LENGTH, TANK_L, TRV_M3_HA } from '../limits.js';
import { choiceOf, day, id, numberIn, optional, textUpTo } from './fields.js';
import { MIXED_PER_HA } from './mixProduct.js';

export const LWA_M2_HA = { min: 100, max: 400000 };

/** The calculation behind a planned spray on one plot, for the first product of its mix. */
export const doseSchema = object({
  plotId: id(),
  scanId: optional(id()),
  trvM3Ha: numberIn(TRV_M3_HA),
  // Null for a measured canopy. A typed one keeps this day when a later dose takes it over.
  trvTypedOn: optional(day()),
  lwaM2Ha: optional(numberIn(LWA_M2_HA)),
  sprayerType: choiceOf(SPRAYERS),
  disease: optional(textUpTo(NAME_LENGTH)),
  productName: optional(textUpTo(NAME_LENGTH)),
  productUnit: choiceOf(PRODUCT_UNITS),
  labelDosePerHa: numberIn(MIXED_PER_HA),
  waterLHa: numberIn(APPLIED_WATER_L_HA),
  productPerHa: numberIn(MIXED_PER_HA),
  tankL: numberIn(TANK_L),
});
