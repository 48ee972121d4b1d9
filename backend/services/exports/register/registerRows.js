import { endsNextDay } from '@leafwall/core/spraying/intervals.js';
import { totalAmount } from '@leafwall/core/spraying/sprayRecord.js';
import { targetText } from '@leafwall/core/spraying/targets.js';
import { MISSING } from '@leafwall/core/units/createFormat.js';
import { productText } from '@leafwall/core/units/product.js';
import { weakMapMemoize } from 'reselect';
import { COLOURS } from '../report/look.js';
import { positionText } from '../report/texts.js';
import { TABLE_WIDTH } from './longTable.js';

const INSET = 3;

/** Where each column starts, in points. */
const COLUMN_STARTS = {
  date: 0,
  product: 62,
  target: 202,
  dose: 282,
  total: 342,
  intervals: 392,
  treatedArea: 450,
  water: 500,
  stage: 558,
  operator: 586,
  sprayer: 656,
};
const COLUMNS = Object.fromEntries(
  Object.entries(COLUMN_STARTS).map(([name, start], index, all) => {
    const end = all[index + 1]?.[1] ?? TABLE_WIDTH;
    return [name, { left: start + INSET, width: end - start - 2 * INSET }];
  }),
);
const WHOLE_ROW = { left: INSET, width: TABLE_WIDTH - 2 * INSET };
const UNDER_PRODUCTS = {
  left: COLUMNS.product.left,
  width: COLUMNS.stage.left - COLUMNS.product.left,
};

// Translating is slow, and most values repeat.
const remembered = (textOf) => weakMapMemoize(textOf, { maxSize: 5000 });
const joined = (parts) => parts.filter(Boolean).join(' · ');
const afterBlankLines = (count, lines) => (count === 0 ? lines : [...Array(count), ...lines]);

/** The rows of the register, in the form that the long table draws. */
export function createRegisterRows({ linesOf, t, format }) {
  const cell = ({ left, width }, text, smallPrint, style = 'plain') => ({
    left,
    lines: [...linesOf(text ?? MISSING, style, width), ...linesOf(smallPrint, 'muted', width)],
  });

  const dayText = remembered((day) => format.day(day));
  const word = remembered((key, value) => t(key, { value }));
  const targetName = remembered((target) => targetText(t, target));
  const interval = (key, value) => (Number.isFinite(value) ? word(key, value) : MISSING);

  function productCells(product, spray) {
    const { authorisationNumber, dosePerHa, unit } = product;
    const number = word('report.register.number', authorisationNumber ?? MISSING);
    const reentry = interval('report.register.hours', product.reentryHours);
    const preHarvest = interval('report.register.days', product.preHarvestDays);
    return [
      cell(COLUMNS.product, product.name, joined([number, product.activeSubstance]), 'bold'),
      cell(COLUMNS.target, targetName(product.target ?? spray.target)),
      cell(COLUMNS.dose, productText(format, dosePerHa, unit, 'perArea')),
      cell(COLUMNS.total, productText(format, totalAmount(product, spray), unit)),
      cell(COLUMNS.intervals, `${reentry} / ${preHarvest}`),
    ];
  }

  function timesOf(spray) {
    if (!spray.startTime && !spray.endTime) return null;
    const times = `${spray.startTime ?? '…'}–${spray.endTime ?? '…'}`;
    return endsNextDay(spray) ? word('report.register.overnight', times) : times;
  }

  function remarksOf({ notes, corrections, plot }) {
    const corrected = corrections.map(({ at, userName, reason }) => {
      const values = { when: format.dateTime(at, plot.timeZone), name: userName ?? MISSING };
      return [t('report.register.corrected', values), reason].filter(Boolean).join(': ');
    });
    const lines = linesOf(joined([notes, ...corrected]), 'muted', UNDER_PRODUCTS.width);
    return [{ left: UNDER_PRODUCTS.left, lines }];
  }

  function sprayRow(spray) {
    const { sprayer } = spray;
    const sprayerType = sprayer && word(`terms.sprayer.${sprayer.type}`);
    const cells = [
      cell(COLUMNS.date, dayText(spray.doneOn), timesOf(spray), 'bold'),
      cell(COLUMNS.treatedArea, format.measure('area', spray.treatedAreaHa)),
      cell(COLUMNS.water, format.measure('waterRate', spray.waterLHa)),
      cell(COLUMNS.stage, spray.bbchStage?.toString()),
      cell(COLUMNS.operator, spray.operator),
      cell(COLUMNS.sprayer, sprayer?.name ?? sprayerType, sprayer?.registration),
    ];

    const products = spray.products.length > 0 ? spray.products : [{}];
    let linesAbove = 0;
    for (const part of [...products.map((entry) => productCells(entry, spray)), remarksOf(spray)]) {
      for (const { left, lines } of part)
        cells.push({ left, lines: afterBlankLines(linesAbove, lines) });
      linesAbove += Math.max(...part.map(({ lines }) => lines.length));
    }
    return { cells };
  }

  /** The plot as it was on the day of this spray, and the titles of the columns. */
  function headingRows({ plot, eppoCode }) {
    const crop = t(plot.species ? `terms.species.${plot.species}` : `terms.crop.${plot.crop}`);
    const facts = joined([
      word('report.register.parcel', plot.parcelRef ?? MISSING),
      `${crop} (EPPO ${eppoCode ?? MISSING})`,
      plot.variety,
      format.measure('area', plot.areaHa),
      positionText(plot.centre),
    ]);
    const titles = Object.entries(COLUMNS).map(([name, column]) =>
      cell(column, word(`report.register.column.${name}`), null, 'muted'),
    );
    return [
      {
        cells: [cell(WHOLE_ROW, `${plot.name} · ${facts}`, null, 'heading')],
        ground: COLOURS.tint,
      },
      { cells: titles },
    ];
  }

  function titleRow(title, holder, smallPrint) {
    const lines = (text, style) => linesOf(text, style, WHOLE_ROW.width);
    const holderLine = word(
      'report.register.holder',
      joined([holder.name, holder.number, holder.address]),
    );
    const stacked = [
      null,
      lines(title, 'title'),
      null,
      lines(holderLine, 'heading'),
      null,
      lines(smallPrint, 'muted'),
      null,
    ];
    return { cells: [{ left: WHOLE_ROW.left, lines: stacked.flat() }] };
  }

  return {
    titleRow,
    headingRows,
    sprayRow,
    textRow: (text) => ({ cells: [cell(WHOLE_ROW, text)] }),
  };
}
