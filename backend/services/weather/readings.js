import { toMetric } from '@leafwall/core/units/quantities.js';

/** Beyond these a value is a fault or a "no data" code such as -999, and not weather. */
export const READING_RANGES = {
  tempC: [-70, 60],
  rhPct: [0, 105], // sensors read a little over 100 in fog
  rainMm: [0, 400],
  windMs: [0, 120],
  gustMs: [0, 120],
  leafWetMin: [0, 60],
};

export function isPlausible(name, value) {
  const [least, most] = READING_RANGES[name];
  return value >= least && value <= most;
}

/** Drops the binary noise of a sum or a conversion, which would put 46.4 °F just below 8 °C. */
export const withoutNoise = (value) => Number(value.toFixed(6));

const asIs = (value) => value;
const fromUs = (quantity) => (value) => toMetric(quantity, value, 'us');
const unit = (spellings, convert = asIs) => ({ spellings: spellings.split(' '), convert });

// A unit is known by its letters alone, so that "m/s", "[m s-1]" and "(m/s)" are one.
const SPEED_UNITS = [
  unit('ms msec mps'),
  unit('kmh kph', (speed) => speed / 3.6),
  unit('mph', fromUs('wind')),
  unit('kn kt knots', (speed) => (speed * 1.852) / 3.6),
];
const UNITS = {
  tempC: [unit('c oc degc celsius'), unit('f of degf fahrenheit', fromUs('temperature'))],
  rhPct: [unit('% %rh pct percent')],
  rainMm: [unit('mm lm'), unit('in inch inches', fromUs('rain'))],
  windMs: SPEED_UNITS,
  gustMs: SPEED_UNITS,
  leafWetMin: [unit('min mins minh minutes')],
};

/** The function that takes a reading from the written unit to ours; null for an unknown unit. */
export function converterOf(name, writtenUnit = '') {
  const letters = writtenUnit.toLowerCase().replace(/[^a-z%]/g, '');
  const known = UNITS[name].find(({ spellings }) => spellings.includes(letters));
  return known ? (value) => withoutNoise(known.convert(value)) : null;
}
