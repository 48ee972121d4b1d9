import { createFormat } from '@leafwall/core/units/createFormat.js';
import { group } from 'd3-array';
import { PAPER } from '../report/look.js';
import { periodText } from '../report/texts.js';
import { reportTranslatorFor } from '../report/translate.js';
import { createLongTable } from './longTable.js';
import { createRegisterRows } from './registerRows.js';

/** A plot gets a new section when it has been replanted or redrawn. */
const sectionOf = ({ plot, eppoCode }) =>
  [plot.id, plot.parcelRef, plot.crop, plot.species, plot.variety, plot.areaHa, eppoCode].join();

export async function writeFiles({ request, lists, holder, author, today, stem }) {
  const t = await reportTranslatorFor(request.language);
  const format = createFormat(request);
  const paper = PAPER[request.units];
  const table = await createLongTable({ width: paper.height, height: paper.width });
  const rows = createRegisterRows({ linesOf: table.linesOf, t, format });

  const title = t('report.register.title');
  const smallPrint = [
    periodText(request, t, format),
    t('report.register.sprays', { count: lists.sprays.length }),
    t('report.preparedBy', { name: author.displayName, day: format.day(today) }),
  ];
  table.addRow(rows.titleRow(title, holder, smallPrint.join(' · ')));
  if (lists.sprays.length === 0) table.addRow(rows.textRow(t('report.noRecords')));
  for (const sprays of group(lists.sprays, sectionOf).values()) {
    table.addSection(rows.headingRows(sprays[0]), sprays.map(rows.sprayRow));
  }

  const bytes = await table.toBytes({
    title: `${title}: ${holder.name}`,
    author: author.displayName,
    language: request.language,
    footer: `Leafwall · ${title} · ${holder.name} · ${format.day(today)}`,
    pageNumber: (page, pages) => t('report.page', { page, pages }),
  });
  return { [`${stem}_register.pdf`]: bytes };
}
