// Draws the printable scale marker that the app shares: node dev/artwork/marker.mjs
import { createWriteStream } from 'node:fs';
import { PDFDocument } from 'pdfkit';
import { MARKER_ROWS } from '@leafwall/core/cloud/marker.js';
import { MARKER_SIDE_MM } from '@leafwall/core/records/limits.js';

const OUTPUT = new URL('../../frontend/assets/marker.pdf', import.meta.url);
const POINTS_PER_MM = 72 / 25.4;
/** As wide as A4 and as tall as Letter, so that the one page fits both without scaling. */
const PAGE_MM = { width: 210, height: 279.4 };
const SIDE_MM = MARKER_SIDE_MM.printed;
const LEFT_MM = (PAGE_MM.width - SIDE_MM) / 2;
const TOP_MM = 34;
/** The square is found by its edge against plain white, so words keep this far from it. */
const CLEAR_MM = 18;

const INSTRUCTIONS = [
  `Print at 100% on A4 or Letter and fix it flat on a board. Measure one side of the black square (${SIDE_MM} mm at full size) and enter it in the app.`,
  `Stampa al 100% su A4 o Letter e fissalo ben piano su una tavoletta. Misura un lato del quadrato nero (${SIDE_MM} mm a grandezza reale) e inseriscilo nell’app.`,
  `Imprímelo al 100% en A4 o Carta y fíjalo plano sobre una tabla. Mide un lado del cuadrado negro (${SIDE_MM} mm a tamaño real) e introdúcelo en la aplicación.`,
];

const mm = (length) => length * POINTS_PER_MM;

function drawSquare(page) {
  const cell = mm(SIDE_MM) / MARKER_ROWS.length;
  MARKER_ROWS.forEach((cells, row) => {
    [...cells].forEach((ink, column) => {
      if (ink === '#') page.rect(mm(LEFT_MM) + column * cell, mm(TOP_MM) + row * cell, cell, cell);
    });
  });
  // One fill for all the cells leaves no hairline between them.
  page.fill('black');
}

function drawWords(page) {
  page.font('Helvetica-Bold').fontSize(14);
  page.text('Leafwall', mm(LEFT_MM), mm(TOP_MM - CLEAR_MM), { baseline: 'alphabetic' });
  page.font('Helvetica').fontSize(10);
  page.text(INSTRUCTIONS.join('\n'), mm(LEFT_MM), mm(TOP_MM + SIDE_MM + CLEAR_MM), {
    width: mm(SIDE_MM),
    paragraphGap: 6,
  });
}

const page = new PDFDocument({
  size: [mm(PAGE_MM.width), mm(PAGE_MM.height)],
  margin: 0,
  info: { Title: 'Leafwall marker' },
});
page.pipe(createWriteStream(OUTPUT));
drawSquare(page);
drawWords(page);
page.end();
