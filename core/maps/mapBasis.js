import crc32 from 'crc-32';
import { readyScans } from '../canopy/canopy.js';
import { canopyAge, latestReadyScan } from '../canopy/plotCanopy.js';
import { dayOf } from '../time/days.js';
import { chooseMapScans } from './mapScans.js';

const checksumOf = (boundary) => crc32.str(JSON.stringify(boundary.coordinates));

/** What a map's numbers rest on. It is stored with the map. */
export const mapBasis = (plot, scans) => ({
  rowSpacingM: plot.rowSpacingM,
  boundaryChecksum: checksumOf(plot.boundary),
  scanIds: scans.map((scan) => scan.id),
});

/** What has changed since a map was built, so that its numbers are wrong. Null if nothing has. */
export function outdatedBy({ basis }, plot, scans) {
  if (basis.rowSpacingM !== plot.rowSpacingM) return 'spacing';
  if (basis.boundaryChecksum !== checksumOf(plot.boundary)) return 'boundary';
  const readyIds = new Set(scans.filter((scan) => scan.status === 'ready').map((scan) => scan.id));
  return basis.scanIds.every((id) => readyIds.has(id)) ? null : 'scans';
}

/** The scans that a map was built from, measured, newest first. */
export function scansOfMap({ basis }, plot, scans) {
  const usedIds = new Set(basis.scanIds);
  return readyScans(scans, plot).filter((scan) => usedIds.has(scan.id));
}

/** The warnings of a map that is not outdated: those of its build, and those that time has added. */
export function warningsNow({ basis, kind, variable, warnings }, plot, scans, now) {
  const usedIds = new Set(basis.scanIds);
  const hasNewScans = chooseMapScans(scans, plot, variable).some((scan) => !usedIds.has(scan.id));
  const newest = latestReadyScan(scans.filter((scan) => usedIds.has(scan.id)));
  const { stale } = canopyAge(dayOf(newest.capturedAt, plot.timeZone), plot, now);
  const added = [hasNewScans && 'newScans', stale && kind === 'prescription' && 'oldScans'];
  return [...added.filter(Boolean), ...warnings];
}
