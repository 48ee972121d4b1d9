import { Refusal } from '@leafwall/core/records/Refusal.js';

// From the header of a .shp, in ESRI's Shapefile Technical Description.
const FILE_CODE = 9994;
const HEADER_BYTES = 100;
const LENGTH_IN_WORDS_AT = 24;

export const isShapefile = (bytes) =>
  bytes.length >= HEADER_BYTES && bytes.readInt32BE(0) === FILE_CODE;

/** A .shp, with the .dbf, .prj and .cpg of the same name among `files`, by ending. */
export function shapefileParts({ path, bytes: shp }, files) {
  // GDAL reads what there is of a file that is cut short.
  if (shp.length < 2 * shp.readInt32BE(LENGTH_IN_WORDS_AT)) {
    throw new Refusal('imports.brokenFile', { format: 'Shapefile' });
  }
  function sibling(ending) {
    const wanted = path.toLowerCase().replace(/shp$/, ending);
    return files.find((file) => file.path.toLowerCase() === wanted)?.bytes;
  }
  const textOf = (ending) => sibling(ending)?.toString().trim();

  // ArcGIS writes "ANSI 1252" where GDAL expects "1252".
  const cpg = textOf('cpg')?.replace(/^ANSI /, '');
  const parts = { shp, dbf: sibling('dbf'), prj: textOf('prj'), cpg };
  return Object.fromEntries(Object.entries(parts).filter(([, content]) => content));
}
