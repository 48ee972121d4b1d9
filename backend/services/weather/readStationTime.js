import { DateTime } from 'luxon';

const YEAR_FIRST = /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)[T ]+(?<clock>.+)$/;
// With dots the day always comes first. With slashes it may not, so those are not read.
const DAY_FIRST = /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})[T ]+(?<clock>.+)$/;
const CLOCK = /^(?<hour>\d\d?):(?<minute>\d\d)(:00(\.0+)?)? ?(?<offset>Z|UTC|[+-]\d\d(:?\d\d)?)?$/;

/**
 * The instants, in milliseconds, that a station's time may stand for: two when the clocks go back,
 * none when they skip it, and null when it is no time. Without an offset it is local.
 */
export function readStationTime(text, timeZone) {
  const date = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups;
  const clock = date && CLOCK.exec(date.clock)?.groups;
  if (!clock) return null;

  const [month, day, hour] = [date.month, date.day, clock.hour].map((part) =>
    part.padStart(2, '0'),
  );
  const offset = clock.offset?.replace('UTC', 'Z') ?? '';
  const iso = `${date.year}-${month}-${day}T${hour}:${clock.minute}${offset}`;
  const time = DateTime.fromISO(iso, { zone: timeZone, setZone: true });
  if (!time.isValid) return null;
  if (time.hour !== Number(hour) % 24) return [];
  return time.getPossibleOffsets().map((each) => each.toMillis());
}
