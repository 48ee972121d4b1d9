import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { constants, deflateSync } from 'node:zlib';
import { COLOURS } from '../report/look.js';
import { createTypesetter, fillWith } from './typesetter.js';

// A PDF table of thousands of pages, far more than pdfmake can lay out in time.
// Sizes are in points. A row is `{ cells, ground? }`, and a cell is `{ left, lines }`.

export const TABLE_WIDTH = 736;
const LINE_HEIGHT = 9.5;
const BASELINE = 7.5;
const ROW_PADDING = 3;
const MARGIN = { top: 32, bottom: 44 };
const FOOTER_BASELINE = 24;
const PAGE_NUMBER_WIDTH = 80;

const lineCountOf = ({ cells }) => Math.max(...cells.map(({ lines }) => lines.length));
const heightOf = (row) => lineCountOf(row) * LINE_HEIGHT + 2 * ROW_PADDING;

const someLinesOf = (row, start, end) => ({
  ...row,
  cells: row.cells.map(({ left, lines }) => ({ left, lines: lines.slice(start, end) })),
});

export async function createLongTable({ width, height }) {
  const pdf = await PDFDocument.create();
  const { fonts, linesOf } = await createTypesetter(pdf);
  const sideMargin = Math.round((width - TABLE_WIDTH) / 2);
  const finishedPages = [];
  let operators = [];
  let top = Math.round(height - MARGIN.top);
  let headings = [];

  const placed = (line, left, baseline) => `1 0 0 1 ${sideMargin + left} ${baseline} Tm ${line}`;
  const band = (colour, bottom, thickness) =>
    `${fillWith(colour)} ${sideMargin} ${bottom} ${TABLE_WIDTH} ${thickness} re f`;
  const fits = (rows) => rows.reduce((left, row) => left - heightOf(row), top) >= MARGIN.bottom;

  function draw(row) {
    const bottom = top - heightOf(row);
    if (row.ground) operators.push(band(row.ground, bottom, top - bottom));
    operators.push(band(COLOURS.edge, bottom, 0.5), 'BT');
    for (const { left, lines } of row.cells) {
      lines.forEach((line, index) => {
        const baseline = top - ROW_PADDING - BASELINE - index * LINE_HEIGHT;
        if (line) operators.push(placed(line, left, baseline));
      });
    }
    operators.push('ET');
    top = bottom;
  }

  function finishPage() {
    finishedPages.push(deflateSync(operators.join('\n'), { level: constants.Z_BEST_SPEED }));
    operators = [];
  }

  function turnPage() {
    finishPage();
    top = Math.round(height - MARGIN.top);
    headings.forEach(draw);
  }

  /** A row is split only when it is taller than a page. */
  function addRow(row) {
    if (!fits([row])) turnPage();
    if (fits([row])) return draw(row);
    const room = Math.floor((top - MARGIN.bottom - 2 * ROW_PADDING) / LINE_HEIGHT);
    draw(someLinesOf(row, 0, room));
    return addRow(someLinesOf(row, room));
  }

  /** The `headingRows` stay with the first row, and repeat on each further page. */
  function addSection(headingRows, rows) {
    headings = headingRows;
    if (fits([...headings, rows[0]])) headings.forEach(draw);
    else turnPage();
    rows.forEach(addRow);
  }

  function prependPage(content, footer, pageNumber) {
    const numberLeft = TABLE_WIDTH - PAGE_NUMBER_WIDTH;
    const foot = [
      placed(linesOf(footer, 'muted', numberLeft)[0], 0, FOOTER_BASELINE),
      placed(linesOf(pageNumber, 'muted', TABLE_WIDTH)[0], numberLeft, FOOTER_BASELINE),
    ];
    const { node } = pdf.insertPage(0, [width, height]);
    const streams = [
      pdf.context.stream(content, { Filter: 'FlateDecode' }),
      pdf.context.stream(`\nBT ${foot.join(' ')} ET`),
    ];
    streams.forEach((stream) => node.addContentStream(pdf.context.register(stream)));
    Object.entries(fonts).forEach(([name, { ref }]) =>
      node.setFontDictionary(PDFName.of(name), ref),
    );
  }

  async function toBytes({ title, author, language, footer, pageNumber }) {
    finishPage();
    // Last page first: to append one, pdf-lib walks through all that come before it.
    for (let page = finishedPages.length; page > 0; page -= 1) {
      prependPage(finishedPages[page - 1], footer, pageNumber(page, finishedPages.length));
    }
    pdf.setTitle(title);
    pdf.setAuthor(author);
    pdf.setCreator('Leafwall');
    pdf.setLanguage(language);
    return Buffer.from(await pdf.save({ objectsPerTick: Infinity, useObjectStreams: false }));
  }

  return { linesOf, addRow, addSection, toBytes };
}
