import { riskLevel } from '@leafwall/core/advice/risk.js';

const TONES = { low: 'good', moderate: 'caution', high: 'danger' };

/** A low index is green only when it is `certain`. */
export function riskTone(index, certain = true) {
  const tone = index === null ? 'neutral' : TONES[riskLevel(index)];
  return tone === 'good' && !certain ? 'neutral' : tone;
}
