import { DECIDUOUS_CROPS } from '../records/enums.js';
import { dayOf, daysBetween } from '../time/days.js';
import { readyScans } from './canopy.js';

/** After this many days the canopy has probably outgrown its scan. */
const FRESH_DAYS = { deciduous: 14, evergreen: 60 };

/**
 * The scan that a dose starts from: the one asked for, or else the newest ready one. One scan is
 * one spot, so the mean of that day's scans is offered too. Null when no scan is ready.
 */
export function trvSources({ scans, plot, scanId, now }) {
  const ready = readyScans(scans, plot);
  const scan = ready.find(({ id }) => id === scanId) ?? ready[0];
  if (!scan) return null;

  const dayOfScan = ({ capturedAt }) => dayOf(capturedAt, plot.timeZone);
  const day = dayOfScan(scan);
  const sameDay = ready.filter((other) => dayOfScan(other) === day);
  const meanTrvM3Ha = sameDay.reduce((sum, { trvM3Ha }) => sum + trvM3Ha, 0) / sameDay.length;
  const ageDays = Math.max(0, daysBetween(day, dayOf(now, plot.timeZone)));

  return {
    scan,
    day,
    ageDays,
    isLatest: scan === ready[0],
    stale: ageDays > FRESH_DAYS[DECIDUOUS_CROPS.includes(plot.crop) ? 'deciduous' : 'evergreen'],
    dayMean: sameDay.length > 1 ? { trvM3Ha: meanTrvM3Ha, count: sameDay.length } : null,
  };
}
