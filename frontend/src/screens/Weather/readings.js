import { MISSING } from '@leafwall/core/units/createFormat.js';
import { isWet, readingsOf, totalOf } from '@leafwall/core/weather/forecast.js';
import { rainDigits, rainText } from '@leafwall/core/wording/driverText.js';
import { SHOWN_AS, shownReading } from '@leafwall/core/weather/shownReading.js';

export const READING_ICONS = {
  tempC: 'thermometer-outline',
  rhPct: 'water-outline',
  rainMm: 'rainy-outline',
  windMs: 'flag-outline',
  leafWetMin: 'leaf-outline',
};

/** Each reading of an hour as `{ figure, unit, text }`. */
export function hourReadings(hour, format) {
  const measured = (quantity, value, digits) => ({
    figure: format.figure(quantity, value, digits),
    unit: format.unit(quantity),
    text: format.measure(quantity, value, digits),
  });
  const limited = (name) =>
    measured(
      SHOWN_AS[name].quantity,
      shownReading(name, hour[name], format.units),
      SHOWN_AS[name].digits,
    );
  const minutes = format.number(hour.leafWetMin);
  return {
    tempC: limited('tempC'),
    rhPct: limited('rhPct'),
    rainMm: measured('rain', hour.rainMm, rainDigits(hour.rainMm, format)),
    windMs: limited('windMs'),
    leafWetMin: { figure: minutes, unit: 'min', text: `${minutes} min` },
  };
}

/** Each reading over a day, as text. A total with hours missing is marked as a lower bound. */
export function dayReadings(hours, format) {
  function range(name, quantity) {
    const readings = readingsOf(hours, name);
    if (readings.length === 0) return MISSING;
    const least = format.figure(quantity, Math.min(...readings), 0);
    return `${least} – ${format.measure(quantity, Math.max(...readings), 0)}`;
  }
  function total(name, text) {
    const known = readingsOf(hours, name).length;
    if (known === 0) return MISSING;
    return known < hours.length ? `≥ ${text}` : text;
  }
  const rainMm = totalOf(hours, 'rainMm');
  return {
    tempC: range('tempC', 'temperature'),
    rhPct: range('rhPct', 'percent'),
    rainMm: total('rainMm', rainText(rainMm, format)),
    windMs: range('windMs', 'wind'),
    leafWetMin: total('leafWetMin', `${hours.filter(isWet).length} h`),
  };
}

/** Readings by name, as a screen reader should say them. */
export const spokenReadings = (textOf, t) =>
  Object.keys(READING_ICONS)
    .map((name) => `${t(`weather.reading.${name}`)} ${textOf(name)}`)
    .join(', ');
