import { canopyFault, readyScans } from '../canopy/canopy.js';
import { Refusal } from '../records/Refusal.js';
import { MAPPED_FIELD } from '../records/schemas/map.js';
import { addDays, dayOf, instantOf } from '../time/days.js';
import { distanceOutsideM, meanOf, spotsOf } from './scanSpots.js';

export const MIN_MAP_SCANS = 5;
/** Scans further apart than this map the season's growth, and not differences in vigour. */
export const MAP_SPAN_DAYS = 14;
/** GPS error and a rough boundary explain this much. */
export const AT_PLOT_M = 50;
/** With no scan at the plot, one this near may have been filmed there and saved in the yard. */
const ON_FARM_M = 1000;

/** A plot's ready scans that measured `variable`, newest first. All count towards the five. */
const mappableScans = (scans, plot, variable) =>
  readyScans(scans, plot).filter((scan) => scan[MAPPED_FIELD[variable]] !== null);

/** Gives each scan its `role`: `placed`, `unplaced`, `elsewhere` or `tooThick`. */
function withRoles(scans, kind, plot) {
  const distancesM = scans.map(({ location, locationSource }) =>
    locationSource === 'centroid' ? null : distanceOutsideM(location, plot.boundary),
  );
  const isAtPlot = (outsideM) => outsideM !== null && outsideM <= AT_PLOT_M;
  const farthestM = distancesM.some(isAtPlot) ? AT_PLOT_M : ON_FARM_M;
  function roleOf(scan, outsideM) {
    if (outsideM > farthestM) return 'elsewhere';
    if (kind === 'prescription' && canopyFault(scan, plot) === 'thickerThanRows') return 'tooThick';
    return isAtPlot(outsideM) ? 'placed' : 'unplaced';
  }
  return scans.map((scan, index) => ({ ...scan, role: roleOf(scan, distancesM[index]) }));
}

const isUsed = ({ role }) => role === 'placed' || role === 'unplaced';

/** The scans within 14 days of the newest that is used or, if those are too few, the newest five. */
function recentOf(scans, { timeZone }) {
  const newest = scans.find(isUsed);
  if (!newest) return scans;
  const firstDay = addDays(dayOf(newest.capturedAt, timeZone), -MAP_SPAN_DAYS);
  const since = instantOf(firstDay, '00:00', timeZone);
  return scans.filter((scan, rank) => rank < MIN_MAP_SCANS || scan.capturedAt >= since);
}

/**
 * What a map would be built from. `recent` are the scans that it looks at, each with its `role`,
 * and `used` those that count. The `spots` shape the zones. `canopy` is the mean of the spots and
 * of the scans that have no position, and sets the dose.
 */
export function mapSources({ kind, variable }, plot, scans) {
  const recent = recentOf(withRoles(mappableScans(scans, plot, variable), kind, plot), plot);
  const spots = spotsOf(recent.filter(({ role }) => role === 'placed'));
  const unplaced = recent.filter(({ role }) => role === 'unplaced');
  return { recent, used: recent.filter(isUsed), spots, canopy: meanOf([...spots, ...unplaced]) };
}

/** Leaving out the scans with many gaps would raise the dose, so one of them holds up the whole map. */
export const waitsForForm = (used, plot) =>
  used.some((scan) => canopyFault(scan, plot) === 'formNotChosen');

/** The Refusal that says why these scans give no map, or null if they do. */
export function mapRefusal({ kind, variable }, plot, scans) {
  const ready = withRoles(mappableScans(scans, plot, variable), kind, plot);
  if (ready.length < MIN_MAP_SCANS) {
    return new Refusal('maps.tooFewScans', { needed: MIN_MAP_SCANS, ready: ready.length });
  }
  if (kind === 'prescription' && waitsForForm(recentOf(ready, plot).filter(isUsed), plot)) {
    return new Refusal('canopy.formNotChosen');
  }
  if (ready.some(isUsed)) return null;
  const isTooThick = ready.some(({ role }) => role === 'tooThick');
  return new Refusal(isTooThick ? 'maps.tooThick' : 'maps.scansElsewhere');
}
