import { DateTime } from 'luxon';
import { remembered } from './remembered.js';

export const HOUR_MS = 60 * 60 * 1000;

export const hoursBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / HOUR_MS;

export const hasPassed = (hour, now) => hoursBetween(hour.time, now) >= 1;

/** What the clocks of `timeZone` show at an instant, as `HH:mm`. */
export const clockTimeOf = (instant, timeZone) =>
  DateTime.fromISO(instant, { zone: timeZone }).toISOTime().slice(0, 'HH:mm'.length);

const dayAround = remembered((instant, timeZone) => {
  const local = DateTime.fromISO(instant, { zone: timeZone });
  return { day: local.toISODate(), lastInstant: local.endOf('day').toUTC().toISO() };
});

/** Hours in time order as `[{ day, hours }]`. The day of a clock change has 23 or 25 of them. */
export function splitIntoDays(hours, timeZone) {
  const days = [];
  let current = null;
  for (const hour of hours) {
    if (!current || hour.time > current.lastInstant) {
      current = dayAround(hour.time, timeZone);
      days.push({ day: current.day, hours: [] });
    }
    days.at(-1).hours.push(hour);
  }
  return days;
}
