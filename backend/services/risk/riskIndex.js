import { HIGH_RISK, MAX_RISK } from '@leafwall/core/advice/risk.js';

/** Sums of decimals fall this far short of their exact value. */
export const ROUNDING_ERROR = 1e-9;

/**
 * Progress 1 means that a model's conditions are met, and gives 60; `fullRiskAt` gives 100.
 * It is floored, because 59.6 must not raise an alert.
 */
export function riskIndex(progress, fullRiskAt) {
  const index =
    progress <= 1
      ? HIGH_RISK * progress
      : HIGH_RISK + ((MAX_RISK - HIGH_RISK) * (progress - 1)) / (fullRiskAt - 1);
  return Math.min(MAX_RISK, Math.floor(index + ROUNDING_ERROR));
}
