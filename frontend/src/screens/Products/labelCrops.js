import { CROPS, SPECIES_BY_CROP } from '@leafwall/core/records/enums.js';

/** A label names a whole crop, such as citrus, or one of its species. */
export const labelCropText = (t, crop) =>
  CROPS.includes(crop) ? t(`terms.crop.${crop}`) : t(`terms.species.${crop}`);

export const labelCropsText = (t, { crops }) =>
  crops.map((crop) => labelCropText(t, crop)).join(', ') || t('products.anyCrop');

export const wholeCropOf = (crop) =>
  CROPS.find((whole) => whole === crop || SPECIES_BY_CROP[whole].includes(crop));
