import { dayOf } from '../time/days.js';
import { readyScans } from './canopy.js';
import { canopyAge } from './plotCanopy.js';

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

  return {
    scan,
    day,
    ...canopyAge(day, plot, now),
    isLatest: scan === ready[0],
    dayMean: sameDay.length > 1 ? { trvM3Ha: meanTrvM3Ha, count: sameDay.length } : null,
  };
}
