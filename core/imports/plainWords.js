/** The runs of letters and digits in a text, in lower case and without accents. */
export const plainWords = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[a-z0-9]+/g) ?? [];
