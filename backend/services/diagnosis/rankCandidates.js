import { CANDIDATE_COUNT, coverageOf } from '@leafwall/core/diagnosis/coverage.js';
import { sum } from 'd3-array';

export const NOT_PLANT_CLASS = 'none__not_plant';
const UNFAMILIAR_CLASS = 'none__unfamiliar';
const UNTAUGHT_SHARE = 0.25;

export function rankCandidates({ scores }, subject, { classes, temperature }) {
  const { diseases, taught, gap } = coverageOf(subject);
  const weightOf = (name) => Math.exp(scores[classes.indexOf(name)] / temperature) || 0;
  if (weightOf(NOT_PLANT_CLASS) > 0.5 * sum(classes, weightOf))
    return { plant: false, candidates: [], gap };
  const total = sum([...diseases, UNFAMILIAR_CLASS], weightOf);
  const candidates = diseases
    .map((disease) => ({
      disease,
      probability: (weightOf(disease) / total) * (taught.includes(disease) ? 1 : UNTAUGHT_SHARE),
    }))
    .sort((a, b) => b.probability - a.probability)
    .slice(0, CANDIDATE_COUNT)
    .map(({ disease, probability }) => ({
      disease,
      probability: Math.floor(probability * 1000) / 1000,
    }));
  return { plant: true, candidates, gap };
}
