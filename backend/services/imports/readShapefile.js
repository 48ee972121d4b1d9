import { Refusal } from '@leafwall/core/records/Refusal.js';
import { combine, parseDbf, parseShp } from 'shpjs';

// From the header of a .shp, in ESRI's Shapefile Technical Description.
const FILE_CODE = 9994;
const HEADER_BYTES = 100;
const LENGTH_IN_WORDS_AT = 24;

/** What GIS programs write when they leave out the .cpg. */
const USUAL_CODE_PAGE = 'windows-1252';

export const isShapefile = (bytes) =>
  bytes.length >= HEADER_BYTES && bytes.readInt32BE(0) === FILE_CODE;

// shpjs stops quietly where a file is cut short.
const isWhole = (shp) => isShapefile(shp) && shp.length >= 2 * shp.readInt32BE(LENGTH_IN_WORDS_AT);

const broken = () => new Refusal('imports.brokenFile', { format: 'Shapefile' });

/** One .shp, with the .dbf, .cpg and .prj of the same name among `files`. */
export function readShapefile({ path, bytes }, files) {
  function sibling(ending) {
    const wanted = path.toLowerCase().replace(/shp$/, ending);
    return files.find((file) => file.path.toLowerCase() === wanted)?.bytes;
  }
  const textOf = (ending) => sibling(ending)?.toString().trim();

  if (!isWhole(bytes)) throw broken();
  try {
    const table = sibling('dbf') && parseDbf(sibling('dbf'), textOf('cpg') || USUAL_CODE_PAGE);
    return { crs: textOf('prj') || null, features: combine([parseShp(bytes), table]).features };
  } catch {
    throw broken();
  }
}
