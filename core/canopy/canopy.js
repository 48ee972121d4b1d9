import { M2_PER_HA } from '../geo/area.js';
import { newestCaptureFirst } from '../records/newestCaptureFirst.js';

/**
 * The six canopy measures, from what a scan measured along the row and the plot's row spacing.
 * Readers derive them here each time, so correcting the spacing corrects every scan of the plot.
 */
export function deriveCanopy({ heightM, thicknessM, leafAreaM2PerM }, rowSpacingM) {
  const rowMetresPerHa = M2_PER_HA / rowSpacingM;
  const volumeM3PerM = heightM * thicknessM;
  return {
    heightM,
    thicknessM,
    volumeM3PerM,
    lai: Number.isFinite(leafAreaM2PerM) ? leafAreaM2PerM / rowSpacingM : null,
    lwaM2Ha: 2 * heightM * rowMetresPerHa,
    trvM3Ha: volumeM3PerM * rowMetresPerHa,
  };
}

const NOT_MEASURED = {
  heightM: null,
  thicknessM: null,
  volumeM3PerM: null,
  lai: null,
  lwaM2Ha: null,
  trvM3Ha: null,
};

/** A plot's scans, newest capture first, with the six measures: null until a scan is ready. */
export const measuredScans = (scans, plot) =>
  scans
    .map((scan) => ({
      ...scan,
      ...(scan.status === 'ready' ? deriveCanopy(scan, plot.rowSpacingM) : NOT_MEASURED),
    }))
    .sort(newestCaptureFirst);

export const readyScans = (scans, plot) =>
  measuredScans(scans, plot).filter((scan) => scan.status === 'ready');
