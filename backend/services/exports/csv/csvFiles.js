import { eppoCodeOf } from '@leafwall/core/spraying/sprayRecord.js';
import { stringify } from 'csv-stringify/sync';
import { COLUMNS } from './columns.js';

/** One row a product. A spray logged without any still gets its row. */
function registerRows(spray) {
  const eppoCode = spray.eppoCode ?? eppoCodeOf(spray.plot);
  const products = spray.products.length > 0 ? spray.products : [{}];
  return products.map((product) => ({ ...spray, eppoCode, product }));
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

export function writeFiles({ lists, request, stem }) {
  const files = Object.entries(lists).map(([content, records]) => {
    const rows = content === 'sprays' ? records.flatMap(registerRows) : records;
    return [`${stem}_${content}.csv`, writeTable(COLUMNS[content], rows, request.decimalComma)];
  });
  return Object.fromEntries(files);
}
