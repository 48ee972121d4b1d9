import pdfmake from 'pdfmake';
import { FONTS } from './fonts.js';
import { COLOURS, PAPER, STYLES, TEXT_WIDTH } from './look.js';

pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((file) => Object.values(FONTS).flatMap(Object.values).includes(file));

/** pdfmake `content` on the reader's paper. `footerOf(sideMargin)` gives a pdfmake footer. */
export function pdfBytes({ title, author, language, units, content, footerOf }) {
  const pageSize = PAPER[units];
  const sideMargin = (pageSize.width - TEXT_WIDTH) / 2;
  const pdf = pdfmake.createPdf({
    info: { title, author, creator: 'Leafwall' },
    language,
    pageSize,
    pageMargins: [sideMargin, 36, sideMargin, 48],
    defaultStyle: { fontSize: 9, color: COLOURS.ink },
    styles: STYLES,
    content,
    footer: footerOf?.(sideMargin),
  });
  return pdf.getBuffer();
}
