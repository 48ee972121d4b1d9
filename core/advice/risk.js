import { forecastPlace } from '../weather/forecast.js';
import { seasonBasis } from './modelChoice.js';

/** The index at which a model's infection conditions are met. */
export const HIGH_RISK = 60;
export const MAX_RISK = 100;
const MODERATE_RISK = 30;

/** No curative product reaches further back than this. */
export const RECENT_INFECTION_DAYS = 4;
/** Their index says to look at the traps. Only a count says to spray. */
export const PEST_KINDS = ['insect', 'degreeDays'];

export function riskLevel(index) {
  if (index >= HIGH_RISK) return 'high';
  return index >= MODERATE_RISK ? 'moderate' : 'low';
}

/** What of a plot its risk depends on. A stored risk with another `basis` is out of date. */
export const riskBasis = (plot) =>
  [plot.crop, plot.species, plot.growthStage, forecastPlace(plot)].join(' ');

/** Whether a stored risk was computed for the plot as it now is, start dates and switches too. */
export const isRiskOf = (plot, risk) =>
  risk?.basis === riskBasis(plot) && risk.seasonBasis === seasonBasis(plot);

export const unknownRisk = (day) => ({ day, index: null, drivers: [{ code: 'noData' }] });

/** A model's risk on each of `days`, unknown where it has none. Out of season it has no days. */
export function riskOnDays(model, days) {
  if (model.outOfSeason) return [];
  return days.map((day) => model.days.find((risk) => risk.day === day) ?? unknownRisk(day));
}

/** The highest `{ model, day, index }` on any of `days`, the earliest on a tie; or null. */
export function highestRisk(models, days) {
  const known = models.flatMap((model) =>
    model.days
      .filter(({ day, index }) => index !== null && days.includes(day))
      .map(({ day, index }) => ({ model, day, index })),
  );
  return known.sort((a, b) => b.index - a.index || a.day.localeCompare(b.day))[0] ?? null;
}
