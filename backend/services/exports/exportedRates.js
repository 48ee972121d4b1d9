import { roundDown } from '@leafwall/core/units/roundDown.js';

export const WATER_DIGITS = 1;
/** A milligram or microlitre a hectare. */
export const DOSE_DIGITS = 6;

/** A zone's rates as every file holds them: cut short, so that none exceeds the label. */
export const exportedRates = ({ waterLHa, productPerHa }) => ({
  waterLHa: roundDown(waterLHa, WATER_DIGITS),
  productPerHa: roundDown(productPerHa, DOSE_DIGITS),
});
