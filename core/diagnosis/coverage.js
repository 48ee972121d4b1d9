import { SPECIES_BY_CROP } from '../records/enums.js';

export const CANDIDATE_COUNT = 3;

const classesOf = (crop, species, organs, labels) =>
  labels.map((label) => ({ disease: `${species}__${label}`, crop, species, organs }));

/** What the model was taught. `disease` is the name of the class's folder of photos. */
export const TAUGHT_CLASSES = [
  ...classesOf('vine', 'grape', ['leaf'], ['black_rot', 'downy_mildew', 'erineum_mite', 'esca']),
  ...classesOf('vine', 'grape', ['leaf'], ['leaf_blight', 'powdery_mildew', 'healthy']),
  ...classesOf('fruit', 'apple', ['leaf'], ['alternaria_leaf_spot', 'brown_spot', 'grey_spot']),
  ...classesOf('fruit', 'apple', ['leaf'], ['frogeye_leaf_spot', 'mosaic', 'powdery_mildew']),
  ...classesOf('fruit', 'apple', ['leaf'], ['rust', 'scab', 'healthy']),
  ...classesOf('fruit', 'cherry', ['leaf'], ['powdery_mildew', 'healthy']),
  ...classesOf('fruit', 'peach', ['leaf'], ['bacterial_spot', 'healthy']),
  ...classesOf('citrus', 'citrus', ['leaf', 'fruit'], ['black_spot', 'canker', 'greening']),
  ...classesOf('citrus', 'citrus', ['leaf', 'fruit'], ['healthy']),
  ...classesOf('tropical', 'banana', ['leaf'], ['cordana', 'pestalotiopsis', 'sigatoka']),
  ...classesOf('tropical', 'banana', ['leaf'], ['healthy']),
  ...classesOf('tropical', 'coconut', ['leaf'], ['gray_leaf_spot', 'leaf_rot']),
  ...classesOf('tropical', 'coconut', ['branch'], ['bud_rot']),
  ...classesOf('tropical', 'coconut', ['trunk'], ['stem_bleeding']),
  ...classesOf('tropical', 'coffee', ['leaf'], ['cercospora', 'leaf_miner', 'phoma']),
  ...classesOf('tropical', 'coffee', ['leaf'], ['red_spider_mite', 'rust', 'healthy']),
  ...classesOf('tropical', 'guava', ['fruit'], ['anthracnose', 'fruit_fly', 'healthy']),
];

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

/** Whether the model has seen the species of this disease only when sick. */
export const neverSeenHealthy = (disease) =>
  !TAUGHT_CLASSES.some((taught) => disease.startsWith(taught.species) && isHealthy(taught.disease));
