import { isHealthy, weaknessOf } from './coverage.js';

export const UNCERTAIN_BELOW = 0.3;
/** From here up an answer counts as sure, and is calibrated to be right at least 85% of the time. */
export const SURE_FROM = 0.7;

/** What an identification amounts to: 'noPlant', 'unranked', 'uncertain', 'healthy' or 'diseased'. */
export function verdictOf({ plant, candidates: [first] }) {
  if (!plant) return 'noPlant';
  if (!first) return 'unranked';
  if (first.probability < UNCERTAIN_BELOW) return 'uncertain';
  return isHealthy(first.disease) ? 'healthy' : 'diseased';
}

export const isDoubtful = (verdict) => !['healthy', 'diseased'].includes(verdict);

/** Why an identification should not be taken at its word, or null. Each has a text in `diagnosis.why`. */
export function doubtOf(result) {
  const verdict = verdictOf(result);
  if (verdict === 'noPlant') return verdict;
  if (verdict === 'unranked') return 'crop';
  const cause = result.gap ?? weaknessOf(result.candidates[0].disease);
  return cause ?? (verdict === 'uncertain' ? verdict : null);
}
