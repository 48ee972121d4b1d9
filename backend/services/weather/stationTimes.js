import { DateTime } from 'luxon';

const YEAR_FIRST = /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)[T ]+(?<clock>.+)$/;
const WITH_DOTS = /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})[T ]+(?<clock>.+)$/;
// A spreadsheet saves one or the other, by its country.
const DAY_FIRST = /^(?<day>\d\d?)[-/](?<month>\d\d?)[-/](?<year>\d{4})[T ]+(?<clock>.+)$/;
const MONTH_FIRST = /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4})[T ]+(?<clock>.+)$/;
const CLOCK =
  /^(?<hour>[01]?\d|2[0-4]):(?<minute>[0-5]\d)(:[0-5]\d(\.\d+)?)? ?(?<offset>Z|UTC|[+-]\d\d(:?\d\d)?)?$/;
const TWELVE_HOUR_CLOCK = /^(0?[1-9]|1[0-2])(:[\d:]+)?\s?([ap])\.?\s?m\.?/i;
const MINUTE_MS = 60 * 1000;

const twoDigits = (digits) => digits.padStart(2, '0');

const on24HourClock = (clock) =>
  clock.replace(TWELVE_HOUR_CLOCK, (_, hour, minutes = ':00', half) => {
    const isAfternoon = half.toLowerCase() === 'p';
    return `${(hour % 12) + (isAfternoon ? 12 : 0)}${minutes}`;
  });

/** Day or month first is read only if a day after the 12th, somewhere in `times`, settles which. */
function dateFormsOf(times) {
  const possible = [DAY_FIRST, MONTH_FIRST].filter(
    (form) => !times.some((time) => form.exec(time)?.groups.month > 12),
  );
  return [YEAR_FIRST, WITH_DOTS, ...(possible.length === 1 ? possible : [])];
}

/** When a day began, or null if it is no day or its clocks changed. */
function startOfSteadyDay(day, timeZone) {
  const start = DateTime.fromISO(day, { zone: timeZone });
  const isSteady = start.hour === 0 && start.plus({ hours: 24 }).hour === 0;
  return isSteady ? start.toMillis() : null;
}

/**
 * Makes a reader of a station's `times`, which are local unless they have an offset. It gives the
 * instants, in milliseconds, that a time may stand for: two when the clocks go back, none when
 * they skip it, and null when it is no time.
 */
export function createTimeReader(times, timeZone) {
  const forms = dateFormsOf(times);
  // Consulting a time zone is slow, so it is done once a day where that is enough.
  const dayStarts = new Map();

  return function readTime(text) {
    const date = forms.find((form) => form.test(text))?.exec(text).groups;
    const clock = date && CLOCK.exec(on24HourClock(date.clock))?.groups;
    if (!clock) return null;
    const day = `${date.year}-${twoDigits(date.month)}-${twoDigits(date.day)}`;
    const { hour, minute, offset = '' } = clock;

    if (!dayStarts.has(day)) dayStarts.set(day, startOfSteadyDay(day, timeZone));
    if (!offset && dayStarts.get(day) !== null) {
      return [dayStarts.get(day) + (Number(hour) * 60 + Number(minute)) * MINUTE_MS];
    }

    const iso = `${day}T${twoDigits(hour)}:${minute}${offset.replace('UTC', 'Z')}`;
    const time = DateTime.fromISO(iso, { zone: timeZone, setZone: true });
    if (!time.isValid) return null;
    const wasSkipped = time.hour !== Number(hour) % 24;
    return wasSkipped ? [] : time.getPossibleOffsets().map((each) => each.toMillis());
  };
}
