import { createFormat } from '@leafwall/core/units/createFormat.js';
import { tankSheet } from '@leafwall/core/wording/tankSheet.js';
import { translatorFor } from '../wording.js';
import { factTable, headed } from './report/blocks.js';
import { typed } from './report/fonts.js';
import { pdfBytes } from './report/pdfBytes.js';

// Large enough to read from a tractor's seat.
const POURED_FONT_SIZE = 18;

const headingOf = (text, fontSize) => ({ text: typed(text), style: 'heading', fontSize });

/** Each mix after the first starts a page, so that no page holds amounts of two strengths. */
const mixPages = ({ title, tanks, details }, index) => ({
  pageBreak: index > 0 ? 'before' : undefined,
  stack: [
    title ? headingOf(title, 16) : [],
    tanks.map(({ heading, rows }) =>
      headed(heading, { ...factTable(rows), fontSize: POURED_FONT_SIZE }),
    ),
    details.map(({ heading, rows }) => [headingOf(heading), { ...factTable(rows), fontSize: 11 }]),
  ],
});

/** `sprays` are operations that can be mixed, each with its `plot`. */
export async function tankSheetFile(sprays, { language, units }) {
  const t = await translatorFor(language, ['terms', 'tankSheet']);
  const { title, method, mixes } = tankSheet(sprays, {
    t,
    format: createFormat({ language, units }),
  });
  const content = [headingOf(title, 22), { text: method, fontSize: 11 }, mixes.map(mixPages)];
  return {
    name: `tank-sheet_${sprays[0].doneOn ?? sprays[0].plannedFor}.pdf`,
    mimeType: 'application/pdf',
    bytes: await pdfBytes({ title, language, units, content }),
  };
}
