import { DECIDUOUS_CROPS } from '../records/enums.js';
import { newestCaptureFirst } from '../records/newestCaptureFirst.js';
import { dayOf, daysBetween } from '../time/days.js';
import { canopyFault, scanCanopy, tapeCanopy } from './canopy.js';

/** After this many days the canopy has probably outgrown its measures. */
const FRESH_DAYS = { deciduous: 14, evergreen: 60 };

export const readyNewestFirst = (scans) =>
  scans.filter(({ status }) => status === 'ready').sort(newestCaptureFirst);

export const latestReadyScan = (scans) => readyNewestFirst(scans)[0];

export function canopyFromScan(plot, scan) {
  const measures = scanCanopy(scan, plot);
  const fault = canopyFault({ ...scan, ...measures }, plot);
  const day = dayOf(scan.capturedAt, plot.timeZone);
  return { source: 'scan', scanId: scan.id, day, ...measures, fault };
}

export function canopyFromTape(plot) {
  const measures = tapeCanopy(plot.tape, plot);
  const fault = canopyFault(measures, plot);
  return { source: 'tape', scanId: null, day: plot.tape.measuredOn, ...measures, fault };
}

/**
 * The canopy that a dose starts from: the newer of the plot's latest ready `scan` and its tape
 * measures, and the tape if they share a day. Null with neither. One with a `fault` gives no dose.
 */
export function plotCanopy(plot, scan) {
  const scanned = scan ? canopyFromScan(plot, scan) : null;
  if (!plot.tape) return scanned;
  return scanned && scanned.day > plot.tape.measuredOn ? scanned : canopyFromTape(plot);
}

export function canopyAge(day, plot, now) {
  const ageDays = Math.max(0, daysBetween(day, dayOf(now, plot.timeZone)));
  const habit = DECIDUOUS_CROPS.includes(plot.crop) ? 'deciduous' : 'evergreen';
  return { ageDays, stale: ageDays > FRESH_DAYS[habit] };
}
