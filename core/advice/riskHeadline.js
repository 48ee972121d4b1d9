import { coverAt } from './cover.js';
import { doubtAbout } from './heldRisk.js';
import { modelsLackingDates } from './modelChoice.js';
import { HIGH_RISK, highestRisk } from './risk.js';

function isCoveredThrough({ model, day }, { diseases, due, missed }, risk) {
  const disease = diseases.find(({ id }) => id === model.id);
  if (due || missed.length > 0 || !risk.trusted || disease?.cover.state !== 'covered') return false;
  const { endsAt } = risk.days.find((each) => each.day === day);
  return coverAt(disease.periods, endsAt).state === 'covered';
}

function verdictOn(highest, advice, { plot, risk, today }) {
  const { day, index } = highest;
  if (index >= HIGH_RISK && isCoveredThrough(highest, advice, risk)) return 'highButCovered';
  if (index >= HIGH_RISK) return day === today ? 'highToday' : 'highLater';
  const doubt = doubtAbout(risk);
  if (doubt) return doubt;
  if (advice.missed.length > 0) return 'missed';
  return modelsLackingDates(plot, today).length > 0 ? 'undated' : 'clear';
}

/**
 * The week's highest `{ model, day, index }`, or null. Its `verdict` is 'highToday', 'highLater',
 * 'highButCovered', 'clear', or else the reason why a low index is no all-clear.
 */
export function riskHeadline(models, advice, facts) {
  const week = facts.risk.days.map(({ day }) => day);
  const highest = highestRisk(models, week);
  return highest && { ...highest, verdict: verdictOn(highest, advice, facts) };
}
