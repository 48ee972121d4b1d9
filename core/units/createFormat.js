import { fromMetric, QUANTITIES } from './quantities.js';

export const MISSING = '–';

// Day before month in every language, and the month as a word, so no date reads two ways.
const LOCALES = { en: 'en-GB', it: 'it-IT', es: 'es-ES' };
const TIME_24 = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const TIME_12 = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
const DATE_STYLES = {
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
};
const TYPED_DIGITS = 6;
/** A terrace of 45 m² reads 0.0045 ha, as in a land register, and a bait's 2.5 L/ha is not 3. */
const FINER_WHEN_SMALL = {
  area: { below: 0.1, digits: 4 },
  water: { below: 100, digits: 1 },
  waterRate: { below: 100, digits: 1 },
};
/** These stand beside doses, where a point or comma must always mean decimals: 4209 L, 1.792 kg. */
const UNGROUPED = ['water', 'waterRate', 'jug'];

/**
 * Turns stored metric values into text in one language and unit system. Unknown is a dash.
 * With `hour12`, times read "7 pm" and "7:30 pm".
 */
export function createFormat({ language, units, hour12 = false }) {
  // Where US units are used, "4,996 oz" is read as thousands, by those who speak Spanish too.
  const numberLocale = units === 'us' ? 'en-US' : LOCALES[language];

  // Building an Intl formatter costs far more than using one.
  const formatters = new Map();
  function formatWith(Formatter, options, value) {
    const key = JSON.stringify(options);
    const locale = Formatter === Intl.NumberFormat ? numberLocale : LOCALES[language];
    if (!formatters.has(key)) formatters.set(key, new Formatter(locale, options));
    return formatters.get(key).format(value);
  }

  function number(value, digits = 0, leastDigits = digits, grouping = {}) {
    if (!Number.isFinite(value)) return MISSING;
    const roundsToZero = Math.abs(value) < 0.5 * 10 ** -digits;
    const options = {
      minimumFractionDigits: leastDigits,
      maximumFractionDigits: digits,
      ...grouping,
    };
    return formatWith(Intl.NumberFormat, options, roundsToZero ? 0 : value);
  }

  /** Without grouping or padding, so that it reads one way and can be typed back. */
  const plain = (value, digits = TYPED_DIGITS) =>
    formatWith(Intl.NumberFormat, { useGrouping: false, maximumFractionDigits: digits }, value);

  const unit = (quantity) => QUANTITIES[quantity][units].symbol;

  function figure(quantity, value, digits = QUANTITIES[quantity][units].digits) {
    if (!Number.isFinite(value)) return MISSING;
    const shown = fromMetric(quantity, value, units);
    const small = FINER_WHEN_SMALL[quantity];
    const mostDigits = shown < small?.below ? Math.max(digits, small.digits) : digits;
    const grouping = UNGROUPED.includes(quantity) ? { useGrouping: false } : {};
    return number(shown, mostDigits, digits, grouping);
  }

  function measure(quantity, value, digits) {
    if (!Number.isFinite(value)) return MISSING;
    const gap = quantity === 'percent' ? '' : ' ';
    return `${figure(quantity, value, digits)}${gap}${unit(quantity)}`.trim();
  }

  const date = (instant, options) =>
    instant ? formatWith(Intl.DateTimeFormat, options, new Date(instant)) : MISSING;

  function withTime(instant, options) {
    if (!hour12) return date(instant, { ...options, ...TIME_24 });
    return date(instant, { ...options, ...TIME_12 }).replace(':00', '');
  }

  /** Takes a stored `HH:mm`, or 24:00 for the end of a day. */
  function timeOfDay(time) {
    if (!time) return MISSING;
    if (!hour12) return time;
    const [hour, minute] = time.split(':').map(Number);
    return withTime(Date.UTC(2000, 0, 1, hour, minute), { timeZone: 'UTC' });
  }

  return {
    language,
    units,
    hour12,
    number,
    plain,
    unit,
    figure,
    measure,
    day: (day, style = 'full') => date(day, { ...DATE_STYLES[style], timeZone: 'UTC' }),
    timeOfDay,
    time: (instant, timeZone) => withTime(instant, { timeZone }),
    dateTime: (instant, timeZone, style = 'full') =>
      withTime(instant, { ...DATE_STYLES[style], timeZone }),
  };
}
