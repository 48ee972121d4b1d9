import { hoursBetween } from '../time/hours.js';
import { isModelOn, seasonBasis } from './modelChoice.js';
import { isRiskOf, riskBasis } from './risk.js';

/** An older forecast still warns, but nothing in it reads as good. */
export const TRUSTED_FOR_HOURS = 24;

export const isTrusted = ({ fetchedAt }, now) => hoursBetween(fetchedAt, now) <= TRUSTED_FOR_HOURS;

/** An old forecast only expected an infection that now lies in the past. */
export const isUnconfirmed = ({ metAt }, { trusted, fetchedAt }) => !trusted && metAt > fetchedAt;

// A summary of the first format has only each day's highest index, and no age.
const modelsOfDays = (days) =>
  [...new Set(days.map(({ model }) => model).filter(Boolean))].map((id) => ({
    id,
    indexes: days.map(({ model, index }) => (model === id ? index : null)),
  }));

/**
 * A stored risk summary as it stands at `now`: its days start today, its models are those that are
 * on, and it says whether it is still `trusted`, or `outdated` by a new start date or switch. Null if
 * it has run out, or the plot has another crop, growth stage or place.
 */
export function heldRisk(stored, plot, now) {
  if (!stored || stored.basis !== riskBasis(plot)) return null;
  const today = stored.days.findIndex(({ endsAt }) => now < endsAt);
  if (today === -1) return null;
  return {
    trusted: isTrusted(stored, now),
    outdated: stored.seasonBasis !== seasonBasis(plot),
    ...stored,
    days: stored.days.slice(today),
    models: (stored.models ?? modelsOfDays(stored.days))
      .filter(({ id }) => isModelOn(plot, id))
      .map((model) => ({ ...model, indexes: model.indexes.slice(today) })),
  };
}

/** Why a held risk's low indexes are no all-clear: 'old', 'outdated' or 'incomplete'. Or null. */
export function doubtAbout({ trusted, outdated, hasRecentGap, models }) {
  if (!trusted) return 'old';
  if (outdated) return 'outdated';
  return hasRecentGap || models.some(({ indexes }) => indexes.includes(null)) ? 'incomplete' : null;
}

/** Whether a stored risk summary was computed today, for the plot as it now is. */
export const wasAssessedToday = (stored, plot, now) =>
  isRiskOf(plot, stored) && now < stored.days[0].endsAt && isTrusted(stored, now);
