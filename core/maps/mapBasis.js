import crc32 from 'crc-32';
import { readyScans } from '../canopy/canopy.js';
import { canopyAge } from '../canopy/plotCanopy.js';
import { centroid } from '../geo/centroid.js';
import { MAPPED_FIELD } from '../records/schemas/map.js';
import { exceeds } from '../spraying/labelFaults.js';
import { FORMULA_WATER_L_HA } from '../spraying/workOutMix.js';
import { mapSources, waitsForForm } from './mapScans.js';
import { isUniform, meanOf, spotsOf } from './scanSpots.js';

const SET_ASIDE_ROLES = ['elsewhere', 'tooThick', 'unplaced'];

const checksumOf = (value) => crc32.str(JSON.stringify(value));
const differ = (a, b) => exceeds(a, b) || exceeds(b, a);

function measuresChecksumOf(scans) {
  const lineOf = ({ id, heightM, thicknessM, lai }) =>
    [id, ...[heightM, thicknessM, lai].map((measure) => measure?.toFixed(4))].join();
  return checksumOf(scans.map(lineOf).sort());
}

/** What a map's numbers rest on, from its `mapSources`. It is stored with the map. */
export const mapBasis = (plot, { recent, used }) => ({
  rowSpacingM: plot.rowSpacingM,
  boundaryChecksum: checksumOf(plot.boundary.coordinates),
  measuresChecksum: measuresChecksumOf(used),
  scanIds: used.map((scan) => scan.id),
  setAside: recent.filter(({ role }) => role !== 'placed').map(({ id, role }) => ({ id, role })),
});

/** A map of format 1 counted every scan alike, and keeps only their mean TRV. */
const isFormat1 = ({ basis }) => !basis.setAside;

/** The scans that a map was built from, measured, in the order in which it took them. */
function scansOfMap({ basis }, plot, scans) {
  const usedIds = new Set(basis.scanIds);
  const ready = readyScans(
    scans.filter(({ id }) => usedIds.has(id)),
    plot,
  );
  const byId = new Map(ready.map((scan) => [scan.id, scan]));
  return basis.scanIds.flatMap((id) => byId.get(id) ?? []);
}

/** Those of them that shape its zones. */
export function placedScansOfMap(map, plot, scans) {
  const asideIds = new Set(map.basis.setAside?.map(({ id }) => id));
  return scansOfMap(map, plot, scans).filter(({ id }) => !asideIds.has(id));
}

/** The points that a map is interpolated from. With no position known, their mean covers the plot. */
export function pointsOfMap(map, plot, scans) {
  const placed = placedScansOfMap(map, plot, scans);
  if (isFormat1(map)) return placed;
  if (placed.length > 0) return spotsOf(placed);
  return [{ ...meanOf(scansOfMap(map, plot, scans)), location: centroid(plot.boundary) }];
}

/** What has changed since a map was built, so that its numbers are wrong. Null if nothing has. */
export function outdatedBy(map, plot, scans) {
  const { basis } = map;
  if (basis.rowSpacingM !== plot.rowSpacingM) return 'spacing';
  if (basis.boundaryChecksum !== checksumOf(plot.boundary.coordinates)) return 'boundary';
  const ids = new Set(scans.map((scan) => scan.id));
  if (!basis.scanIds.every((id) => ids.has(id))) return 'scans';

  const used = scansOfMap(map, plot, scans);
  const hasChanged = isFormat1(map)
    ? used.length < basis.scanIds.length || differ(meanOf(used).trvM3Ha, map.meanTrvM3Ha)
    : measuresChecksumOf(used) !== basis.measuresChecksum;
  return hasChanged ? 'measures' : null;
}

/** Whether today's rules would give a prescription of format 1 other rates or zones. */
function wouldBeBuiltOtherwise(map, plot, scans) {
  const own = scans.filter(({ id }) => map.basis.scanIds.includes(id));
  const { spots, canopy, recent, used } = mapSources(map, plot, own);
  const hasZones = map.zones.length > 1;
  return (
    recent.some(({ role }) => role !== 'placed' && (hasZones || role !== 'unplaced')) ||
    waitsForForm(used, plot) ||
    differ(canopy.trvM3Ha, map.meanTrvM3Ha) ||
    (hasZones && isUniform(spots, MAPPED_FIELD[map.variable])) ||
    exceeds(FORMULA_WATER_L_HA.min, map.zones[0].waterLHa)
  );
}

/**
 * The warnings of a map that is not outdated, as `{ code, scans }`: those of its build, those that
 * time has added, and the scans that it set aside.
 */
export function warningsNow(map, plot, scans, now) {
  const { basis, kind, lastDay, warnings } = map;
  const isPrescription = kind === 'prescription';
  const usedIds = new Set(basis.scanIds);
  const added = [
    isPrescription && isFormat1(map) && wouldBeBuiltOtherwise(map, plot, scans) && 'earlierRules',
    mapSources(map, plot, scans).used.some(({ id }) => !usedIds.has(id)) && 'newScans',
    isPrescription && canopyAge(lastDay, plot, now).stale && 'oldScans',
  ];
  const roles = new Map(basis.setAside?.map(({ id, role }) => [id, role]));
  const setAside = SET_ASIDE_ROLES.map((code) => ({
    code,
    scans: scans.filter(({ id }) => roles.get(id) === code),
  }));
  return [
    ...[...added.filter(Boolean), ...warnings].map((code) => ({ code, scans: [] })),
    ...setAside.filter((warning) => warning.scans.length > 0),
  ];
}
