import { Refusal } from '@leafwall/core/records/Refusal.js';
import { DateTime } from 'luxon';
import { Usage } from '../models/Usage.js';

/** Refuses a user's calls of one kind past `callsPerHour`, until the next hour begins. */
export async function checkRate(userId, { name, callsPerHour }, now) {
  const time = DateTime.fromISO(now, { zone: 'utc' });
  const calls = await Usage.count(userId, name, time.startOf('hour').toISO());
  if (calls > callsPerHour) throw new Refusal('access.tooOften', { minutes: 60 - time.minute });
}
