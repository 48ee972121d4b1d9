import { centroid } from '@leafwall/core/geo/centroid.js';
import { box, factTable, headed } from './blocks.js';
import { typed } from './fonts.js';
import { COLOURS, COLUMN_GAP } from './look.js';
import { mapPicture } from './mapPicture.js';
import { periodText, positionText } from './texts.js';

/** Fixed, so that a long word wraps. */
const VALUE_WIDTH = 135;
const PICTURE = { width: 230, height: 150 };

export function titleSection({ plot, workspace, author, request, today, t, format }) {
  const line = (text) => ({ text: typed(text), color: COLOURS.paper, margin: [0, 2, 0, 0] });
  const stack = [
    { text: `Leafwall · ${t('report.title')}`, color: COLOURS.lime, bold: true, fontSize: 10 },
    { text: typed(plot.name), style: 'title', margin: [0, 4, 0, 2] },
    line(`${workspace.name} · ${periodText(request, t, format)}`),
    line(t('report.preparedBy', { name: author.displayName, day: format.day(today) })),
  ];
  return box([{ stack }], COLOURS.forest, 16);
}

export function plotSection({ plot, t, format }) {
  const values = {
    crop: t(plot.species ? `terms.species.${plot.species}` : `terms.crop.${plot.crop}`),
    variety: plot.variety,
    plantingYear: plot.plantingYear?.toString(),
    area: format.measure('area', plot.areaHa),
    rowSpacing: format.measure('length', plot.rowSpacingM),
    plantSpacing: format.measure('length', plot.plantSpacingM),
    rowOrientation: plot.rowOrientation && t(`terms.rowOrientation.${plot.rowOrientation}`),
    centre: positionText(centroid(plot.boundary)),
  };
  const facts = Object.entries(values).map(([fact, value]) => ({
    name: t(`report.plot.${fact}`),
    value,
  }));
  return headed(t('report.plot.title'), {
    columns: [factTable(facts, VALUE_WIDTH), mapPicture(plot, PICTURE, format)],
    columnGap: COLUMN_GAP,
  });
}
