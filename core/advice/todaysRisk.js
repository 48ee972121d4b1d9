import { riskLevel } from './risk.js';

const LEVELS = ['low', 'moderate', 'high'];

const rankOf = (index) => LEVELS.indexOf(riskLevel(index ?? 0));

function highestOn(models, ahead) {
  const known = models
    .map(({ id, indexes }) => ({ model: id, index: indexes[ahead] }))
    .filter(({ index }) => Number.isFinite(index));
  return known.sort((a, b) => b.index - a.index)[0] ?? null;
}

/**
 * Today's highest `{ index, model }` of a held risk. Null unless it is high or certain: an old
 * forecast, a new start date or a model with no index could hide a higher one.
 */
export function todaysRisk(risk) {
  if (!risk) return null;
  const highest = highestOn(risk.models, 0);
  const isCertain =
    risk.trusted && !risk.outdated && risk.models.every(({ indexes }) => indexes[0] !== null);
  return isCertain || riskLevel(highest?.index) === 'high' ? highest : null;
}

/** The `{ index, model }` that turns high tomorrow or passes today's highest level, or null. */
export function tomorrowsRise(risk) {
  if (!risk) return null;
  const rising = risk.models.filter(({ indexes }) => rankOf(indexes[1]) > rankOf(indexes[0]));
  const rise = highestOn(rising, 1);
  if (!rise) return null;
  const passesToday = rankOf(rise.index) > rankOf(highestOn(risk.models, 0)?.index);
  return passesToday || riskLevel(rise.index) === 'high' ? rise : null;
}
