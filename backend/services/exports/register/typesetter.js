import * as fontkit from 'fontkit';
import { readFile } from 'node:fs/promises';
import { weakMapMemoize } from 'reselect';
import { FONTS, printable } from '../report/fonts.js';
import { COLOURS } from '../report/look.js';

const FONT_FILES = {
  Plain: FONTS.Roboto.normal,
  Bold: FONTS.Roboto.bold,
  Emoji: FONTS.Emoji.normal,
};

const REMEMBERED_TEXTS = 50000;

const STYLES = {
  plain: { font: 'Plain', size: 7.5, colour: COLOURS.ink },
  bold: { font: 'Bold', size: 7.5, colour: COLOURS.ink },
  muted: { font: 'Plain', size: 7.5, colour: COLOURS.inkMuted },
  heading: { font: 'Bold', size: 9, colour: COLOURS.forest },
  title: { font: 'Bold', size: 18, colour: COLOURS.forest },
};

/** A colour such as `#012B13` as the PDF operator that fills with it. */
export const fillWith = weakMapMemoize((colour) => {
  const channels = [...Buffer.from(colour.slice(1), 'hex')].map((byte) => (byte / 255).toFixed(2));
  return `${channels.join(' ')} rg`;
});

/** Breaks at spaces, and inside a word that is wider than a line. */
function breakIntoLines(letters, width) {
  const lines = [];
  for (let start = 0; start < letters.length;) {
    let end = start + 1;
    for (let used = letters[start].width; end < letters.length; end += 1) {
      used += letters[end].width;
      if (used > width) break;
    }
    const lastSpace = letters.slice(start, end + 1).findLastIndex(({ isSpace }) => isSpace);
    if (end < letters.length && lastSpace > 0) end = start + lastSpace + 1;
    lines.push(letters.slice(start, end));
    start = end;
  }
  return lines;
}

function operatorsOf(line, { size }, fill) {
  const codes = line.map(({ font, code }, index) =>
    index > 0 && font !== line[index - 1].font ? `>Tj /${font} ${size} Tf <${code}` : code,
  );
  return `${fill} /${line[0].font} ${size} Tf <${codes.join('')}>Tj`;
}

/**
 * `linesOf(text, style, width)` gives the PDF operators that draw each line of a text. A register
 * repeats the same few words a million times, so each letter and each text is worked out once.
 */
export async function createTypesetter(pdf) {
  pdf.registerFontkit(fontkit);
  const fonts = {};
  for (const [name, file] of Object.entries(FONT_FILES)) {
    fonts[name] = await pdf.embedFont(await readFile(file), { subset: true });
  }
  const inTextFont = new Set(fonts.Plain.getCharacterSet());

  const letterOf = weakMapMemoize((style, character) => {
    const font = inTextFont.has(character.codePointAt(0)) ? style.font : 'Emoji';
    return {
      font,
      code: fonts[font].encodeText(character).asString(),
      width: fonts[font].widthOfTextAtSize(character, style.size),
      isSpace: character === ' ',
    };
  });

  const typeset = weakMapMemoize(
    (style, width, text) => {
      const characters = [...printable(text).replace(/\s+/g, ' ')];
      const letters = characters.map((character) => letterOf(style, character));
      const fill = fillWith(style.colour);
      return breakIntoLines(letters, width).map((line) => operatorsOf(line, style, fill));
    },
    { maxSize: REMEMBERED_TEXTS },
  );

  return {
    fonts,
    linesOf: (text, style, width) => (text ? typeset(STYLES[style], width, text) : []),
  };
}
