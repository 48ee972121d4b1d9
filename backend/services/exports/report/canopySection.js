import { CANOPY_QUANTITIES } from '@leafwall/core/units/quantities.js';
import { mean } from 'd3-array';
import { box, caption, dataTable, figureColumn, headed, warning } from './blocks.js';
import { COLOURS, COLUMN_GAP, TEXT_WIDTH } from './look.js';
import { surveysOf } from './surveys.js';
import { trendChart } from './trendChart.js';

const MEASURES = Object.keys(CANOPY_QUANTITIES);
const CHARTED = ['lai', 'trvM3Ha'];

function titleOf(measure, { t, format }) {
  const unit = format.unit(CANOPY_QUANTITIES[measure]);
  return t(`terms.measure.${measure}`) + (unit && ` (${unit})`);
}

function latestFigures(ready, report) {
  const { t, format } = report;
  const { day } = ready.at(-1);
  const survey = surveysOf(ready).at(-1);
  const tiles = MEASURES.map((measure) => {
    const value = mean(survey, (scan) => scan[measure]);
    const figure = { text: format.figure(CANOPY_QUANTITIES[measure], value), style: 'figure' };
    return { stack: [figure, caption(titleOf(measure, report), 0)], alignment: 'center' };
  });
  const source = t('report.canopy.latest', { count: survey.length, day: format.day(day) });
  return [box(tiles, COLOURS.tint, 7), caption(source)];
}

function trends(ready, report) {
  if (surveysOf(ready).length < 2) return [];
  const width = (TEXT_WIDTH - COLUMN_GAP) / 2;
  const columns = CHARTED.map((measure) => [
    { text: titleOf(measure, report), bold: true, margin: [0, 8, 0, 2] },
    trendChart(ready, measure, width, report.format),
  ]);
  return [{ columns, columnGap: COLUMN_GAP }, caption(report.t('report.canopy.trend'))];
}

function scanTable(scans, report) {
  const { plot, t, format } = report;
  const columns = [
    { title: t('report.date'), width: 88 },
    { title: t('report.status'), width: 62 },
    ...MEASURES.map((measure) => figureColumn(titleOf(measure, report).replace(' ', '\n'))),
  ];
  const rows = scans
    .toReversed()
    .map((scan) => [
      format.dateTime(scan.capturedAt, plot.timeZone),
      t(`terms.scanStatus.${scan.status}`),
      ...MEASURES.map((measure) => format.figure(CANOPY_QUANTITIES[measure], scan[measure])),
    ]);
  return dataTable(columns, rows, { heading: t('report.canopy.everyScan') });
}

export function canopySection(scans, report) {
  const { t } = report;
  const ready = scans.filter((scan) => scan.status === 'ready');
  if (ready.length === 0) return scanTable(scans, report);
  const sampleNote = scans.some((scan) => scan.sample) ? [warning(t('report.canopy.sample'))] : [];
  return [
    headed(
      t('report.section.scans'),
      latestFigures(ready, report),
      trends(ready, report),
      sampleNote,
    ),
    scanTable(scans, report),
    caption(t('report.canopy.method')),
  ];
}
