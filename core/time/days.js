import { DateTime, IANAZone } from 'luxon';
import { HOUR_MS, hoursBetween } from './hours.js';
import { remembered } from './remembered.js';

// An instant is an ISO string in UTC. A day is `YYYY-MM-DD` and belongs to no time zone.
const calendarDate = (day) => DateTime.fromISO(day, { zone: 'utc' });

export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && calendarDate(text).isValid;
export const isTimeZone = (name) => IANAZone.create(name).isValid;

export const dayOf = remembered((instant, timeZone) =>
  DateTime.fromISO(instant, { zone: timeZone }).toISODate(),
);

export const addDays = remembered((day, days) => calendarDate(day).plus({ days }).toISODate());
export const daysBetween = (from, to) => hoursBetween(from, to) / 24;

export const addHours = (instant, hours) =>
  new Date(Date.parse(instant) + hours * HOUR_MS).toJSON();

const onTheClock = (day, time, timeZone) => DateTime.fromISO(`${day}T${time}`, { zone: timeZone });

/** How far a zone's clocks are ahead of UTC all day, or null on a day when they change. */
const steadyOffsetHours = remembered((day, timeZone) => {
  const { offset } = onTheClock(addDays(day, -1), '23:59', timeZone);
  return offset === onTheClock(day, '24:00', timeZone).offset ? offset / 60 : null;
});

/** The instant at which the clocks of `timeZone` show `time` (`HH:mm`) on `day`. */
export function instantOf(day, time, timeZone) {
  const offsetHours = steadyOffsetHours(day, timeZone);
  if (offsetHours === null) return onTheClock(day, time, timeZone).toUTC().toISO();
  return addHours(`${day}T${time}Z`, -offsetHours);
}
