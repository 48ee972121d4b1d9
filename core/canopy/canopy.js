import { M2_PER_HA } from '../geo/area.js';
import { newestCaptureFirst } from '../records/newestCaptureFirst.js';
import { formOf } from './plotForm.js';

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

/** A scan measures its row both as a hedge and as separate trees. The plot's form picks one. */
function alongTheRow(scan, plot) {
  if (formOf(plot) === 'hedge') return scan.byForm.hedge;
  // A walk past a single tree spread it over the plant spacing that the plot had at the time.
  const respacing = (scan.assumedPlantSpacingM ?? plot.plantSpacingM) / plot.plantSpacingM;
  const { thicknessM, leafAreaM2PerM } = scan.byForm.trees;
  return { thicknessM: thicknessM * respacing, leafAreaM2PerM: leafAreaM2PerM * respacing };
}

/** The first engine measured hedges only. Its figures stand until someone chooses separate trees. */
const alongTheRowByFirstEngine = ({ thicknessM, leafAreaM2PerM, gapShare }, plot) => ({
  thicknessM: plot.form === 'trees' ? thicknessM * (1 - gapShare) : thicknessM,
  leafAreaM2PerM,
});

export const countsGapsAsCanopy = (scan, plot) =>
  (scan.byForm ? formOf(plot) : plot.form) !== 'trees';

/** A ready scan's measures for the plot's present form and spacings. Only separate trees have a crown width. */
export function scanCanopy(scan, plot) {
  const row = scan.byForm ? alongTheRow(scan, plot) : alongTheRowByFirstEngine(scan, plot);
  return {
    ...deriveCanopy({ heightM: scan.heightM, ...row }, plot.rowSpacingM),
    crownWidthM: countsGapsAsCanopy(scan, plot) ? null : scan.crownWidthM,
  };
}

/** Every measure but LAI, from a height and a width taken by tape. */
export function tapeCanopy({ heightM, widthM }, plot) {
  // A round crown's mean width, times the share of the row that crowns fill.
  const overWholeSpacings = (Math.PI / 4) * widthM * Math.min(1, widthM / plot.plantSpacingM);
  const thicknessM = formOf(plot) === 'trees' ? overWholeSpacings : widthM;
  return deriveCanopy({ heightM, thicknessM }, plot.rowSpacingM);
}

/** Rows cannot overlap, so such a canopy means a wrong spacing or marker size. It gives no dose. */
export const canopyFault = ({ thicknessM }, plot) =>
  thicknessM > plot.rowSpacingM ? 'thickerThanRows' : null;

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
