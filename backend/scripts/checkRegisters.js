// Counts the uses of the Spanish and French product registers that fit the product schema:
//   node backend/scripts/checkRegisters.js FOLDER
import { parse } from 'csv-parse/sync';
import { rollups } from 'd3-array';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fitToSchema, REGISTERS } from './registers/registerUses.js';

const [folder = '.'] = process.argv.slice(2);
const files = Object.keys(REGISTERS).filter((file) => existsSync(path.join(folder, file)));
if (files.length === 0) {
  console.error(`Name a folder that holds ${Object.keys(REGISTERS).join(' or ')}.`);
  process.exitCode = 1;
}

function printCauses(title, causes) {
  console.log(`  ${causes.length} ${title}`);
  for (const [cause, count] of rollups(causes, ({ length }) => length, String)) {
    console.log(`    ${count} × ${cause}`);
  }
}

for (const file of files) {
  const { delimiter, read } = REGISTERS[file];
  const options = { delimiter, columns: true, bom: true, relax_quotes: true };
  const results = parse(readFileSync(path.join(folder, file)), options)
    .map(read)
    .map(fitToSchema);
  const those = (outcome) => results.map((result) => result[outcome]).filter(Boolean);

  console.log(`${file}: ${those('product').length} of ${results.length} uses fit`);
  printCauses('give no amount for an area or a volume', those('notASprayDose'));
  printCauses('are spray doses that do not fit', those('refused'));
  if (those('refused').length > 0) process.exitCode = 1;
}
