import { readyScans } from '../canopy/canopy.js';
import { Refusal } from '../records/Refusal.js';
import { MAPPED_FIELD } from '../records/schemas/map.js';
import { addDays, dayOf, instantOf } from '../time/days.js';

export const MIN_MAP_SCANS = 5;
/** Scans further apart than this map the season's growth, and not differences in vigour. */
export const MAP_SPAN_DAYS = 14;

/** A plot's ready scans that measured `variable`, newest first. */
export const mappableScans = (scans, plot, variable) =>
  readyScans(scans, plot).filter((scan) => scan[MAPPED_FIELD[variable]] !== null);

/** The scans within 14 days of the newest or, if those are too few, the newest five. */
export function chooseMapScans(scans, plot, variable) {
  const ready = mappableScans(scans, plot, variable);
  if (ready.length < MIN_MAP_SCANS) {
    throw new Refusal('maps.tooFewScans', { needed: MIN_MAP_SCANS, ready: ready.length });
  }
  const firstDay = addDays(dayOf(ready[0].capturedAt, plot.timeZone), -MAP_SPAN_DAYS);
  const since = instantOf(firstDay, '00:00', plot.timeZone);
  return ready.filter((scan, rank) => rank < MIN_MAP_SCANS || scan.capturedAt >= since);
}
