import { SPECIES_BY_CROP } from '@leafwall/core/records/enums.js';

export const hasManySpecies = (crop) => SPECIES_BY_CROP[crop]?.length > 1;

/** "Apple" says more than "Fruit". */
export const cropText = ({ crop, species }, t) =>
  species && hasManySpecies(crop) ? t(`terms.species.${species}`) : t(`terms.crop.${crop}`);
