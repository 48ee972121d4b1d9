import { DateTime } from 'luxon';

export const HOUR_MS = 60 * 60 * 1000;

export const hoursBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / HOUR_MS;

export const hasPassed = (hour, now) => hoursBetween(hour.time, now) >= 1;

/** What the clocks of `timeZone` show at an instant, as `HH:mm`. */
export const clockTimeOf = (instant, timeZone) =>
  DateTime.fromISO(instant, { zone: timeZone }).toISOTime().slice(0, 'HH:mm'.length);

/** Hours in time order as `[{ day, hours }]`. The day of a clock change has 23 or 25 of them. */
export function splitIntoDays(hours, timeZone) {
  const days = [];
  let dayEndsAt = '';
  for (const hour of hours) {
    if (hour.time > dayEndsAt) {
      const local = DateTime.fromMillis(Date.parse(hour.time), { zone: timeZone });
      dayEndsAt = local.endOf('day').toJSDate().toISOString();
      days.push({ day: local.toISODate(), hours: [] });
    }
    days.at(-1).hours.push(hour);
  }
  return days;
}
