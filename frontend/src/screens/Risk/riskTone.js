import { riskLevel } from '@leafwall/core/advice/risk.js';

const TONES = { low: 'good', moderate: 'caution', high: 'danger' };

export const riskTone = (index) => (index === null ? 'neutral' : TONES[riskLevel(index)]);
