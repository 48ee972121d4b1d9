import { MISSING } from '@leafwall/core/units/createFormat.js';
import { typed } from './fonts.js';
import { COLOURS, TEXT_WIDTH, TONES } from './look.js';

// The report's building blocks, as pdfmake content.

const SHORT_NOTE = { characters: 600, lines: 15 };

const padding = (across, down) => ({
  paddingLeft: () => across,
  paddingRight: () => across,
  paddingTop: () => down,
  paddingBottom: () => down,
});

const RULED = {
  ...padding(4, 3.5),
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: () => COLOURS.edge,
};

export const caption = (text, margin = [0, 4, 0, 4]) => ({
  text: typed(text),
  style: 'caption',
  margin,
});

const asBlock = (content) => (typeof content === 'string' ? { text: typed(content) } : content);

/** Blocks under one another, leaving out those that are absent. */
export const stackOf = (...blocks) => ({ stack: blocks.filter(Boolean).map(asBlock) });

/** A heading that stays on the same page as `opening`, the first of what follows it. */
export const headed = (title, ...opening) => ({
  stack: [{ text: typed(title), style: 'heading' }, ...opening],
  unbreakable: true,
});

/** Equal cells across the page, on a coloured ground. */
export const box = (cells, fillColor, inset = 8) => ({
  table: { widths: cells.map(() => TEXT_WIDTH / cells.length - 2 * inset), body: [cells] },
  layout: {
    ...padding(inset, inset),
    hLineWidth: () => 0,
    vLineWidth: () => 0,
    fillColor: () => fillColor,
  },
});

export const warning = (text) => ({
  ...box([{ text, fontSize: 8, color: TONES.caution.color }], TONES.caution.fillColor, 5),
  margin: [0, 4, 0, 0],
});

export const factTable = (facts, valueWidth = 'auto') => ({
  table: {
    widths: ['*', valueWidth],
    body: facts.map(({ name, value }) => [
      { text: name, color: COLOURS.inkMuted },
      { text: typed(value ?? MISSING), bold: true, alignment: 'right' },
    ]),
  },
  layout: RULED,
});

/**
 * `columns` are `{ title, width, alignment }`, and a cell is text or pdfmake content. The titles
 * repeat on each page, under `heading` if there is one.
 */
export function dataTable(columns, rows, { heading, hasTallRows = false } = {}) {
  const aligned = (cell, index) => ({
    alignment: columns[index].alignment,
    ...asBlock(cell),
  });
  const titles = columns.map(({ title }) => ({ text: title, style: 'columnTitle' }));
  const header = [titles.map(aligned)];
  if (heading) {
    const cell = { text: heading, style: 'heading', margin: [-4, 14, 0, 0], border: [] };
    header.unshift([{ ...cell, colSpan: columns.length }, ...columns.slice(1).map(() => '')]);
  }
  return {
    table: {
      headerRows: header.length,
      // pdfmake loses the end of a row that may not break and is taller than a page.
      keepWithHeaderRows: hasTallRows ? 0 : 1,
      dontBreakRows: !hasTallRows,
      widths: columns.map(({ width = '*' }) => width),
      body: [...header, ...rows.map((row) => row.map(aligned))],
    },
    layout: RULED,
  };
}

export const figureColumn = (title, width) => ({ title, width, alignment: 'right' });

export const note = (text) => ({ text: typed(text), italics: true });

export const hasLongNote = ({ notes }) =>
  notes?.length > SHORT_NOTE.characters || notes?.split('\n').length > SHORT_NOTE.lines;
