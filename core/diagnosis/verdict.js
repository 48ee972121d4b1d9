import { isHealthy } from './coverage.js';

export const UNCERTAIN_BELOW = 0.3;

/** What an identification amounts to: 'noPlant', 'unranked', 'uncertain', 'healthy' or 'diseased'. */
export function verdictOf({ plant, candidates: [first] }) {
  if (!plant) return 'noPlant';
  if (!first) return 'unranked';
  if (first.probability < UNCERTAIN_BELOW) return 'uncertain';
  return isHealthy(first.disease) ? 'healthy' : 'diseased';
}

export const isDoubtful = (verdict) => !['healthy', 'diseased'].includes(verdict);
