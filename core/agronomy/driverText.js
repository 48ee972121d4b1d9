/** Below this, rain would read "0.00 in". */
const TRACE_RAIN_MM = 0.13;

/** Any rain counts, so a trace gets the digits that it needs to show. */
export function rainText(rainMm, format) {
  const isTrace = format.units === 'us' && rainMm > 0 && rainMm < TRACE_RAIN_MM;
  return format.measure('rain', rainMm, isTrace ? 3 : undefined);
}

const WRITERS = {
  hours: (value, format) => format.number(value, 1, 0),
  points: (value, format) => format.number(value),
  tempC: (value, format) => format.measure('temperature', value, 1),
  minC: (value, format) => format.measure('temperature', value),
  maxC: (value, format) => format.measure('temperature', value),
  deltaC: (value, format) => format.measure('temperatureGap', value),
  rhPct: (value, format) => format.measure('percent', value),
  minPct: (value, format) => format.measure('percent', value),
  windMs: (value, format) => format.measure('wind', value),
  limitMs: (value, format) => format.measure('wind', value),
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
