import { M2_PER_HA } from '../geo/area.js';
import { newestCaptureFirst } from '../records/newestCaptureFirst.js';
import { formOf } from './plotForm.js';

/** From this share of gaps on, counting them as canopy matters to a dose. */
const NOTABLE_GAP_SHARE = 0.1;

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

/** The first engine stored no version. */
export const engineVersionOf = (scan) => scan.engineVersion ?? 1;

/**
 * A scan measures its row both as a hedge and as separate trees, and the plot's form picks one. The
 * first engine measured hedges only: its figures stand until someone chooses separate trees.
 */
export const countsGapsAsCanopy = (scan, plot) =>
  (scan.byForm ? formOf(plot) : plot.form) !== 'trees';

export const countsManyGapsAsCanopy = (scan, plot) =>
  scan.gapShare >= NOTABLE_GAP_SHARE && countsGapsAsCanopy(scan, plot);

const asHedge = (scan) => ({ ...scan, ...scan.byForm?.hedge, crownWidthM: null });

function asSeparateTrees(scan, plot) {
  if (!scan.byForm) return { ...scan, thicknessM: scan.thicknessM * (1 - scan.gapShare) };
  // A walk past a single tree spread it over the plant spacing that the plot had at the time.
  const respacing = (scan.assumedPlantSpacingM ?? plot.plantSpacingM) / plot.plantSpacingM;
  const { thicknessM, leafAreaM2PerM } = scan.byForm.trees;
  return {
    ...scan,
    thicknessM: thicknessM * respacing,
    leafAreaM2PerM: leafAreaM2PerM * respacing,
  };
}

/** A ready scan's measures for the plot's present form and spacings. Only separate trees have a crown width. */
export function scanCanopy(scan, plot) {
  const row = countsGapsAsCanopy(scan, plot) ? asHedge(scan) : asSeparateTrees(scan, plot);
  return { ...deriveCanopy(row, plot.rowSpacingM), crownWidthM: row.crownWidthM };
}

/** Every measure but LAI, from a height and a width taken by tape. */
export function tapeCanopy({ heightM, widthM }, plot) {
  // A round crown's mean width, times the share of the row that crowns fill.
  const overWholeSpacings = (Math.PI / 4) * widthM * Math.min(1, widthM / plot.plantSpacingM);
  const thicknessM = formOf(plot) === 'trees' ? overWholeSpacings : widthM;
  return deriveCanopy({ heightM, thicknessM }, plot.rowSpacingM);
}

/** Why a measured scan, or a canopy by tape, gives no dose. Null if it gives one. */
export function canopyFault(measured, plot) {
  // The plot shows separate trees, as suggested, while a scan by the first engine counts a hedge.
  if (formOf(plot) === 'trees' && countsManyGapsAsCanopy(measured, plot)) return 'formNotChosen';
  // Rows cannot overlap, so the spacing or the marker size is wrong.
  return measured.thicknessM > plot.rowSpacingM ? 'thickerThanRows' : null;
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
      ...(scan.status === 'ready' ? scanCanopy(scan, plot) : NOT_MEASURED),
    }))
    .sort(newestCaptureFirst);

export const readyScans = (scans, plot) =>
  measuredScans(scans, plot).filter((scan) => scan.status === 'ready');
