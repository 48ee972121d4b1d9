// Opens the files that the tour exported with GDAL, poppler and xmllint, and checks them:
//   node dev/tour/checkExports.mjs TOUR_FOLDER [XSD_FOLDER]
// XSD_FOLDER holds the ISO 11783-10 schemas. Without it the task is not checked against them.
import { unzipSync } from 'fflate';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DOCUMENT_CHECKS, SCHEMA_CHECKS } from './export-checks/documents.mjs';
import { RASTER_CHECKS } from './export-checks/rasters.mjs';
import { SHAPE_CHECKS } from './export-checks/shapes.mjs';

const [tourFolder = '', xsdFolder] = process.argv.slice(2);
const exportsFolder = path.join(tourFolder, 'exports');
if (!existsSync(exportsFolder)) {
  console.error(
    'Usage: checkExports.mjs TOUR_FOLDER [XSD_FOLDER], after `npm run tour -- TOUR_FOLDER`.',
  );
  process.exit(2);
}
const checks = {
  ...SHAPE_CHECKS,
  ...RASTER_CHECKS,
  ...DOCUMENT_CHECKS,
  ...(xsdFolder && SCHEMA_CHECKS),
};

function unpack(from, folder) {
  cpSync(from, folder, { recursive: true });
  for (const zip of readdirSync(folder).filter((name) => name.endsWith('.zip'))) {
    for (const [name, bytes] of Object.entries(unzipSync(readFileSync(path.join(folder, zip))))) {
      mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
      writeFileSync(path.join(folder, name), bytes);
    }
  }
}

for (const plot of readdirSync(exportsFolder)) {
  const folder = mkdtempSync(path.join(tmpdir(), 'leafwall-exports-'));
  unpack(path.join(exportsFolder, plot), folder);
  const names = readdirSync(folder, { recursive: true });
  const file = (ending) => path.join(folder, names.find((name) => name.endsWith(ending)) ?? ending);

  for (const [claim, check] of Object.entries(checks)) {
    try {
      check(file, xsdFolder);
      console.log(`ok     ${plot}: ${claim}`);
    } catch (failure) {
      console.log(`FAILED ${plot}: ${claim}\n${failure.message}`);
      process.exitCode = 1;
    }
  }
  rmSync(folder, { recursive: true });
}
