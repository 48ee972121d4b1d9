import { DateTime, IANAZone } from 'luxon';

// An instant is an ISO string in UTC. A day is `YYYY-MM-DD` and belongs to no time zone.
const calendarDate = (day) => DateTime.fromISO(day, { zone: 'utc' });

export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && calendarDate(text).isValid;
export const isTimeZone = (name) => IANAZone.create(name).isValid;

export const dayOf = (instant, timeZone) =>
  DateTime.fromISO(instant, { zone: timeZone }).toISODate();

export const addDays = (day, days) => calendarDate(day).plus({ days }).toISODate();
export const daysBetween = (from, to) => calendarDate(to).diff(calendarDate(from), 'days').days;

/** The instant at which the clocks of `timeZone` show `time` (`HH:mm`) on `day`. */
export const instantOf = (day, time, timeZone) =>
  DateTime.fromISO(`${day}T${time}`, { zone: timeZone }).toUTC().toISO();

export const addHours = (instant, hours) =>
  DateTime.fromISO(instant, { zone: 'utc' }).plus({ hours }).toISO();
