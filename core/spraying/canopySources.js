import {
  canopyFromScan,
  canopyFromTape,
  plotCanopy,
  readyNewestFirst,
} from '../canopy/plotCanopy.js';
import { AT_PLOT_M } from '../maps/mapScans.js';
import { distanceOutsideM } from '../maps/scanSpots.js';

const MS_PER_LONGEST_DAY = 25 * 60 * 60 * 1000;

const isElsewhere = ({ location, locationSource }, { boundary }) =>
  locationSource === 'gps' && distanceOutsideM(location, boundary) > AT_PLOT_M;

function dayMeanOf(plot, ready, scan, day) {
  // Working out a scan's local day is slow, so those far apart in time are dropped first.
  const isNear = ({ capturedAt }) =>
    Math.abs(Date.parse(capturedAt) - Date.parse(scan.capturedAt)) < MS_PER_LONGEST_DAY;
  const near = ready.filter(isNear);
  if (near.length < 2) return null;

  const canopies = near
    .filter((other) => (scan.sample || !other.sample) && !isElsewhere(other, plot))
    .map((other) => canopyFromScan(plot, other))
    .filter((canopy) => canopy.day === day && canopy.fault !== 'thickerThanRows');
  const count = canopies.length;
  if (count < 2) return null;
  const mean = (measure) => canopies.reduce((sum, canopy) => sum + canopy[measure], 0) / count;
  const measures = {
    trvM3Ha: mean('trvM3Ha'),
    lwaM2Ha: mean('lwaM2Ha'),
    crownWidthM: mean('crownWidthM') || null,
  };
  const fault = canopies.find((canopy) => canopy.fault)?.fault ?? null;
  return { source: 'dayMean', scanId: null, day, count, ...measures, fault };
}

/**
 * The canopies that a plot's dose can start from, each null if there is none: a `scan` (the one
 * asked for, or the newest), the `dayMean` of that day's scans, and the `tape`. `first` names the
 * one to start from, which is `typed` when nothing was measured.
 */
export function canopySources({ plot, scans, scanId }) {
  const ready = readyNewestFirst(scans);
  const askedFor = ready.find(({ id }) => id === scanId);
  const record = askedFor ?? ready[0];
  const first = askedFor ? canopyFromScan(plot, askedFor) : plotCanopy(plot, record);
  const scan = first?.source === 'scan' ? first : record && canopyFromScan(plot, record);
  return {
    first: first?.source ?? 'typed',
    scan: scan ?? null,
    dayMean: scan ? dayMeanOf(plot, ready, record, scan.day) : null,
    tape: plot.tape ? canopyFromTape(plot) : null,
    isLatest: record === ready[0],
    isElsewhere: Boolean(record) && isElsewhere(record, plot),
    isSample: Boolean(record?.sample),
  };
}
