import { fromMetric, toMetric } from '../units/quantities.js';
import { REASON_BY_READING } from './sprayWindow.js';

/** The readings that have spraying limits, and how they are shown. */
export const SHOWN_AS = {
  tempC: { quantity: 'temperature', digits: 1 },
  rhPct: { quantity: 'percent', digits: 0 },
  windMs: { quantity: 'wind', digits: 1 },
};
/** Converting 46.4 °F back must give 8 °C, not a hair under. */
const EXACT_DIGITS = 9;

/**
 * A reading, still metric, rounded as it will be shown. It never rounds across a spraying limit, so
 * two hours that show the same figure have the same colour.
 */
export function shownReading(name, value, units) {
  if (value === null) return null;
  const { quantity, digits } = SHOWN_AS[name];
  const steps = fromMetric(quantity, value, units) * 10 ** digits;
  const metricOf = (whole) =>
    Number(toMetric(quantity, whole / 10 ** digits, units).toFixed(EXACT_DIGITS));
  const verdictOn = (reading) => REASON_BY_READING[name]({ [name]: reading })?.code;
  return (
    [Math.round(steps), Math.floor(steps), Math.ceil(steps)]
      .map(metricOf)
      .find((rounded) => verdictOn(rounded) === verdictOn(value)) ?? value
  );
}
