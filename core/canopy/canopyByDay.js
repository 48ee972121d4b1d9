import { dayOf, daysBetween } from '../time/days.js';

const SEASON_DAYS = 365;

const meanOf = (scans, name) => scans.reduce((sum, scan) => sum + scan[name], 0) / scans.length;

/**
 * The mean LAI and TRV of each day with ready scans, oldest first, over the year up to the newest.
 * Days are the plot's own.
 */
export function canopyByDay(scans, timeZone) {
  const dated = scans.map((scan) => ({ ...scan, day: dayOf(scan.capturedAt, timeZone) }));
  const days = [...new Set(dated.map(({ day }) => day))].sort();
  return days
    .filter((day) => daysBetween(day, days.at(-1)) < SEASON_DAYS)
    .map((day) => {
      const thatDay = dated.filter((scan) => scan.day === day);
      return { day, lai: meanOf(thatDay, 'lai'), trvM3Ha: meanOf(thatDay, 'trvM3Ha') };
    });
}
