import { Refusal } from '@leafwall/core/records/Refusal.js';

// From the header of a .shp, in ESRI's Shapefile Technical Description.
const FILE_CODE = 9994;
const HEADER_BYTES = 100;
const LENGTH_IN_WORDS_AT = 24;

/** What GIS programs write when they leave out the .cpg. */
const USUAL_CODE_PAGE = '1252';

export const isShapefile = (bytes) =>
  bytes.length >= HEADER_BYTES && bytes.readInt32BE(0) === FILE_CODE;

// GDAL reads what there is of a file that is cut short.
const isWhole = (shp) => isShapefile(shp) && shp.length >= 2 * shp.readInt32BE(LENGTH_IN_WORDS_AT);

function refuse() {
  throw new Refusal('imports.brokenFile', { format: 'Shapefile' });
}

/** One .shp, with the .dbf, .cpg and .prj of the same name among `files`. */
export async function readShapefile({ path, bytes: shp }, files) {
  function sibling(ending) {
    const wanted = path.toLowerCase().replace(/shp$/, ending);
    return files.find((file) => file.path.toLowerCase() === wanted)?.bytes;
  }
  const textOf = (ending) => sibling(ending)?.toString().trim();

  if (!isWhole(shp)) refuse();
  // GDAL takes a second to start, and other formats seldom need it.
  const { featuresByGdal } = await import('./featuresByGdal.js');
  // ArcGIS writes "ANSI 1252" where GDAL expects "1252".
  const cpg = textOf('cpg')?.replace(/^ANSI /, '') || USUAL_CODE_PAGE;
  const table = sibling('dbf') && { dbf: sibling('dbf'), cpg };
  const features = await featuresByGdal({ shp, ...table }).catch(refuse);
  return { crs: textOf('prj') || null, features };
}
