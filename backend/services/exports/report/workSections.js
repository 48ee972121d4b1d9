import { MISSING } from '@leafwall/core/units/createFormat.js';
import { productText } from '@leafwall/core/units/product.js';
import { caption, dataTable, figureColumn, noteText } from './blocks.js';

export function doseSection(doses, { t, format }) {
  const columns = [
    { title: t('report.date'), width: 54 },
    { title: t('report.product'), width: 100 },
    { title: t('mapping.fact.sprayer'), width: 52 },
    figureColumn(`TRV (${format.unit('trv')})`, 46),
    figureColumn(t('report.water'), 68),
    figureColumn(t('report.doses.dose')),
    figureColumn(t('mapping.fact.labelDose')),
  ];
  const rows = doses.toReversed().map((dose) => {
    const perArea = (amount) => productText(format, amount, dose.productUnit, 'perArea');
    return [
      format.day(dose.day),
      { stack: [dose.productName ?? MISSING, caption(dose.disease ?? '', 0)] },
      t(`terms.sprayer.${dose.sprayerType}`),
      format.figure('trv', dose.trvM3Ha),
      format.measure('waterRate', dose.waterLHa),
      { text: perArea(dose.productPerHa), bold: true },
      perArea(dose.labelDosePerHa),
    ];
  });
  return [dataTable(columns, rows, t('report.section.doses')), caption(t('report.doses.method'))];
}

function detailsOf({ products, target, waterLHa, treatedAreaHa, operator, notes }, { t, format }) {
  const productLines = products.map(({ name, dosePerHa, unit }) => ({
    text: [
      { text: name ?? t('report.product'), bold: true },
      `  ${productText(format, dosePerHa, unit, 'perArea')}`,
    ],
  }));
  const circumstances = [
    target,
    waterLHa && `${t('report.water')} ${format.measure('waterRate', waterLHa)}`,
    treatedAreaHa && format.measure('area', treatedAreaHa),
    operator,
  ];
  return [
    ...productLines,
    caption(circumstances.filter(Boolean).join(' · '), 0),
    noteText(notes ?? ''),
  ];
}

export function operationSection(operations, report) {
  const { t, format } = report;
  const columns = [
    { title: t('report.date'), width: 54 },
    { title: t('report.operations.type'), width: 66 },
    { title: t('report.status'), width: 55 },
    { title: t('report.operations.details'), width: 300 },
  ];
  const rows = operations
    .toReversed()
    .map((operation) => [
      format.day(operation.day),
      t(`terms.operationType.${operation.type}`),
      t(`terms.operationStatus.${operation.status}`),
      { stack: detailsOf(operation, report) },
    ]);
  return dataTable(columns, rows, t('report.section.operations'));
}
