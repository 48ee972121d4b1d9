import { targetText } from '@leafwall/core/spraying/targets.js';
import { MISSING } from '@leafwall/core/units/createFormat.js';
import { productText } from '@leafwall/core/units/product.js';
import { caption, dataTable, figureColumn, hasLongNote, note, stackOf } from './blocks.js';
import { typed } from './fonts.js';

export function doseSection(doses, { t, format }) {
  const columns = [
    { title: t('report.date'), width: 58 },
    { title: t('report.product'), width: 94 },
    { title: t('mapping.fact.sprayer'), width: 52 },
    figureColumn(`TRV (${format.unit('trv')})`, 46),
    figureColumn(t('report.water'), 66),
    figureColumn(t('report.doses.dose')),
    figureColumn(t('mapping.fact.labelDose')),
  ];
  const rows = doses.toReversed().map((dose) => {
    const perArea = (amount) => productText(format, amount, dose.productUnit, 'perArea');
    return [
      format.day(dose.day),
      stackOf(dose.productName ?? MISSING, dose.disease && caption(dose.disease, 0)),
      t(`terms.sprayer.${dose.sprayerType}`),
      format.figure('trv', dose.trvM3Ha),
      format.measure('waterRate', dose.waterLHa),
      { text: perArea(dose.productPerHa), bold: true },
      perArea(dose.labelDosePerHa),
    ];
  });
  return [
    dataTable(columns, rows, { heading: t('report.section.doses') }),
    caption(t('report.doses.method')),
  ];
}

const smallPrint = (parts) =>
  parts.some(Boolean) && caption(parts.filter(Boolean).join(' · '), [0, 0, 0, 2]);

function productLines(product, { t, format }) {
  const { name, dosePerHa, unit, authorisationNumber, reentryHours, preHarvestDays } = product;
  const dose = productText(format, dosePerHa, unit, 'perArea');
  return [
    { text: [{ text: typed(name ?? t('report.product')), bold: true }, `  ${dose}`] },
    smallPrint([
      targetText(t, product.target),
      authorisationNumber && t('report.operations.authorisation', { authorisationNumber }),
      reentryHours !== null &&
        t('report.operations.reentry', { hours: format.plain(reentryHours) }),
      preHarvestDays !== null && t('report.operations.preHarvest', { count: preHarvestDays }),
    ]),
  ];
}

function detailsOf({ products, target, waterLHa, treatedAreaHa, operator, notes }, report) {
  const { t, format } = report;
  const circumstances = [
    target,
    waterLHa && `${t('report.water')} ${format.measure('waterRate', waterLHa)}`,
    treatedAreaHa && format.measure('area', treatedAreaHa),
    operator,
  ];
  return stackOf(
    circumstances.filter(Boolean).join(' · '),
    ...products.flatMap((product) => productLines(product, report)),
    notes && note(notes),
  );
}

export function operationSection(operations, report) {
  const { t, format } = report;
  const columns = [
    { title: t('report.date'), width: 58 },
    { title: t('report.operations.type'), width: 66 },
    { title: t('report.status'), width: 62 },
    { title: t('report.operations.details'), width: 289 },
  ];
  const rows = operations
    .toReversed()
    .map((operation) => [
      format.day(operation.day),
      t(`terms.operationType.${operation.type}`),
      t(`terms.operationStatus.${operation.status}`),
      detailsOf(operation, report),
    ]);
  return dataTable(columns, rows, {
    heading: t('report.section.operations'),
    hasTallRows: operations.some(hasLongNote),
  });
}
