import { Refusal } from '@leafwall/core/records/Refusal.js';
import { createFormat } from '@leafwall/core/units/createFormat.js';
import { caption, headed } from './blocks.js';
import { canopySection } from './canopySection.js';
import { typed } from './fonts.js';
import { mapSection } from './mapSection.js';
import { observationSection } from './observationSection.js';
import { pdfBytes } from './pdfBytes.js';
import { plotSection, titleSection } from './plotSection.js';
import { riskSection } from './riskSection.js';
import { reportTranslatorFor } from './translate.js';
import { doseSection, operationSection } from './workSections.js';

/** Scans, observations, doses and operations together. Longer lists belong in a spreadsheet. */
const MAX_RECORDS = 1000;

async function sectionsOf(report) {
  const { lists, maps, risks, request, t } = report;
  function listed(content, section) {
    if (!lists[content]) return [];
    if (lists[content].length > 0) return section(lists[content], report);
    return headed(t(`report.section.${content}`), caption(t('report.noRecords')));
  }
  return [
    titleSection(report),
    plotSection(report),
    listed('scans', canopySection),
    maps.map((map) => mapSection(map, report)),
    request.contents.includes('risk') ? riskSection(risks[0], report) : [],
    await listed('observations', observationSection),
    listed('doses', doseSection),
    listed('operations', operationSection),
  ];
}

function footerOf({ plot, today, t, format }, sideMargin) {
  return (page, pages) => ({
    columns: [
      { text: typed(`Leafwall · ${plot.name} · ${format.day(today)}`) },
      { text: t('report.page', { page, pages }), width: 'auto' },
    ],
    style: 'caption',
    margin: [sideMargin, 16],
  });
}

export async function writeFiles(job) {
  const { request, plot, author, lists, stem } = job;
  if (Object.values(lists).flat().length > MAX_RECORDS) {
    throw new Refusal('exports.reportTooLong', { most: MAX_RECORDS });
  }

  const t = await reportTranslatorFor(request.language);
  const report = { ...job, t, format: createFormat(request) };
  const bytes = await pdfBytes({
    title: `${t('report.title')}: ${plot.name}`,
    author: author.displayName,
    language: request.language,
    units: request.units,
    content: await sectionsOf(report),
    footerOf: (sideMargin) => footerOf(report, sideMargin),
  });
  return { [`${stem}_report.pdf`]: bytes };
}
