import { SPECIES_BY_CROP } from '../records/enums.js';
import { TAUGHT_CLASSES, TAUGHT_ON_FEW_PHOTOS } from './taughtClasses.js';

export const CANDIDATE_COUNT = 3;

export const isHealthy = (disease) => disease.endsWith('__healthy');

/**
 * The classes that a photo's candidates come from, and those of them that were `taught` on this
 * species and organ. If none was, `gap` says which of 'crop', 'species' and 'organ' is new.
 */
export function coverageOf({ crop, species, organ }) {
  // The citrus photos do not say which citrus they show.
  const photoSpecies = SPECIES_BY_CROP.citrus.includes(species) ? 'citrus' : species;
  const ofCrop = TAUGHT_CLASSES.filter((taught) => taught.crop === crop);
  const ofSpecies = ofCrop.filter((taught) => !species || taught.species === photoSpecies);
  const ofOrgan = ofSpecies.filter((taught) => !organ || taught.organs.includes(organ));
  const narrowing = { crop: ofCrop, species: ofSpecies, organ: ofOrgan };
  return {
    diseases: (ofSpecies.length >= CANDIDATE_COUNT ? ofSpecies : ofCrop).map(
      ({ disease }) => disease,
    ),
    taught: ofOrgan.map(({ disease }) => disease),
    gap: Object.keys(narrowing).find((step) => narrowing[step].length === 0) ?? null,
  };
}

/** Whether a plot with no species could be one that the model was not taught, with no gap to say so. */
export const needsSpecies = ({ crop, species, organ }) =>
  !species &&
  !coverageOf({ crop, organ }).gap &&
  SPECIES_BY_CROP[crop].some((grown) => coverageOf({ crop, species: grown, organ }).gap);

/** Why the model can never be sure of this class: 'fewPhotos', 'neverSeenHealthy' or null. */
export function weaknessOf(disease) {
  if (TAUGHT_ON_FEW_PHOTOS.some((taught) => taught.disease === disease)) return 'fewPhotos';
  const seenHealthy = TAUGHT_CLASSES.some(
    (taught) => disease.startsWith(taught.species) && isHealthy(taught.disease),
  );
  return seenHealthy ? null : 'neverSeenHealthy';
}
