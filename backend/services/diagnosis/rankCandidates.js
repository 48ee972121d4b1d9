import { CANDIDATE_COUNT, coverageOf, weaknessOf } from '@leafwall/core/diagnosis/coverage.js';
import { UNCERTAIN_BELOW } from '@leafwall/core/diagnosis/verdict.js';
import { sum } from 'd3-array';

const NOT_PLANT = 'none__not_plant';
/** A plant with nothing that the model can name. Its share is held back from the candidates. */
const UNFAMILIAR = 'none__unfamiliar';

/** A lower bar turns away plants in unfamiliar surroundings; a higher one lets more non-plants through. */
const NOT_PLANT_FROM = 0.4;
const STILL_UNCERTAIN = UNCERTAIN_BELOW - 0.01;

// How likely a class is before the photo is seen, beside one taught on this species and organ.
const PRIOR_OF_LOOK_ALIKE = 0.3;
const PRIOR_OF_OTHER_PLANTS = 0.05;

/** Softmax. The function returned gives one class's share among all of them. */
function sharesOf(scores, temperature = 1, priorOf = () => 1) {
  const weightOf = (name) => priorOf(name) * Math.exp(scores[name] / temperature);
  const total = sum(Object.keys(scores), weightOf);
  return (name) => weightOf(name) / total;
}

/** Lowers a candidate that `mayNotBeSure` to uncertain, and those after it in proportion. */
function holdUncertain(ranked, mayNotBeSure) {
  const place = ranked.findIndex(({ disease }) => mayNotBeSure(disease));
  if (place === -1) return ranked;
  const kept = Math.min(1, STILL_UNCERTAIN / ranked[place].chance);
  return ranked.map(({ disease, chance }, index) => ({
    disease,
    chance: index < place ? chance : kept * chance,
  }));
}

/** Turns the model's `scores`, by class, into the answer for a photo of `subject`. */
export function rankCandidates(scores, subject, { temperature }) {
  const { diseases, taught, gap } = coverageOf(subject);
  const plant = sharesOf(scores)(NOT_PLANT) < NOT_PLANT_FROM;
  if (!plant) return { plant, candidates: [], gap };

  const shareOf = sharesOf(scores, temperature, (name) => {
    if (name === UNFAMILIAR || taught.includes(name)) return 1;
    return diseases.includes(name) ? PRIOR_OF_LOOK_ALIKE : PRIOR_OF_OTHER_PLANTS;
  });
  const ranked = diseases
    .map((disease) => ({ disease, chance: shareOf(disease) }))
    .sort((a, b) => b.chance - a.chance)
    .slice(0, CANDIDATE_COUNT);
  const mayNotBeSure = (disease) => !taught.includes(disease) || weaknessOf(disease);
  const candidates = holdUncertain(ranked, mayNotBeSure).map(({ disease, chance }) => ({
    disease,
    // Rounded down to what the screen shows, so that 29.97% never reads "30.0%, uncertain".
    probability: Math.floor(1000 * chance + 1e-6) / 1000,
  }));
  return { plant, candidates, gap };
}
