import anyAscii from 'any-ascii';
import { openSync } from 'fontkit';
import { createRequire } from 'node:module';
import textFonts from 'pdfmake/fonts/Roboto.js';

const EMOJI_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
);
/** Roboto has its own ©, ® and ™, which product names use. */
const EMOJI = /(\p{RGI_Emoji}|[\p{Extended_Pictographic}--[©®™]])\uFE0F?/v;

export const FONTS = {
  ...textFonts,
  Emoji: { normal: EMOJI_FILE, bold: EMOJI_FILE, italics: EMOJI_FILE, bolditalics: EMOJI_FILE },
};

const IN_FONTS = new Set(
  [FONTS.Roboto.normal, EMOJI_FILE].flatMap((file) => openSync(file).characterSet),
);

/** A letter that neither font has would print as a box, so it is spelled in Latin letters. */
export const printable = (text) =>
  text
    .normalize()
    .replace(/\P{ASCII}/gu, (letter) =>
      IN_FONTS.has(letter.codePointAt(0)) ? letter : anyAscii(letter),
    );

/** What a user typed, as pdfmake text. pdfmake has no fallback font, so each emoji names its own. */
export const typed = (text) =>
  printable(text)
    .split(EMOJI)
    .map((run, index) => (index % 2 === 1 ? { text: run, font: 'Emoji' } : run));
