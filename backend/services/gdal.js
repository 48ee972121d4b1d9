import startGdal from 'gdal3.js/node.js';
import { mkdtemp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const packageFolder = path.dirname(createRequire(import.meta.url).resolve('gdal3.js'));

/** Where GDAL writes its files. */
export const gdalFolder = await mkdtemp(path.join(tmpdir(), 'leafwall-gdal-'));

let firstError = null;

/** The first error since the last call, or null. GDAL only prints most errors, and goes on without the data. */
export function takeGdalError() {
  const error = firstError;
  firstError = null;
  return error;
}

// A process has one GDAL, which finds its WebAssembly only by a relative path.
export const gdal = await startGdal({
  path: path.relative(process.cwd(), packageFolder),
  dest: gdalFolder,
  errorHandler(message) {
    if (message.startsWith('ERROR')) firstError ??= message;
  },
  env: {
    // A Shapefile's holes are told by where they lie, since many programs wind rings either way.
    OGR_ORGANIZE_POLYGONS: 'DEFAULT',
    SHAPE_RESTORE_SHX: 'YES',
    // Looking up the EPSG code of a .prj takes longer than reading its fields, and changes nothing.
    USE_OSR_FIND_MATCHES: 'NO',
    // Parcel "00045" is not a number, and "12/4/3" is not a date.
    GML_FIELDTYPES: 'ALWAYS_STRING',
    OGR_GEOJSON_DATE_AS_STRING: 'YES',
    GML_DOWNLOAD_WFS_SCHEMA: 'NO',
    // In degrees. The usual 4 takes 0.08% off a round field.
    OGR_ARC_STEPSIZE: '2',
    // GDAL falls silent after a thousand messages otherwise.
    CPL_MAX_ERROR_REPORTS: '-1',
  },
});
