import { cropNamed } from './cropNamed.js';
import { plainWords } from './plainWords.js';

// Each pattern is tried on a column's name in lower case, without accents or punctuation. Best first.

const NAME = [
  /^(field|plot|block|parcel|paddock|schlag)nam?e?$/,
  /^(name|nome|nombre|nom)$/,
  /^(nome|nombre|nom)(campo|appez|parc|finca|vign)/,
  /^(field|plot|block|paddock|appezzamen(to)?|campo|cuartel|talhao|title|denominazi(one)?|bezeichnung?)$/,
];

/** Each register's columns, from the widest area to the narrowest. It is recognised by those that it `needs`. */
const REGISTERS = [
  { needs: [/^(nationalca(dastralreference)?|refcat|idu|parcelref(erence)?|apn)$/] },
  {
    before: [/^(cd|cod)?prov(incia)?$/, /^(cd|cod)?mun(icipio)?$/],
    needs: [/^(cd|cod)?pol(igono?)?$/, /^(cd|cod)?par(c|cell?a)?$/],
    after: [/^(cd|cod)?rec(int[oe])?$/],
  },
  {
    before: [/^(cod)?comune$/, /^sez(ione)?$/],
    needs: [/^(foglio|fg)$/, /^(part(icella)?|mappale|plla|numero)$/],
    after: [/^sub(alterno)?$/],
  },
  { needs: [/^(num(ero)?)?(ilot|i)$/, /^(num(ero)?)?(parcel(le)?|p)$/] },
  { before: [/^commune$/], needs: [/^section$/, /^numero$/] },
  { needs: [/^(id|num|cod)?(parcel|parcela|parcelle|particella|mappale)(id|no|num|number)?$/] },
];

const ID = [
  /^(id|num|cod)?(field|plot|block|blk|paddock|appez|campo|lote?|schlag)(id|no|nr|num|number|code)?$/,
  /^(id|code|codice|codigo|label|localid)$/,
];
const VARIETY = [/^(variet|varied|cultivar|vitigno|cepage|casta$|(reb)?sorte$)/];
const CROP = [/crop|colt|cult|specie|^uso|^use|landuse/];

/** What registers and Google Earth write where nobody typed anything. */
const PLACEHOLDER =
  /^(untitled( \w+)?|\w+ (senza titolo|sin titulo|sem titulo|sans titre)|unbenannte\w \w+|no especificada|sin variedad|non specificat[ao]|null|unknown)$/;
export const saysSomething = (text) => text !== '' && !PLACEHOLDER.test(plainWords(text).join(' '));

const CROP_SAMPLE = 50;

const firstMatch = (columns, patterns) =>
  patterns.flatMap((pattern) => columns.filter(({ key }) => pattern.test(key))).slice(0, 1);

function registerColumns(columns) {
  const matches = (patterns) => patterns.flatMap((pattern) => firstMatch(columns, [pattern]));
  const register = REGISTERS.find(({ needs }) => matches(needs).length === needs.length);
  const { before = [], needs = [], after = [] } = register ?? {};
  return { area: matches(before), parcel: matches([...needs, ...after]) };
}

// A place such as "Limone" or a variety such as "Uva di Troia" names a crop too, so a column
// whose own name does not say "crop" must name one in most of its values.
function cropColumn(columns) {
  const scored = columns.flatMap((column) => {
    const sample = column.texts.slice(0, CROP_SAMPLE);
    const crops = sample.map(cropNamed).filter(Boolean);
    const least = firstMatch([column], CROP).length > 0 ? 0 : sample.length / 2;
    const score = crops.length + crops.filter(({ species }) => species).length;
    return crops.length > least ? [{ ...column, score }] : [];
  });
  return scored.sort((a, b) => b.score - a.score).slice(0, 1);
}

/** Which columns seem to hold each field's `name`, `parcelRef`, `variety` and `crop`, as lists of indexes. */
export function guessColumns(columnNames, rows) {
  const columns = columnNames
    .map((name, index) => ({
      index,
      key: plainWords(name).join(''),
      texts: [...new Set(rows.map((row) => row[index]))].filter(saysSomething),
    }))
    .filter(({ texts }) => texts.length > 0);

  const { area, parcel } = registerColumns(columns);
  const shortReference = [...area.filter(({ texts }) => texts.length > 1), ...parcel];
  const name =
    [firstMatch(columns, NAME), shortReference, firstMatch(columns, ID)].find(
      (found) => found.length > 0,
    ) ?? [];
  const variety = firstMatch(columns, VARIETY);
  const taken = [...name, ...area, ...parcel, ...variety];
  const indexes = (found) => found.map(({ index }) => index);
  return {
    name: indexes(name),
    parcelRef: indexes([...area, ...parcel]),
    variety: indexes(variety),
    crop: indexes(cropColumn(columns.filter((column) => !taken.includes(column)))),
  };
}
