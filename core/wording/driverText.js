import { fromMetric } from '../units/quantities.js';

/** Below this, rain would read "0.00 in". */
const TRACE_RAIN_MM = 0.13;

/** Any rain counts, so a trace gets the digits that it needs to show. */
export const rainDigits = (rainMm, { units }) =>
  units === 'us' && rainMm > 0 && rainMm < TRACE_RAIN_MM ? 3 : undefined;

export const rainText = (rainMm, format) =>
  format.measure('rain', rainMm, rainDigits(rainMm, format));

// A limit shows a decimal only where it has one: 8 °C, but 46.4 °F.
const limitText = (tempC, format) =>
  `${format.number(fromMetric('temperature', tempC, format.units), 1, 0)} ${format.unit('temperature')}`;

// Forecasts give hundredths, and "4.0 m/s is above 4.0 m/s" would be no reason.
const windText = (windMs, format) =>
  `${format.number(fromMetric('wind', windMs, format.units), 2, 1)} ${format.unit('wind')}`;

const WRITERS = {
  hours: (value, format) => format.number(value, 1, 0),
  points: (value, format) => format.number(value),
  tempC: (value, format) => format.measure('temperature', value, 1),
  minC: limitText,
  maxC: limitText,
  deltaC: (value, format) => format.measure('temperatureGap', value),
  degreeDays: (value, format) => format.measure('temperatureGap', value, 0),
  days: (value, format) => format.number(value),
  rhPct: (value, format) => format.measure('percent', value),
  minPct: (value, format) => format.measure('percent', value),
  windMs: windText,
  limitMs: windText,
  rainMm: rainText,
};

/** The figures of a risk driver or a spraying reason, as text in the user's units. */
export const figuresOf = ({ code, ...values }, format) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, WRITERS[name](value, format)]),
  );

/** One driver of a risk index, `{ code, ...metric values }`, as a sentence. */
export const driverText = (driver, t, format) =>
  t(`infection.driver.${driver.code}`, figuresOf(driver, format));
