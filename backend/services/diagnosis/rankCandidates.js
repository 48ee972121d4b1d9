import { CANDIDATE_COUNT, coverageOf, isHealthy } from '@leafwall/core/diagnosis/coverage.js';
import { UNCERTAIN_BELOW } from '@leafwall/core/diagnosis/verdict.js';
import { sum } from 'd3-array';

const NOT_PLANT = 'none__not_plant';
/** Taught with invented lesions. Its share is held back: sick, but with nothing that has a name. */
const UNFAMILIAR = 'none__unfamiliar';

const STILL_UNCERTAIN = UNCERTAIN_BELOW - 0.01;
/** A lower bar turns away plants in unfamiliar surroundings; a higher one lets more non-plants through. */
const NOT_PLANT_FROM = 0.35;

/** Softmax: the share of one class among its `rivals`. A class left out of training has none. */
function shareOf(name, rivals, scores, temperature) {
  const weightOf = (rival) => (rival in scores ? Math.exp(scores[rival] / temperature) : 0);
  return weightOf(name) / sum(rivals, weightOf);
}

/** An unfamiliar photo looks a little like many classes, those of other crops included. */
export const resemblanceTo = (name, scores) => shareOf(name, Object.keys(scores), scores, 1);

/** The most that a first candidate may claim, given how closely the photo resembles it. */
function ceilingFor(disease, scores, { resemblance }) {
  const { unfamiliar, familiar } = isHealthy(disease) ? resemblance.healthy : resemblance.diseased;
  const familiarity = (resemblanceTo(disease, scores) - unfamiliar) / (familiar - unfamiliar);
  return STILL_UNCERTAIN + (1 - STILL_UNCERTAIN) * Math.max(0, familiarity);
}

/** Turns the network's `scores`, by class, into the answer for a photo of `subject`. */
export function rankCandidates(scores, subject, calibration) {
  const { diseases, taught, gap } = coverageOf(subject);
  const rivals = [...diseases, UNFAMILIAR];

  // Bark that the model has never seen passes for a non-plant, so there it must be far surer.
  const unseenOrgan = gap && subject.organ && subject.organ !== 'leaf';
  const notPlantFrom = unseenOrgan ? calibration.resemblance.surelyNotPlant : NOT_PLANT_FROM;
  const plant = resemblanceTo(NOT_PLANT, scores) < notPlantFrom;
  if (!plant || diseases.length === 0) return { plant, candidates: [], gap };

  const ranked = diseases
    .map((disease) => {
      const trust = taught.includes(disease) ? 1 : STILL_UNCERTAIN;
      return { disease, chance: trust * shareOf(disease, rivals, scores, calibration.temperature) };
    })
    .sort((a, b) => b.chance - a.chance);
  const kept = Math.min(1, ceilingFor(ranked[0].disease, scores, calibration) / ranked[0].chance);
  const candidates = ranked.slice(0, CANDIDATE_COUNT).map(({ disease, chance }) => ({
    disease,
    // Rounded down to what the screen shows, so that 29.97% never reads "30.0%, uncertain".
    probability: Math.floor(1000 * kept * chance) / 1000,
  }));
  return { plant, candidates, gap };
}
