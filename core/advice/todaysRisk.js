import { riskBasis } from './risk.js';

const heldDays = (summary, plot) =>
  summary?.risk && summary.risk.basis === riskBasis(plot) ? summary.risk.days : [];

/**
 * Today's highest `{ index, model }` from a plot's summary. Null, and never "low", when today is
 * outside the forecast or the plot has changed since the risk was computed.
 */
export function todaysRisk(summary, plot, now) {
  const today = heldDays(summary, plot).find(({ endsAt }) => now < endsAt);
  return today?.model ? today : null;
}

/** Whether the summary's risk was computed today, for the plot as it now is. */
export function wasAssessedToday(summary, plot, now) {
  const [firstDay] = heldDays(summary, plot);
  return Boolean(firstDay) && now < firstDay.endsAt;
}
