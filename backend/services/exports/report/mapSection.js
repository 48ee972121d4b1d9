import {
  legendRows,
  mapSourceText,
  prescriptionFacts,
  variableText,
  warningText,
} from '@leafwall/core/wording/mapText.js';
import { caption, dataTable, factTable, figureColumn, headed, warning } from './blocks.js';
import { typed } from './fonts.js';
import { COLOURS, COLUMN_GAP, RAMPS, TONES } from './look.js';
import { mapPicture } from './mapPicture.js';

const PICTURE = { width: 280, height: 195 };
const SWATCH_COLUMN = { title: '', width: 10 };

const swatch = (color) => ({
  canvas: [
    {
      type: 'rect',
      x: 0,
      y: 0,
      w: 10,
      h: 10,
      r: 2,
      color,
      lineColor: COLOURS.inkMuted,
      lineWidth: 0.4,
    },
  ],
});

function picture(map, { plot, format }) {
  const areas = map.zones.map(({ geometry, index }) => ({
    geometry,
    colour: RAMPS[map.kind][index],
  }));
  const points = map.scans.map((scan) => scan.location);
  return mapPicture({ boundary: plot.boundary, areas, points }, PICTURE, format);
}

function classLegend(map, { t, format }) {
  const columns = [
    SWATCH_COLUMN,
    { title: variableText(map, format) },
    figureColumn(t('report.map.area'), 48),
    figureColumn(t('report.map.share'), 30),
  ];
  const rows = legendRows(map, t, format).map(({ index, range, area, share }) => [
    swatch(RAMPS.variability[index]),
    range,
    area,
    share,
  ]);
  return dataTable(columns, rows);
}

function rateLegend(map, { t, format }) {
  const columns = [
    SWATCH_COLUMN,
    { title: t('report.map.zone'), width: 140 },
    ...[variableText(map, format), t('report.map.area')].map((title) => figureColumn(title)),
    ...[t('report.water'), t('report.product')].map((title) => figureColumn(title)),
  ];
  const markOf = (note) => ({ text: `  ${note}`, fontSize: 8, color: TONES.caution.color });
  const rows = legendRows(map, t, format).map((row) => [
    swatch(RAMPS.prescription[row.index]),
    { text: row.note ? [row.name, markOf(row.note)] : row.name },
    row.range,
    `${row.area} (${row.share})`,
    { text: row.water, bold: true },
    { text: row.product, bold: true },
  ]);
  return { ...dataTable(columns, rows), margin: [0, 6, 0, 0] };
}

export function mapSection(map, report) {
  const { t, format } = report;
  const title = [t(`mapping.layer.${map.layer}`), map.spray?.productName].filter(Boolean);
  const beside = map.spray
    ? factTable(prescriptionFacts(map, t, format))
    : classLegend(map, report);
  const method = t('report.map.method', { cell: format.measure('distance', map.gridM) });
  const source = caption(`${mapSourceText(map, t, format)} ${method}`, [4, 8, 0, 0]);

  return headed(
    title.join(' · '),
    { columns: [picture(map, report), [beside, source]], columnGap: COLUMN_GAP },
    map.spray ? [rateLegend(map, report), caption(t('mapping.oneMix'))] : [],
    map.warnings.map((each) => warning(typed(warningText(each, report)))),
  );
}
