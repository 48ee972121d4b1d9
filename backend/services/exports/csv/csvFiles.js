import { targetText } from '@leafwall/core/spraying/targets.js';
import { stringify } from 'csv-stringify/sync';
import { weakMapMemoize } from 'reselect';
import { translatorFor } from '../../wording.js';
import { COLUMNS } from './columns.js';

/** One row a product. A spray logged without any still gets its row. */
function registerRows(spray, holder, targetName) {
  const products = spray.products.length > 0 ? spray.products : [{}];
  return products.map((product) => ({
    ...spray,
    holder,
    product,
    productTarget: targetName(product.target ?? spray.target),
  }));
}

function writeTable(columns, rows, decimalComma) {
  const readers = Object.values(columns);
  const cells = rows.map((row) => readers.map((read) => read(row)));
  const text = stringify([Object.keys(columns), ...cells], {
    // Without the byte-order mark, Excel garbles accents.
    bom: true,
    delimiter: decimalComma ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    escape_formulas: true,
    cast: { number: (value) => String(value).replace('.', decimalComma ? ',' : '.') },
  });
  return Buffer.from(text);
}

export async function writeFiles({ lists, request, holder, stem }) {
  const t = await translatorFor(request.language, ['infection']);
  const targetName = weakMapMemoize((target) => targetText(t, target));
  const files = Object.entries(lists).map(([content, records]) => {
    const rows =
      content === 'sprays'
        ? records.flatMap((spray) => registerRows(spray, holder, targetName))
        : records;
    return [`${stem}_${content}.csv`, writeTable(COLUMNS[content], rows, request.decimalComma)];
  });
  return Object.fromEntries(files);
}
