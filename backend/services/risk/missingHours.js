import { riskLevel, unknownRisk } from '@leafwall/core/advice/risk.js';
import { hasReadings, PAST_DAYS } from '@leafwall/core/weather/forecast.js';
import { pairs } from 'd3-array';

export const MOST_MISSING_SHARE = 0.25;
/** An hour that favours nearly every model. One that prefers the cold has its own `favourableC`. */
const WORST_HOUR = { tempC: 23, leafWetMin: 60, rainMm: 3 };

/** Whether a day lacks `tooMany` hours to be given an index, and the `drivers` that say so. */
export function missingHours(hours, readingNames) {
  const missing = hours.filter((hour) => !hasReadings(hour, readingNames)).length;
  return {
    tooMany: missing > hours.length * MOST_MISSING_SHARE,
    drivers: missing > 0 ? [{ code: 'hoursMissing', hours: missing }] : [],
  };
}

export const hasGaps = (hours) =>
  hours.some(
    ({ tempC, leafWetMin, rainMm }) => tempC === null || leafWetMin === null || rainMm === null,
  );

const atItsWorst = (model, hour) => ({
  ...hour,
  tempC: hour.tempC ?? model.favourableC ?? WORST_HOUR.tempC,
  leafWetMin: hour.leafWetMin ?? WORST_HOUR.leafWetMin,
  rainMm: hour.rainMm ?? WORST_HOUR.rainMm,
});

/**
 * The hours with each missing reading as favourable to the model's disease as it could be. A long
 * break, such as a station's winter, stays blank: the models start afresh after it.
 */
export function worstCaseHours(model, hours) {
  const knownAt = [...hours.keys()].filter((position) => hours[position].tempC !== null);
  const breaks = pairs(knownAt).filter(([before, after]) => after - before > 24 * PAST_DAYS);
  const isInBreak = (position) =>
    breaks.some(([before, after]) => position > before && position < after);
  return hours.map((hour, position) => (isInBreak(position) ? hour : atItsWorst(model, hour)));
}

/** The `risks`, unknown on each day that the missing readings could raise to another level. */
export const unknownWhereInDoubt = (risks, worstCaseRisks) =>
  risks.map((risk, position) => {
    const worst = worstCaseRisks[position].index;
    const inDoubt =
      risk.index !== null && worst > risk.index && riskLevel(worst) !== riskLevel(risk.index);
    return inDoubt ? unknownRisk(risk.day) : risk;
  });
