import { object } from 'yup';
import { PRODUCT_UNITS, SPRAYERS } from '../enums.js';
import {
  APPLIED_DOSE_PER_HA,
  APPLIED_WATER_L_HA,
  LABEL_DOSE_PER_HA,
  NAME_LENGTH,
  TANK_L,
  TRV_M3_HA,
} from '../limits.js';
import { choiceOf, id, numberIn, optional, textUpTo } from './fields.js';

export const doseSchema = object({
  plotId: id(),
  scanId: optional(id()),
  trvM3Ha: numberIn(TRV_M3_HA),
  sprayerType: choiceOf(SPRAYERS),
  disease: optional(textUpTo(NAME_LENGTH)),
  productName: optional(textUpTo(NAME_LENGTH)),
  productUnit: choiceOf(PRODUCT_UNITS),
  labelDosePerHa: numberIn(LABEL_DOSE_PER_HA),
  waterLHa: numberIn(APPLIED_WATER_L_HA),
  productPerHa: numberIn(APPLIED_DOSE_PER_HA),
  tankL: numberIn(TANK_L),
});
